import Field from "../../../components/form/Field.js";
import Segments from "../../../components/Segments.js";
import { useFormat } from "../../../hooks/useFormat.js";

const LABEL = "When was the green taken?";

const OPTIONS = [
  { value: "before", label: "Before the count" },
  { value: "after", label: "After the count" },
];

/** `timing` is the result of `getRoastTiming`. */
export default function CountOrderField({ timing }) {
  const { formatTimestamp } = useFormat();
  const sentences = timing.counts.map(
    ({ lot, at }) => `${lot.code} was counted at ${formatTimestamp(at)}.`,
  );
  return (
    <Field name="countOrder" label={LABEL} hint={sentences.join(" ")}>
      {({ onChange }) => (
        <Segments
          label={LABEL}
          options={OPTIONS}
          value={timing.countOrder}
          onChange={onChange}
        />
      )}
    </Field>
  );
}

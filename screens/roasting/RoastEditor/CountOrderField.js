import SegmentField from "../../../components/form/SegmentField.js";
import { useFormat } from "../../../hooks/useFormat.js";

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
    <SegmentField
      name="countOrder"
      label="When was the green taken?"
      hint={sentences.join("\n")}
      options={OPTIONS}
      fallbackValue={timing.countOrder}
    />
  );
}

import ChipRow from "../../components/ChipRow.js";
import Field from "../../components/form/Field.js";
import { useFormat } from "../../hooks/useFormat.js";

export const LATER_ARRIVAL = "later";

const LABEL = "When did this green arrive?";

/** Its value is LATER_ARRIVAL, or the one of `roastTimes` that the green was there for. */
export default function ArrivalField({ roastTimes }) {
  const { formatTimestamp } = useFormat();
  const options = [
    { value: LATER_ARRIVAL, label: "After roasting" },
    ...roastTimes
      .map((time) => ({
        value: time,
        label: `Before ${formatTimestamp(time)}`,
      }))
      .reverse(),
  ];
  return (
    <Field
      name="arrival"
      label={LABEL}
      hint="The books were corrected for a roast. Green that was already here replaces that correction."
    >
      {({ value, onChange }) => (
        <ChipRow
          label={LABEL}
          inset={0}
          options={options}
          value={value}
          onChange={onChange}
        />
      )}
    </Field>
  );
}

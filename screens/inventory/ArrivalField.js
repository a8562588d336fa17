import SegmentField from "../../components/form/SegmentField.js";
import { useFormat } from "../../hooks/useFormat.js";

export const LATER_ARRIVAL = "later";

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
    <SegmentField
      name="arrival"
      label="When did this green arrive?"
      hint="The books were corrected for a roast. Green that was already here replaces that correction."
      options={options}
      canWrap
    />
  );
}

import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { listShortRoastTimes } from "@drumside/domain/inventory/shortfalls.js";
import SegmentField from "../../components/form/SegmentField.js";
import { useFormat } from "../../hooks/useFormat.js";

const LATER_ARRIVAL = "later";

/** The roasts that a receipt for `lot` must be placed before or after. */
export const listArrivalTimes = (records, lot, roastery) =>
  lot ? listShortRoastTimes(records, lot, roastery) : [];

/** The receipt's `occurredAt` for the field's value, or undefined for now. */
export const getArrivalTime = (arrival, roastTimes) =>
  roastTimes.find((time) => time === arrival);

export function requireArrivalTime(arrival, roastTimes) {
  if (roastTimes.length > 0 && !arrival) {
    throw new Refusal("invalid_input", "Say when this green arrived");
  }
  return getArrivalTime(arrival, roastTimes);
}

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

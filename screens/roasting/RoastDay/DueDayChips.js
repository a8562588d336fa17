import { shiftDate, toLocalDate } from "@drumside/domain/values/dates.js";
import { format } from "date-fns/format";
import ChipRow from "../../../components/ChipRow.js";
import { useFormat } from "../../../hooks/useFormat.js";

const DAY_COUNT = 31;
const NEAR_DAY_LABELS = ["Due today", "By tomorrow"];

/** `value` is a number of days from today. */
export default function DueDayChips({ value, onChange }) {
  const { today } = useFormat();
  const options = Array.from({ length: DAY_COUNT }, (_, dayOffset) => ({
    value: dayOffset,
    label:
      NEAR_DAY_LABELS[dayOffset] ??
      format(toLocalDate(shiftDate(today, dayOffset)), "'By' EEE d MMM"),
  }));
  return (
    <ChipRow
      label="Orders due by"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

import { format as formatWithPattern } from "date-fns/format";
import { toLocalDate } from "../values/dates.js";
import { findCalendarUnit } from "./period.js";

const UNIT_PATTERNS = { month: "MMMM yyyy", quarter: "QQQ yyyy", year: "yyyy" };

const formatDate = (date, pattern) =>
  formatWithPattern(toLocalDate(date), pattern);

/** "March 2025", "Q1 2025", "2025", "3 Mar 2025" or "3 Mar – 9 Mar 2025". */
export function formatPeriod({ from, to }, { withYear, withoutYear }) {
  const pattern = UNIT_PATTERNS[findCalendarUnit({ from, to })];
  if (pattern || from === to) return formatDate(from, pattern ?? withYear);
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  const fromText = formatDate(from, isOneYear ? withoutYear : withYear);
  return `${fromText} – ${formatDate(to, withYear)}`;
}

import { format as formatWithPattern } from "date-fns/format";
import { countDaysBetween, toLocalDate } from "../values/dates.js";
import { Big, isPositive } from "../values/decimal.js";
import { convertFromKg } from "../values/weight.js";

// The unit grows with the error of the estimate.
const MAX_DAYS_BY_DAY = 45;
const MAX_DAYS_WITHOUT_YEAR = 330;

/** Such as "on 3 Feb", "in June" or "in March 2028". */
function describeDate(date, { today, formatCalendarDate }) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount <= 0) return "today";
  if (dayCount <= MAX_DAYS_BY_DAY) return `on ${formatCalendarDate(date)}`;
  const pattern = dayCount <= MAX_DAYS_WITHOUT_YEAR ? "MMMM" : "MMMM yyyy";
  return `in ${formatWithPattern(toLocalDate(date), pattern)}`;
}

function describeEnd({ onHandKg, contractedKg, outDate }, format) {
  if (![onHandKg, contractedKg].some(isPositive)) return "it has run out";
  return outDate
    ? `out ${describeDate(outDate, format)}`
    : "enough for over two years";
}

/** Such as "155 kg on hand and 600 contracted, at 35 a week: out in June." */
export function describeForecast(forecast, format, { weightUnit }) {
  const { onHandKg, contractedKg, weeklyKg, startDate } = forecast;
  const formatAmount = (kg) => {
    const amount = Big(convertFromKg(kg, weightUnit));
    return format.formatNumber(
      amount.gte(10) ? amount.round() : amount.prec(2),
    );
  };
  const supply = [
    `${formatAmount(onHandKg)}\u00a0${weightUnit} on hand`,
    ...(isPositive(contractedKg)
      ? [`${formatAmount(contractedKg)} contracted`]
      : []),
  ].join(" and ");
  if (!isPositive(weeklyKg)) return `${supply}, and no recent use.`;
  const start =
    startDate > format.today
      ? ` starting ${describeDate(startDate, format)}`
      : "";
  return `${supply}, at ${formatAmount(weeklyKg)} a week${start}: ${describeEnd(forecast, format)}.`;
}

/** Such as "Call off by 3 Feb". */
export function describeCallOffDate({ date }, { today, formatCalendarDate }) {
  return date <= today
    ? "Call off now"
    : `Call off by ${formatCalendarDate(date)}`;
}

import { format as formatWithPattern } from "date-fns/format";
import {
  getZonedDate,
  getZonedParts,
  shiftDate,
  toLocalDate,
} from "./dates.js";
import { Big } from "./decimal.js";
import { convertFromKg } from "./weight.js";

/** Formatters for a reader in `languageTag`, in the roastery's units and zone. */
export function createFormat({ roastery, languageTag, today }) {
  const { currency, timeZone, weightUnit } = roastery;
  const numberFormat = new Intl.NumberFormat(languageTag, {
    maximumFractionDigits: 4,
  });
  const moneyFormat = new Intl.NumberFormat(languageTag, {
    style: "currency",
    currency,
    maximumFractionDigits: 4,
  });
  const relativeDayNames = {
    [shiftDate(today, -1)]: "Yesterday",
    [today]: "Today",
    [shiftDate(today, 1)]: "Tomorrow",
  };

  const formatNumber = (value) => numberFormat.format(String(value));

  const formatWeight = (kg) =>
    `${formatNumber(convertFromKg(kg, weightUnit))}\u00a0${weightUnit}`;

  /** Omits the year if it is the current one. */
  function formatCalendarDate(date) {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatWithPattern(
      toLocalDate(date),
      isCurrentYear ? "d MMM" : "d MMM yyyy",
    );
  }

  const formatDate = (date) =>
    relativeDayNames[date] ?? formatCalendarDate(date);

  return {
    today,
    formatNumber,
    formatMoney: (amount) => moneyFormat.format(String(amount)),
    formatWeight,
    formatWeightDelta: (kg) =>
      (Big(kg).lt(0) ? "−" : "+") + formatWeight(Big(kg).abs()),
    formatCalendarDate,
    formatDate,
    formatTimestampDate: (timestamp) =>
      formatDate(getZonedDate(timestamp, timeZone)),

    /** The time alone for today, and otherwise the day and the time. */
    formatTimestamp(timestamp) {
      const { date, time } = getZonedParts(timestamp, timeZone);
      return date === today ? time : `${formatCalendarDate(date)} ${time}`;
    },
  };
}

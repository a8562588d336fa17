import { format as formatWithPattern } from "date-fns/format";
import {
  getCountryDatePatterns,
  formatClockTime,
  getLocaleDatePatterns,
  uses24HourLocale,
} from "./datePatterns.js";
import {
  getZonedDate,
  getZonedParts,
  shiftDate,
  toLocalDate,
} from "./dates.js";
import { Big } from "./decimal.js";
import { convertPriceFromKg } from "./pricePerWeight.js";
import { convertFromKg } from "./weight.js";

export function createCountryDateFormat(countryCode) {
  const { withYear } = getCountryDatePatterns(countryCode);
  return (date) => date && formatWithPattern(toLocalDate(date), withYear);
}

/** The date formatter of an invoice, credit note or statement from `seller`. */
export const createDocumentDateFormat = ({ seller }) =>
  createCountryDateFormat(seller.countryCode);

/** A currency without minor units, such as IDR, shows no decimals or at least 2. */
function createMoneyFormatter(languageTag, currency) {
  const options = { style: "currency", currency, maximumFractionDigits: 4 };
  const wholeFormat = new Intl.NumberFormat(languageTag, options);
  const { minimumFractionDigits } = wholeFormat.resolvedOptions();
  const fractionFormat =
    minimumFractionDigits >= 2
      ? wholeFormat
      : new Intl.NumberFormat(languageTag, {
          ...options,
          minimumFractionDigits: 2,
        });
  return function formatMoney(amount) {
    const isWhole = Number.isInteger(Number(amount));
    return (isWhole ? wholeFormat : fractionFormat).format(String(amount));
  };
}

/** Formatters for a reader in `languageTag`, in the roastery's units and zone. */
export function createFormat({
  roastery,
  languageTag,
  today,
  uses24HourClock = uses24HourLocale(languageTag),
}) {
  const { currency, weightUnit } = roastery;
  const numberFormat = new Intl.NumberFormat(languageTag, {
    maximumFractionDigits: 4,
  });
  const formatMoney = createMoneyFormatter(languageTag, currency);
  const datePatterns = getLocaleDatePatterns(languageTag);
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
    const pattern = datePatterns[isCurrentYear ? "withoutYear" : "withYear"];
    return formatWithPattern(toLocalDate(date), pattern);
  }

  const formatDate = (date) =>
    relativeDayNames[date] ?? formatCalendarDate(date);

  return {
    today,
    datePatterns,
    formatNumber,
    formatMoney,
    formatPricePerWeight: (pricePerKg) =>
      `${formatMoney(convertPriceFromKg(pricePerKg, weightUnit))} per\u00a0${weightUnit}`,
    formatWeight,
    formatWeightDelta: (kg) =>
      (Big(kg).lt(0) ? "−" : "+") + formatWeight(Big(kg).abs()),
    formatCalendarDate,
    formatDate,
    formatTimestampDate: (timestamp) =>
      formatDate(getZonedDate(timestamp, roastery)),

    /** The time alone for today, and otherwise the day and the time. */
    formatTimestamp(timestamp) {
      const { date, time } = getZonedParts(timestamp, roastery);
      const clockTime = formatClockTime(time, uses24HourClock);
      return date === today
        ? clockTime
        : `${formatCalendarDate(date)} ${clockTime}`;
    },
  };
}

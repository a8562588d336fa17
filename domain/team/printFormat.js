import { createCountryDateFormat } from "../values/createFormat.js";
import { formatClockTime } from "../values/datePatterns.js";
import { findTimeZoneCountry } from "./timeZones.js";

const LETTER_PAPER_COUNTRIES = ["US", "CA", "MX"];

export const usesLetterPaper = (countryCode) =>
  LETTER_PAPER_COUNTRIES.includes(countryCode);

/** The ISO 3166 code of the country whose conventions print follows, or null. */
export const getPrintCountry = ({ billing, timeZone, weightUnit }) =>
  billing?.countryCode ??
  findTimeZoneCountry(timeZone) ??
  (weightUnit === "lb" ? "US" : null);

/** For print, which outlives "Today" and the current year. */
export const formatPrintedDate = (date, roastery) =>
  createCountryDateFormat(getPrintCountry(roastery))(date);

export const formatPrintedTime = (time, roastery) =>
  formatClockTime(time, getPrintCountry(roastery) !== "US");

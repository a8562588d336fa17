import { rawTimeZones } from "@vvo/tzdb";

/** English names by ISO 3166 code. Hermes has no Intl.DisplayNames. */
export const COUNTRY_NAMES = Object.fromEntries(
  rawTimeZones.map(({ countryCode, countryName }) => [
    countryCode,
    countryName,
  ]),
);

export const listCountries = () =>
  Object.entries(COUNTRY_NAMES)
    .map(([id, name]) => ({ id, name }))
    .sort((left, right) => left.name.localeCompare(right.name));

import { rawTimeZones } from "@vvo/tzdb";
import { createSearch } from "../values/search.js";

export const formatTimeZone = (id) => id.replaceAll("_", " ");

const UTC = { id: "UTC", longName: "Coordinated Universal Time", keywords: [] };

/** From a bundled list, because Hermes has no Intl.supportedValuesOf. */
export function listTimeZones() {
  const zones = rawTimeZones.map((zone) => ({
    id: zone.name,
    longName: `${zone.alternativeName}, ${zone.countryName}`,
    keywords: [...zone.mainCities, ...zone.group],
  }));
  return [UTC, ...zones.sort((left, right) => (left.id < right.id ? -1 : 1))];
}

// `group` also holds a zone's former names, such as US/Pacific.
const COUNTRY_CODES_BY_ZONE = new Map([
  ...rawTimeZones.flatMap(({ group, countryCode }) =>
    group.map((name) => [name, countryCode]),
  ),
  ...rawTimeZones.map(({ name, countryCode }) => [name, countryCode]),
]);

/** An ISO 3166 code, or undefined for a zone such as UTC. */
export const findTimeZoneCountry = (timeZone) =>
  COUNTRY_CODES_BY_ZONE.get(timeZone);

export const searchTimeZones = createSearch(({ id, longName, keywords }) => [
  id,
  longName,
  ...keywords,
]);

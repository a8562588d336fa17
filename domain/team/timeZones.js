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

export const searchTimeZones = createSearch(({ id, longName, keywords }) => [
  id,
  longName,
  ...keywords,
]);

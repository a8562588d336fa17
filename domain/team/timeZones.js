import { tzName } from "@date-fns/tz";
import { createSearch } from "../values/search.js";

export const formatTimeZone = (id) => id.replaceAll("_", " ");

/** For the browser's Settings screen only: Hermes has no Intl.supportedValuesOf. */
export function listTimeZones() {
  const now = new Date();
  const ids = new Set(["UTC", ...Intl.supportedValuesOf("timeZone")]);
  return [...ids].map((id) => ({
    id,
    longName: tzName(id, now, "longGeneric"),
  }));
}

export const searchTimeZones = createSearch(({ id, longName }) => [
  id,
  longName,
]);

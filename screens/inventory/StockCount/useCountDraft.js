import { useDeviceValue } from "../../../hooks/useDeviceValue.js";

const NO_ENTRIES = [];

const omitLots = (entries, lotIds) =>
  entries.filter(({ lotId }) => !lotIds.includes(lotId));

/**
 * The count in progress: one entry for each lot, newest first. An entry is
 * `{lotId, countedKg, at, clientId, formValues}`.
 */
export function useCountDraft() {
  const [entries, updateEntries] = useDeviceValue("stockCount", NO_ENTRIES);
  return {
    isLoaded: entries !== undefined,
    entries: entries ?? NO_ENTRIES,
    saveEntry: (entry) =>
      updateEntries((current) => [entry, ...omitLots(current, [entry.lotId])]),
    removeEntries: (lotIds) =>
      updateEntries((current) => omitLots(current, lotIds)),
  };
}

import { SCHEMA_VERSION } from "@drumside/domain/records/kinds.js";

/**
 * Returns `userId => Buffer`, the JSON of `page` as that user gets it. Users
 * without a change of their own in the page share one Buffer.
 */
export function createPageSerializer({ recordsJson, applied, ...page }) {
  function serializePage(ownEntries) {
    const envelope = JSON.stringify({
      ...page,
      schemaVersion: SCHEMA_VERSION,
      serverTime: new Date().toISOString(),
      applied: ownEntries.map(({ clientId, seq, loweredAt }) => ({
        clientId,
        seq,
        ...(loweredAt && { loweredAt }),
      })),
    });
    return Buffer.from(`{"records":${recordsJson},${envelope.slice(1)}`);
  }

  let sharedJson;
  return function serializeForUser(userId) {
    const ownEntries = applied.filter((entry) => entry.userId === userId);
    if (ownEntries.length > 0) return serializePage(ownEntries);
    sharedJson ??= serializePage([]);
    return sharedJson;
  };
}

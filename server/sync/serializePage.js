/** The JSON text of a page for one user. The records are already JSON text. */
export function serializePage({ recordsJson, applied, ...page }, userId) {
  const envelope = JSON.stringify({
    ...page,
    serverTime: new Date().toISOString(),
    applied: applied
      .filter((entry) => entry.userId === userId)
      .map(({ clientId, seq }) => ({ clientId, seq })),
  });
  return `{"records":${recordsJson},${envelope.slice(1)}`;
}

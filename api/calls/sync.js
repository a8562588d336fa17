import { BULK_TIMEOUT_MS } from "../httpClient.js";

const isPageAfter = (since) => (body) =>
  body.since === (since ?? null) &&
  typeof body.cursor === "string" &&
  Array.isArray(body.applied);

export function createSyncCalls({ sendRequest, get, post }) {
  async function sendChange({ method, path, body }, signal) {
    const isEcho = (responseBody) => responseBody?.clientId === body.clientId;
    try {
      const request = {
        method,
        url: path,
        data: body,
        signal,
        isExpectedBody: isEcho,
      };
      return { status: 200, body: await sendRequest(request) };
    } catch (error) {
      if (!isEcho(error.body)) throw error;
      return { status: error.status, body: error.body };
    }
  }

  return {
    fetchChanges: (since, signal) =>
      get("/sync", since ? { since } : { acceptsSnapshot: true }, {
        timeout: BULK_TIMEOUT_MS,
        signal,
        isExpectedBody: isPageAfter(since),
      }),

    /** Resolves to `{id, position, blocks: [{kind, packed}]}`. */
    fetchSnapshotPart: (id, position, signal) =>
      get(
        `/snapshots/${id}/parts/${position}`,
        {},
        {
          timeout: BULK_TIMEOUT_MS,
          signal,
          isExpectedBody: (body) =>
            body.id === id && body.position === position,
        },
      ),

    /** Resolves to one `{status, body}` for each `{method, path, body}`. */
    async sendChanges(changes, signal) {
      if (changes.length === 1) return [await sendChange(changes[0], signal)];
      const isExpectedBody = ({ results }) =>
        results?.length === changes.length;
      const options = { timeout: BULK_TIMEOUT_MS, signal, isExpectedBody };
      const { results } = await post(
        "/batch",
        { changes, omitsRecords: true },
        options,
      );
      return results;
    },
  };
}

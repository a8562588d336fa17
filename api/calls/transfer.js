// Covers a 20 MB upload on a weak connection, the queue and the import itself.
const TRANSFER_TIMEOUT_MS = 15 * 60 * 1000;

export function createTransferCalls({ get, post, fetchFile }) {
  return {
    /** Resolves to the import's report. `bytes` is an ArrayBuffer. */
    importFile: (kind, bytes, options) =>
      post(`/imports/${kind}`, bytes, {
        params: { options: JSON.stringify(options) },
        headers: { "content-type": "application/octet-stream" },
        timeout: TRANSFER_TIMEOUT_MS,
        isExpectedBody: ({ columns }) => Array.isArray(columns),
      }),
    fetchImports: () => get("/imports"),
    undoImport: (id, { isDryRun }) =>
      post(
        `/imports/${id}/undo`,
        { isDryRun },
        { timeout: TRANSFER_TIMEOUT_MS },
      ),
    fetchImportProgress: () => get("/imports/progress"),
    fetchImportTemplate: (kind) =>
      fetchFile({ url: `/imports/${kind}/template` }),
    fetchExport: (kind, range) =>
      fetchFile({
        url: `/exports/${kind}`,
        params: range,
        timeout: TRANSFER_TIMEOUT_MS,
      }),
  };
}

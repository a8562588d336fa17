import { parseScannedText } from "@drumside/domain/codes/labelCode.js";
import {
  isValidCode,
  resolveCode,
} from "@drumside/domain/codes/resolveCode.js";
import { useApi, useEngine, useIsOffline } from "../../hooks/useWorkspace.js";

/**
 * Returns `lookUpCode(text)`, which searches the cache and then the server. It
 * resolves to `{match: {type, id}}`, or to `{isLocalOnly}` without a match.
 * A cached match ends the search, even if an uncached order has the same plain code.
 */
export function useCodeLookup() {
  const api = useApi();
  const engine = useEngine();
  const isOffline = useIsOffline();

  async function lookUpOnServer(text) {
    try {
      const { type, id, records } = await api.lookUpCode(text);
      await engine.cacheRecords(records);
      return { match: { type, id } };
    } catch (error) {
      if (error.name !== "ApiError") throw error;
      return { isLocalOnly: error.code !== "not_found" };
    }
  }

  return async function lookUpCode(text) {
    const cached = resolveCode(engine.getRecords(), text);
    if (cached) return { match: { type: cached.type, id: cached.record.id } };
    if (!isValidCode(parseScannedText(text).code)) {
      return { isLocalOnly: false };
    }
    return isOffline ? { isLocalOnly: true } : lookUpOnServer(text);
  };
}

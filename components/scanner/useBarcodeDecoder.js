import { useServerQuery } from "../../hooks/useServerQuery.js";
import { useServices } from "../../hooks/useServices.js";

/** Loads the browser's decoder. A phone has one built in, and no such service. */
export function useBarcodeDecoder() {
  const { loadBarcodeDecoder } = useServices();
  const isBuiltIn = loadBarcodeDecoder === undefined;
  const { isSuccess, isError, refetch } = useServerQuery(
    ["barcodeDecoder"],
    loadBarcodeDecoder,
    { enabled: !isBuiltIn, staleTime: Infinity },
  );
  return { isReady: isBuiltIn || isSuccess, isError, retryLoad: refetch };
}

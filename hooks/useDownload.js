import { useServices } from "./useServices.js";
import { useApi } from "./useWorkspace.js";

/** Returns `downloadFile(api => file)`: the share sheet on a phone, else a download. */
export function useDownload() {
  const api = useApi();
  const { files } = useServices();
  return async (fetchFile) => files.saveFile(await fetchFile(api));
}

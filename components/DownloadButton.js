import { useDownload } from "../hooks/useDownload.js";
import { colors } from "../theme/index.js";
import IconButton from "./IconButton.js";

/** Saves the file that `fetchFile(api)` resolves to. */
export default function DownloadButton({ label = "Export as CSV", fetchFile }) {
  const downloadFile = useDownload();
  return (
    <IconButton
      icon="download-outline"
      label={label}
      color={colors.primary}
      onPress={() => downloadFile(fetchFile)}
    />
  );
}

import { useDownload } from "../hooks/useDownload.js";
import { useServices } from "../hooks/useServices.js";
import { useApi } from "../hooks/useWorkspace.js";
import { colors, presets } from "../theme/index.js";
import Button from "./Button.js";
import IconButton from "./IconButton.js";
import Row from "./Row.js";

/**
 * Opens the phone's print dialog for a PDF, with Share beside it. A browser has
 * one button, `downloadLabel`, which downloads the file.
 *
 * `onPress(outputFile)` calls `outputFile(api => file)`, which resolves to false
 * if the user is known to have cancelled.
 */
export default function PrintButton({
  label,
  downloadLabel = label,
  shareLabel = "Share",
  onPress,
  style,
  ...buttonProps
}) {
  const api = useApi();
  const { files } = useServices();
  const downloadFile = useDownload();

  const printFile = async (fetchFile) => files.printFile(await fetchFile(api));

  async function saveFile(fetchFile) {
    await downloadFile(fetchFile);
    return true;
  }

  if (!files.printFile) {
    return (
      <Button
        {...buttonProps}
        label={downloadLabel}
        onPress={() => onPress(saveFile)}
        style={style}
      />
    );
  }
  return (
    <Row style={style}>
      <Button
        {...buttonProps}
        label={label}
        icon="print-outline"
        onPress={() => onPress(printFile)}
        style={presets.grow}
      />
      <IconButton
        icon="share-outline"
        label={shareLabel}
        color={colors.primary}
        disabled={buttonProps.disabled}
        onPress={() => onPress(saveFile)}
      />
    </Row>
  );
}

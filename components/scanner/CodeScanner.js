import { useIsFocused } from "@react-navigation/native";
import { spacing } from "../../theme/index.js";
import AppText from "../AppText.js";
import Card from "../Card.js";
import Column from "../Column.js";
import CameraNotice from "./CameraNotice.js";
import CodeEntry from "./CodeEntry.js";
import { useCameraStatus } from "./useCameraStatus.js";
import { useScanHandlers } from "./useScanHandlers.js";
import Viewfinder from "./Viewfinder.js";

/**
 * The camera above a card for typed codes. `onScan(text)` runs once for each
 * label, and never while an earlier call is pending. If it resolves to false,
 * typed text stays in the field. `children` replace the card's title and hint.
 */
export default function CodeScanner({
  title = "Point at a label",
  hint,
  submitLabel = "Open",
  onScan,
  style,
  children,
}) {
  const isFocused = useIsFocused();
  const { problem, isReady, handleMountError } = useCameraStatus();
  const { isBusy, submitCode, handleCameraRead, handleCameraStart } =
    useScanHandlers(onScan);
  return (
    <Column style={style}>
      {problem ? (
        <CameraNotice {...problem} />
      ) : (
        <Viewfinder
          isActive={isFocused}
          isReady={isReady}
          onCameraReady={handleCameraStart}
          onBarcodeScanned={handleCameraRead}
          onMountError={handleMountError}
        />
      )}
      <Card>
        {children || (
          <Column gap={spacing.tiny}>
            <AppText variant="cardTitle" role="heading">
              {problem ? "Type a code" : title}
            </AppText>
            {hint && <AppText variant="secondary">{hint}</AppText>}
          </Column>
        )}
        <CodeEntry
          placeholder={problem ? "Code" : "Or type a code"}
          submitLabel={submitLabel}
          isBusy={isBusy}
          onSubmit={submitCode}
        />
      </Card>
    </Column>
  );
}

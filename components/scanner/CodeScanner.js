import { useIsFocused } from "@react-navigation/native";
import { spacing } from "../../theme/index.js";
import AppText from "../AppText.js";
import Card from "../Card.js";
import Column from "../Column.js";
import CameraPanel from "./CameraPanel.js";
import CodeEntry from "./CodeEntry.js";
import { useCameraAccess } from "./useCameraAccess.js";
import { useScanHandlers } from "./useScanHandlers.js";

/**
 * The camera above a card for typed codes. `onScan(text)` runs once for each
 * label, and never while an earlier call is pending. If it resolves to false,
 * typed text stays in the field. `children` replace the card's title and hint.
 */
export default function CodeScanner({
  title = "Point at a label",
  hint,
  onScan,
  style,
  children,
}) {
  const isFocused = useIsFocused();
  const access = useCameraAccess();
  const { isBusy, submitCode, handleCameraRead, handleCameraStart } =
    useScanHandlers(onScan);
  return (
    <Column style={style}>
      <CameraPanel
        access={access}
        isActive={isFocused}
        onStart={handleCameraStart}
        onRead={handleCameraRead}
      />
      <Card>
        {children || (
          <Column gap={spacing.tiny}>
            <AppText variant="cardTitle" role="heading">
              {access.isDenied ? "Type a code" : title}
            </AppText>
            {hint && <AppText variant="secondary">{hint}</AppText>}
          </Column>
        )}
        <CodeEntry
          placeholder={access.isDenied ? "Code" : "Or type a code"}
          isBusy={isBusy}
          onSubmit={submitCode}
        />
      </Card>
    </Column>
  );
}

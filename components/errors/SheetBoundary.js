import { colors } from "../../theme/index.js";
import AppText from "../AppText.js";
import Sheet from "../sheet/Sheet.js";
import ReportingBoundary from "./ReportingBoundary.js";

/** Keeps an error in a sheet from unmounting the screen under it. */
export default function SheetBoundary({ onClose, children }) {
  const renderFallback = () => (
    <Sheet
      title="This could not be shown"
      icon="alert-circle-outline"
      tone="red"
      onDismiss={onClose}
    >
      <AppText color={colors.textSecondary}>
        Everything you saved is safe. Close this and try again.
      </AppText>
    </Sheet>
  );
  return (
    <ReportingBoundary renderFallback={renderFallback}>
      {children}
    </ReportingBoundary>
  );
}

import { colors } from "../../theme/index.js";
import AppText from "../AppText.js";
import Sheet from "../sheet/Sheet.js";
import ReportingBoundary from "./ReportingBoundary.js";
import RetryButtons, { describeKeptWork } from "./RetryButtons.js";

/** Keeps an error in a sheet from unmounting the screen under it. */
export default function SheetBoundary({ onClose, children }) {
  const renderFallback = (retry, startAgain) => (
    <Sheet
      title="This could not be shown"
      icon="alert-circle-outline"
      tone="red"
      onDismiss={onClose}
    >
      <AppText color={colors.textSecondary}>
        {describeKeptWork(Boolean(startAgain))}
      </AppText>
      <RetryButtons onRetry={retry} onStartAgain={startAgain} />
    </Sheet>
  );
  return (
    <ReportingBoundary renderFallback={renderFallback}>
      {children}
    </ReportingBoundary>
  );
}

import { formatCount } from "@drumside/domain/values/formatCount.js";
import { ActivityIndicator } from "react-native";
import Button from "../../components/Button.js";
import { useEngine, useWorkspace } from "../../hooks/useWorkspace.js";
import { colors } from "../../theme/index.js";
import SignOutButton from "../more/SignOutButton.js";
import LaunchScreen from "./LaunchScreen.js";

const UNREADABLE_CACHE_MESSAGE =
  "The copy on this device could not be read. Your unsent changes are safe.";

export default function FirstSyncScreen() {
  const engine = useEngine();
  const { error, loadedRecordCount, wasCacheUnreadable } = useWorkspace(
    (state) => state.status,
  );
  if (error) {
    const sentences = [
      wasCacheUnreadable && UNREADABLE_CACHE_MESSAGE,
      error.message,
      "Drumside keeps trying.",
    ];
    return (
      <LaunchScreen
        title="Your roastery has not loaded yet"
        message={sentences.filter(Boolean).join(" ")}
      >
        <Button
          label="Try again"
          variant="secondary"
          onPress={engine.synchronize}
        />
        <SignOutButton />
      </LaunchScreen>
    );
  }
  const introduction = wasCacheUnreadable
    ? UNREADABLE_CACHE_MESSAGE
    : "After this, Drumside also works offline.";
  const message =
    loadedRecordCount > 0
      ? `${formatCount(loadedRecordCount, "record")} so far`
      : introduction;
  return (
    <LaunchScreen title="Loading your roastery" message={message}>
      <ActivityIndicator color={colors.onPrimary} aria-label="Loading" />
    </LaunchScreen>
  );
}

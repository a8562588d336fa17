import { formatCount } from "@drumside/domain/values/formatCount.js";
import { ActivityIndicator } from "react-native";
import Button from "../../components/Button.js";
import { useEngine, useWorkspace } from "../../hooks/useWorkspace.js";
import { colors } from "../../theme/index.js";
import SignOutButton from "../more/SignOutButton.js";
import LaunchScreen from "./LaunchScreen.js";

export default function FirstSyncScreen() {
  const engine = useEngine();
  const { error, loadedRecordCount } = useWorkspace((state) => state.status);
  if (error) {
    return (
      <LaunchScreen
        title="Your roastery has not loaded yet"
        message={`${error.message} Drumside keeps trying.`}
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
  const message =
    loadedRecordCount > 0
      ? `${formatCount(loadedRecordCount, "record")} so far`
      : "After this, Drumside also works offline.";
  return (
    <LaunchScreen title="Loading your roastery" message={message}>
      <ActivityIndicator color={colors.onPrimary} aria-label="Loading" />
    </LaunchScreen>
  );
}

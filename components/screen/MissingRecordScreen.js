import { ActivityIndicator } from "react-native";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { colors } from "../../theme/index.js";
import EmptyState from "../EmptyState.js";
import StackScreen from "./StackScreen.js";

export default function MissingRecordScreen({ noun }) {
  const isLoading = useWorkspace(({ status }) => status.isLoadingHistory);
  if (isLoading) {
    return (
      <StackScreen title="Loading">
        <ActivityIndicator color={colors.primary} aria-label="Loading" />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Not found">
      <EmptyState
        icon="help-circle-outline"
        title={`This ${noun} is not on this device`}
        message="If it is new, it appears after the next sync. Otherwise, check the link."
      />
    </StackScreen>
  );
}

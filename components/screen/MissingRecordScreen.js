import EmptyState from "../EmptyState.js";
import StackScreen from "./StackScreen.js";

export default function MissingRecordScreen({ noun }) {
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

import EmptyState from "../../../components/EmptyState.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useHasAdminAccess } from "../useHasAdminAccess.js";

/** A link, or a change of role, can leave anyone on an admin's screen. */
export default function AdminGuard({ title, children }) {
  if (useHasAdminAccess()) return children;
  return (
    <StackScreen title={title}>
      <EmptyState
        icon="key-outline"
        title="For admins"
        message="Ask one of your roastery's admins to change this."
      />
    </StackScreen>
  );
}

import Button from "../../../components/Button.js";
import { useSheet } from "../../../hooks/useSheet.js";
import ConfirmTeamSheet from "./ConfirmTeamSheet.js";
import { useWaitingUsers } from "./useWaitingUsers.js";

export default function WaitingUsersButton() {
  const openSheet = useSheet();
  const { waitingUsers } = useWaitingUsers();
  if (waitingUsers.length === 0) return null;
  return (
    <Button
      label={`Confirm the team: ${waitingUsers.length} waiting`}
      icon="people-outline"
      isCompact
      onPress={() => openSheet(ConfirmTeamSheet)}
    />
  );
}

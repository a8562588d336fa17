import { updateUser } from "@drumside/domain/team/user.js";
import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useEngine, useIsOffline } from "../../../hooks/useWorkspace.js";

export default function AccessButton({ user }) {
  const navigation = useNavigation();
  const engine = useEngine();
  const isOffline = useIsOffline();
  const askConfirmation = useConfirm();

  async function deactivateUser() {
    const timing = isOffline ? "once you are back online" : "at once";
    const isConfirmed = await askConfirmation({
      icon: "person-remove-outline",
      title: `Deactivate ${user.name}?`,
      message: `Their access ends ${timing}, on every device. What they recorded stays.`,
      confirmLabel: "Deactivate",
    });
    if (!isConfirmed) return;
    await engine.submitChange(updateUser, { id: user.id, isActive: false });
  }

  return user.isActive ? (
    <Button
      label="Deactivate"
      icon="person-remove-outline"
      variant="danger"
      onPress={deactivateUser}
    />
  ) : (
    <Button
      label="Invite again"
      icon="mail-outline"
      variant="secondary"
      onPress={() => navigation.replace("Invitation", { userId: user.id })}
    />
  );
}

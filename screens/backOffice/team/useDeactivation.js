import { updateUser } from "@drumside/domain/team/user.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useEngine, useIsOffline } from "../../../hooks/useWorkspace.js";

/** Returns `deactivateUser(user)`, which asks first. */
export function useDeactivation() {
  const engine = useEngine();
  const isOffline = useIsOffline();
  const askConfirmation = useConfirm();

  return async function deactivateUser(user) {
    const timing = isOffline ? "once you are back online" : "at once";
    const isConfirmed = await askConfirmation({
      icon: "person-remove-outline",
      title: `Deactivate ${user.name}?`,
      message: `Their access ends ${timing}, and each of their devices erases the roastery's records when it next connects. What they recorded stays.`,
      confirmLabel: "Deactivate",
    });
    if (!isConfirmed) return;
    await engine.submitChange(updateUser, { id: user.id, isActive: false });
  };
}

import { formatCount } from "@drumside/domain/values/formatCount.js";
import Button from "../../components/Button.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { useCuppingDraft } from "../backOffice/cupping/useCuppingDraft.js";
import { useCountDraft } from "../inventory/StockCount/useCountDraft.js";

function buildPrompt(changeCount, draftNames) {
  if (changeCount + draftNames.length === 0) {
    return {
      title: "Sign out?",
      message:
        "Everything is synced. Your roastery's data will be removed from this device.",
      confirmLabel: "Sign out",
    };
  }
  return {
    title:
      changeCount > 0
        ? `${formatCount(changeCount, "change")} not synced`
        : "You have unsaved work",
    message: [
      ...draftNames.map((name) => `Your ${name} is not saved.`),
      "Signing out clears this device. What has not synced will be lost for good.",
    ].join(" "),
    confirmLabel: "Discard and sign out",
  };
}

export default function SignOutButton() {
  const askConfirmation = useConfirm();
  const { clearLink } = useServices();
  const signOut = useSession((state) => state.signOut);
  const changeCount = useWorkspace(
    ({ openChanges, status }) =>
      openChanges.length + status.unreadableChangeCount,
  );
  const { entries: countEntries } = useCountDraft();
  const { draft: cuppingDraft } = useCuppingDraft();
  const draftNames = [
    countEntries.length > 0 && "stock count",
    cuppingDraft && "cupping",
  ].filter(Boolean);

  async function requestSignOut() {
    const prompt = {
      icon: "log-out-outline",
      cancelLabel: "Stay signed in",
      ...buildPrompt(changeCount, draftNames),
    };
    if (!(await askConfirmation(prompt))) return;
    await signOut();
    // Otherwise the next sign-in would open the current link instead of Orders.
    clearLink?.();
  }

  return (
    <Button
      label="Sign out"
      icon="log-out-outline"
      variant="danger"
      onPress={requestSignOut}
    />
  );
}

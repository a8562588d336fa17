import { getCommand } from "@drumside/domain/changes/commands.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import Button from "../../../components/Button.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useEngine, useWorkspace } from "../../../hooks/useWorkspace.js";
import { joinDetails } from "../../../utils/joinDetails.js";

const LABEL = "Use the existing one";

/** Answers a new record whose code a teammate has used. */
export default function UseExistingButton({ change }) {
  const engine = useEngine();
  const askConfirmation = useConfirm();
  const { clientId, command, entity, payload } = change;
  const existing = useWorkspace(({ records }) =>
    getCommand(command).findDuplicate?.(records, payload),
  );
  if (!existing) return null;

  async function redirectToExisting() {
    const { code, sku, name, origin } = existing;
    const noun = RECORD_NOUNS[entity];
    const isConfirmed = await askConfirmation({
      icon: "git-merge-outline",
      title: `Use ${joinDetails(code ?? sku, name ?? origin)}?`,
      message: `What you did with your ${noun} moves to this one. The details that you typed for yours are dropped.`,
      confirmLabel: `Use this ${noun}`,
      cancelLabel: "Not now",
    });
    if (isConfirmed) await engine.redirectDependants(clientId, existing.id);
  }

  return <Button isCompact label={LABEL} onPress={redirectToExisting} />;
}

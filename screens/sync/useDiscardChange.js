import { useConfirm } from "../../hooks/useConfirm.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { useChangeDescription } from "./useChangeDescription.js";

/** Returns `discardChange(change)`, which asks first and resolves to the answer. */
export function useDiscardChange() {
  const engine = useEngine();
  const askConfirmation = useConfirm();
  const describeChange = useChangeDescription();

  return async function discardChange(change) {
    const lines = [`“${describeChange(change)}” will not be saved.`];
    const dependants = engine.listDependants([change]);
    if (dependants.length > 0) {
      lines.push("", "These build on it and are discarded too:");
      lines.push(
        ...dependants.map((dependant) => `• ${describeChange(dependant)}`),
      );
    }
    const isConfirmed = await askConfirmation({
      icon: "trash-outline",
      title: "Discard this change?",
      message: lines.join("\n"),
      confirmLabel: "Discard",
      cancelLabel: "Keep it",
    });
    if (isConfirmed) await engine.discardChange(change.clientId);
    return isConfirmed;
  };
}

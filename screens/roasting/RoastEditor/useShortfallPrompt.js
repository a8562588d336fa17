import { useConfirm } from "../../../hooks/useConfirm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { withSubmitCheck } from "../../../utils/withSubmitCheck.js";

/**
 * Returns `form` with a `submit` that first offers to correct `shortfalls`,
 * because their notices can be below the fold or behind the keyboard.
 */
export function useShortfallPrompt(form, shortfalls) {
  const askConfirmation = useConfirm();
  const { formatWeight } = useFormat();
  const { isSubmitSuccessful } = form.formState;

  function confirmCorrection() {
    const sentences = shortfalls.map(
      ({ lot, kg }) => `${lot.code} is ${formatWeight(kg)} short.`,
    );
    return askConfirmation({
      icon: "scale-outline",
      title: "Correct the books?",
      message: `${sentences.join(" ")} If the green was there, a correction is saved with this roast.`,
      confirmLabel: "Correct and save",
      cancelLabel: "Keep editing",
      isDestructive: false,
    });
  }

  async function confirmShortfalls({ correctedLotIds }) {
    const lotIds = shortfalls.map(({ lot }) => lot.id);
    if (lotIds.every((id) => correctedLotIds.includes(id))) return true;
    const isConfirmed = await confirmCorrection();
    if (isConfirmed) form.setValue("correctedLotIds", lotIds);
    return isConfirmed;
  }

  // A saved roast has used its green, which would read as a new shortfall.
  return isSubmitSuccessful ? form : withSubmitCheck(form, confirmShortfalls);
}

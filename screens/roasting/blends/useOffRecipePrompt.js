import { useConfirm } from "../../../hooks/useConfirm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { statuses } from "../../../theme/index.js";
import { summarizeMix } from "./summarizeMix.js";

/** Returns a submit check that asks about a mix whose shares differ from its recipe. */
export function useOffRecipePrompt() {
  const askConfirmation = useConfirm();
  const records = useRecordSet();
  const { formatNumber } = useFormat();
  const describeShare = ({ name, pct, recipePct }) =>
    `${name}: ${formatNumber(pct)}%, not ${formatNumber(recipePct)}%`;

  return async (values) => {
    const { shares = [] } = summarizeMix(records, values) ?? {};
    const offShares = shares.filter(({ isOffRecipe }) => isOffRecipe);
    if (offShares.length === 0) return true;
    return askConfirmation({
      icon: statuses.plan.mix.icon,
      title: "This differs from the recipe",
      message: offShares.map(describeShare).join("\n"),
      confirmLabel: "Save it as it is",
      cancelLabel: "Change it",
      isDestructive: false,
    });
  };
}

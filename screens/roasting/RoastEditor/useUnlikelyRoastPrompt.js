import { isLossUnlikely } from "@drumside/domain/roasting/roastLoss.js";
import { exceedsDrum } from "@drumside/domain/roasting/unlikelyWeights.js";
import { calculateLossPct } from "@drumside/domain/shelf/batch.js";
import { roastedKgSchema } from "@drumside/domain/shelf/batchSchemas.js";
import { Big } from "@drumside/domain/values/decimal.js";
import { sumKg } from "@drumside/domain/values/kg.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import {
  buildWeightPrompt,
  withSubmitCheck,
} from "../../../utils/withSubmitCheck.js";
import { useValidInputs } from "./useValidInputs.js";

/** Returns `form` with a `submit` that first asks about weights that look mistyped. */
export function useUnlikelyRoastPrompt(form, batch) {
  const askConfirmation = useConfirm();
  const { formatNumber, formatWeight } = useFormat();
  const records = useRecordSet();
  const greenKg = sumKg(useValidInputs(form.control));

  function describeDoubt({ productId, outcome, roastedKg: typedKg }) {
    const product = records.get("products", productId);
    const { data: roastedKg } = roastedKgSchema.safeParse(typedKg);
    // Saving refuses these, with a message beside the field.
    if (!product || !roastedKg || Big(roastedKg).gt(greenKg)) return null;
    if (batch?.greenKg === greenKg && batch.roastedKg === roastedKg) {
      return null;
    }
    if (exceedsDrum(greenKg, product)) {
      return `${formatWeight(greenKg)} went in, but the drum holds ${formatWeight(product.drumLoadKg)}.`;
    }
    const roast = { greenKg, roastedKg, expectedLossPct: product.roastLossPct };
    if (outcome === "reject" || !isLossUnlikely(roast)) return null;
    return `${formatWeight(greenKg)} in and ${formatWeight(roastedKg)} out is a loss of ${formatNumber(calculateLossPct(roast))}%.`;
  }

  return withSubmitCheck(form, (values) => {
    const doubt = form.timing.bounds && describeDoubt(values);
    return !doubt || askConfirmation(buildWeightPrompt(doubt));
  });
}

import { isBlend } from "@drumside/domain/products/blendRecipe.js";
import IconButton from "../../../components/IconButton.js";
import { useRecords } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { statuses } from "../../../theme/index.js";
import MixSheet from "./MixSheet.js";

/** Mixes ahead of orders. A roastery without blends does not see it. */
export default function MixButton() {
  const openSheet = useSheet();
  const hasBlends = useRecords("products").some(
    (product) => isBlend(product) && !product.isArchived,
  );
  if (!hasBlends) return null;
  return (
    <IconButton
      icon={statuses.plan.mix.icon}
      label="Mix a blend"
      onPress={() => openSheet(MixSheet)}
    />
  );
}

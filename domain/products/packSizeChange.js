import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { getUnitKg } from "./units.js";

const hasWeightChanged = (product, previous) =>
  previous?.isCoffee && !getUnitKg(product.unit).eq(getUnitKg(previous.unit));

export async function readForPackSizeChange(source, product, previous) {
  if (hasWeightChanged(product, previous)) {
    await source.loadBy("orders", "packedProductId", [product.id]);
  }
}

/** Order lines take their weight from the product, so past sales would change with it. */
export function assertPackSizeChangeAllowed(records, product, previous) {
  if (
    hasWeightChanged(product, previous) &&
    records.findBy("orders", "packedProductId", product.id).length > 0
  ) {
    throw createFieldRefusal(
      "pack_size_in_use",
      "unit",
      "Orders were packed in the current size, so it cannot change. Add a product for the new size",
    );
  }
}

import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { OPEN_DEMAND_KEY } from "../orders/orderState.js";
import { getStockProductId } from "./coffee.js";
import { getUnitKg, isLooseUnit } from "./units.js";

const hasWeightChanged = (product, previous) =>
  previous && !getUnitKg(product.unit).eq(getUnitKg(previous.unit));

export async function readForPackSizeChange(source, product, previous) {
  if (hasWeightChanged(product, previous)) {
    await Promise.all([
      source.loadBy("orders", "packedProductId", [product.id]),
      source.loadBy("orders", "demandKey", [OPEN_DEMAND_KEY]),
      source.loadBy("roastedStock", "baggedKey", [getStockProductId(previous)]),
      source.loadBy("customerPrices", "productId", [product.id]),
    ]);
  }
}

function hasAgreedTerms(records, productId) {
  return (
    records.findBy("customerPrices", "productId", productId).length > 0 ||
    records
      .findBy("orders", "demandKey", OPEN_DEMAND_KEY)
      .some(({ lines }) => lines.some((line) => line.productId === productId))
  );
}

/** The message that refuses the change of unit, or null. */
function findUnitConflict(records, { id, unit }, previous) {
  if (records.findBy("orders", "packedProductId", id).length > 0) {
    return "Orders were packed in the current size, so it cannot change. Add a product for the new size";
  }
  const isOnShelf = records
    .findBy("roastedStock", "baggedKey", getStockProductId(previous))
    .some(({ bags }) => bags.some(({ productId }) => productId === id));
  if (isOnShelf) {
    return "Bags of the current size are on the shelf, so it cannot change. Open them first";
  }
  // A bag is still the bag that was ordered, but 10 kg would become 10 lb.
  if ([unit, previous.unit].every(isLooseUnit) && hasAgreedTerms(records, id)) {
    return `Confirmed orders or customer prices are per ${previous.unit}, so that cannot change. Add a product to sell it per ${unit}`;
  }
  return null;
}

/** Packed orders show the size of their products, so it must stay what was sent. */
export function assertPackSizeChangeAllowed(records, product, previous) {
  if (!hasWeightChanged(product, previous)) return;
  const conflict = findUnitConflict(records, product, previous);
  if (conflict) throw createFieldRefusal("pack_size_in_use", "unit", conflict);
}

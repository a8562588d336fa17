import { compareStrings } from "../values/collections.js";
import { isPositive } from "../values/decimal.js";
import { addKg, subtractKg, sumKg } from "../values/kg.js";
import { listMovements, supersedeMovement } from "./movements.js";

// A blend's `parts` and each part's `blends` are the same `{batchId, kg}` links.

export const listBatchIds = (links) => links.map(({ batchId }) => batchId);

const getLinkedKg = (links, id) =>
  sumKg(links.filter(({ batchId }) => batchId === id));

/** The oldest roast date among `parts`. A part that a device has pruned counts as `fallback`. */
export function getOldestRoastDate(records, parts, fallback) {
  const getDate = (id) =>
    records.get("roastedStock", id)?.roastDate ?? fallback;
  return listBatchIds(parts).map(getDate).sort()[0];
}

/** The ids of every blend that holds coffee of `batch`. */
export function listDescendantIds(records, batch) {
  return listBatchIds(batch.blends).flatMap((id) => {
    const blend = records.get("roastedStock", id);
    return blend ? [id, ...listDescendantIds(records, blend)] : [];
  });
}

function changePart(part, blend, deltaKg, context) {
  const kg = getLinkedKg(blend.parts, part.id);
  const blends = part.blends
    .filter(({ batchId }) => batchId !== blend.id)
    .concat(isPositive(kg) ? { batchId: blend.id, kg } : [])
    .sort((left, right) => compareStrings(left.batchId, right.batchId));
  // A device lacks a synced movement, so only the change moves there.
  const previous = listMovements(context.records, "batchId", part.id).find(
    ({ blendId }) => blendId === blend.id,
  );
  const fields = {
    type: "mix",
    batchId: part.id,
    productId: part.productId,
    blendId: blend.id,
    at: blend.stockedAt,
    kg: addKg(previous?.kg ?? 0, deltaKg),
  };
  return {
    batch: { ...part, blends },
    movements: supersedeMovement(previous, fields, context),
  };
}

/** The `{roastedStock, movements}` that take `blend`'s parts in place of `previousParts`. */
export function moveParts(blend, previousParts, context) {
  const ids = new Set(listBatchIds([...previousParts, ...blend.parts]));
  const changes = [...ids].flatMap((id) => {
    const part = context.records.get("roastedStock", id);
    const deltaKg = subtractKg(
      getLinkedKg(blend.parts, id),
      getLinkedKg(previousParts, id),
    );
    return part ? changePart(part, blend, deltaKg, context) : [];
  });
  return {
    roastedStock: changes.map(({ batch }) => batch),
    movements: changes.flatMap(({ movements }) => movements),
  };
}

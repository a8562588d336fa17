import { createRecordedRefusal } from "../planning/productionOrder.js";
import { findEquivalentLoad } from "../planning/resolveProductionOrder.js";

// Two devices that accept one plan offline give its loads different ids.

const namesUnknownLoad = (records, { id, productId, targetKg, roastDate }) =>
  Boolean(productId && targetKg && roastDate) &&
  !records.get("productionOrders", id);

const listEqualDoneLoads = (records, { productId, targetKg, roastDate }) =>
  records
    .findBy("productionOrders", "retentionKey", roastDate)
    .filter(
      (load) => load.productId === productId && load.targetKg === targetKg,
    );

export async function readEqualRoasts(source, input) {
  await source.load("productionOrders", [input.id]);
  if (!namesUnknownLoad(source, input)) return;
  await source.loadBy("productionOrders", "retentionKey", [input.roastDate]);
  await source.load(
    "roastedStock",
    listEqualDoneLoads(source, input).map(({ batchId }) => batchId),
  );
}

/** Refuses a planned load of which none is left, if a teammate has recorded one. */
export function assertNotRepeated({ records, input, actor }) {
  if (input.isSeparate || !namesUnknownLoad(records, input)) return;
  if (findEquivalentLoad(records, input, input.roastDate)) return;
  const hasTeammatesRoast = listEqualDoneLoads(records, input)
    .flatMap(({ batchId }) => records.get("roastedStock", batchId) ?? [])
    .some(({ history }) => history[0]?.userId !== actor.id);
  if (hasTeammatesRoast) throw createRecordedRefusal();
}

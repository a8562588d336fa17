import { Refusal } from "../changes/Refusal.js";
import { findEquivalentLoad } from "../planning/resolveProductionOrder.js";
import { getBatchTitle, isVoided } from "../shelf/batch.js";

// Two devices that accept one plan offline give its loads different ids.

const isUnknownLoad = (records, { id, productId, targetKg, roastDate }) =>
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
  if (!isUnknownLoad(source, input)) return;
  await source.loadBy("productionOrders", "retentionKey", [input.roastDate]);
  await source.load(
    "roastedStock",
    listEqualDoneLoads(source, input).map(({ batchId }) => batchId),
  );
}

/**
 * Refuses a roast that may be one that a teammate has recorded, because the plan has no
 * load left for it, or because both came out at the same weight. Its author decides.
 */
export function assertNotRepeated({ records, input, actor }) {
  if (input.isSeparate || !isUnknownLoad(records, input)) return;
  const hasOpenLoad = findEquivalentLoad(records, input, input.roastDate);
  const batch = listEqualDoneLoads(records, input)
    .flatMap(({ batchId }) => records.get("roastedStock", batchId) ?? [])
    .filter(
      (other) => other.history[0]?.userId !== actor.id && !isVoided(other),
    )
    .find(({ roastedKg }) => !hasOpenLoad || roastedKg === input.roastedKg);
  if (batch) {
    throw new Refusal(
      "roast_recorded",
      `A teammate recorded ${getBatchTitle(batch)}, which may be this roast`,
    );
  }
}

import { groupBy } from "../../values/collections.js";
import { Big } from "../../values/decimal.js";
import { sumKg } from "../../values/kg.js";
import { getLooseKg } from "../bags.js";
import { listBatchIds } from "../batch.js";
import { SHARED_LIST } from "../kinds.js";
import { getStockRanges } from "../shelves.js";
import {
  getReplayRange,
  listReplayedShelfIds,
  listMovedShelfIds,
  planReplay,
} from "./planReplay.js";

/**
 * Loads as much of a shelf as the packs of `firstPack`'s date can draw, up to `kg`. A batch
 * outside `movedIds` has had its present weight throughout the replay, so enough of those are enough.
 */
async function readStock(source, shelfId, firstPack, kg, movedIds) {
  const { fresh, stale } = getStockRanges(shelfId, firstPack.freshFrom);
  const isConstant = ({ id, stockedAt, holds }) =>
    !movedIds.has(id) && stockedAt <= firstPack.at && holds.length === 0;
  for (const range of [fresh, stale]) {
    let missingKg = Big(kg);
    const batches = source.loadRange("roastedStock", "stockKey", range);
    for await (const batch of batches) {
      if (isConstant(batch)) missingKg = missingKg.minus(getLooseKg(batch));
      if (missingKg.lte(0)) return;
    }
  }
}

/** Loads what `applyLedger` reads for `delta`: no more than its movements draw. */
export async function readLedger(source, delta) {
  const movements = delta.records?.movements;
  if (!movements) return;
  const loadList = (id) =>
    source.loadWholeRange(
      "movements",
      "listKey",
      getReplayRange(id, movements),
    );
  await Promise.all(
    [SHARED_LIST, ...listMovedShelfIds(movements)].map(loadList),
  );
  await Promise.all(listReplayedShelfIds(source, movements).map(loadList));
  const { reverted, applied } = planReplay(source, delta);
  const listOfType = (type) => applied.filter((item) => item.type === type);
  const orderIds = applied.map(({ orderId }) => orderId);
  const [orders] = await Promise.all([
    source.load("orders", orderIds),
    source.loadBy("orders", "batchId", listBatchIds(listOfType("void"))),
    source.loadBy("movements", "ownerId", listBatchIds(listOfType("count"))),
    source.load("shelves", listMovedShelfIds(movements)),
  ]);
  const movedIds = new Set([
    ...listBatchIds(applied.flatMap((item) => [item, ...item.statements])),
    ...listBatchIds(orders.flatMap(({ allocations }) => allocations)),
    ...listBatchIds(reverted.flatMap(({ undo }) => undo.allocations)),
    ...reverted.flatMap(({ undo }) => Object.keys(undo.balances)),
  ]);
  const packs = listOfType("pack");
  const kg = sumKg(packs.flatMap(({ lines }) => lines));
  const shelfIds = listMovedShelfIds(packs);
  const days = [...groupBy(packs, ({ freshFrom }) => freshFrom).values()];
  await Promise.all([
    source.load("roastedStock", [...movedIds]),
    source.loadBy("roastedStock", "baggedKey", shelfIds),
    ...days.flatMap(([firstPack]) =>
      shelfIds.map((id) => readStock(source, id, firstPack, kg, movedIds)),
    ),
  ]);
}

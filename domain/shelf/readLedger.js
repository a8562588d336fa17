import { groupBy } from "../values/collections.js";
import { Big } from "../values/decimal.js";
import { sumKg } from "../values/kg.js";
import { getLooseKg } from "./bags.js";
import { listBatchIds } from "./batch.js";
import { SHARED_LIST } from "./kinds.js";
import {
  getReplayRange,
  listReplayedShelves,
  planReplay,
} from "./planReplay.js";
import { getStockRanges } from "./shelves.js";

/**
 * Loads as much of a shelf as `packs` of one date can draw, up to `kg`. A batch outside
 * `movedIds` has had its present weight throughout the replay, so enough of those are enough.
 */
async function readStock(source, shelfId, [firstPack], kg, movedIds) {
  for (const range of Object.values(
    getStockRanges(shelfId, firstPack.freshFrom),
  )) {
    let missingKg = Big(kg);
    for await (const batch of source.loadRange(
      "roastedStock",
      "stockKey",
      range,
    )) {
      const { id, stockedAt, holds } = batch;
      if (movedIds.has(id) || stockedAt > firstPack.at || holds.length > 0) {
        continue;
      }
      missingKg = missingKg.minus(getLooseKg(batch));
      if (missingKg.lte(0)) return;
    }
  }
}

/** Loads what `applyLedger` reads for `delta`: no more than its movements draw. */
export async function readLedger(source, delta) {
  if (!delta.records?.movements) return;
  const { movements } = delta.records;
  const loadList = (listId) =>
    source.loadWholeRange(
      "movements",
      "listKey",
      getReplayRange(listId, movements),
    );
  const ownIds = movements.flatMap((movement) => movement.shelfIds);
  await Promise.all([SHARED_LIST, ...ownIds].map(loadList));
  await Promise.all(listReplayedShelves(source, movements).map(loadList));
  const { reverted, applied } = planReplay(source, delta);
  const listOfType = (type) => applied.filter((item) => item.type === type);
  const [orders] = await Promise.all([
    source.load(
      "orders",
      applied.map(({ orderId }) => orderId),
    ),
    source.loadBy("orders", "batchId", listBatchIds(listOfType("void"))),
    source.loadBy("movements", "ownerId", listBatchIds(listOfType("count"))),
    source.load(
      "shelves",
      applied.map(({ shelfIds }) => shelfIds[0]),
    ),
  ]);
  const movedIds = new Set([
    ...listBatchIds(applied.flatMap((item) => [item, ...item.statements])),
    ...listBatchIds(orders.flatMap(({ allocations }) => allocations)),
    ...reverted.flatMap(({ undo }) => [
      ...Object.keys(undo.balances),
      ...listBatchIds(undo.allocations),
    ]),
  ]);
  const packs = listOfType("pack");
  const shelfIds = [...new Set(packs.flatMap((pack) => pack.shelfIds))];
  const kg = sumKg(packs.flatMap(({ lines }) => lines));
  const packsByDate = [
    ...groupBy(packs, ({ freshFrom }) => freshFrom).values(),
  ];
  await Promise.all([
    source.load("roastedStock", [...movedIds]),
    source.loadBy("roastedStock", "baggedKey", shelfIds),
    ...shelfIds.flatMap((id) =>
      packsByDate.map((dayPacks) =>
        readStock(source, id, dayPacks, kg, movedIds),
      ),
    ),
  ]);
}

import { groupBy } from "../values/collections.js";
import { Big } from "../values/decimal.js";
import { sumKg } from "../values/kg.js";
import { getLooseKg } from "./bags.js";
import { getReplayRange, planReplay } from "./planReplay.js";
import { getAvailableRange } from "./shelves.js";

/** Loads a range until its usable batches weigh `kg`. Resolves to whether they do. */
async function readWeight(source, range, kg, isUsable) {
  let missingKg = Big(kg);
  const batches = source.loadRange("roastedStock", "availableKey", range);
  for await (const batch of batches) {
    if (isUsable(batch)) missingKg = missingKg.minus(getLooseKg(batch));
    if (missingKg.lte(0)) return true;
  }
  return false;
}

/**
 * Loads as much of a shelf as `packs` can draw. A batch outside `movedIds` has had
 * its present weight throughout the replay, so enough of those are enough.
 */
async function readStock(source, shelfId, packs, movedIds) {
  const kg = sumKg(packs.flatMap(({ lines }) => lines));
  const packsByDate = groupBy(packs, ({ freshFrom }) => freshFrom);
  for (const [freshFrom, [firstPack]] of packsByDate) {
    const isUsable = ({ id, stockedAt }) =>
      !movedIds.has(id) && stockedAt <= firstPack.at;
    for (const dates of [{ from: freshFrom }, { before: freshFrom }]) {
      const range = getAvailableRange(shelfId, dates);
      if (await readWeight(source, range, kg, isUsable)) break;
    }
  }
}

/** Loads what `applyLedger` reads for `delta`: no more than its movements draw. */
export async function readLedger(source, delta) {
  if (!delta.records?.movements) return;
  const range = getReplayRange(delta.records.movements);
  await source.loadWholeRange("movements", "timeKey", range);
  const { reverted, applied } = planReplay(source, delta);
  const movements = [...reverted, ...applied];
  const orders = await source.load(
    "orders",
    movements.map(({ orderId }) => orderId),
  );
  const references = [
    ...movements,
    ...movements.flatMap(({ statements }) => statements),
    ...reverted.flatMap(({ undo }) => undo.allocations),
    ...orders.flatMap(({ allocations }) => allocations),
  ];
  const movedIds = new Set([
    ...references.map(({ batchId }) => batchId),
    ...reverted.flatMap(({ undo }) => Object.keys(undo.balances)),
  ]);
  const packs = applied.filter(({ type }) => type === "pack");
  const shelfIds = [
    ...new Set(applied.flatMap((movement) => movement.shelfIds)),
  ];
  await Promise.all([
    source.load("roastedStock", [...movedIds]),
    source.load("shelves", shelfIds),
    source.loadBy(
      "roastedStock",
      "baggedKey",
      packs.flatMap((pack) => pack.shelfIds),
    ),
    ...shelfIds.map((shelfId) => {
      const ownPacks = packs.filter((pack) => pack.shelfIds.includes(shelfId));
      return readStock(source, shelfId, ownPacks, movedIds);
    }),
  ]);
}

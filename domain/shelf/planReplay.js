import { RecordSet } from "../records/RecordSet.js";
import { END_OF_TIME } from "../values/dates.js";
import { getTimeKey } from "./kinds.js";

/** The `timeKey` range from the earliest of `movements`, superseded or not. */
export function getReplayRange(movements) {
  const [from = END_OF_TIME] = movements.map(getTimeKey).sort();
  return { from, before: END_OF_TIME };
}

/** The shelves of `movements`, and those that `laterMovements` link to them. */
function collectShelfIds(movements, laterMovements) {
  const shelfIds = new Set(movements.flatMap((movement) => movement.shelfIds));
  const links = laterMovements
    .map((movement) => movement.shelfIds)
    .filter((ids) => ids.length > 1);
  // A Set also iterates over the ids that are added to it meanwhile.
  for (const shelfId of shelfIds) {
    const linkedIds = links.filter((ids) => ids.includes(shelfId)).flat();
    for (const linkedId of linkedIds) shelfIds.add(linkedId);
  }
  return shelfIds;
}

/**
 * What a command's `delta` asks of the ledger: `reverted` are the stored movements
 * from its earliest one on, and `applied` those that now stand there, each in
 * order of time. `result` is an overlay of `records` with the delta.
 */
export function planReplay(records, delta) {
  const result = new RecordSet(records);
  result.applyDelta(delta);
  const range = getReplayRange(delta.records.movements);
  const [stored, current] = [records, result].map((recordSet) => [
    ...recordSet.iterateRange("movements", "timeKey", range),
  ]);
  const shelfIds = collectShelfIds(delta.records.movements, stored);
  const isAffected = (movement) => shelfIds.has(movement.shelfIds[0]);
  return {
    result,
    reverted: stored.filter(isAffected),
    applied: current.filter(isAffected),
  };
}

import { RecordSet } from "../../records/RecordSet.js";
import { listDistinct, sortBy } from "../../values/collections.js";
import { END_OF_TIME } from "../../values/dates.js";
import { getTimeKey, SHARED_LIST } from "../kinds.js";

export const listMovedShelfIds = (movements) =>
  listDistinct(movements.flatMap(({ shelfIds }) => shelfIds));

/** The `listKey` range of a list of movements from the earliest of `movements`. */
export function getReplayRange(listId, movements) {
  const [from = END_OF_TIME] = movements.map(getTimeKey).sort();
  return { from: `${listId} ${from}`, before: `${listId} ${END_OF_TIME}` };
}

function listLater(records, listId, movements) {
  const range = getReplayRange(listId, movements);
  return [...records.iterateRange("movements", "listKey", range)];
}

/** The shelves of `movements`, and those that later packs share with them. */
export function listReplayedShelfIds(records, movements) {
  const shelfIds = new Set(listMovedShelfIds(movements));
  const shared = listLater(records, SHARED_LIST, movements);
  // A Set also iterates over the ids that are added to it meanwhile.
  for (const shelfId of shelfIds) {
    const links = shared.filter((item) => item.shelfIds.includes(shelfId));
    for (const id of links.flatMap((item) => item.shelfIds)) shelfIds.add(id);
  }
  return [...shelfIds];
}

/**
 * What a command's `delta` asks of the ledger: `reverted` are the stored movements
 * from its earliest one on, and `applied` those that now stand there, each in
 * order of time. `result` is an overlay of `records` with the delta.
 */
export function planReplay(records, delta) {
  const { movements } = delta.records;
  const result = new RecordSet(records);
  result.applyDelta(delta);
  const shelfIds = listReplayedShelfIds(records, movements);
  const [reverted, applied] = [records, result].map((recordSet) => {
    const later = [SHARED_LIST, ...shelfIds]
      .flatMap((listId) => listLater(recordSet, listId, movements))
      .filter((item) => shelfIds.includes(item.shelfIds[0]));
    return sortBy(later, getTimeKey);
  });
  return { result, reverted, applied };
}

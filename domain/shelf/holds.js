import { listDistinct } from "../values/collections.js";
import { END_OF_TIME } from "../values/dates.js";
import { isVoided, listBatchIds } from "./batch.js";

/** The `{batchId, from, to}` of each hold of the batch itself, up to the next release. */
export function listOwnHolds(batch) {
  const { id, history } = batch;
  if (isVoided(batch)) return [];
  const listTimes = (type) =>
    history
      .filter(({ event }) => event === type)
      .map(({ at }) => at)
      .sort();
  return listTimes("held").map((heldAt) => ({
    batchId: id,
    // A hold that was recorded with the roast has no start.
    from: heldAt === history[0].at ? "" : heldAt,
    to: listTimes("released").find((at) => at >= heldAt) ?? END_OF_TIME,
  }));
}

/** The ids of the batch, and of its parts at any depth, that are on hold. */
export const listHeldIds = ({ holds }) =>
  listDistinct(listBatchIds(holds.filter(({ to }) => to === END_OF_TIME)));

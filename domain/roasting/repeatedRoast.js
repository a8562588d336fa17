import { Refusal } from "../changes/Refusal.js";
import { findEquivalentLoad } from "../planning/resolveProductionOrder.js";
import { getBatchTitle, isVoided } from "../shelf/batch.js";
import { getEarlierTime } from "../values/dates.js";
import { createListSchema, idSchema } from "../values/schemas.js";

// Two devices that accept one plan offline give its loads different ids.

// Shorter than any roast, so consecutive loads of one drum are further apart.
const SAME_ROAST_WINDOW_MS = 5 * 60 * 1000;

const MAX_OTHER_LOADS = 200;

export const otherLoadIdsSchema = createListSchema(idSchema, MAX_OTHER_LOADS)
  .optional()
  .describe("The equal loads that the author saw beside this one");

/** The `otherLoadIds` of a roast of `load`, which is on `today` at the latest. */
export function listOtherLoadIds(records, load, today) {
  const firstDate = getEarlierTime(load.roastDate, today);
  return records
    .findBy("productionOrders", "productId", load.productId)
    .filter(({ id, targetKg }) => id !== load.id && targetKg === load.targetKg)
    .filter(
      ({ state, roastDate }) => state !== "done" || roastDate >= firstDate,
    )
    .slice(0, MAX_OTHER_LOADS)
    .map(({ id }) => id);
}

const isWithinWindow = (leftTime, rightTime) =>
  Math.abs(Date.parse(leftTime) - Date.parse(rightTime)) < SAME_ROAST_WINDOW_MS;

/** A stored load can be a copy only if `otherLoadIds` says which loads its author saw. */
function canBeCopy(records, input) {
  const { id, productId, targetKg, roastDate, otherLoadIds } = input;
  return (
    Boolean(productId && targetKg && roastDate) &&
    (Boolean(otherLoadIds) || !records.get("productionOrders", id))
  );
}

/** The done loads that equal the load of `input`, and that its author had not seen. */
function listUnseenLoads(records, input) {
  const { id, productId, targetKg, roastDate, otherLoadIds = [] } = input;
  return records
    .findBy("productionOrders", "retentionKey", roastDate)
    .filter(
      (load) => load.productId === productId && load.targetKg === targetKg,
    )
    .filter((load) => load.id !== id && !otherLoadIds.includes(load.id));
}

export async function readEqualRoasts(source, input) {
  await source.load("productionOrders", [input.id]);
  if (!canBeCopy(source, input)) return;
  await source.loadBy("productionOrders", "retentionKey", [input.roastDate]);
  await source.load(
    "roastedStock",
    listUnseenLoads(source, input).map(({ batchId }) => batchId),
  );
}

/** Whether the roast of `input` can be `batch`, which came from `otherLoad`. */
function canBeSameRoast({ records, input, at }, otherLoad, batch) {
  if (isWithinWindow(at, batch.history[0]?.at)) return true;
  const load = records.get("productionOrders", input.id);
  if (load?.startedAt && otherLoad.startedAt) {
    return isWithinWindow(load.startedAt, otherLoad.startedAt);
  }
  const hasOpenLoad =
    load ?? findEquivalentLoad(records, input, input.roastDate);
  return !hasOpenLoad || batch.roastedKg === input.roastedKg;
}

/** A teammate's batch that may be the roast of `context.input`, or undefined. */
export function findRepeatedBatch(context) {
  const { records, input, actor } = context;
  if (!canBeCopy(records, input)) return undefined;
  return listUnseenLoads(records, input).flatMap((otherLoad) => {
    const batch = records.get("roastedStock", otherLoad.batchId);
    const isTeammates =
      batch && batch.history[0]?.userId !== actor.id && !isVoided(batch);
    return isTeammates && canBeSameRoast(context, otherLoad, batch)
      ? [batch]
      : [];
  })[0];
}

export const describeRepeatedBatch = (batch) =>
  `A teammate recorded ${getBatchTitle(batch)}, which may be this roast`;

/** Refuses a roast that a teammate may have recorded, until it has `isSeparate`. */
export function assertNotRepeated(context) {
  const batch = !context.input.isSeparate && findRepeatedBatch(context);
  if (batch) throw new Refusal("roast_recorded", describeRepeatedBatch(batch));
}

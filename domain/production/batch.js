import { Refusal } from "../changes/Refusal.js";
import { requireRecord } from "../records/guards.js";
import { countDaysBetween } from "../values/dates.js";
import { Big } from "../values/decimal.js";
import { addKg, getExcessKg, getMinKg, subtractKg } from "./weights.js";

const LOSS_TOLERANCE_PCT = 2;

/** The weights of a batch that holds no coffee and used no green. */
export const EMPTY_BATCH = {
  greenKg: null,
  roastedKg: "0.000",
  onHandKg: "0.000",
  countDeltaKg: "0.000",
  writtenOffKg: "0.000",
  emptiedOn: null,
  inputs: [],
  draws: [],
};

/** `takeNumber` returns null on a device: only the server numbers batches. */
function takeBatchNumber(takeNumber) {
  const count = takeNumber("batches");
  return count === null ? null : `B-${String(count).padStart(4, "0")}`;
}

export const getBatchTitle = (batch) => batch.number ?? "New batch";

export function describeBatch(records, batchId) {
  return records.get("roastedStock", batchId)?.number ?? "a new batch";
}

export const isVoided = ({ history }) =>
  history.some(({ event }) => event === "voided");

/** The batch, if it exists and can still change. */
export function requireBatch(records, batchId) {
  const batch = requireRecord(records, "roastedStock", batchId);
  if (isVoided(batch)) {
    throw new Refusal("batch_voided", "This batch was voided");
  }
  return batch;
}

export const isOverdrawn = ({ onHandKg }) => Big(onHandKg).lt(0);

export function isFresh(batch, date, { freshnessDays }) {
  return countDaysBetween(batch.roastDate, date) <= freshnessDays;
}

/** The share of the green weight that roasting removed, to one decimal. */
export function calculateLossPct({ greenKg, roastedKg }) {
  return Big(greenKg)
    .minus(roastedKg)
    .times(100)
    .div(greenKg)
    .round(1)
    .toFixed();
}

export function isLossUnusual(roast) {
  if (!roast.expectedLossPct) return false;
  const deviationPct = Big(calculateLossPct(roast)).minus(
    roast.expectedLossPct,
  );
  return deviationPct.abs().gt(LOSS_TOLERANCE_PCT);
}

export const isCounted = ({ history }) =>
  history.some(({ event }) => event === "counted");

export function isCountedAfter(batch, timestamp) {
  return batch.history.some(
    ({ event, at }) => event === "counted" && at > timestamp,
  );
}

/** An opening batch's weight already excludes what was packed before its entry. */
export function isOpenedAfter({ history }, timestamp) {
  return history[0].event === "opened" && history[0].at > timestamp;
}

/** Sets `onHandKg`, and attributes the difference to counting. */
export function setCountedKg(batch, onHandKg) {
  const deltaKg = subtractKg(onHandKg, batch.onHandKg);
  return {
    ...batch,
    onHandKg,
    countDeltaKg: addKg(batch.countDeltaKg, deltaKg),
  };
}

/** The weight that counts of the batch found missing. */
export const getMissingKg = ({ countDeltaKg }) => getExcessKg(0, countDeltaKg);

/** Credits up to `kg`, removed at `removedAt`, that a later count found missing. */
export function reconcileWithCount(batch, kg, removedAt) {
  if (!isCountedAfter(batch, removedAt)) return batch;
  const creditKg = getMinKg(kg, getMissingKg(batch));
  return setCountedKg(batch, addKg(batch.onHandKg, creditKg));
}

/** `batch` with a history entry. `kg` is the weight that was entered or returned. */
export function addBatchEvent(
  batch,
  { event, kg, greenKg = null, packedAt = null },
  { input, actor, at },
) {
  const entry = {
    event,
    packedAt,
    greenKg,
    kg,
    note: input.note,
    userId: actor.id,
    at,
  };
  return { ...batch, history: [...batch.history, entry] };
}

/**
 * A new batch; without `greenKg` it is an opening batch. Every command keeps
 * roastedKg + countDeltaKg = onHandKg + writtenOffKg + the sum of `draws`.
 */
export function buildBatch(fields, context) {
  const { roastedKg, greenKg } = fields;
  const batch = {
    ...EMPTY_BATCH,
    number: takeBatchNumber(context.takeNumber),
    roastedAt: null,
    expectedLossPct: null,
    onHandKg: roastedKg,
    history: [],
    ...fields,
  };
  const event = greenKg ? "roasted" : "opened";
  return addBatchEvent(batch, { event, kg: roastedKg, greenKg }, context);
}

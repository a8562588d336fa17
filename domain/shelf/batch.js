import { formatNumber } from "../changes/numbering.js";
import { Refusal } from "../changes/Refusal.js";
import { requireRecord } from "../records/guards.js";
import { sortBy } from "../values/collections.js";
import { countDaysBetween } from "../values/dates.js";
import { Big, calculatePct } from "../values/decimal.js";

/** The ledger's output for a batch that holds no coffee. */
export const EMPTY_BALANCE = {
  onHandKg: "0.000",
  differenceKg: "0.000",
  bags: [],
  returns: [],
  countedAt: null,
  emptiedAt: null,
};

export const getBatchTitle = (batch) => batch.number ?? "New batch";

export function describeBatch(records, batchId) {
  return records.get("roastedStock", batchId)?.number ?? "a new batch";
}

export const isVoided = ({ history }) =>
  history.some(({ event }) => event === "voided");

/** "roasted", "mixed" from other batches, or "opened" as opening stock. */
export function getBatchOrigin({ greenKg, parts }) {
  if (greenKg !== null) return "roasted";
  return parts.length > 0 ? "mixed" : "opened";
}

const ORIGIN_REFUSALS = {
  roasted: [
    "roasted_batch",
    "This batch came from a roast. Correct the roast instead.",
  ],
  mixed: ["mixed_batch", "This batch is a blend. Correct its parts instead."],
  opened: [
    "opening_batch",
    "An opening batch has no green weight or parts to correct",
  ],
};

/** The batch, if it exists, can still change, and has `expectedOrigin` if that is given. */
export function requireBatch(records, batchId, expectedOrigin) {
  const batch = requireRecord(records, "roastedStock", batchId);
  if (isVoided(batch)) {
    throw new Refusal("batch_voided", "This batch was voided");
  }
  const origin = getBatchOrigin(batch);
  if (expectedOrigin && origin !== expectedOrigin) {
    throw new Refusal(...ORIGIN_REFUSALS[origin]);
  }
  return batch;
}

export const listBatchIds = (items) => items.map(({ batchId }) => batchId);

/** The blends that have the batch as a part. */
export const listBlends = (records, batchId) =>
  records.findBy("roastedStock", "partId", batchId);

/** `batches`, and then every blend that holds their coffee, at any depth. */
export function addBlends(records, batches) {
  const all = new Set(batches);
  // A Set also iterates over the blends that are added to it meanwhile.
  for (const { id } of all) {
    for (const blend of listBlends(records, id)) all.add(blend);
  }
  return [...all];
}

export const listDrawingOrders = (records, batchId) =>
  records.findBy("orders", "batchId", batchId);

export function isFresh(batch, date, { freshnessDays }) {
  return countDaysBetween(batch.roastDate, date) <= freshnessDays;
}

/** The share of the green weight that roasting removed, to one decimal. */
export function calculateLossPct({ greenKg, roastedKg }) {
  return calculatePct(Big(greenKg).minus(roastedKg), greenKg);
}

const EVENT_DEFAULTS = {
  greenKg: null,
  bag: null,
  packedAt: null,
  movementId: null,
  originalKg: null,
  isRemoved: false,
};

/** `batch` with a history entry. Its `kg` is the weight that was entered. */
export function addBatchEvent(batch, fields, { input, actor, at }) {
  const note = input.note ?? null;
  const entry = { ...EVENT_DEFAULTS, note, userId: actor.id, at, ...fields };
  return { ...batch, history: [...batch.history, entry] };
}

/** The history of `batch` with its returns, in order of time. */
export function listBatchEvents({ history, returns }) {
  const events = returns.map((entry) => ({
    ...EVENT_DEFAULTS,
    ...entry,
    event: "returned",
  }));
  return sortBy([...history, ...events], ({ at }) => at);
}

/** A new batch, before `addBatch` puts it on the shelf. */
export function buildBatch(fields, context) {
  const batch = {
    ...EMPTY_BALANCE,
    number: formatNumber("batches", context.takeNumber("batches")),
    inputs: [],
    parts: [],
    holds: [],
    isHeld: false,
    greenKg: null,
    expectedLossPct: null,
    roastedAt: null,
    roastedAfter: null,
    roastedBefore: null,
    stockedAt: fields.roastedAt ?? context.at,
    firstStatedAt: null,
    isRejected: false,
    history: [],
    ...fields,
  };
  const { greenKg, roastedKg } = batch;
  const event = getBatchOrigin(batch);
  return addBatchEvent(batch, { event, kg: roastedKg, greenKg }, context);
}

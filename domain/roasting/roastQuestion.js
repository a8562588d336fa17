import { hasOpenUntracedWeight } from "../orders/orderState.js";
import { isFresh, isVoided, listDrawingOrders } from "../shelf/batch.js";
import { listShelfIds } from "../shelf/shelves.js";
import { getShelfPeriod } from "../trace/recipients.js";
import { compareStrings, groupBy } from "../values/collections.js";
import {
  countDaysBetween,
  getZonedDate,
  listUtcDates,
  shiftDate,
  shiftTime,
} from "../values/dates.js";

// A `roast` is a batch, or the `{productId, inputs}` and timing of one in a form.
// A blend has `parts` in place of `inputs`, and only `stockedAt` for its time.

const getAssumedTime = ({ roastedAt, stockedAt }) => roastedAt ?? stockedAt;

function listCounts(records, { inputs, roastedAfter, roastedBefore }) {
  return [...new Set(inputs.map(({ lotId }) => lotId))]
    .flatMap((lotId) => records.get("lots", lotId) ?? [])
    .flatMap((lot) => lot.countTimes.map((at) => ({ lot, at })))
    .filter(({ at }) => at > roastedAfter && at < roastedBefore);
}

function listWeighings(records, { parts = [], roastedAfter, stockedAt }) {
  return parts
    .flatMap(({ batchId }) => records.get("roastedStock", batchId) ?? [])
    .flatMap((batch) =>
      batch.history
        .filter(({ event, isRemoved }) => event === "counted" && !isRemoved)
        .map(({ at }) => ({ batch, at })),
    )
    .filter(({ at }) => at > roastedAfter && at < stockedAt);
}

/** Whether an allocation is untraced or from a stale batch, and nobody has said so. */
function isDoubtful(records, order, { batchId, isStated }, roastery) {
  if (batchId === null) return hasOpenUntracedWeight(order);
  const batch = records.get("roastedStock", batchId);
  if (isStated || !batch) return false;
  return !isFresh(batch, getZonedDate(order.packedAt, roastery), roastery);
}

/** The orders packed on the UTC dates on which `roast` can have happened. */
function listNearbyOrders(records, roastedAfter, roastedAt) {
  const firstDate = roastedAfter.slice(0, 10);
  const dayCount = countDaysBetween(firstDate, roastedAt.slice(0, 10)) + 1;
  return listUtcDates(Date.parse(firstDate), dayCount).flatMap((date) =>
    records.findBy("orders", "packedUtcDate", date),
  );
}

function listPacks(records, roast, roastery, candidateOrders) {
  const { productId, roastedAfter, isRejected, isHeld } = roast;
  const roastedAt = getAssumedTime(roast);
  if (isRejected || isHeld || !records.get("products", productId)) return [];
  const orders = (
    candidateOrders ?? listNearbyOrders(records, roastedAfter, roastedAt)
  ).filter(({ packedAt }) => packedAt > roastedAfter && packedAt < roastedAt);
  if (orders.length === 0) return [];
  const shelfIds = listShelfIds(records, productId);
  return orders
    .filter((order) =>
      order.allocations
        .filter((item) => shelfIds.includes(item.productId))
        .some((item) => isDoubtful(records, order, item, roastery)),
    )
    .map((order) => ({ order, at: order.packedAt }));
}

export const listUntracedOrders = (records) =>
  records.findBy("orders", "hasOpenUntracedWeight", true);

/** The orders packed at or after `time` from any of `batches`. */
function listOrdersPackedSince(records, batches, time) {
  return batches
    .filter((batch) => getShelfPeriod(batch)?.to >= time)
    .flatMap(({ id }) => listDrawingOrders(records, id))
    .filter(({ packedAt }) => packedAt >= time);
}

/** Every order that can be a decisive event, and a few more: a zone's offset is ignored. */
export function listCandidateOrders(records, { freshnessDays }) {
  const batchesByDate = groupBy(
    records.list("roastedStock"),
    ({ roastDate }) => roastDate,
  );
  const staleOrders = [...batchesByDate].flatMap(([roastDate, batches]) =>
    listOrdersPackedSince(
      records,
      batches,
      shiftDate(roastDate, freshnessDays),
    ),
  );
  return [...new Set([...staleOrders, ...listUntracedOrders(records)])];
}

const sortEvents = (events) =>
  events
    .sort((left, right) => compareStrings(left.at, right.at))
    .filter(({ at }, index) => at !== events[index - 1]?.at);

/**
 * The counts, `{lot, at}`, weighings, `{batch, at}`, and packings, `{order, at}`, for which
 * it matters whether an assumed roast came first, earliest first. The user is asked if any.
 * `candidateOrders`, from `listCandidateOrders`, is faster for many roasts.
 */
export function listDecisiveEvents(records, roast, roastery, candidateOrders) {
  if (!roast.roastedAfter || (roast.history && isVoided(roast))) return [];
  return sortEvents([
    ...listCounts(records, roast),
    ...listWeighings(records, roast),
    ...listPacks(records, roast, roastery, candidateOrders),
  ]);
}

/** The counts and packings that an answer has made the bounds of the roast `batch`. */
export function listAnsweredEvents(records, batch) {
  const { inputs, roastedAfter, roastedBefore } = batch;
  if (!roastedAfter) return [];
  const bounds = [roastedAfter, roastedBefore];
  const counts = listCounts(records, {
    inputs,
    roastedAfter: shiftTime(roastedAfter, -1),
    roastedBefore: shiftTime(roastedBefore, 1),
  });
  const packs = listNearbyOrders(records, roastedAfter, roastedBefore).map(
    (order) => ({ order, at: order.packedAt }),
  );
  return sortEvents(
    [...counts, ...packs].filter(({ at }) => bounds.includes(at)),
  );
}

/** An answer names its event, so that it lapses if the events change before it is saved. */
export const listAnswers = (events) => [
  ...events.map(({ at }) => `before ${at}`),
  `after ${events.at(-1).at}`,
];

/** The one of `listAnswers` that `batch` has, for its `listAnsweredEvents`. */
export const getStoredAnswer = ({ roastedAfter, roastedBefore }, events) =>
  events.some(({ at }) => at === roastedBefore)
    ? `before ${roastedBefore}`
    : `after ${roastedAfter}`;

/** The input that says what `answer` does, or null if that is none of `listAnswers`. */
export function getAnswerBounds(roast, events, answer) {
  const index = listAnswers(events).indexOf(answer);
  if (index === -1) return null;
  return {
    roastedAfter: events[index - 1]?.at ?? roast.roastedAfter,
    roastedBefore: events[index]?.at ?? roast.roastedBefore,
  };
}

import { Refusal } from "../changes/Refusal.js";
import { MAX_STANDING_DAYS } from "../limits.js";
import { getRetentionCutoff } from "../records/retention.js";
import { compareStrings, sumNumbers } from "../values/collections.js";

/**
 * `standingOrder.days` holds, by due date, what people decided about that date:
 *
 * - `orderId`: the order that confirming it made
 * - `skippedBy`: the user who skipped it
 * - `requests`: `{productId, grind, qty, userId, at}` for each typed quantity.
 *   A line's latest one applies. Any other stays until someone has seen it
 */
const UNDECIDED_DAY = { orderId: null, skippedBy: null, requests: [] };

export const getDay = ({ days }, date) => days[date] ?? UNDECIDED_DAY;

/** Returns `standingOrder` with `changes` to the day `date`, and without expired days. */
export function updateDay(standingOrder, date, changes, { at }) {
  const cutoff = getRetentionCutoff(Date.parse(at));
  const keptEntries = Object.entries(standingOrder.days).filter(
    ([otherDate, { updatedAt }]) => otherDate >= cutoff || updatedAt >= cutoff,
  );
  const day = { ...getDay(standingOrder, date), ...changes, updatedAt: at };
  const days = { ...Object.fromEntries(keptEntries), [date]: day };
  if (Object.keys(days).length > MAX_STANDING_DAYS) {
    throw new Refusal(
      "too_many_days",
      `A standing order can have up to ${MAX_STANDING_DAYS} days confirmed, changed or skipped at a time`,
    );
  }
  return { ...standingOrder, days };
}

/** A standing order has at most one line for each product and grind. */
export const getLineKey = ({ productId, grind }) =>
  `${productId}:${grind ?? ""}`;

/** The quantity in `lines` of the product and grind of `line`. */
export const sumLineQuantity = (lines, line) =>
  sumNumbers(
    lines.filter(
      ({ productId, grind }) =>
        productId === line.productId && grind === line.grind,
    ),
    "qty",
  );

/**
 * The `{productId, grind, qty, usualQty}` of an unconfirmed day: the usual lines
 * with its requests. `qty` is 0 for a line that is left out.
 */
export function listDayLines(standingOrder, date) {
  const linesByKey = new Map(
    standingOrder.lines.map((line) => [
      getLineKey(line),
      { ...line, usualQty: line.qty },
    ]),
  );
  const requests = [...getDay(standingOrder, date).requests].sort(
    (left, right) => compareStrings(left.at, right.at),
  );
  for (const { productId, grind, qty } of requests) {
    const key = getLineKey({ productId, grind });
    const usualQty = linesByKey.get(key)?.usualQty ?? 0;
    linesByKey.set(key, { productId, grind, qty, usualQty });
  }
  return [...linesByKey.values()];
}

/** Those of a day's `lines` that its order gets. Undoing an import can remove a requested product. */
export const pickOrderedLines = (records, lines) =>
  lines.filter(
    ({ productId, qty }) =>
      qty > 0 && records.get("products", productId)?.isArchived === false,
  );

/** Those of `requests` that `lines` do not fulfil. */
export const pickUnmetRequests = (requests, lines) =>
  requests.filter((request) => sumLineQuantity(lines, request) !== request.qty);

/**
 * `requests` after a user types `lines`. A typed line supersedes that user's own
 * request and the quantity that they saw, `fromQty`; without it, every request.
 */
export function addRequests(requests, lines, { actor, at }) {
  const isSuperseded = (request) =>
    lines.some(
      ({ fromQty = request.qty, ...line }) =>
        getLineKey(line) === getLineKey(request) &&
        (request.userId === actor.id || request.qty === fromQty),
    );
  return [
    ...requests.filter((request) => !isSuperseded(request)),
    ...lines.map(({ productId, grind, qty }) => ({
      productId,
      grind,
      qty,
      userId: actor.id,
      at,
    })),
  ];
}

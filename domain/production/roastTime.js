import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Refusal } from "../changes/Refusal.js";
import { getEarlierTime, getZonedDate, getZonedNoon } from "../values/dates.js";

export function assertNotInFuture(roastDate, { at, roastery }) {
  if (roastDate > getZonedDate(at, roastery)) {
    throw createFieldRefusal(
      "invalid_input",
      "roastDate",
      "Roast date cannot be in the future",
    );
  }
}

export function assertTimeOnDate(roastDate, { input, roastery }) {
  const { roastedAt } = input;
  if (roastedAt && getZonedDate(roastedAt, roastery) !== roastDate) {
    throw new Refusal("invalid_input", "The roast's time must be on its date");
  }
}

/** The date on which `productionOrder` was started, or null. */
export function getStartDate(productionOrder, roastery) {
  const startedAt = productionOrder?.startedAt;
  return startedAt ? getZonedDate(startedAt, roastery) : null;
}

/**
 * When the green left stock: `roastedAt`, the start of a `productionOrder` that
 * was started on `roastDate`, noon of an earlier `roastDate`, or else `at`.
 */
export function getRoastTime(
  { roastDate, roastedAt },
  { at, roastery },
  productionOrder,
) {
  if (roastedAt) return getEarlierTime(roastedAt, at);
  const startDate = getStartDate(productionOrder, roastery);
  if (
    startDate &&
    startDate === (roastDate ?? startDate) &&
    productionOrder.startedAt < at
  ) {
    return productionOrder.startedAt;
  }
  const isBackdated = roastDate && roastDate < getZonedDate(at, roastery);
  return isBackdated ? getZonedNoon(roastDate, roastery) : at;
}

/** The `roastedAt` of `batch` after a correction that may change its date or time. */
export function getCorrectedRoastTime(batch, input, context) {
  const isRedated = input.roastDate && input.roastDate !== batch.roastDate;
  return isRedated || input.roastedAt
    ? getRoastTime(input, context)
    : batch.roastedAt;
}

import { OPEN_DEMAND_KEY } from "../orders/orderState.js";
import { compareStrings, groupBy } from "../values/collections.js";
import { DAY_MS, shiftDate } from "../values/dates.js";

// Two people who get the same message or see the same pallet both enter it.

const RECEIPT_NOTICE_DAYS = 2;

/** An `{entry, original}` for each entry that someone else made within a day before. */
function listRepeats(entries, { getKey, userField }) {
  const isRepeat = (entry, original) =>
    entry[userField] !== original[userField] &&
    Date.parse(entry.createdAt) - Date.parse(original.createdAt) < DAY_MS;
  return [...groupBy(entries, getKey).values()].flatMap((group) =>
    group
      .sort((left, right) => compareStrings(left.createdAt, right.createdAt))
      .flatMap((entry, index) => {
        const original = group[index - 1];
        return original && isRepeat(entry, original) ? { entry, original } : [];
      }),
  );
}

function getOrderKey(order) {
  const { customerId, dueDate, poNumber, shipToName, shipToAddress } = order;
  const lineKeys = order.lines
    .map(({ productId, qty, grind }) => [productId, qty, grind].join())
    .sort();
  return [
    customerId,
    dueDate,
    poNumber,
    shipToName,
    shipToAddress,
    lineKeys,
  ].join("\n");
}

/** Equal orders that are not packed. Starting to pick both says that both are meant. */
export function listRepeatedOrders(records) {
  const orders = records
    .findBy("orders", "demandKey", OPEN_DEMAND_KEY)
    .filter(({ isPaid, followsOrderId }) => !isPaid && !followsOrderId);
  return listRepeats(orders, {
    getKey: getOrderKey,
    userField: "createdBy",
  }).filter(({ entry, original }) =>
    [entry, original].some(({ fulfillment }) => fulfillment === "unfulfilled"),
  );
}

/** Equal recent receipts of one lot, until the weight of either is corrected. */
export function listRepeatedReceipts(records, { today }) {
  const earliestDate = shiftDate(today, -RECEIPT_NOTICE_DAYS);
  const adjustments = records
    .findBy("adjustments", "reason", "receipt")
    .filter(({ createdAt }) => createdAt >= earliestDate);
  const correctedIds = new Set(adjustments.map(({ correctsId }) => correctsId));
  const receipts = adjustments.filter(
    ({ id, correctsId }) => !correctsId && !correctedIds.has(id),
  );
  return listRepeats(receipts, {
    getKey: ({ lotId, deltaKg }) => `${lotId} ${deltaKg}`,
    userField: "userId",
  });
}

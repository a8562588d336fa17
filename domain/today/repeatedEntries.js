import { isCorrectableReceipt } from "../inventory/correctCost.js";
import { isAwaitingPacking, OPEN_DEMAND_KEY } from "../orders/orderState.js";
import { compareStrings, groupBy } from "../values/collections.js";
import { DAY_MS, shiftTime } from "../values/dates.js";

// Two people who get the same message or see the same pallet both enter it.

/**
 * An `{entry, original}` for each entry that someone else made within a day before,
 * unless a user has confirmed that it is separate.
 */
function listRepeats(entries, { getKey, userField, roastery }) {
  const isRepeat = (entry, original) =>
    entry[userField] !== original[userField] &&
    Date.parse(entry.createdAt) - Date.parse(original.createdAt) < DAY_MS &&
    !roastery.separateEntryIds.includes(entry.id);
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

const canBeRepeat = ({ status, isPaid, followsOrderId }) =>
  status === "confirmed" && !isPaid && !followsOrderId;

/** One customer's `unpackedOrders`, with its other orders from a day before them on. */
function listNearbyOrders(records, unpackedOrders) {
  const [firstTime] = unpackedOrders.map(({ createdAt }) => createdAt).sort();
  const earliestTime = shiftTime(firstTime, -DAY_MS);
  return records
    .findBy("orders", "customerId", unpackedOrders[0].customerId)
    .filter((order) => order.createdAt > earliestTime && canBeRepeat(order));
}

const hasSeveralAuthors = (orders) =>
  orders.some(({ createdBy }) => createdBy !== orders[0].createdBy);

/** Equal orders, while either is still to be packed. */
export function listRepeatedOrders(records, { roastery }) {
  const unpackedOrders = records
    .findBy("orders", "demandKey", OPEN_DEMAND_KEY)
    .filter(canBeRepeat);
  const options = { getKey: getOrderKey, userField: "createdBy", roastery };
  return [...groupBy(unpackedOrders, ({ customerId }) => customerId).values()]
    .map((orders) => listNearbyOrders(records, orders))
    .filter(hasSeveralAuthors)
    .flatMap((orders) => listRepeats(orders, options))
    .filter(({ entry, original }) => [entry, original].some(isAwaitingPacking));
}

/** The call-off that `receipt` received, if any. */
export const findReceivedCallOff = (records, receipt) =>
  records.findBy("callOffs", "receiptId", receipt.id)[0];

/** Equal receipts of one lot, until the weight of either is corrected. */
export function listRepeatedReceipts(records, { roastery }) {
  const adjustments = records.findBy("adjustments", "reason", "receipt");
  const correctedIds = new Set(adjustments.map(({ correctsId }) => correctsId));
  const receipts = adjustments.filter(
    (receipt) => isCorrectableReceipt(receipt) && !correctedIds.has(receipt.id),
  );
  // Two call-offs are two deliveries.
  const isLoggedByHand = (receipt) => !findReceivedCallOff(records, receipt);
  return listRepeats(receipts, {
    getKey: ({ lotId, deltaKg }) => `${lotId} ${deltaKg}`,
    userField: "userId",
    roastery,
  }).filter(({ entry, original }) => [entry, original].some(isLoggedByHand));
}

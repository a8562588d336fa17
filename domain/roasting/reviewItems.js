import { isUntraced } from "../orders/orderState.js";
import { keepsRoastedStock } from "../packing/draws.js";
import { compareStrings } from "../values/collections.js";
import { Big, isPositive } from "../values/decimal.js";
import { sumKg } from "../values/kg.js";
import {
  listCandidateOrders,
  listDecisiveEvents,
  listUntracedOrders,
} from "./roastQuestion.js";

// A batch's weight is only known to about 0.1 lb.
const SCALE_TOLERANCE_KG = 0.05;

/** The end of a batch, a little short. The order and the trace still show it as untraced. */
function isWithinTolerance({ order, kg }) {
  const { allocations } = order;
  const hasTracedPart = ({ productId }) =>
    allocations.some(
      (item) => item.productId === productId && !isUntraced(item),
    );
  return (
    Big(kg).lte(SCALE_TOLERANCE_KG) &&
    allocations.filter(isUntraced).every(hasTracedPart)
  );
}

function listUntracedItems(records) {
  const isOpen = (item) =>
    isUntraced(item) && keepsRoastedStock(records, item.productId);
  return listUntracedOrders(records)
    .filter((order) => order.allocations.some(isOpen))
    .map((order) => ({
      type: "untraced",
      id: `untraced:${order.id}`,
      at: order.packedAt ?? order.updatedAt,
      order,
      kg: sumKg(order.allocations.filter(isOpen)),
    }))
    .filter((item) => !isWithinTolerance(item));
}

function listBatchItems(batch, events) {
  const createItem = (type, fields) => ({
    type,
    id: `${type}:${batch.id}`,
    at: batch.stockedAt,
    batch,
    ...fields,
  });
  return [
    events.length > 0 && createItem("roastTime", { events }),
    isPositive(batch.differenceKg) &&
      createItem("difference", { kg: batch.differenceKg }),
  ].filter(Boolean);
}

/**
 * What stands under "Needs a look", newest first. Each item has `id` and `type`:
 *
 * - "roastTime": `{batch, events}`, a roast whose unknown time matters
 * - "difference": `{batch, kg}`, a batch that gave more than it held
 * - "untraced": `{order, kg}`, packed weight that nobody has explained or accepted
 */
export function listReviewItems(records, roastery) {
  const batches = records
    .list("roastedStock")
    .filter(
      ({ roastedAfter, differenceKg }) =>
        roastedAfter || isPositive(differenceKg),
    );
  const orders = listCandidateOrders(records, roastery);
  return batches
    .flatMap((batch) =>
      listBatchItems(
        batch,
        listDecisiveEvents(records, batch, roastery, orders),
      ),
    )
    .concat(listUntracedItems(records))
    .sort((left, right) => compareStrings(right.at, left.at));
}

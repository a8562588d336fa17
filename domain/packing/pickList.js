import { isDeliveryCharge } from "../orders/deliveryCharge.js";
import { getGrindLabel } from "../orders/orderLines.js";
import { getStockProductId } from "../products/coffee.js";
import { getProductLabel } from "../products/product.js";
import { createUncachedDeriver } from "../records/createUncachedDeriver.js";
import { RecordSet } from "../records/RecordSet.js";
import { applyMovement } from "../shelf/ledger/applyMovement.js";
import { packOrder } from "../shelf/ledger/orderMovements.js";
import { compareStrings, groupBy, sumNumbers } from "../values/collections.js";
import { getZonedDate } from "../values/dates.js";
import { summarizeDraws } from "./draws.js";

/** A grind is free text, so its case does not count. */
const getPickKey = ({ productId, grind }) =>
  `${productId} ${grind?.toLowerCase() ?? ""}`;

/** The lines of `orders`, merged by product and grind, with their `orderCount`. */
function mergeLines(records, orders) {
  const lines = orders.flatMap((order) =>
    order.lines
      .filter((line) => !isDeliveryCharge(line))
      .map(({ productId, qty, grind }) => ({
        productId,
        qty,
        grind: records.get("products", productId).isCoffee ? grind : null,
        orderId: order.id,
      })),
  );
  return [...groupBy(lines, getPickKey)].map(([id, items]) => ({
    id,
    productId: items[0].productId,
    grind: items[0].grind,
    qty: sumNumbers(items, "qty"),
    orderCount: new Set(items.map(({ orderId }) => orderId)).size,
  }));
}

/**
 * One `{product, grinds: [{grind, qty, readyQty, orderCount}]}` for each product,
 * coffee first. `readyQty` are the bags that the `allocations` of `previewPacking` take ready.
 */
export function buildPickList(records, orders, allocations = []) {
  const allocationsByLine = groupBy(allocations, ({ lineId }) => lineId);
  const countReadyBags = (lineId) =>
    (allocationsByLine.get(lineId) ?? []).reduce(
      (sum, { bags }) => sum + (bags?.qty ?? 0),
      0,
    );
  return [...groupBy(mergeLines(records, orders), ({ productId }) => productId)]
    .map(([productId, lines]) => {
      const product = records.get("products", productId);
      const grinds = lines
        .map((line) => ({
          grind: product.isCoffee ? getGrindLabel(line) : null,
          qty: line.qty,
          readyQty: countReadyBags(line.id),
          orderCount: line.orderCount,
        }))
        .sort((left, right) => right.qty - left.qty);
      return { product, grinds };
    })
    .sort(
      (left, right) =>
        right.product.isCoffee - left.product.isCoffee ||
        compareStrings(
          getProductLabel(left.product),
          getProductLabel(right.product),
        ),
    );
}

/** The allocations that packing `lines` at the time `at` would give them. */
function previewAllocations(records, { lines, at, roastery }) {
  const order = {
    id: "preview",
    lines,
    sentLines: [],
    allocations: [],
    packedAt: null,
  };
  const context = { records, roastery, at, clientId: order.id, actor: {} };
  const { orders, movements } = packOrder(order, [], context);
  const shelf = new RecordSet(records);
  shelf.put("orders", orders[0]);
  for (const movement of movements) applyMovement(shelf, movement);
  return shelf.get("orders", order.id).allocations;
}

/**
 * The `{lines, sentLines, allocations}` of packing `orders` as one. `options` is
 * `{at, roastery}`, with `coffeeIds` to allocate only those. `derive` may cache
 * the allocations of each coffee.
 */
export function previewPacking(
  records,
  orders,
  options,
  derive = createUncachedDeriver(records),
) {
  const lines = mergeLines(records, orders);
  const linesByCoffee = groupBy(lines, ({ productId }) =>
    getStockProductId(records.get("products", productId)),
  );
  const { at, roastery, coffeeIds = linesByCoffee.keys() } = options;
  const allocations = [...coffeeIds].flatMap((id) =>
    derive(previewAllocations, { lines: linesByCoffee.get(id), at, roastery }),
  );
  return { lines, sentLines: [], allocations };
}

/** The `summarizeDraws` rows of the `allocations` of `previewPacking`, by name. */
export function summarizePreview(records, allocations, { at, roastery }) {
  return summarizeDraws(records, allocations, {
    date: getZonedDate(at, roastery),
    roastery,
  }).sort((left, right) =>
    compareStrings(left.product.name, right.product.name),
  );
}

export function previewDraws(records, orders, options) {
  const { allocations } = previewPacking(records, orders, options);
  return summarizePreview(records, allocations, options);
}

import { isDeliveryCharge } from "../orders/deliveryCharge.js";
import { getGrindLabel } from "../orders/orderLines.js";
import { getStockProductId } from "../products/coffee.js";
import { getProductLabel } from "../products/product.js";
import { RecordSet } from "../records/RecordSet.js";
import { applyMovement } from "../shelf/applyMovement.js";
import { packOrder } from "../shelf/orderMovements.js";
import { compareStrings, groupBy } from "../values/collections.js";
import { getZonedDate } from "../values/dates.js";
import { summarizeDraws } from "./draws.js";

const sumQuantities = (lines) => lines.reduce((sum, { qty }) => sum + qty, 0);

function groupLinesByProduct(orders) {
  const lines = orders.flatMap((order) =>
    order.lines
      .filter((line) => !isDeliveryCharge(line))
      .map((line) => ({ ...line, orderId: order.id })),
  );
  return [...groupBy(lines, ({ productId }) => productId)];
}

function sumByGrind(lines, { isCoffee }) {
  return [...groupBy(lines, (line) => (isCoffee ? getGrindLabel(line) : null))]
    .map(([grind, grindLines]) => ({
      grind,
      qty: sumQuantities(grindLines),
      orderCount: new Set(grindLines.map(({ orderId }) => orderId)).size,
    }))
    .sort((left, right) => right.qty - left.qty);
}

/** One `{product, grinds: [{grind, qty, orderCount}]}` for each product, coffee first. */
export function buildPickList(records, orders) {
  return groupLinesByProduct(orders)
    .map(([productId, lines]) => {
      const product = records.get("products", productId);
      return { product, grinds: sumByGrind(lines, product) };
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

/** The allocations that packing `order` at the time `at` would give it. */
function previewAllocations(records, order, { at, roastery }) {
  const context = { records, roastery, at, clientId: order.id, actor: {} };
  const { orders, movements } = packOrder(order, [], context);
  const shelf = new RecordSet(records);
  shelf.put("orders", orders[0]);
  for (const movement of movements) applyMovement(shelf, movement);
  return shelf.get("orders", order.id).allocations;
}

/** The `summarizeDraws` rows of packing all of `orders`. `options` is `{at, roastery}`. */
export function previewDraws(records, orders, options) {
  const lines = groupLinesByProduct(orders).map(([productId, items]) => ({
    id: productId,
    productId,
    qty: sumQuantities(items),
  }));
  const linesByCoffee = groupBy(lines, ({ productId }) =>
    getStockProductId(records.get("products", productId)),
  );
  const allocations = [...linesByCoffee.values()].flatMap((coffeeLines) =>
    previewAllocations(records, { ...orders[0], lines: coffeeLines }, options),
  );
  const { at, roastery } = options;
  return summarizeDraws(records, allocations, {
    date: getZonedDate(at, roastery),
    roastery,
  }).sort((left, right) =>
    compareStrings(left.product.name, right.product.name),
  );
}

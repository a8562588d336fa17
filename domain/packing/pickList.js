import { getGrindLabel } from "../orders/orderLines.js";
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
    order.lines.map((line) => ({ ...line, orderId: order.id })),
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

/** The `summarizeDraws` rows of packing all of `orders` at the time `at`. */
export function previewDraws(records, orders, { at, roastery }) {
  if (orders.length === 0) return [];
  const lines = groupLinesByProduct(orders).map(([productId, items]) => ({
    id: productId,
    productId,
    qty: sumQuantities(items),
  }));
  const { id } = orders[0];
  const context = { records, roastery, at, clientId: id, actor: {} };
  const packed = packOrder({ ...orders[0], lines }, [], context);
  const shelf = new RecordSet(records);
  shelf.put("orders", packed.orders[0]);
  for (const movement of packed.movements) applyMovement(shelf, movement);
  return summarizeDraws(records, shelf.get("orders", id).allocations, {
    date: getZonedDate(at, roastery),
    roastery,
  }).sort((left, right) =>
    compareStrings(left.product.name, right.product.name),
  );
}

import { getGrindLabel } from "../orders/orderLines.js";
import { getProductLabel } from "../products/product.js";
import { compareStrings, groupBy } from "../values/collections.js";

/** One `{product, grinds: [{grind, qty, orderCount}]}` for each coffee product. */
export function buildPickList(records, orders) {
  const lines = orders.flatMap((order) =>
    order.lines.map((line) => ({ ...line, orderId: order.id })),
  );
  return [...groupBy(lines, ({ productId }) => productId)]
    .map(([productId, productLines]) => ({
      product: records.get("products", productId),
      grinds: sumByGrind(productLines),
    }))
    .filter(({ product }) => product.isCoffee)
    .sort((left, right) =>
      compareStrings(
        getProductLabel(left.product),
        getProductLabel(right.product),
      ),
    );
}

function sumByGrind(lines) {
  return [...groupBy(lines, getGrindLabel)]
    .map(([grind, grindLines]) => ({
      grind,
      qty: grindLines.reduce((sum, { qty }) => sum + qty, 0),
      orderCount: new Set(grindLines.map(({ orderId }) => orderId)).size,
    }))
    .sort((left, right) => right.qty - left.qty);
}

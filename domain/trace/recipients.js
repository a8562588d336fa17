import { isUntraced } from "../orders/orderState.js";
import { listContainingBlends } from "../products/blendRecipe.js";
import { getStockProductId } from "../products/coffee.js";
import { createRecordSet } from "../records/createRecordSet.js";
import { listDrawingOrders } from "../shelf/batch.js";
import { getSentLines } from "../shelf/getSentLines.js";
import { listSharingProductIds } from "../shelf/shelves.js";
import { compareStrings, groupBy } from "../values/collections.js";
import { END_OF_TIME } from "../values/dates.js";
import { Big, isPositive } from "../values/decimal.js";
import { sumKg } from "../values/kg.js";

/** From the most certain: who received a batch, who probably did, and who may have. */
export const CERTAINTIES = ["stated", "assumed", "possible"];

/** The `{from, to}` in which a packer can have taken from `batch`, or null. */
export function getShelfPeriod(batch) {
  const to = isPositive(batch.onHandKg) ? END_OF_TIME : batch.emptiedAt;
  return to && { from: batch.roastedAfter ?? batch.stockedAt, to };
}

const isUnstated = ({ isStated }) => !isStated;

/** The order's weight of `productIds` whose allocation `isInDoubt`. */
function getDoubtfulKg(order, { productIds, isInDoubt }) {
  const { allocations } = order;
  const ownLines = getSentLines(order).filter(
    ({ productId, unitKg }) => unitKg && productIds.includes(productId),
  );
  // An order that was imported as packed has no allocations.
  if (allocations.length === 0) {
    return sumKg(
      ownLines.map(({ qty, unitKg }) => ({ kg: Big(unitKg).times(qty) })),
    );
  }
  return sumKg(
    allocations.filter(
      (item) =>
        isInDoubt(item) && ownLines.some(({ id }) => id === item.lineId),
    ),
  );
}

/**
 * The `{productIds, isInDoubt}` rules by which an order may hold the coffee of
 * `productId`. Untraced weight of a blend means a mix that nobody recorded.
 */
function listDoubtRules(catalog, productId) {
  const coffeeId = getStockProductId(catalog.get("products", productId));
  const blendProductIds = listContainingBlends(catalog, [coffeeId]).flatMap(
    ({ id }) => listSharingProductIds(catalog, id),
  );
  return [
    {
      productIds: listSharingProductIds(catalog, coffeeId),
      isInDoubt: isUnstated,
    },
    { productIds: blendProductIds, isInDoubt: isUntraced },
  ].filter(({ productIds }) => productIds.length > 0);
}

/**
 * A `{batch, order, kg}` for each of `orders` that drew on none of `batches`, but was
 * packed with doubtful weight of a batch's coffee while that was on the shelf.
 */
export function listPossibleDeliveries(batches, orders, products) {
  const catalog = createRecordSet({ products });
  const batchIds = new Set(batches.map(({ id }) => id));
  const isDrawn = ({ batchId }) => batchIds.has(batchId);
  const productIds = new Set(batches.map(({ productId }) => productId));
  const rulesByProductId = new Map(
    [...productIds].map((id) => [id, listDoubtRules(catalog, id)]),
  );
  const spans = batches
    .flatMap((batch) =>
      rulesByProductId.get(batch.productId).map((rule) => ({
        batch,
        ...getShelfPeriod(batch),
        ...rule,
      })),
    )
    .filter(({ to }) => to);
  return orders
    .filter(({ allocations }) => !allocations.some(isDrawn))
    .flatMap((order) => {
      const span = spans.find(
        (item) =>
          item.from <= order.packedAt &&
          order.packedAt <= item.to &&
          isPositive(getDoubtfulKg(order, item)),
      );
      return span
        ? { batch: span.batch, order, kg: getDoubtfulKg(order, span) }
        : [];
    });
}

const comparePackings = (left, right) =>
  compareStrings(left.packedAt, right.packedAt) ||
  compareStrings(left.id, right.id);

/** The `{batch, order, kg, certainty}` of each order in `records` that drew on `batch`. */
export function listDeliveries(records, batch) {
  return listDrawingOrders(records, batch.id)
    .sort(comparePackings)
    .map((order) => {
      const items = order.allocations.filter(
        ({ batchId }) => batchId === batch.id,
      );
      const certainty = items.every(isUnstated) ? "assumed" : "stated";
      return { batch, order, kg: sumKg(items), certainty };
    });
}

/** The possible deliveries of a trace `response`, whose orders stand apart from its records. */
export function listUnprovenDeliveries({ records, possible }) {
  return listPossibleDeliveries(
    records.roastedStock,
    possible.orders,
    records.products,
  ).map((delivery) => ({ ...delivery, certainty: "possible" }));
}

const getRank = ({ certainty }) => CERTAINTIES.indexOf(certainty);

/** One `{id, customer, deliveries, certainty, kg}` for each customer, the most certain first. */
export function groupByCustomer(deliveries, { records, possible }) {
  const customersById = new Map(
    [...records.customers, ...possible.customers].map((customer) => [
      customer.id,
      customer,
    ]),
  );
  return [...groupBy(deliveries, ({ order }) => order.customerId)]
    .map(([id, rows]) => {
      rows.sort((left, right) => getRank(left) - getRank(right));
      const { certainty } = rows[0];
      const isPossible = (row) => row.certainty === "possible";
      const kg = sumKg(
        rows.filter((row) => isPossible(row) === isPossible(rows[0])),
      );
      return {
        id,
        customer: customersById.get(id),
        deliveries: rows,
        certainty,
        kg,
      };
    })
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) ||
        Big(right.kg).cmp(left.kg) ||
        compareStrings(left.id, right.id),
    );
}

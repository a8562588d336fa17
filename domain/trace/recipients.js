import { compareStrings, groupBy } from "../values/collections.js";
import { END_OF_TIME, findLatestTime } from "../values/dates.js";
import { Big, isPositive } from "../values/decimal.js";
import { sumKg } from "../values/kg.js";

/** From the most certain: who received a batch, who probably did, and who may have. */
export const CERTAINTIES = ["stated", "assumed", "possible"];

/** The `{from, to}` in which a packer can have taken from `batch`, or null. */
export function getShelfPeriod(batch) {
  const to = isPositive(batch.onHandKg)
    ? END_OF_TIME
    : findLatestTime([
        batch.emptiedAt,
        ...batch.draws.map(({ packedAt }) => packedAt),
      ]);
  return to && { from: batch.roastedAfter ?? batch.stockedAt, to };
}

/** The order's weight of `productIds` for which nobody has stated a batch. */
function getUnstatedKg({ lines, allocations }, productIds) {
  const ownLines = lines.filter(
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
      ({ lineId, isStated }) =>
        !isStated && ownLines.some(({ id }) => id === lineId),
    ),
  );
}

/** The ids of `products` that are filled from the same stock as `batch`. */
function listSharingIds(products, batch) {
  const { coffeeId, id } = products.find(
    (product) => product.id === batch.productId,
  );
  return products
    .filter((product) => (product.coffeeId ?? product.id) === (coffeeId ?? id))
    .map((product) => product.id);
}

/**
 * A `{batch, order, kg}` for each of `orders` that drew on none of `batches`, but
 * was packed with unstated weight of a batch's coffee while that was on the shelf.
 */
export function listPossibleDeliveries(batches, orders, products) {
  const drawnIds = new Set(
    batches.flatMap(({ draws }) => draws.map(({ orderId }) => orderId)),
  );
  const spans = batches
    .map((batch) => ({
      batch,
      ...getShelfPeriod(batch),
      productIds: listSharingIds(products, batch),
    }))
    .filter(({ to }) => to);
  return orders
    .filter(({ id }) => !drawnIds.has(id))
    .flatMap((order) => {
      const span = spans.find(
        ({ from, to, productIds }) =>
          from <= order.packedAt &&
          order.packedAt <= to &&
          isPositive(getUnstatedKg(order, productIds)),
      );
      return span
        ? {
            batch: span.batch,
            order,
            kg: getUnstatedKg(order, span.productIds),
          }
        : [];
    });
}

/** The `{batch, order, kg, certainty}` of each order that drew on `batch`. */
export function listDeliveries(records, batch) {
  return batch.draws.map(({ orderId, kg }) => {
    const order = records.get("orders", orderId);
    const isStated = order.allocations.some(
      (item) => item.batchId === batch.id && item.isStated,
    );
    return { batch, order, kg, certainty: isStated ? "stated" : "assumed" };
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

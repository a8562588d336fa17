import { createRecordSet } from "../records/createRecordSet.js";
import { compareStrings, groupBy } from "../values/collections.js";
import { Big, toKg } from "../values/decimal.js";
import { splitKg, subtractKg, sumKg } from "./weights.js";

/** Attributes `kg` of a batch to its lots, in proportion to their green weight. */
function splitByLot(kg, { inputs }) {
  const shares = splitKg(
    Big(kg).abs(),
    inputs.map((input) => input.kg),
  );
  const sign = Big(kg).lt(0) ? -1 : 1;
  return inputs.map(({ lotId }, index) => ({
    lotId,
    kg: toKg(Big(shares[index]).times(sign)),
  }));
}

function traceBatch(records, batch, lotId) {
  const isOfLot = (item) => item.lotId === lotId;
  const getShareKg = (kg) => splitByLot(kg, batch).find(isOfLot).kg;
  const product = records.get("products", batch.productId);
  const deliveries = batch.draws.map(({ orderId, kg }) => {
    const order = records.get("orders", orderId);
    const customer = records.get("customers", order.customerId);
    return { batch, product, order, customer, kg, lotKg: getShareKg(kg) };
  });
  return {
    batch,
    product,
    deliveries,
    greenKg: batch.inputs.find(isOfLot).kg,
    packedKg: sumKg(deliveries, "lotKg"),
    shelfKg: getShareKg(batch.onHandKg),
    writtenOffKg: getShareKg(
      subtractKg(batch.writtenOffKg, batch.countDeltaKg),
    ),
  };
}

/** `green` sums to the lot's `onHandKg`, and `roasted` to `batchedKg`. */
function buildBalance(lot, batches, adjustedKgByReason) {
  const {
    receipt = 0,
    correction = 0,
    sample = 0,
    loss = 0,
    roast = 0,
  } = adjustedKgByReason;
  const batchedKg = sumKg(batches, "greenKg");
  const destinations = [
    { label: "Packed in orders", kg: sumKg(batches, "packedKg") },
    { label: "On the shelf", kg: sumKg(batches, "shelfKg") },
    { label: "Write-offs and recounts", kg: sumKg(batches, "writtenOffKg") },
  ];
  return {
    batchedKg,
    green: [
      { label: "Opening stock", kg: lot.openingKg },
      { label: "Receipts", kg: toKg(receipt) },
      { label: "Corrections", kg: toKg(correction) },
      { label: "Samples", kg: toKg(sample) },
      { label: "Losses", kg: toKg(loss) },
      { label: "Roasted in batches", kg: subtractKg(0, batchedKg) },
      {
        label: "Roasted without a batch",
        kg: toKg(Big(roast).plus(batchedKg)),
      },
    ],
    roasted: [
      ...destinations,
      { label: "Roast loss", kg: subtractKg(batchedKg, sumKg(destinations)) },
    ],
  };
}

/** Follows a lot forward. `response` is what `GET /lots/:id/trace` answers. */
export function buildLotTrace(response) {
  const records = createRecordSet(response.records);
  const [lot] = response.records.lots;
  const batches = records
    .list("roastedStock")
    .sort((left, right) =>
      compareStrings(
        right.roastDate + right.number,
        left.roastDate + left.number,
      ),
    )
    .map((batch) => traceBatch(records, batch, lot.id));
  const deliveries = batches.flatMap((row) => row.deliveries);
  const customers = [...groupBy(deliveries, ({ customer }) => customer)]
    .map(([customer, rows]) => ({
      id: customer.id,
      customer,
      deliveries: rows,
      kg: sumKg(rows),
    }))
    .sort((left, right) => Big(right.kg).cmp(left.kg));
  return {
    lot,
    batches,
    orderCount: response.records.orders.length,
    customers,
    balance: buildBalance(lot, batches, response.adjustedKgByReason),
  };
}

/** Follows an order back: one `{product, kg, batch, lots}` for each allocation. */
export function buildOrderTrace(response) {
  const records = createRecordSet(response.records);
  const [order] = response.records.orders;
  const rows = order.allocations.map(({ lineId, batchId, kg }) => {
    const { productId } = order.lines.find(({ id }) => id === lineId);
    const batch = records.get("roastedStock", batchId);
    const shares = batch ? splitByLot(kg, batch) : [];
    return {
      product: records.get("products", productId),
      kg,
      batch,
      lots: shares.map((share) => ({
        lot: records.get("lots", share.lotId),
        kg: share.kg,
      })),
    };
  });
  return { order, customer: records.get("customers", order.customerId), rows };
}

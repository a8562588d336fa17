import { createRecordSet } from "../records/createRecordSet.js";
import { compareStrings } from "../values/collections.js";
import { Big, toKg } from "../values/decimal.js";
import { subtractKg, sumKg } from "../values/kg.js";
import {
  groupByCustomer,
  listDeliveries,
  listUnprovenDeliveries,
} from "./recipients.js";
import { splitByLot } from "./splitByLot.js";

function traceBatch(records, batch, lotId) {
  const isOfLot = (item) => item.lotId === lotId;
  const getShareKg = (kg) => splitByLot(kg, batch).find(isOfLot).kg;
  const deliveries = listDeliveries(records, batch).map((delivery) => ({
    ...delivery,
    lotKg: getShareKg(delivery.kg),
  }));
  return {
    batch,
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
  const deliveries = [
    ...batches.flatMap((row) => row.deliveries),
    ...listUnprovenDeliveries(response),
  ];
  return {
    lot,
    batches,
    customers: groupByCustomer(deliveries, response),
    balance: buildBalance(lot, batches, response.adjustedKgByReason),
  };
}

import { createRecordSet } from "../records/createRecordSet.js";
import { getBatchOrigin } from "../shelf/batch.js";
import { compareStrings } from "../values/collections.js";
import { Big, toKg } from "../values/decimal.js";
import { addKg, subtractKg, sumKg } from "../values/kg.js";
import { createLotAttributor, listMixes } from "./lineage.js";
import {
  groupByCustomer,
  listDeliveries,
  listUnprovenDeliveries,
} from "./recipients.js";

/** What went into a blend counts where the blend went, so it is no destination of its own. */
function traceBatch(records, batch, { lotId, getLotKg }) {
  const getShareKg = (kg) => getLotKg(batch, kg);
  const deliveries = listDeliveries(records, batch).map((delivery) => ({
    ...delivery,
    lotKg: getShareKg(delivery.kg),
  }));
  const usedKg = sumKg([...deliveries, ...listMixes(records, batch.id)]);
  return {
    batch,
    deliveries,
    greenKg: sumKg(batch.inputs.filter((input) => input.lotId === lotId)),
    lotKg: getShareKg(batch.roastedKg),
    packedKg: sumKg(deliveries, "lotKg"),
    shelfKg: getShareKg(batch.onHandKg),
    writtenOffKg: getShareKg(
      subtractKg(batch.roastedKg, addKg(batch.onHandKg, usedKg)),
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

const isMixed = ({ batch }) => getBatchOrigin(batch) === "mixed";

/** Follows a lot forward. `response` is what `GET /lots/:id/trace` answers. */
export function buildLotTrace(response) {
  const records = createRecordSet(response.records);
  const [lot] = response.records.lots;
  const getLotKg = createLotAttributor(records, lot.id);
  const batches = records
    .list("roastedStock")
    .sort((left, right) =>
      compareStrings(
        right.roastDate + right.number,
        left.roastDate + left.number,
      ),
    )
    .map((batch) => traceBatch(records, batch, { lotId: lot.id, getLotKg }));
  const deliveries = [
    ...batches.flatMap((row) => row.deliveries),
    ...listUnprovenDeliveries(response),
  ];
  return {
    lot,
    batches: batches.filter((row) => !isMixed(row)),
    blends: batches.filter(isMixed),
    customers: groupByCustomer(deliveries, response),
    balance: buildBalance(lot, batches, response.adjustedKgByReason),
  };
}

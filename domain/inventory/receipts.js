import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { putCostEvent } from "../costing/lotCost.js";
import { requireRecord } from "../records/guards.js";
import { shiftTime } from "../values/dates.js";
import { isPositive } from "../values/decimal.js";
import { createPricePerKgSchema } from "../values/pricePerWeight.js";
import { createMoneySchema } from "../values/schemas.js";
import { bookAdjustment } from "./shortfalls.js";
import { getStockAt } from "./stockHistory.js";

export const PRICE_FIELDS = {
  costPerKg: createPricePerKgSchema("Price").nullish(),
  // For the whole delivery.
  freight: createMoneySchema("Freight").nullish(),
};

export function assertFreightHasPrice({ costPerKg, freight }) {
  if (!costPerKg && isPositive(freight ?? 0)) {
    throw createFieldRefusal(
      "invalid_input",
      "costPerKg",
      "Enter the price that the freight adds to",
    );
  }
}

const buildCostEvent = (
  { id, type, at, kg, costPerKg = null, freight = null },
  stockKg,
) => ({ id, type, at, kg, costPerKg, freight, stockKg });

const getStockBefore = (records, lot, at) =>
  getStockAt(records, lot, shiftTime(at, -1));

/** `lot` with a new cost event. `readStockLog` loads what it reads. */
export function addCostEvent(records, lot, fields) {
  const stockKg = getStockBefore(records, lot, fields.at);
  return putCostEvent(lot, buildCostEvent(fields, stockKg));
}

/** Like `bookAdjustment`, for a receipt whose price enters the lot's average. */
export function bookReceipt(overlay, entry, context) {
  assertFreightHasPrice(entry);
  const previous = requireRecord(overlay, "lots", entry.lotId);
  const stockKg = getStockBefore(overlay, previous, entry.at);
  bookAdjustment(overlay, { ...entry, reason: "receipt" }, context);
  const fields = { ...entry, type: "receipt", kg: entry.deltaKg };
  const lot = overlay.get("lots", entry.lotId);
  overlay.put("lots", putCostEvent(lot, buildCostEvent(fields, stockKg)));
}

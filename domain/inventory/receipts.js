import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { putCostEvent } from "../costing/lotCost.js";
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

/** Loads what `addCostEvent` reads besides the lot. */
export const readStockLog = (source, lotId) =>
  source.loadBy("adjustments", "lotId", [lotId]);

export function assertFreightHasPrice({ costPerKg, freight }) {
  if (!costPerKg && isPositive(freight ?? 0)) {
    throw createFieldRefusal(
      "invalid_input",
      "costPerKg",
      "Enter the price that the freight adds to",
    );
  }
}

/** `lot` with a new cost event. `records` must hold its log from the time `at`. */
export function addCostEvent(records, lot, fields) {
  const { id, type, at, kg, costPerKg = null, freight = null } = fields;
  const stockKg = getStockAt(records, lot, shiftTime(at, -1));
  return putCostEvent(lot, { id, type, at, kg, costPerKg, freight, stockKg });
}

/** Like `bookAdjustment`, for a receipt whose price enters the lot's average. */
export function bookReceipt(overlay, entry, context) {
  assertFreightHasPrice(entry);
  bookAdjustment(overlay, { ...entry, reason: "receipt" }, context);
  const lot = overlay.get("lots", entry.lotId);
  const event = { ...entry, type: "receipt", kg: entry.deltaKg };
  overlay.put("lots", addCostEvent(overlay, lot, event));
}

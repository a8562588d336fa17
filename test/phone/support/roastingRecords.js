import { createOpeningBatch } from "@drumside/domain/shelf/openingBatch.js";
import { getZonedDate, shiftDate } from "@drumside/domain/values/dates.js";

export const getPastDate = (daysAgo) =>
  shiftDate(getZonedDate(Date.now(), { timeZone: "UTC" }), -daysAgo);

/** Adds a coffee from a 60 kg lot, and resolves to builders of its records. */
export async function setUpCoffee(roastery, coffeeFields) {
  const lot = await roastery.addLot({ onHandKg: "60" });
  const { id: productId } = await roastery.addCoffee([lot], coffeeFields);
  return {
    lot,
    productId,
    /** An order of 5 kg. */
    addOrder: (fulfillment, fields) =>
      roastery.addConfirmedOrder({
        lines: [{ productId, qty: 5, unitPrice: "30" }],
        fulfillment,
        ...fields,
      }),
    addBatch: (roastedKg, ageDays) =>
      roastery.saveRecord(createOpeningBatch, {
        productId,
        roastedKg,
        roastDate: getPastDate(ageDays),
      }),
    /** A roast of 10 kg into 8.5 kg. */
    addRoast: (fields) =>
      roastery.addRoast({
        productId,
        inputs: [{ lotId: lot.id, kg: "10" }],
        roastedKg: "8.5",
        ...fields,
      }),
  };
}

import { buildPlan } from "@drumside/domain/planning/plan.js";
import { createOpeningBatch } from "@drumside/domain/shelf/openingBatch.js";
import { createMemoryRoastery } from "./memoryRoastery.js";

export const ROAST_DATE = "2025-03-30";

export const getMarchDate = (day) => `2025-03-${String(day).padStart(2, "0")}`;

export const getMarchTime = (day, time = "15:00") =>
  `${getMarchDate(day)}T${time}:00.000Z`;

/** A roastery in memory with one coffee from a 100 kg lot, in March 2025. */
export async function createRoastingScenario(settings) {
  const roastery = createMemoryRoastery(settings);
  const { records } = roastery;
  const lot = await roastery.addLot({ onHandKg: "100" });
  const coffee = await roastery.addCoffee([lot]);

  const addOrder = (qty, { product = coffee, ...fields } = {}) =>
    roastery.addConfirmedOrder({
      lines: [{ productId: product.id, qty, unitPrice: "1" }],
      ...fields,
    });

  return {
    ...roastery,
    lot,
    coffee,
    addOrder,
    addPackedOrder: (qty, day, fields) =>
      addOrder(qty, {
        fulfillment: "packed",
        at: getMarchTime(day),
        ...fields,
      }),
    addOpeningBatch: (roastedKg, day, product = coffee) =>
      roastery.saveRecord(createOpeningBatch, {
        productId: product.id,
        roastedKg,
        roastDate: getMarchDate(day),
        at: getMarchTime(day, "08:00"),
      }),
    recordRoast: (greenKg, roastedKg, fields) =>
      roastery.addRoast({
        productId: coffee.id,
        inputs: [{ lotId: lot.id, kg: greenKg }],
        roastedKg,
        roastDate: ROAST_DATE,
        ...fields,
      }),
    getPlan: (dueBy = ROAST_DATE) =>
      buildPlan(records, {
        dueBy,
        roastDate: ROAST_DATE,
        roastery: records.get("roasteries", roastery.id),
      }),
    getGreenKg: ({ id } = lot) => records.get("lots", id).onHandKg,
    getShelfKg: ({ id }) => records.get("roastedStock", id).onHandKg,
    listAllocations: ({ id }) =>
      records
        .get("orders", id)
        .allocations.map(({ batchId, kg }) => [batchId, kg]),
  };
}

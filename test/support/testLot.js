import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { correctOpeningStock } from "@drumside/domain/inventory/correctOpeningStock.js";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import { createMemoryRoastery } from "./memoryRoastery.js";

/** One lot in a new in-memory roastery. */
export async function createTestLot(onHandKg, lotFields) {
  const roastery = createMemoryRoastery();
  const { records, runCommand } = roastery;
  const { id: lotId } = await roastery.addLot({ onHandKg, ...lotFields });
  const getRecord = () => records.get("lots", lotId);
  return {
    id: lotId,
    roastery,
    getRecord,
    getOnHandKg: () => getRecord().onHandKg,
    listAdjustments: () => records.findBy("adjustments", "lotId", lotId),
    adjustBy: (deltaKg, fields) =>
      runCommand(adjustStock, { lotId, deltaKg, reason: "sample", ...fields }),
    countAs: (countedKg, fields) =>
      runCommand(countStock, { lotId, countedKg, ...fields }),
    correctOpeningTo: (openingKg, fields) =>
      runCommand(correctOpeningStock, { lotId, openingKg, ...fields }),
    /** Roasts more than the books hold, with the correction that covers it. */
    addShortRoast: async (kg, fields) =>
      roastery.addRoast({
        productId: (await roastery.addCoffee([{ id: lotId }])).id,
        inputs: [{ lotId, kg }],
        roastedKg: (kg * 0.85).toFixed(3),
        correctedLotIds: [lotId],
        ...fields,
      }),
  };
}

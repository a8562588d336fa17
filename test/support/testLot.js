import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import { createMemoryRoastery } from "./memoryRoastery.js";

/** One lot in a new in-memory roastery. */
export async function createTestLot(onHandKg) {
  const roastery = createMemoryRoastery();
  const { records, runCommand } = roastery;
  const { id: lotId } = await roastery.addLot({ onHandKg });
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
  };
}

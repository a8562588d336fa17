import { bagBatch } from "@drumside/domain/bagging/bagCommands.js";
import {
  createRoastingScenario,
  getMarchTime,
} from "../../../support/roastingScenario.js";

export const EAN = "4006381333931";

/** A roasting scenario with packs of 250 g and 1 kg, and a fresh `batch` of 12 kg. */
export async function createBaggingScenario(smallPackFields) {
  const scenario = await createRoastingScenario();
  const coffeeId = scenario.coffee.id;
  const smallPack = await scenario.addProduct({ coffeeId, ...smallPackFields });
  const largePack = await scenario.addProduct({ coffeeId, unit: "bag1kg" });
  const batch = await scenario.addOpeningBatch("12", 28);
  return {
    ...scenario,
    smallPack,
    largePack,
    batch,
    settings: scenario.records.get("roasteries", scenario.id),
    fillBags: (qty, fields) =>
      scenario.runCommand(bagBatch, {
        id: batch.id,
        productId: smallPack.id,
        qty,
        at: getMarchTime(29),
        ...fields,
      }),
    /** Each of `lines` is `[product, qty, grind]`. */
    addBagOrder: (lines, fields) =>
      scenario.addConfirmedOrder({
        lines: lines.map(([{ id }, qty, grind]) => ({
          productId: id,
          qty,
          grind,
          unitPrice: "1",
        })),
        at: getMarchTime(30),
        ...fields,
      }),
  };
}

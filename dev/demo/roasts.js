import {
  calculateGreenKg,
  calculateRoastedKg,
  splitByRecipe,
} from "@drumside/domain/planning/loadWeights.js";
import { createProductionOrder } from "@drumside/domain/planning/productionOrder.js";
import { startRoast } from "@drumside/domain/planning/stateCommands.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";
import { createOpeningBatch } from "@drumside/domain/shelf/openingBatch.js";
import { sumKg } from "@drumside/domain/values/kg.js";

const DRUM_LOAD_KG = 15;
const MIN_LOAD_KG = 6;
const ROAST_INTERVAL_DAYS = 7;
const ROAST_DAYS_AGO = [58, 51, 44, 37, 30, 23, 16, 9, 2];
// Percentage points by which successive roasts miss the expected loss.
const LOSS_DEVIATIONS = [0.3, -0.4, 0, 0.6, -0.2];

const COFFEES_BY_SKU = {
  "ESP-KG": {
    roastLossPct: 16,
    parts: { "BRA-0311": 5, "COL-0218": 3, "ETH-0142": 2 },
  },
  "GUJI-KG": { roastLossPct: 13, parts: { "ETH-0142": 1 } },
  "HUILA-KG": { roastLossPct: 14, parts: { "COL-0218": 1 } },
  "DECAF-KG": { roastLossPct: 15, parts: { "COL-0233": 1 } },
  "NYERI-KG": { roastLossPct: 12.5, parts: { "KEN-0207": 1 } },
};

const FOLLOWING_LOTS = { "BRA-0311": "BRA-0326" };

const getProfile = (lossPct) => ({ lossPct, weightUnit: "kg" });

const getTiming = (daysAgo) => ({ role: "production", daysAgo });

function setUpCoffee(script, { products, lots }, sku) {
  const { roastLossPct, parts } = COFFEES_BY_SKU[sku];
  const { id, name } = products.find((product) => product.sku === sku);
  const recipe = Object.keys(parts).map((code) => ({
    lotId: lots.find((lot) => lot.code === code).id,
    parts: parts[code],
    nextLotId: lots.find((lot) => lot.code === FOLLOWING_LOTS[code])?.id,
  }));
  const packIds = products
    .filter((product) => product.name === name && product.id !== id)
    .map((pack) => pack.id);
  const coffee = { id, recipe, roastLossPct, drumLoadKg: DRUM_LOAD_KG };
  script.addStep(getTiming(70), updateProduct, coffee);
  for (const packId of packIds) {
    script.addStep(getTiming(70), updateProduct, { id: packId, coffeeId: id });
  }
  return { ...coffee, packIds };
}

function addProductionOrder(script, coffee, { greenKg, daysAgo }) {
  return script.addStep(
    getTiming(Math.max(daysAgo, 0) + 0.1),
    createProductionOrder,
    {
      productId: coffee.id,
      targetKg: calculateRoastedKg(greenKg, getProfile(coffee.roastLossPct)),
      roastDate: script.getDate(daysAgo),
    },
  );
}

/** Returns the roasted weight, rounded like the reading of a floor scale. */
function addRoast(script, coffee, load, deviationPct) {
  const roastLossPct = coffee.roastLossPct + deviationPct;
  const roastedKg = Number(
    calculateRoastedKg(load.greenKg, getProfile(roastLossPct)),
  ).toFixed(2);
  script.addStep(getTiming(load.daysAgo), completeRoast, {
    id: addProductionOrder(script, coffee, load).id,
    inputs: splitByRecipe(
      load.greenKg,
      coffee.recipe,
      getProfile(roastLossPct),
    ),
    roastedKg,
  });
  return Number(roastedKg);
}

/** Each roast day covers what is packed until the next one, with a margin. */
function addPastRoasts(script, coffee, packedLines) {
  const lines = packedLines.filter(({ productId }) =>
    coffee.packIds.includes(productId),
  );
  let totalRoastedKg = 0;
  for (const daysAgo of ROAST_DAYS_AGO) {
    const packedKg = sumKg(
      lines.filter(
        (line) => line.daysAgo > daysAgo - ROAST_INTERVAL_DAYS - 0.1,
      ),
    );
    if (packedKg <= totalRoastedKg) continue;
    const totalGreenKg = calculateGreenKg(
      packedKg - totalRoastedKg + 2,
      getProfile(coffee.roastLossPct),
    );
    const loadCount = Math.ceil(totalGreenKg / DRUM_LOAD_KG);
    const greenKg = Math.max(MIN_LOAD_KG, Math.ceil(totalGreenKg / loadCount));
    for (let index = 0; index < loadCount; index += 1) {
      const deviationPct =
        LOSS_DEVIATIONS[(daysAgo + index) % LOSS_DEVIATIONS.length];
      totalRoastedKg += addRoast(
        script,
        coffee,
        { greenKg, daysAgo },
        deviationPct,
      );
    }
  }
}

/** `packedLines` are the `{productId, kg, daysAgo}` that the demo's orders pack. */
export function addRoasts(script, catalog, packedLines) {
  const coffees = Object.keys(COFFEES_BY_SKU).map((sku) =>
    setUpCoffee(script, catalog, sku),
  );
  for (const coffee of coffees) addPastRoasts(script, coffee, packedLines);

  const [espresso, , huila, decaf, nyeri] = coffees;
  script.addStep(getTiming(4), createOpeningBatch, {
    productId: nyeri.id,
    roastedKg: "2.5",
    roastDate: script.getDate(29),
    note: "Back from the coffee festival",
  });
  const { id } = addProductionOrder(script, espresso, {
    greenKg: 15,
    daysAgo: 0,
  });
  script.addStep(getTiming(0.005), startRoast, { id });
  addProductionOrder(script, huila, { greenKg: 12, daysAgo: 0 });
  addProductionOrder(script, decaf, { greenKg: 8, daysAgo: -1 });
}

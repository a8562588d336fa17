import { createPercentageParser } from "../cells/numberTypes.js";
import { createCodeParser, createTextParser } from "../cells/textTypes.js";
import { createWeightParser } from "../cells/weightTypes.js";

/** The columns of a product file that say how a coffee is made. */
export const COFFEE_IMPORT_FIELDS = {
  coffeeId: {
    label: "Pack of",
    headers: "coffee sku",
    createParser: createCodeParser,
    isRare: true,
    formatter: "formatCoffeeLink",
  },
  recipe: {
    label: "Recipe",
    createParser: createTextParser,
    isRare: true,
    formatter: "formatRecipe",
  },
  blendOf: {
    label: "Blend of",
    createParser: createTextParser,
    isRare: true,
    formatter: "formatBlendRecipe",
  },
  roastLossPct: {
    label: "Roast loss",
    createParser: createPercentageParser,
    isRare: true,
    formatter: "formatPercent",
  },
  drumLoadKg: {
    label: "Drum load",
    createParser: createWeightParser,
    isRare: true,
    formatter: "formatWeight",
  },
};

import {
  PRODUCT_BAG_DEFAULTS,
  PRODUCT_BAG_KEYS,
} from "../bagging/productFields.js";
import { normalizeCode } from "../codes/normalizeCode.js";
import { PRODUCT_COST_DEFAULTS } from "../costing/productCosts.js";
import { PRODUCT_BILLING_DEFAULTS } from "../invoicing/billingFields.js";
import { compareTexts } from "../records/comparators.js";
import { BLEND_KEY } from "./blendRecipe.js";
import { getUnitKg, isLooseUnit } from "./units.js";

// The packs of one coffee share its name, and the loose coffee follows them.
const compareProducts = (left, right) =>
  compareTexts(left.name, right.name) ||
  Number(isLooseUnit(left.unit)) - Number(isLooseUnit(right.unit)) ||
  getUnitKg(left.unit).cmp(getUnitKg(right.unit));

export const PRODUCT_KINDS = {
  products: {
    noun: "product",
    audience: "user",
    compare: compareProducts,
    computedKeys: {
      skuKey: ({ sku }) => normalizeCode(sku),
      blendKey: ({ blendOf }) => (blendOf.length > 0 ? BLEND_KEY : null),
      ...PRODUCT_BAG_KEYS,
    },
    childTables: {
      recipe: ["recipe_components", "product_id"],
      blendOf: ["blend_components", "product_id"],
    },
    upgradeRecord: (product) => ({
      blendOf: [],
      minLoadKg: null,
      usesFullLoads: false,
      ...PRODUCT_BILLING_DEFAULTS,
      ...PRODUCT_COST_DEFAULTS,
      ...PRODUCT_BAG_DEFAULTS,
      ...product,
      recipe: product.recipe.map((item) => ({ nextLotId: null, ...item })),
    }),
  },
};

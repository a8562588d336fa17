import { listCurrentComponents } from "../buying/followingLots.js";
import { getRoastProfile } from "../planning/loadWeights.js";
import { isBlend } from "../products/blendRecipe.js";
import { getCoffeeKg, getStockProductId } from "../products/coffee.js";
import { sumParts } from "../products/recipeParts.js";
import { Big, isPositive, toMoney } from "../values/decimal.js";
import { combineCosts, toLotCost } from "./combineCosts.js";

/** The `{lot, parts}` of the coffee's recipe, or else of its latest roast. */
function listComponents(records, coffee) {
  if (coffee.recipe.length > 0) {
    return listCurrentComponents(records, coffee.recipe);
  }
  const roast = records.get("shelves", coffee.id)?.recentRoasts.at(-1);
  const { inputs = [] } = records.get("roastedStock", roast?.batchId) ?? {};
  return inputs.map(({ lotId, kg }) => ({
    lot: records.get("lots", lotId),
    parts: kg,
  }));
}

function estimateMixedCost(records, { blendOf }, roastery) {
  const costs = blendOf.map(({ coffeeId, parts }) => ({
    kg: parts,
    ...estimateRoastedCost(
      records,
      records.get("products", coffeeId),
      roastery,
    ),
  }));
  return combineCosts(costs, sumParts(blendOf));
}

/** What a kg of the coffee would cost if it were roasted today. See combineCosts.js. */
function estimateRoastedCost(records, coffee, roastery) {
  if (isBlend(coffee)) return estimateMixedCost(records, coffee, roastery);
  const components = listComponents(records, coffee);
  if (components.length === 0) {
    return { costPerKg: null, gaps: [{ type: "recipe", id: coffee.id }] };
  }
  const { lossPct } = getRoastProfile(records, coffee, roastery);
  const greenKg = sumParts(components);
  return combineCosts(
    components.map(({ lot, parts }) => ({
      kg: parts,
      ...toLotCost(lot.id, lot.costPerKg),
    })),
    greenKg.times(Big(100).minus(lossPct)).div(100),
  );
}

/**
 * `{cost, gaps}` of one unit of `product` today. Without a `cost`, `gaps` are the
 * `{type: "lot" | "recipe" | "product", id}` that lack one. `product` may be unsaved.
 */
export function estimateUnitCost(records, product, roastery) {
  const packagingCost = product.packagingCost ?? 0;
  if (!product.isCoffee) {
    return product.purchaseCost
      ? { cost: Big(product.purchaseCost).plus(packagingCost), gaps: [] }
      : { cost: null, gaps: [{ type: "product", id: product.id }] };
  }
  const coffee = records.get("products", getStockProductId(product)) ?? product;
  const { costPerKg, gaps } = estimateRoastedCost(records, coffee, roastery);
  const cost = costPerKg?.times(getCoffeeKg(product)).plus(packagingCost);
  return { cost: cost ?? null, gaps };
}

// It divides to one decimal, which is far cheaper than the default of 20.
const Percentage = Big();
Percentage.DP = 1;

/** The margin as a share of `sales`, to one decimal, or null without sales. */
export const calculateMarginPct = (margin, sales) =>
  isPositive(sales)
    ? Percentage(margin).times(100).div(sales).toFixed(1)
    : null;

/** `{cost, margin, marginPct}` of one unit that sells for `price`. */
export function calculateUnitMargin(price, cost) {
  const margin = Big(price).minus(toMoney(cost));
  return {
    cost: toMoney(cost),
    margin: toMoney(margin),
    marginPct: calculateMarginPct(Big(price).minus(cost), price),
  };
}

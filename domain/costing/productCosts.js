import { z } from "zod";
import { END_OF_TIME } from "../values/dates.js";
import { createPriceSchema } from "../values/schemas.js";

// A sale has the costs that its product had when it was packed, whenever it
// syncs. A product's `pastCosts` are `{field, amount, until}`, oldest first.

const COST_NAMES = ["packagingCost", "purchaseCost"];

export const PRODUCT_COST_FIELDS = {
  packagingCost: createPriceSchema("Packaging cost").nullable(),
  purchaseCost: createPriceSchema("Purchase cost").nullable(),
  correctsCost: z
    .boolean()
    .optional()
    .describe("The new cost replaces a mistyped one, for past sales too"),
};

export const PRODUCT_COST_DEFAULTS = {
  packagingCost: null,
  purchaseCost: null,
  pastCosts: [],
};

/** The cost fields that an edit changes from an amount. A first cost also covers the past. */
export const listReplacedCosts = (product, previous) =>
  COST_NAMES.filter(
    (field) => previous?.[field] && product[field] !== previous[field],
  );

/** `product` with the costs that an edit at the time `at` has replaced. */
export function keepPastCosts({ correctsCost, ...product }, previous, at) {
  if (correctsCost) return product;
  const replaced = listReplacedCosts(product, previous).map((field) => ({
    field,
    amount: previous[field],
    until: at,
  }));
  return { ...product, pastCosts: [...product.pastCosts, ...replaced] };
}

/** The `{from, until, packagingCost, purchaseCost}` that cover all time. `from` can be null. */
export function listCostPeriods(product) {
  const { pastCosts } = product;
  const times = [...new Set(pastCosts.map(({ until }) => until))].sort();
  return [...times, END_OF_TIME].map((until, index) => {
    const getAmount = (field) =>
      pastCosts.find((cost) => cost.field === field && cost.until >= until)
        ?.amount ?? product[field];
    const costs = COST_NAMES.map((field) => [field, getAmount(field)]);
    return {
      from: times[index - 1] ?? null,
      until,
      ...Object.fromEntries(costs),
    };
  });
}

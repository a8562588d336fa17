import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { MAX_ADJUSTMENT_KG } from "../limits.js";
import { requireRecord } from "../records/guards.js";
import { memoize } from "../values/collections.js";
import { Big, calculatePct, toKg } from "../values/decimal.js";
import {
  createDecimalSchema,
  createIdSchema,
  createKgSchema,
  createListSchema,
} from "../values/schemas.js";
import { sumParts } from "./recipeParts.js";
import { getUnitKg } from "./units.js";

export const MAX_BLEND_LOTS = 20;

const MAX_BLEND_COFFEES = 20;

export const MAX_ROAST_LOSS_PCT = 50;

const partsSchema = createDecimalSchema("Parts", {
  min: 0.001,
  max: 10_000,
  decimalPlaces: 3,
});

const componentSchema = z.object({
  lotId: createIdSchema("Choose a lot"),
  parts: partsSchema,
  // The lot that takes over when this one is used up.
  nextLotId: createIdSchema("Choose a lot").nullable().default(null),
});

const listLotIds = (recipe) =>
  recipe.flatMap(({ lotId, nextLotId }) => [lotId, nextLotId].filter(Boolean));

const hasDistinctLots = (recipe) =>
  new Set(recipe.map(({ lotId }) => lotId)).size === recipe.length;

export const COFFEE_FIELDS = {
  isCoffee: z.boolean(),
  coffeeId: createIdSchema("Choose a coffee").nullable(),
  recipe: createListSchema(
    componentSchema,
    MAX_BLEND_LOTS,
    `A recipe can have up to ${MAX_BLEND_LOTS} lots`,
  ),
  blendOf: createListSchema(
    z.object({
      coffeeId: createIdSchema("Choose a coffee"),
      parts: partsSchema,
    }),
    MAX_BLEND_COFFEES,
    `A recipe can have up to ${MAX_BLEND_COFFEES} coffees`,
  ),
  roastLossPct: createDecimalSchema("Roast loss", {
    min: 0,
    max: MAX_ROAST_LOSS_PCT,
    decimalPlaces: 2,
    unit: "%",
  }).nullable(),
  drumLoadKg: createKgSchema("Drum load", {
    min: 0.05,
    max: MAX_ADJUSTMENT_KG,
  }).nullable(),
  minLoadKg: createKgSchema("Smallest load", {
    min: 0.01,
    max: MAX_ADJUSTMENT_KG,
  }).nullable(),
  usesFullLoads: z.boolean(),
};

export const COFFEE_DEFAULTS = {
  isCoffee: true,
  coffeeId: null,
  recipe: [],
  blendOf: [],
  roastLossPct: null,
  drumLoadKg: null,
  minLoadKg: null,
  usesFullLoads: false,
};

/** "coffee" (with its own stock, in any unit), "pack" (of a coffee) or "notCoffee". */
export function getProductRole({ isCoffee, coffeeId }) {
  if (!isCoffee) return "notCoffee";
  return coffeeId ? "pack" : "coffee";
}

/** The share of the lot or coffee `id` in a `recipe` or a `blendOf`, to one decimal. */
export function calculateSharePct(recipe, id) {
  const { parts } = recipe.find(
    ({ lotId, coffeeId }) => (lotId ?? coffeeId) === id,
  );
  return calculatePct(parts, sumParts(recipe));
}

/** The coffee in one unit of `product`, or null if it is not coffee. */
export const getCoffeeKg = memoize(
  ({ isCoffee, unit }) => (isCoffee ? toKg(getUnitKg(unit)) : null),
  new WeakMap(),
);

export const hasOwnStock = (product) => product.isCoffee && !product.coffeeId;

/** The unarchived `products`, and each archived coffee that is still sold in another size. */
export function listProductsInUse(products) {
  const coffeeIds = new Set(
    products
      .filter(({ isArchived }) => !isArchived)
      .map(({ coffeeId }) => coffeeId),
  );
  return products.filter(
    ({ id, isArchived }) => !isArchived || coffeeIds.has(id),
  );
}

/** The id of the product whose roasted stock `product` uses. */
export const getStockProductId = (product) => product.coffeeId ?? product.id;

export function readCoffeeReferences(source, { id, coffeeId, recipe }) {
  return Promise.all([
    source.load("products", [coffeeId]),
    source.loadBy("products", "coffeeId", [id]),
    source.load("lots", listLotIds(recipe)),
  ]);
}

function assertValidLink(records, { id, coffeeId }) {
  const isValid =
    coffeeId !== id &&
    hasOwnStock(requireRecord(records, "products", coffeeId));
  if (!isValid) {
    throw createFieldRefusal(
      "invalid_coffee",
      "coffeeId",
      "Choose another coffee, and not one of its pack sizes",
    );
  }
}

// A product that is marked "not coffee" keeps its recipe, in case that was a mistake.
function assertNoRecipeOrPacks(records, { id, recipe, isCoffee }) {
  if (isCoffee && recipe.length > 0) {
    throw createFieldRefusal(
      "invalid_coffee",
      "unit",
      "A pack size has the recipe of its coffee, and none of its own",
    );
  }
  if (records.findBy("products", "coffeeId", id).length > 0) {
    throw createFieldRefusal(
      "coffee_has_packs",
      "unit",
      "Pack sizes share this coffee's stock, so it must stay a coffee",
    );
  }
}

export function assertValidCoffeeFields(records, product) {
  if (product.coffeeId) assertValidLink(records, product);
  if (!hasOwnStock(product)) {
    assertNoRecipeOrPacks(records, product);
  }
  const { minLoadKg, drumLoadKg } = product;
  if (minLoadKg && drumLoadKg && Big(minLoadKg).gt(drumLoadKg)) {
    throw createFieldRefusal(
      "invalid_input",
      "minLoadKg",
      "The smallest load cannot be more than the drum load",
    );
  }
  if (!hasDistinctLots(product.recipe)) {
    throw createFieldRefusal(
      "invalid_input",
      "recipe",
      "A lot can be in a recipe only once",
    );
  }
  if (product.recipe.some(({ lotId, nextLotId }) => lotId === nextLotId)) {
    throw createFieldRefusal(
      "invalid_input",
      "recipe",
      "A lot cannot follow itself",
    );
  }
  for (const lotId of listLotIds(product.recipe)) {
    requireRecord(records, "lots", lotId);
  }
}

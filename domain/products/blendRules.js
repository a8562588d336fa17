import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { requireRecord } from "../records/guards.js";
import {
  expandBlends,
  isBlend,
  listBlendProducts,
  listComponentIds,
  readBlendProducts,
} from "./blendRecipe.js";
import { hasOwnStock } from "./coffee.js";

const isRoleLost = (product, previous) =>
  Boolean(previous) && hasOwnStock(previous) && !hasOwnStock(product);

export async function readBlendReferences(source, product, previous) {
  if (product.blendOf.length > 0 || isRoleLost(product, previous)) {
    await Promise.all([
      readBlendProducts(source),
      source.load("products", listComponentIds(product)),
    ]);
  }
}

function refuseRecipe(message, code = "invalid_input") {
  throw createFieldRefusal(code, "blendOf", message);
}

function assertNotComponent(records, { id }) {
  const blend = listBlendProducts(records).find((other) =>
    listComponentIds(other).includes(id),
  );
  if (blend) {
    throw createFieldRefusal(
      "coffee_in_blend",
      "unit",
      `${blend.name} is mixed from this coffee, so it must stay a coffee`,
    );
  }
}

function assertValidComponent(records, product, coffeeId) {
  if (coffeeId === product.id) {
    refuseRecipe("A blend cannot contain itself", "recipe_cycle");
  }
  const coffee = requireRecord(records, "products", coffeeId);
  if (!hasOwnStock(coffee)) {
    refuseRecipe(
      `${coffee.name} (${coffee.sku}) has no roasted stock of its own`,
    );
  }
  if (expandBlends(records, [coffeeId]).includes(product.id)) {
    refuseRecipe(
      `A blend cannot contain itself, and ${coffee.name} contains ${product.name}`,
      "recipe_cycle",
    );
  }
}

export function assertValidBlendRecipe(records, product, previous) {
  if (isRoleLost(product, previous)) assertNotComponent(records, product);
  const coffeeIds = listComponentIds(product);
  // A product that is marked "not coffee" still stores its recipe.
  for (const id of coffeeIds) {
    if (id !== product.id) requireRecord(records, "products", id);
  }
  if (!isBlend(product)) return;
  if (!hasOwnStock(product)) {
    refuseRecipe(
      "A pack size has the recipe of its coffee, and none of its own",
    );
  }
  if (product.recipe.length > 0) {
    refuseRecipe("A recipe has either green lots or roasted coffees, not both");
  }
  if (new Set(coffeeIds).size < coffeeIds.length) {
    refuseRecipe("A coffee can be in a recipe only once");
  }
  for (const id of coffeeIds) assertValidComponent(records, product, id);
}

import isDeepEqual from "fast-deep-equal";
import { getComparator } from "../records/kinds.js";
import { groupBy } from "../values/collections.js";
import { normalizeSearchText } from "../values/search.js";
import { listBlendProducts, listComponentIds } from "./blendRecipe.js";
import { hasOwnStock } from "./coffee.js";
import { isLooseUnit } from "./units.js";

const listRecipeItems = ({ recipe, blendOf }) => [...recipe, ...blendOf];

const hasRecipe = (product) => listRecipeItems(product).length > 0;

const getNameKey = ({ name }) => normalizeSearchText(name);

function findLinkablePacks(records, namesakes) {
  const componentIds = listBlendProducts(records).flatMap(listComponentIds);
  const fixedCoffees = namesakes.filter(
    ({ id, unit }) =>
      isLooseUnit(unit) ||
      componentIds.includes(id) ||
      records.findBy("products", "coffeeId", id).length > 0,
  );
  if (fixedCoffees.length > 1) return null;

  const coffee = fixedCoffees[0] ?? namesakes.find(hasRecipe) ?? namesakes[0];
  const fitsRecipe = (bag) =>
    !hasRecipe(bag) ||
    isDeepEqual(listRecipeItems(bag), listRecipeItems(coffee));
  const bags = namesakes.filter((bag) => bag !== coffee && fitsRecipe(bag));
  return bags.length > 0 ? { coffee, bags } : null;
}

/**
 * A `{coffee, bags}` for each name whose sizes have stock of their own and could share
 * one, which a spreadsheet rarely says.
 */
export function listUnlinkedPacks(records) {
  const coffees = records
    .findBy("products", "isArchived", false)
    .filter(hasOwnStock)
    .sort(getComparator("products"));
  return [...groupBy(coffees, getNameKey).values()]
    .filter((namesakes) => namesakes.length > 1)
    .flatMap((namesakes) => findLinkablePacks(records, namesakes) ?? []);
}

/** The `updateProduct` inputs that link one group of `listUnlinkedPacks`. */
export const buildLinkInputs = ({ coffee, bags }) =>
  bags.map(({ id }) => ({ id, coffeeId: coffee.id, recipe: [], blendOf: [] }));

import isDeepEqual from "fast-deep-equal";
import { getComparator } from "../records/kinds.js";
import { normalizeSearchText } from "../values/search.js";
import { listBlendProducts, listComponentIds } from "./blendRecipe.js";
import { hasOwnStock } from "./coffee.js";
import { isLooseUnit } from "./units.js";

const listRecipeItems = ({ recipe, blendOf }) => [...recipe, ...blendOf];

const hasRecipe = (product) => listRecipeItems(product).length > 0;

/**
 * The `{coffee, bags}` with the name of `product` that each have their own stock and
 * could share one, which a spreadsheet rarely says. Null if there are none.
 */
export function findUnlinkedPacks(records, product) {
  const name = normalizeSearchText(product.name);
  const namesakes = records
    .findBy("products", "isArchived", false)
    .filter(hasOwnStock)
    .filter((other) => normalizeSearchText(other.name) === name)
    .sort(getComparator("products"));
  if (namesakes.length < 2) return null;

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

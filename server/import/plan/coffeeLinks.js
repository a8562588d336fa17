import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { quoteCell } from "../cells/cellText.js";

/** Parses the form that exports write: "ETH-0142 60; BRA-0310 40". */
function parseRecipe(text) {
  return text.split(";").map((item) => {
    const [, code = item, parts = "1"] = item.match(/^(.+) ([\d.]+)%?$/) ?? [];
    return { codeKey: normalizeCode(code), parts };
  });
}

/** Packs come second, because their coffee may be new in the same file. */
export const splitCoffeesFromPacks = (rows) => [
  rows.filter(({ values }) => !values.coffeeId),
  rows.filter(({ values }) => values.coffeeId),
];

/** Loads what `resolveCoffeeLinks` reads, and the coffees that `plan` will write. */
export async function loadCoffeeLinks(source, rows, plan) {
  const listTexts = (field) =>
    rows.flatMap(({ values }) => values[field] ?? []);
  const skuKeys = new Set(listTexts("coffeeId").map(normalizeCode));
  const components = listTexts("recipe").flatMap(parseRecipe);
  await Promise.all([
    source.loadBy("products", "skuKey", [...skuKeys]),
    source.loadBy(
      "lots",
      "codeKey",
      components.map(({ codeKey }) => codeKey),
    ),
  ]);
  if (skuKeys.size === 0) return;
  const products = plan
    .listRecords("products")
    .filter(({ sku }) => skuKeys.has(normalizeCode(sku)));
  source.applyDelta({ records: { products } });
}

function resolveCoffeeId(source, sku) {
  const [coffee] = source.findBy("products", "skuKey", normalizeCode(sku));
  if (coffee) return coffee.id;
  throw new Refusal("invalid_cell", `No coffee has the SKU ${quoteCell(sku)}`);
}

/** Undefined if a lot is unknown, so that products can be imported before lots. */
function resolveRecipe(source, text, plan, storedRecipe = []) {
  const recipe = parseRecipe(text).map(({ codeKey, parts }) => ({
    lotId: source.findBy("lots", "codeKey", codeKey)[0]?.id,
    parts,
  }));
  // A file does not name following lots, so the stored ones stay.
  const keepFollowingLot = (item) => ({
    ...storedRecipe.find(({ lotId }) => lotId === item.lotId),
    ...item,
  });
  if (recipe.every(({ lotId }) => lotId)) return recipe.map(keepFollowingLot);
  plan.addNotice(
    "The recipe names a lot that you do not have. Import your lots, then this file again",
  );
  return undefined;
}

/** The `{coffeeId, recipe}` input for a row, whose values hold a SKU and lot codes. */
export function resolveCoffeeLinks(source, { coffeeId, recipe }, plan, stored) {
  return {
    coffeeId: coffeeId && resolveCoffeeId(source, coffeeId),
    recipe: recipe && resolveRecipe(source, recipe, plan, stored?.recipe),
  };
}

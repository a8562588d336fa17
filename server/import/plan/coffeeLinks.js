import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { isBlend } from "@drumside/domain/products/blendRecipe.js";
import { quoteCell } from "../cells/cellText.js";

/** Parses the form that exports write: "ETH-0142 60; BRA-0310 40". */
function parseRecipe(text) {
  return text.split(";").map((item) => {
    const [, code = item, parts = "1"] = item.match(/^(.+) ([\d.]+)%?$/) ?? [];
    return { code: code.trim(), codeKey: normalizeCode(code), parts };
  });
}

const listComponentKeys = (text) =>
  parseRecipe(text).map(({ codeKey }) => codeKey);

/** Groups of `rows`, each of which names no blend of its own or a later group. */
function splitBlendsByDepth(rows) {
  const stages = [];
  let pendingRows = rows;
  while (pendingRows.length > 0) {
    const pendingKeys = new Set(
      pendingRows.map(({ values }) => normalizeCode(values.sku ?? "")),
    );
    const isBlocked = ({ values }) =>
      listComponentKeys(values.blendOf).some((key) => pendingKeys.has(key));
    const readyRows = pendingRows.filter((row) => !isBlocked(row));
    // The rest form a cycle, which the product's own rules refuse.
    if (readyRows.length === 0) return [...stages, pendingRows];
    stages.push(readyRows);
    pendingRows = pendingRows.filter(isBlocked);
  }
  return stages;
}

/** Blends and packs follow their coffees, which may be new in the same file. */
export function splitCoffeesFromPacks(rows) {
  const coffeeRows = rows.filter(({ values }) => !values.coffeeId);
  return [
    coffeeRows.filter(({ values }) => !values.blendOf),
    ...splitBlendsByDepth(coffeeRows.filter(({ values }) => values.blendOf)),
    rows.filter(({ values }) => values.coffeeId),
  ];
}

/** Loads what `resolveCoffeeLinks` reads, and the coffees that `plan` will write. */
export async function loadCoffeeLinks(source, rows, plan) {
  const listTexts = (field) =>
    rows.flatMap(({ values }) => values[field] ?? []);
  const skuKeys = new Set([
    ...listTexts("coffeeId").map(normalizeCode),
    ...listTexts("blendOf").flatMap(listComponentKeys),
  ]);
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
    .filter(
      (product) => isBlend(product) || skuKeys.has(normalizeCode(product.sku)),
    );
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

const resolveBlendOf = (source, text) =>
  parseRecipe(text).map(({ code, parts }) => ({
    coffeeId: resolveCoffeeId(source, code),
    parts,
  }));

/** The `{coffeeId, recipe, blendOf}` input for a row, whose values hold SKUs and lot codes. */
export function resolveCoffeeLinks(source, values, plan, stored) {
  const recipe =
    values.recipe && resolveRecipe(source, values.recipe, plan, stored?.recipe);
  const blendOf = values.blendOf && resolveBlendOf(source, values.blendOf);
  // One kind of recipe replaces a stored one of the other kind.
  return {
    coffeeId: values.coffeeId && resolveCoffeeId(source, values.coffeeId),
    recipe: recipe ?? (blendOf && []),
    blendOf: blendOf ?? (recipe && []),
  };
}

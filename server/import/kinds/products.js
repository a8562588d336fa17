import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import {
  createProduct,
  formatProductPrice,
  getPlainProductLabel,
  updateProduct,
} from "@drumside/domain/products/product.js";
import { toKg } from "@drumside/domain/values/decimal.js";
import _ from "lodash";
import { quoteCell } from "../cells/cellText.js";
import {
  assertMeasure,
  EACH,
  getSizeFields,
  parseSizeText,
  resolveSize,
  splitSize,
} from "../cells/packSizes.js";
import { throwRefusal } from "../refusals.js";

const ONLY_VARIANT = /^(default title|regular)$/i;

/** The name that the shop's orders give the variant: "Night Owl - Beans / 250g". */
function getName({ name, variant = "", attributes = "" }) {
  const sizes = attributes.split("\n").filter((text) => splitSize(text).unit);
  const parts = [...variant.split("\n"), ...sizes].filter(
    (part) => part && !ONLY_VARIANT.test(part) && !name?.includes(` ${part}`),
  );
  return name && parts.length > 0 ? `${name} - ${parts.join(" / ")}` : name;
}

function completeValues(values, entry, { sources, questions }) {
  const name = getName(values);
  const size = values.unit ?? parseSizeText(values.sizeUnit ?? "");
  // Beside a size of its own, a name is kept as it is written.
  Object.assign(values, { name }, size && getSizeFields(size));
  // A stored product that is not coffee keeps its unit.
  if (entry && size === EACH) values.unit = undefined;
  if (size || !name || name === entry?.name) return;
  if (entry) {
    const found = splitSize(name);
    if (found.unit === entry.unit) values.name = found.name || name;
  } else if (sources.hasValues("unit") || sources.isDerived("unit")) {
    const knownSize = values.isCoffee === false ? EACH : undefined;
    Object.assign(values, resolveSize(name, knownSize, questions));
  }
}

const listCoffeeKeys = ({ values: { coffeeId, blendOf } }) =>
  _.compact([coffeeId, ..._.map(blendOf, "code")]).map(normalizeCode);

/** A shop may give one SKU to several variants. The later ones then go by their names. */
function omitSharedSkus(rows) {
  const firstRows = new Set(_.uniqBy(rows, "values.sku"));
  const notice =
    "The variant shares its SKU with another, so it goes by its name";
  return rows.map((row) =>
    firstRows.has(row) || !row.values.sku
      ? row
      : { ...row, values: { ...row.values, sku: undefined, notice } },
  );
}

/** Blends and packs follow their coffees, which may be new in the same file. */
function* splitStages(rows, { preset }) {
  let pending = preset ? omitSharedSkus(rows) : rows;
  while (pending.length > 0) {
    const keys = new Set(
      _.compact(_.map(pending, "values.sku")).map(normalizeCode),
    );
    const isBlocked = (row) => listCoffeeKeys(row).some((key) => keys.has(key));
    const [blocked, ready] = _.partition(pending, isBlocked);
    // Rows that are all blocked form a cycle, which the product's own rules refuse.
    yield ready.length > 0 ? ready : blocked;
    pending = ready.length > 0 ? blocked : [];
  }
}

async function loadRelated(source, rows, stored, plan) {
  const skuKeys = rows.flatMap(listCoffeeKeys);
  // A coffee, or the holder of a barcode, may be in an earlier chunk.
  if (skuKeys.length > 0 || plan.sources.hasValues("ean")) {
    plan.showWrites(source);
  }
  const lotCodes = rows.flatMap(({ values }) => _.map(values.recipe, "code"));
  await source.loadBy("products", "skuKey", skuKeys);
  await source.loadBy("lots", "codeKey", lotCodes.map(normalizeCode));
}

/** Undefined if a lot is unknown, so that products can be imported before lots. */
function resolveRecipe(components, existing, plan, source) {
  const recipe = components.map(({ code, parts }) => {
    const lotId = source.findBy("lots", "codeKey", normalizeCode(code))[0]?.id;
    // A file does not name following lots, so the stored ones stay.
    return { ..._.find(existing?.recipe, { lotId }), lotId, parts };
  });
  if (_.every(recipe, "lotId")) return recipe;
  return plan.addNotice(
    "The recipe names a lot that you do not have. Import your lots, then this file again",
  );
}

function prepareValues({ values }, existing, plan, source) {
  assertMeasure(values.priceMeasure, values.unit ?? existing?.unit);
  const resolveCoffee = (sku) =>
    source.findBy("products", "skuKey", normalizeCode(sku))[0]?.id ??
    throwRefusal(`No coffee has the SKU ${quoteCell(sku)}`);
  const recipe =
    values.recipe && resolveRecipe(values.recipe, existing, plan, source);
  const blendOf = values.blendOf?.map(({ code, parts }) => ({
    coffeeId: resolveCoffee(code),
    parts,
  }));
  return {
    drumLoadKg: values.drumLoadKg && toKg(values.drumLoadKg),
    coffeeId: values.coffeeId && resolveCoffee(values.coffeeId),
    // One kind of recipe replaces a stored one of the other kind.
    recipe: recipe ?? (blendOf && []),
    blendOf: blendOf ?? (recipe && []),
  };
}

export const productRules = {
  create: createProduct,
  update: updateProduct,
  getName,
  completeValues,
  splitStages,
  loadRelated,
  prepareValues,
  describeRecord: (product, { format }) =>
    `${getPlainProductLabel(product)} at ${formatProductPrice(product, format)}${product.isCoffee ? "" : ", not coffee"}`,
};

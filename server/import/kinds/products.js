import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  createProduct,
  formatProductPrice,
  getPlainProductLabel,
  updateProduct,
} from "@drumside/domain/products/product.js";
import { toKg } from "@drumside/domain/values/decimal.js";
import {
  createPackSizeParser,
  EACH,
  parseSizeText,
  splitSize,
} from "../cells/packSizeType.js";
import {
  assertMeasure,
  createMoneyParser,
  createPriceParser,
} from "../cells/priceTypes.js";
import { createBooleanParser, createTextParser } from "../cells/textTypes.js";
import {
  loadCoffeeLinks,
  resolveCoffeeLinks,
  splitCoffeesFromPacks,
} from "../plan/coffeeLinks.js";
import { createIdentifier } from "../plan/createIdentifier.js";
import { definePlanByKey } from "../plan/planByKey.js";
import { getSizeFields, resolveSize } from "../plan/productSize.js";
import { BAG_IMPORT_FIELDS } from "./bagFields.js";
import { COFFEE_IMPORT_FIELDS } from "./coffeeFields.js";
import {
  ARCHIVED_FIELD,
  CODE_FIELD,
  CURRENCY_FIELD,
  NUMBER_PATTERN,
} from "./commonFields.js";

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
  const fullName = getName(values);
  const size = values.unit ?? parseSizeText(values.sizeUnit ?? "");
  if (entry) {
    const { name, unit } = splitSize(size ? "" : (fullName ?? ""));
    const isSizeInName = unit === entry.unit && fullName !== entry.name;
    const sizeFields = size && getSizeFields(size);
    // A stored product that is not coffee keeps its unit.
    if (sizeFields?.isCoffee === false) {
      return { ...values, name: fullName, unit: undefined, isCoffee: false };
    }
    return {
      ...values,
      name: (isSizeInName && name) || fullName,
      ...sizeFields,
    };
  }
  if (!fullName) throw new Refusal("missing_value", "Name is required");
  if (!size && !sources.hasValues("unit") && !sources.isDerived("unit")) {
    throw new Refusal("missing_value", "Pack size is required");
  }
  // Beside a size of its own, a name is kept as it is written.
  const fields = size
    ? { name: fullName, ...getSizeFields(size) }
    : resolveSize(
        fullName,
        values.isCoffee === false ? EACH : undefined,
        questions,
      );
  return Object.assign({}, values, fields);
}

/** A shop may give one SKU to several variants. The later ones then go by their names. */
async function createResolver(plan, rows) {
  const identifyRow = await createIdentifier(plan, rows, {
    codeField: "sku",
    getName,
    completeValues,
  });
  const seenSkus = new Set();
  return ({ values }) => {
    const isShared =
      plan.context.preset && values.sku && seenSkus.has(values.sku);
    if (plan.context.preset) seenSkus.add(values.sku);
    const notice =
      "The variant shares its SKU with another, so it goes by its name";
    return identifyRow({
      values: isShared ? { ...values, sku: undefined, notice } : values,
    });
  };
}

function prepareValues(values, existingProduct, plan, source) {
  assertMeasure(values.priceMeasure, values.unit ?? existingProduct?.unit);
  return {
    drumLoadKg: values.drumLoadKg && toKg(values.drumLoadKg),
    ...resolveCoffeeLinks(source, values, plan, existingProduct),
  };
}

const COST_FIELD = {
  createParser: createMoneyParser,
  formatter: "formatMoney",
  isRare: true,
};

const describeProduct = (product, { format }) =>
  `${getPlainProductLabel(product)} at ${formatProductPrice(product, format)}${product.isCoffee ? "" : ", not coffee"}`;

export const productImport = {
  fields: {
    sku: {
      ...CODE_FIELD,
      isRequired: false,
      label: "SKU",
      headers:
        "product code, item code, code, variant sku, item number, article number, product id, id",
    },
    name: {
      label: "Name",
      headers: "product name, product, item name, item, title, coffee",
      vagueHeaders: "description",
      hints: /\b(name|title)\b/,
      cellPattern: /\p{L}/u,
      createParser: createTextParser,
      isRequired: true,
    },
    variant: { label: "Variant", createParser: createTextParser, isRare: true },
    attributes: {
      label: "Attributes",
      createParser: createTextParser,
      isRare: true,
    },
    sizeUnit: {
      label: "Size unit",
      headers: "unit, uom, unit of measure",
      createParser: createTextParser,
      isRare: true,
    },
    unit: {
      label: "Pack size",
      headers:
        "size, bag size, pack, package, net weight, unit, uom, unit of measure",
      hints: /\b(size|weight|grams)\b/,
      cellPattern: /^(bag|per )?\W?\d|^(per )?(kg|lb|each|bulk|loose)/i,
      createParser: createPackSizeParser,
      isRequired: true,
      derivation: "The size in the name",
      formatter: "formatPackSize",
    },
    unitPrice: {
      label: "Unit price",
      headers:
        "price, wholesale price, sales price, selling price, list price, variant price",
      hints: /price|wholesale|retail|rrp/,
      cellPattern: NUMBER_PATTERN,
      createParser: createPriceParser,
      isRequired: true,
      formatter: "formatMoney",
    },
    packagingCost: { ...COST_FIELD, label: "Packaging cost" },
    purchaseCost: { ...COST_FIELD, label: "Purchase cost" },
    currency: CURRENCY_FIELD,
    isCoffee: {
      label: "Is coffee",
      createParser: createBooleanParser,
      isRare: true,
    },
    ...COFFEE_IMPORT_FIELDS,
    ...BAG_IMPORT_FIELDS,
    isArchived: ARCHIVED_FIELD,
  },
  planRows: definePlanByKey({
    keyName: "skuKey",
    create: createProduct,
    update: updateProduct,
    splitStages: splitCoffeesFromPacks,
    loadReferences: loadCoffeeLinks,
    createResolver,
    prepareValues,
    describe: describeProduct,
  }),
};

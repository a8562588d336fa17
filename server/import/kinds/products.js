import {
  createProduct,
  updateProduct,
} from "@drumside/domain/products/product.js";
import { roundKg } from "@drumside/domain/values/decimal.js";
import { createPercentageParser } from "../cells/numberTypes.js";
import { createPackSizeParser } from "../cells/packSizeType.js";
import { createPriceParser } from "../cells/priceTypes.js";
import { checkHeaderUnit } from "../cells/productUnitChecks.js";
import {
  createBooleanParser,
  createCodeParser,
  createTextParser,
} from "../cells/textTypes.js";
import { createWeightParser } from "../cells/weightTypes.js";
import {
  loadCoffeeLinks,
  resolveCoffeeLinks,
  splitCoffeesFromPacks,
} from "../plan/coffeeLinks.js";
import { definePlanByKey } from "../plan/planByKey.js";
import { ARCHIVED_FIELD, CODE_FIELD, CURRENCY_FIELD } from "./commonFields.js";

const isUnitHeader = ({ words }) =>
  words.includes("unit") || words.join("") === "uom";

/** Beside another column for the size, "Unit" holds the unit of that size. */
function refineField(match, matches) {
  const isSizeUnit =
    match.field === "unit" &&
    isUnitHeader(match) &&
    matches.some((other) => other.field === "unit" && !isUnitHeader(other));
  return isSizeUnit ? "sizeUnit" : match.field;
}

export const productImport = {
  fields: {
    sku: {
      ...CODE_FIELD,
      isGenerated: true,
      label: "SKU",
      headers:
        "product code, item code, code, variant sku, item number, article number, product id, id",
    },
    name: {
      label: "Name",
      headers:
        "product name, product, item name, item, title, coffee, description",
      createParser: createTextParser,
      isRequired: true,
    },
    sizeUnit: {
      label: "Size unit",
      createParser: createTextParser,
      isRare: true,
    },
    unit: {
      label: "Pack size",
      headers: "size, bag size, pack, package, unit of measure, uom, weight",
      createParser: createPackSizeParser,
      fallbackField: "sizeUnit",
      isRequired: true,
      formatter: "formatPackSize",
    },
    unitPrice: {
      label: "Unit price",
      headers:
        "unit price | price | wholesale price, sales price, selling price, list price, variant price",
      createParser: checkHeaderUnit(createPriceParser),
      isRequired: true,
      formatter: "formatMoney",
    },
    currency: CURRENCY_FIELD,
    isCoffee: {
      label: "Is coffee",
      createParser: createBooleanParser,
      isRare: true,
    },
    coffeeId: {
      label: "Pack of",
      headers: "coffee sku",
      createParser: createCodeParser,
      isRare: true,
      formatter: "formatCoffeeLink",
    },
    recipe: {
      label: "Recipe",
      createParser: createTextParser,
      isRare: true,
      formatter: "formatRecipe",
    },
    roastLossPct: {
      label: "Roast loss",
      createParser: createPercentageParser,
      isRare: true,
      formatter: "formatPercent",
    },
    drumLoadKg: {
      label: "Drum load",
      createParser: createWeightParser,
      isRare: true,
      formatter: "formatWeight",
    },
    isArchived: ARCHIVED_FIELD,
  },
  refineField,
  planRows: definePlanByKey({
    keyName: "skuKey",
    create: createProduct,
    update: updateProduct,
    splitStages: splitCoffeesFromPacks,
    loadReferences: loadCoffeeLinks,
    prepareValues: (values, existingProduct, plan, source) => ({
      ...values,
      ...resolveCoffeeLinks(source, values, plan),
      drumLoadKg: values.drumLoadKg && roundKg(values.drumLoadKg),
    }),
  }),
};

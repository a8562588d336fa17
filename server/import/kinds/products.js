import {
  createProduct,
  updateProduct,
} from "@drumside/domain/products/product.js";
import { toKg } from "@drumside/domain/values/decimal.js";
import { checkHeaderUnit } from "../cells/checkHeaderUnit.js";
import { percentageType } from "../cells/numberTypes.js";
import { packSizeType } from "../cells/packSizeType.js";
import { priceType } from "../cells/priceTypes.js";
import { booleanType, codeType, textType } from "../cells/textTypes.js";
import { weightType } from "../cells/weightTypes.js";
import {
  loadCoffeeLinks,
  resolveCoffeeLinks,
  splitCoffeesFromPacks,
} from "../plan/coffeeLinks.js";
import { definePlanByKey } from "../plan/planByKey.js";
import { ARCHIVED_FIELD, CODE_FIELD } from "./commonFields.js";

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
      type: textType,
      isRequired: true,
    },
    unit: {
      label: "Pack size",
      headers: "size, bag size, pack, package, unit of measure, uom, weight",
      type: packSizeType,
      isRequired: true,
      formatter: "formatPackSize",
    },
    unitPrice: {
      label: "Unit price",
      headers:
        "price, wholesale price, sales price, selling price, list price, variant price",
      type: checkHeaderUnit(priceType),
      isRequired: true,
      formatter: "formatMoney",
    },
    isCoffee: { label: "Is coffee", type: booleanType, isRare: true },
    coffeeId: {
      label: "Pack of",
      headers: "coffee sku",
      type: codeType,
      isRare: true,
      formatter: "formatCoffeeLink",
    },
    recipe: {
      label: "Recipe",
      type: textType,
      isRare: true,
      formatter: "formatRecipe",
    },
    roastLossPct: {
      label: "Roast loss",
      type: percentageType,
      isRare: true,
      formatter: "formatPercent",
    },
    drumLoadKg: {
      label: "Drum load",
      type: weightType,
      isRare: true,
      formatter: "formatWeight",
    },
    isArchived: ARCHIVED_FIELD,
  },
  planRows: definePlanByKey({
    keyName: "skuKey",
    create: createProduct,
    update: updateProduct,
    splitStages: splitCoffeesFromPacks,
    loadReferences: loadCoffeeLinks,
    prepareValues: (values, existingProduct, plan, source) => ({
      ...values,
      ...resolveCoffeeLinks(source, values, plan),
      drumLoadKg: values.drumLoadKg && toKg(values.drumLoadKg),
    }),
  }),
};

import { createRequire } from "node:module";
import {
  createSupplier,
  updateSupplier,
} from "@drumside/domain/buying/supplier.js";
import { createAnalysis } from "@drumside/domain/quality/analysis.js";
import _ from "lodash";
import * as numberParsers from "../cells/numberParsers.js";
import { parsePackSize } from "../cells/packSizes.js";
import * as textParsers from "../cells/textParsers.js";
import TYPES from "../cells/types.json" with { type: "json" };
import * as weightParsers from "../cells/weightParsers.js";
import { orderRules } from "../orders/planOrders.js";
import { planRecords } from "../plan/planRecords.js";
import { contractRules } from "./contracts.js";
import { cuppingRules } from "./cuppings.js";
import { customerPriceRules } from "./customerPrices.js";
import { customerRules } from "./customers.js";
import { lotRules } from "./lots.js";
import { productRules } from "./products.js";

const PARSERS = {
  ...textParsers,
  ...numberParsers,
  ...weightParsers,
  parsePackSize,
};

// What a kind's JSON file cannot say. README.md describes both.
const RULES = {
  customers: customerRules,
  products: productRules,
  customerPrices: customerPriceRules,
  lots: lotRules,
  suppliers: { create: createSupplier, update: updateSupplier },
  contracts: contractRules,
  cuppings: cuppingRules,
  analyses: { create: createAnalysis },
  orders: orderRules,
};

const resolveType = (name) =>
  name && { ...resolveType(TYPES[name].extends), ...TYPES[name] };

const compilePattern = (source) => source && new RegExp(source, "iu");

function defineKind({ fieldRules, ...rules }, kind) {
  const data = createRequire(import.meta.url)(`./${kind}.json`);
  const { keyFields = [], requiredFields, titleFields = keyFields } = data;
  function defineField(properties, field) {
    const typed = { ...resolveType(properties.type ?? "text"), ...properties };
    return {
      parse: PARSERS[typed.parser],
      label: _.upperFirst(_.lowerCase(field)),
      headers: data.headers[field],
      vagueHeaders: data.vagueHeaders?.[field],
      ...typed,
      hints: compilePattern(data.hints?.[field]),
      cellPattern: compilePattern(typed.cellPattern),
      unitPattern: compilePattern(typed.unitPattern),
      isKey: keyFields.includes(field),
      isRequired: requiredFields.includes(field),
      isTitle: titleFields.includes(field),
    };
  }
  const fields = _.mapValues(_.merge({}, data.fields, fieldRules), defineField);
  return { planRows: planRecords, ...data, ...rules, fields };
}

export const IMPORT_DEFINITIONS = _.mapValues(RULES, defineKind);

export const IMPORT_KINDS = Object.keys(IMPORT_DEFINITIONS);

import { PRICE_BASES } from "@drumside/domain/costing/typedPrice.js";
import { createCountParser } from "../cells/numberTypes.js";
import { createTextParser, defineChoiceType } from "../cells/textTypes.js";
import { planContracts } from "../plan/planContracts.js";
import {
  ARCHIVED_FIELD,
  CODE_FIELD,
  DATE_FIELD,
  LOT_FIELD,
  NUMBER_PATTERN,
} from "./commonFields.js";
import { lotImport } from "./lots.js";
import { SUPPLIER_HEADERS } from "./suppliers.js";

const { bagWeightKg, weightUnit, costUnit, costPerKg, currency } =
  lotImport.fields;

const BAG_COUNT_FIELD = {
  cellPattern: NUMBER_PATTERN,
  createParser: createCountParser,
};

const OPTIONAL_DATE_FIELD = { ...DATE_FIELD, isRequired: false };

export const contractImport = {
  fields: {
    code: {
      ...CODE_FIELD,
      label: "Reference",
      headers:
        "contract, contract number, contract no, contract reference, contract ref, contract id, ref, po number",
      vagueHeaders: "id, number",
    },
    supplierId: {
      label: "Supplier",
      headers: SUPPLIER_HEADERS,
      createParser: createTextParser,
      referenceKind: "suppliers",
      isRequired: true,
    },
    coffee: {
      label: "Coffee",
      headers: "coffee name, description, product",
      vagueHeaders: "name, origin, country",
      cellPattern: /\p{L}/u,
      createParser: createTextParser,
      isRequired: true,
    },
    lotId: {
      ...LOT_FIELD,
      headers: "green lot, lot code",
      isRequired: false,
      isTitle: false,
    },
    weightUnit,
    bagCount: {
      ...BAG_COUNT_FIELD,
      label: "Bags",
      headers:
        "bags contracted, contracted bags, total bags, bags total, number of bags, bags booked, sacks",
      vagueHeaders: "quantity, qty, contracted",
      isRequired: true,
    },
    drawnBagCount: {
      ...BAG_COUNT_FIELD,
      label: "Bags drawn",
      headers:
        "drawn, bags received, received, bags delivered, delivered, bags released, released, called off",
    },
    leftBagCount: {
      ...BAG_COUNT_FIELD,
      label: "Bags left",
      headers: "bags remaining, remaining bags, remaining, left, balance",
      isRare: true,
    },
    bagWeightKg: { ...bagWeightKg, isRequired: true },
    costUnit,
    costPerKg: {
      ...costPerKg,
      label: "Price",
      headers: `cost, contract price, ${costPerKg.headers}`,
    },
    priceBasis: {
      label: "Price shown per",
      createParser: defineChoiceType(
        PRICE_BASES.map((basis) => [basis, basis]),
      ),
      isRare: true,
    },
    currency,
    availableFrom: {
      ...OPTIONAL_DATE_FIELD,
      label: "Available from",
      acceptsMonth: true,
      headers: "available, eta, arrival, start date, from",
    },
    drawBy: {
      ...OPTIONAL_DATE_FIELD,
      label: "Draw by",
      headers: "drawn by, draw down by, release by, end date, expiry, until",
    },
    note: {
      label: "Note",
      headers: "notes, comment",
      createParser: createTextParser,
    },
    isArchived: ARCHIVED_FIELD,
  },
  planRows: planContracts,
};

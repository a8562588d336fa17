import { createDateParser } from "../cells/dateTypes.js";
import { createCurrencyParser } from "../cells/priceTypes.js";
import { createBooleanParser, createCodeParser } from "../cells/textTypes.js";

/** The cells of a column that could hold a weight, a price or a quantity. */
export const NUMBER_PATTERN =
  /^(?!\p{L}+-)\D{0,5}\d[\d.,'’\s]*(e[-+]?\d+|\D{0,12}|\D{1,8}\d[\d.,]* ?\p{L}+)$/iu;

export const CODE_FIELD = {
  label: "Code",
  createParser: createCodeParser,
  isRequired: true,
  isKey: true,
  isTitle: true,
};

export const DATE_FIELD = {
  label: "Date",
  createParser: createDateParser,
  cellPattern: /\d{4}|\d\W+\w+\W+\d/,
  isRequired: true,
  formatter: "formatCalendarDate",
};

export const LOT_FIELD = {
  label: "Lot",
  headers: "lot code, lot number, lot, green lot, code",
  createParser: createCodeParser,
  referenceKind: "lots",
  isRequired: true,
  isTitle: true,
};

export const ARCHIVED_FIELD = {
  label: "Archived",
  createParser: createBooleanParser,
  isRare: true,
};

export const CURRENCY_FIELD = {
  label: "Currency",
  createParser: createCurrencyParser,
  isRare: true,
};

import { createDateParser } from "../cells/dateTypes.js";
import { createCurrencyParser } from "../cells/priceTypes.js";
import { createLotParser } from "../cells/referenceTypes.js";
import { createBooleanParser, createCodeParser } from "../cells/textTypes.js";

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
  isRequired: true,
  formatter: "formatCalendarDate",
};

export const LOT_FIELD = {
  label: "Lot",
  headers: "lot code, lot number, lot, green lot, code",
  createParser: createLotParser,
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

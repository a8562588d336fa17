import { dateType } from "../cells/dateTypes.js";
import { lotType } from "../cells/referenceTypes.js";
import { booleanType, codeType } from "../cells/textTypes.js";

export const CODE_FIELD = {
  label: "Code",
  type: codeType,
  isRequired: true,
  isKey: true,
  isTitle: true,
};

export const DATE_FIELD = {
  label: "Date",
  type: dateType,
  isRequired: true,
  formatter: "formatCalendarDate",
};

export const LOT_FIELD = {
  label: "Lot",
  headers: "lot code, lot number, lot, green lot, code",
  type: lotType,
  isRequired: true,
  isTitle: true,
};

export const ARCHIVED_FIELD = {
  label: "Archived",
  type: booleanType,
  isRare: true,
};

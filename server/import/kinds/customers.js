import {
  createCustomer,
  updateCustomer,
} from "@drumside/domain/customers/customer.js";
import _ from "lodash";
import { getCellText } from "../cells/cellText.js";
import { parseCode } from "../cells/textParsers.js";
import { ADDRESS_FIELDS, joinAddress, matchHouseNumbers } from "./addresses.js";

// Rows get deleted and sorted, so their numbers may have gaps and any order.
const isRowNumber = (cell) => /^[1-9]\d{0,2}(?!\d)/.test(getCellText(cell));

/** As codes, row or house numbers would rename other customers in the next file. */
function parseCustomerCode(cell, column) {
  const mayBeRowNumbers =
    column.key === "no" &&
    column.sources.hasValues("name") &&
    column.mapDistinct(isRowNumber).length > 0;
  const basis = mayBeRowNumbers && column.ask("code.basis", cell);
  return basis === "rows" ? undefined : parseCode(cell, column);
}

const getName = ({ name, contactName, firstName, lastName }) =>
  name ??
  contactName ??
  (_.compact([firstName, lastName]).join(" ") || undefined);

/** A contact's name never replaces that of a stored customer. */
function completeValues(values, entry, { sources }) {
  if (entry || values.name) return;
  const isDerived = sources.hasValues("name") || sources.isDerived("name");
  if (isDerived) values.name = getName(values);
}

export const customerRules = {
  create: createCustomer,
  update: updateCustomer,
  fieldRules: { code: { parse: parseCustomerCode }, ...ADDRESS_FIELDS },

  refineMatches: matchHouseNumbers,
  getName,
  completeValues,
  prepareValues: ({ values }, existing, { sources }) => ({
    phone: values.phone ?? values.mobile,
    address: joinAddress(values, sources, existing?.address),
  }),
  describeRecord({ name, email, phone, address }) {
    const details = [name, email, phone, address?.replaceAll("\n", ", ")];
    return _.compact(details).join(" · ");
  },
};

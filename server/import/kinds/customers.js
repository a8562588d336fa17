import {
  createCustomer,
  updateCustomer,
} from "@drumside/domain/customers/customer.js";
import _ from "lodash";
import { ADDRESS_FIELDS, joinAddress } from "./addresses.js";

// "No." can head codes, house numbers or row numbers.
const mayHaveHouseNumbers = (sources) =>
  sources.hasValues("address") &&
  _.some(sources.listFree("houseNumber"), { key: "no" });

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
  fieldRules: {
    ...ADDRESS_FIELDS,
    houseNumber: {
      ...ADDRESS_FIELDS.houseNumber,
      isExpected: mayHaveHouseNumbers,
    },
  },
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

import {
  createCustomer,
  updateCustomer,
} from "@drumside/domain/customers/customer.js";
import { createCustomerCodeParser } from "../cells/customerCodeType.js";
import {
  createEmailParser,
  createPhoneParser,
  createTextParser,
} from "../cells/textTypes.js";
import { definePlanByKey } from "../plan/planByKey.js";
import { ADDRESS_FIELDS, refineHouseNumberField } from "./addressFields.js";
import { ARCHIVED_FIELD, CODE_FIELD } from "./commonFields.js";
import { joinAddress, listAddressParts } from "./joinAddress.js";

/** A row without a street, such as "Code,City", does not replace a stored address. */
function prepareValues(values, existingCustomer, { context }) {
  const parts = listAddressParts(values, context.mappedFields);
  const keepsAddress = existingCustomer?.address && !parts.has("address");
  return {
    ...values,
    phone: values.phone ?? values.mobile,
    address: keepsAddress ? undefined : joinAddress(parts),
  };
}

export const customerImport = {
  fields: {
    code: {
      ...CODE_FIELD,
      createParser: createCustomerCodeParser,
      isGenerated: true,
      headers:
        "customer code, customer number, account code, account number, customer id, number | reference | ref | id",
    },
    name: {
      label: "Name",
      headers:
        "name | customer name | customer | company name | company | business name, account name, client, partner, contact name",
      createParser: createTextParser,
      isRequired: true,
    },
    email: {
      label: "E-mail",
      headers: "e-mail address, mail, contact e-mail",
      createParser: createEmailParser,
    },
    phone: {
      label: "Phone",
      headers: "phone number, telephone, tel",
      createParser: createPhoneParser,
    },
    mobile: {
      label: "Mobile",
      headers: "mobile number, mobile phone, cell phone",
      createParser: createPhoneParser,
      isRare: true,
    },
    ...ADDRESS_FIELDS,
    isArchived: ARCHIVED_FIELD,
  },
  refineField: refineHouseNumberField,
  planRows: definePlanByKey({
    keyName: "codeKey",
    create: createCustomer,
    update: updateCustomer,
    prepareValues,
  }),
};

import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  createCustomer,
  updateCustomer,
} from "@drumside/domain/customers/customer.js";
import { getCellText } from "../cells/cellText.js";
import {
  createCodeParser,
  createEmailParser,
  createPhoneParser,
  createTextParser,
} from "../cells/textTypes.js";
import { createIdentifier } from "../plan/createIdentifier.js";
import { definePlanByKey } from "../plan/planByKey.js";
import { listOptions } from "../Questions.js";
import { ADDRESS_FIELDS, matchHouseNumbers } from "./addressFields.js";
import { ARCHIVED_FIELD, CODE_FIELD } from "./commonFields.js";
import { joinAddress, listAddressParts } from "./joinAddress.js";

// Rows get deleted and sorted, so their numbers may have gaps and any order.
const MAX_FIRST_ROW_NUMBER = 999;

const CONTACT_FIELD = { createParser: createTextParser, isRare: true };

/** As codes, row or house numbers would rename other customers in the next file. */
function createCustomerCodeParser(column, { sources, questions }) {
  const mayBeRowNumbers =
    column.words.join() === "number" &&
    sources.hasValues("name") &&
    column
      .listCells()
      .some(
        (cell) =>
          /^[1-9]/.test(getCellText(cell)) &&
          parseInt(getCellText(cell), 10) <= MAX_FIRST_ROW_NUMBER,
      );
  const answer =
    mayBeRowNumbers &&
    questions.ask("code.basis", () => ({
      message: `What are the numbers under “${column.header}”?`,
      options: listOptions({
        rows: "Row numbers, to leave out",
        codes: "Customer codes",
      }),
    }));
  return answer === "rows" ? () => undefined : createCodeParser(column);
}

const getContactName = ({ contactName, firstName, lastName }) =>
  contactName ?? ([firstName, lastName].filter(Boolean).join(" ") || undefined);

const getName = (values) => values.name ?? getContactName(values);

/** A contact's name never replaces that of a stored customer. */
function completeValues(values, entry, { sources }) {
  if (entry || values.name) return values;
  const isNamedByContact =
    getName(values) && (sources.hasValues("name") || sources.isDerived("name"));
  if (!isNamedByContact) throw new Refusal("missing_value", "Name is required");
  return { ...values, name: getName(values) };
}

/** A row without a street, such as "Code,City", does not replace a stored address. */
function prepareValues(values, existingCustomer, { context }) {
  const parts = listAddressParts(values, context.sources.fieldsInFileOrder);
  const keepsAddress = existingCustomer?.address && !parts.has("address");
  return {
    phone: values.phone ?? values.mobile,
    address: keepsAddress ? undefined : joinAddress(parts),
  };
}

const describeCustomer = ({ name, email, phone, address }) =>
  [name, email, phone, address?.replaceAll("\n", ", ")]
    .filter(Boolean)
    .join(" · ");

export const customerImport = {
  fields: {
    code: {
      ...CODE_FIELD,
      createParser: createCustomerCodeParser,
      isRequired: false,
      headers:
        "customer code, customer number, account code, account number, customer id",
      vagueHeaders: "number, reference, ref, id",
    },
    name: {
      label: "Name",
      headers:
        "customer name, customer, company name, company, business name, business, account name, client, partner",
      hints: /\b(name|company|business|organi[sz]ation|shop|cafe)$/,
      cellPattern: /\p{L}/u,
      createParser: createTextParser,
      isRequired: true,
      derivation: "The contact's name",
      derivedFrom: ["contactName", "firstName", "lastName"],
    },
    contactName: {
      ...CONTACT_FIELD,
      label: "Contact name",
      headers: "contact, contact person",
    },
    firstName: { ...CONTACT_FIELD, label: "First name" },
    lastName: { ...CONTACT_FIELD, label: "Last name", headers: "surname" },
    email: {
      label: "E-mail",
      headers: "e-mail address, mail, contact e-mail",
      createParser: createEmailParser,
    },
    phone: {
      label: "Phone",
      headers: "phone number, telephone, tel, business phone",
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
  refineMatches: matchHouseNumbers,
  planRows: definePlanByKey({
    keyName: "codeKey",
    create: createCustomer,
    update: updateCustomer,
    createResolver: (plan, rows) =>
      createIdentifier(plan, rows, {
        codeField: "code",
        getName,
        completeValues,
      }),
    prepareValues,
    describe: describeCustomer,
  }),
};

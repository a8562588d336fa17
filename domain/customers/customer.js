import isDeepEqual from "fast-deep-equal";
import { z } from "zod";
import {
  BILLING_GROUPS,
  CUSTOMER_BILLING_DEFAULTS,
  CUSTOMER_BILLING_FIELDS,
} from "../invoicing/billingFields.js";
import {
  MAX_ADDRESS_LENGTH,
  MAX_CODE_LENGTH,
  MAX_STOP_NUMBER,
} from "../limits.js";
import { defineRecordCommands } from "../records/recordCommands.js";
import { findLatestTime } from "../values/dates.js";
import {
  createIntegerSchema,
  createNullableTextSchema,
  createTextSchema,
  emailSchema,
} from "../values/schemas.js";
import { createSearch } from "../values/search.js";

const CONTACT_FIELDS = [
  "email",
  "phone",
  "address",
  "billing",
  "invoiceEmail",
  "paymentTermsDays",
  "billingCycle",
  "round",
  "doorNote",
];

const EXEMPTION_FIELDS = ["taxExemption", "taxExemptionNote"];

const { create, update } = defineRecordCommands({
  name: "Customer",
  kind: "customers",
  path: "/customers",
  fields: {
    name: createTextSchema("Name"),
    code: createTextSchema("Code", MAX_CODE_LENGTH),
    email: createNullableTextSchema("E-mail").pipe(emailSchema.nullable()),
    phone: createNullableTextSchema("Phone", MAX_CODE_LENGTH),
    address: createNullableTextSchema("Address", MAX_ADDRESS_LENGTH),
    round: createNullableTextSchema("Round", MAX_CODE_LENGTH),
    stopNumber: createIntegerSchema("Stop number", {
      min: 1,
      max: MAX_STOP_NUMBER,
    }).nullable(),
    doorNote: createNullableTextSchema("Door note", MAX_ADDRESS_LENGTH),
    isArchived: z.boolean(),
    ...CUSTOMER_BILLING_FIELDS,
  },
  defaults: {
    email: null,
    phone: null,
    address: null,
    round: null,
    stopNumber: null,
    doorNote: null,
    isArchived: false,
    mergedIntoId: null,
    ...CUSTOMER_BILLING_DEFAULTS,
  },
  groups: BILLING_GROUPS,
  codeField: "code",
  readReferences: (source, { mergedIntoId }) =>
    source.load("customers", [mergedIntoId]),
  finalizeRecord: (customer, { roastery, at }) => ({
    roasteryId: roastery.id,
    ...customer,
    isArchived: customer.isArchived || Boolean(customer.mergedIntoId),
    updatedAt: findLatestTime([customer.updatedAt, at]),
  }),
  getLabel: (customer) => customer.name,
});

export const createCustomer = create;

/** `kept` takes those contact details of `duplicate` that it lacks or took from `previous`. */
export function inheritContacts(kept, duplicate, previous = {}) {
  const canInherit = (field) =>
    kept[field] === null || isDeepEqual(kept[field], previous[field]);
  // An exemption holds only for the billing details that it was given with.
  const takesExemption = canInherit("billing") && canInherit("taxExemption");
  const inherited = [
    ...CONTACT_FIELDS,
    ...(takesExemption ? EXEMPTION_FIELDS : []),
  ]
    .filter(canInherit)
    .map((field) => [field, duplicate[field] ?? kept[field]]);
  const merged = { ...kept, ...Object.fromEntries(inherited) };
  // A stop number means something only on its own round.
  const takesStop =
    merged.round === duplicate.round &&
    (merged.round !== kept.round ||
      [null, previous.stopNumber].includes(kept.stopNumber));
  return takesStop ? { ...merged, stopNumber: duplicate.stopNumber } : merged;
}

/** An edit that arrives after a merge has the effect that it would have had before. */
export const updateCustomer = {
  ...update,
  apply(context) {
    const delta = update.apply(context);
    const [edited] = delta.records.customers;
    if (!edited.mergedIntoId) return delta;
    const previous = context.records.get("customers", edited.id);
    const kept = context.records.get("customers", edited.mergedIntoId);
    const customers = [edited, inheritContacts(kept, edited, previous)];
    return { records: { ...delta.records, customers } };
  },
};

export const searchCustomers = createSearch((customer) => [
  customer.name,
  customer.code,
]);

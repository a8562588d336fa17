import { z } from "zod";
import { MAX_ADDRESS_LENGTH, MAX_CODE_LENGTH } from "../limits.js";
import {
  createDateSchema,
  createDecimalSchema,
  createIntegerSchema,
  createNullableTextSchema,
  createTextSchema,
  emailSchema,
} from "../values/schemas.js";
import { COUNTRY_NAMES } from "./countries.js";
import { isMistypedIban } from "./iban.js";

// What roasteries, customers and products store for invoicing. Null is "not set".

export const DEFAULT_TERMS_DAYS = 14;

const BILLING_CYCLES = ["order", "month"];

export const EXEMPTIONS = {
  export: { label: "Export", statement: "No tax: export of goods." },
  reverseCharge: {
    label: "Reverse charge",
    statement: "Reverse charge: the customer accounts for the tax.",
  },
  resale: { label: "Resale", statement: "No tax: sold for resale." },
};

export const exemptionSchema = z.enum(
  Object.keys(EXEMPTIONS),
  "Choose export, reverse charge or resale",
);

const COUNTRY_MESSAGE = "Choose a country";

const countrySchema = z
  .string(COUNTRY_MESSAGE)
  .trim()
  .toUpperCase()
  .refine((code) => Object.hasOwn(COUNTRY_NAMES, code), COUNTRY_MESSAGE);

const BILLING_FIELDS = {
  legalName: createNullableTextSchema("Legal name"),
  street: createNullableTextSchema("Street", MAX_ADDRESS_LENGTH),
  postcode: createNullableTextSchema("Postcode", MAX_CODE_LENGTH),
  city: createNullableTextSchema("City"),
  region: createNullableTextSchema("State or region"),
  countryCode: countrySchema.nullable(),
  taxId: createNullableTextSchema("Tax number", MAX_CODE_LENGTH),
};

export const billingSchema = z.object(
  Object.fromEntries(
    Object.entries(BILLING_FIELDS).map(([field, schema]) => [
      field,
      schema.default(null),
    ]),
  ),
);

const billingEditSchema = z
  .object(BILLING_FIELDS)
  .partial()
  .describe("A property that is left out keeps its value");

export const EMPTY_BILLING = billingSchema.parse({});

/** See fieldGroups.js. */
export const BILLING_GROUPS = { billing: EMPTY_BILLING };

export const sellerBillingSchema = billingSchema.extend({
  legalName: createTextSchema("Legal name"),
  countryCode: countrySchema,
});

export const taxRateSchema = createDecimalSchema("Tax rate", {
  min: 0,
  max: 100,
  decimalPlaces: 4,
  unit: "%",
});

const termsSchema = createIntegerSchema("Days to pay", { min: 0, max: 365 });

export const accountCodeSchema = createNullableTextSchema(
  "Account code",
  MAX_CODE_LENGTH,
);

export const PAYMENT_DETAIL_FIELDS = {
  bankAccount: createNullableTextSchema("Account number", MAX_CODE_LENGTH),
  paymentNote: createNullableTextSchema("Payment note", MAX_ADDRESS_LENGTH),
};

export const ROASTERY_BILLING_FIELDS = {
  billing: billingEditSchema,
  ...PAYMENT_DETAIL_FIELDS,
  bankAccount: PAYMENT_DETAIL_FIELDS.bankAccount.refine(
    (text) => !text || !isMistypedIban(text),
    "This IBAN has a typing error: its check digits do not fit",
  ),
  paymentTermsDays: termsSchema.nullable(),
  accountCode: accountCodeSchema,
  // Orders that shipped before this day are not offered for invoicing.
  invoicingFrom: createDateSchema("First day"),
};

export const CUSTOMER_BILLING_FIELDS = {
  billing: billingEditSchema.nullable(),
  paymentTermsDays: termsSchema.nullable(),
  invoiceEmail: createNullableTextSchema("Invoice e-mail").pipe(
    emailSchema.nullable(),
  ),
  billingCycle: z.enum(BILLING_CYCLES, "Choose order or month").nullable(),
  taxExemption: exemptionSchema.nullable(),
  taxExemptionNote: createNullableTextSchema("Exemption note"),
};

export const PRODUCT_BILLING_FIELDS = {
  taxRatePct: taxRateSchema.nullable(),
  accountCode: accountCodeSchema,
};

const createNullDefaults = (fields) =>
  Object.fromEntries(Object.keys(fields).map((field) => [field, null]));

export const ROASTERY_BILLING_DEFAULTS = createNullDefaults(
  ROASTERY_BILLING_FIELDS,
);

export const CUSTOMER_BILLING_DEFAULTS = createNullDefaults(
  CUSTOMER_BILLING_FIELDS,
);

export const PRODUCT_BILLING_DEFAULTS = createNullDefaults(
  PRODUCT_BILLING_FIELDS,
);

export const isInvoicingSetUp = (roastery) => Boolean(roastery.billing);

export const getInvoiceEmail = (customer) =>
  customer.invoiceEmail ?? customer.email;

export const getTermsDays = (customer, roastery) =>
  customer.paymentTermsDays ?? roastery.paymentTermsDays ?? DEFAULT_TERMS_DAYS;

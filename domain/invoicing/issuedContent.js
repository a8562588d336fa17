import { z } from "zod";
import {
  MAX_INVOICE_LINES,
  MAX_INVOICE_ORDERS,
  MAX_LINE_QUANTITY,
  MAX_NOTE_LENGTH,
} from "../limits.js";
import {
  createDateSchema,
  createListSchema,
  createMoneySchema,
  createNullableTextSchema,
  createPriceSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from "../values/schemas.js";
import { WEIGHT_UNITS } from "../values/weight.js";
import {
  accountCodeSchema,
  billingSchema,
  exemptionSchema,
  PAYMENT_DETAIL_FIELDS,
  sellerBillingSchema,
  taxRateSchema,
} from "./billingFields.js";
import { createNumberSchema } from "./numberSeries.js";

// The device that issued a document keeps its content with the change. After a
// restore it sends both, so the document returns as it was, whatever has changed.

const DESCRIPTION = "After a restore, the document as it was first issued";

const amountSchema = createMoneySchema("Amount");

const quantitySchema = z.int().min(1).max(MAX_LINE_QUANTITY);

const ISSUE_FIELDS = {
  number: createNumberSchema("Number"),
  date: createDateSchema("Date"),
  issuedAt: timestampSchema,
};

const invoiceLineSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  orderLineId: idSchema,
  productId: idSchema,
  sku: createTextSchema("SKU"),
  description: createTextSchema("Description", MAX_NOTE_LENGTH),
  unit: z.enum(Object.keys(WEIGHT_UNITS)).nullable(),
  qty: quantitySchema,
  unitPrice: createPriceSchema("Unit price"),
  discountAmount: amountSchema,
  netAmount: amountSchema,
  taxRatePct: taxRateSchema.nullable(),
  accountCode: accountCodeSchema,
});

const invoicedOrderSchema = z.object({
  id: idSchema,
  number: createTextSchema("Order number"),
  poNumber: createNullableTextSchema("PO number"),
  shipDate: createDateSchema("Ship date"),
});

const createFilledListSchema = (itemSchema, maxLength) =>
  createListSchema(itemSchema, maxLength).refine(({ length }) => length > 0);

export const issuedInvoiceSchema = z
  .object({
    ...ISSUE_FIELDS,
    dueDate: createDateSchema("Due date"),
    currency: z.string().regex(/^[A-Z]{3}$/),
    decimalPlaces: z.int().min(0).max(2),
    seller: sellerBillingSchema.extend(PAYMENT_DETAIL_FIELDS),
    buyer: billingSchema.extend({ legalName: createTextSchema("Legal name") }),
    exemption: z
      .object({
        reason: exemptionSchema,
        note: createNullableTextSchema("Exemption note"),
      })
      .nullable(),
    orders: createFilledListSchema(invoicedOrderSchema, MAX_INVOICE_ORDERS),
    lines: createFilledListSchema(invoiceLineSchema, MAX_INVOICE_LINES),
  })
  .describe(DESCRIPTION);

export const issuedCreditNoteSchema = z
  .object({
    ...ISSUE_FIELDS,
    id: idSchema,
    invoiceId: idSchema,
    note: createNullableTextSchema("Reason", MAX_NOTE_LENGTH),
    lines: createFilledListSchema(
      z.object({
        lineId: idSchema,
        qty: quantitySchema,
        netAmount: amountSchema,
      }),
      MAX_INVOICE_LINES,
    ),
    taxes: createListSchema(
      z.object({
        ratePct: taxRateSchema,
        netAmount: amountSchema,
        taxAmount: amountSchema,
      }),
      MAX_INVOICE_LINES,
    ),
  })
  .describe(DESCRIPTION);

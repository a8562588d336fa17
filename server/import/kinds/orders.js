import { createDateParser, createZonedDateParser } from "../cells/dateTypes.js";
import {
  createDiscountParser,
  createOrderDiscountParser,
} from "../cells/discountType.js";
import {
  createEventParser,
  createPaymentStatusParser,
  createShippedParser,
} from "../cells/eventTypes.js";
import { createCountParser } from "../cells/numberTypes.js";
import { createOptionalPackSizeParser } from "../cells/packSizeType.js";
import { createPriceParser, createTaxParser } from "../cells/priceTypes.js";
import { checkHeaderUnit } from "../cells/productUnitChecks.js";
import {
  createCustomerParser,
  createProductParser,
} from "../cells/referenceTypes.js";
import {
  createCodeParser,
  defineChoiceType,
  createTextParser,
} from "../cells/textTypes.js";
import { findWeightUnit } from "../cells/weightUnits.js";
import { fillDoubtfulSteps } from "../orders/fillDoubtfulSteps.js";
import { planOrders } from "../orders/planOrders.js";
import { CURRENCY_FIELD, DATE_FIELD } from "./commonFields.js";

const STATUS_CHOICES = [
  ["draft", "quote"],
  ["confirmed", "paid", "invoiced", "awaiting payment", "unpaid", "overdue"],
  ["cancelled", "canceled", "void", "voided"],
];

const FULFILLMENT_CHOICES = [
  ["unfulfilled", "open", "new", "pending"],
  ["picking", "processing", "partially fulfilled"],
  ["packed"],
  ["shipped", "dispatched"],
  ["delivered", "fulfilled", "complete", "completed", "done", "closed"],
];

// Under "Status", "partial" could also be a payment's state.
const FULFILLMENT_ONLY_CHOICES = [
  ["picking", "partial"],
  ["cancelled", "canceled", "restocked"],
];

const TOTAL_FIELD = {
  isWrongUnit: findWeightUnit,
  createParser: createPriceParser,
  isSummable: true,
  isRare: true,
};

export const orderImport = {
  fields: {
    number: {
      label: "Order number",
      headers: "order, invoice number, invoice, order id, reference",
      createParser: createCodeParser,
      isRequired: true,
      isTitle: true,
    },
    date: {
      ...DATE_FIELD,
      headers: "order date, invoice date, created at, created, updated at",
      createParser: createZonedDateParser,
    },
    customerId: {
      label: "Customer",
      headers:
        "customer code, customer number, customer, customer name, client, company, contact name",
      createParser: createCustomerParser,
      isRequired: true,
    },
    packSize: {
      label: "Pack size",
      headers: "size, bag size, unit, uom",
      createParser: createOptionalPackSizeParser,
      isRare: true,
    },
    productId: {
      label: "Product",
      headers:
        "sku, product sku, product code, item code, line item sku, product, product name, item",
      createParser: createProductParser,
      isRequired: true,
    },
    qty: {
      label: "Quantity",
      headers: "line item quantity, units",
      createParser: checkHeaderUnit(createCountParser),
      isSummable: true,
      isRequired: true,
    },
    unitPrice: {
      label: "Unit price",
      headers: "price, price each, line item price, unit amount, rate",
      createParser: checkHeaderUnit(createPriceParser),
      isRequired: true,
    },
    discount: {
      label: "Discount",
      headers: "line discount, line item discount, discount rate, disc",
      createParser: createDiscountParser,
      isSummable: true,
      isRare: true,
    },
    orderDiscount: {
      label: "Order discount",
      headers: "discount amount",
      createParser: createOrderDiscountParser,
      isRare: true,
    },
    lineTotal: {
      ...TOTAL_FIELD,
      label: "Line total",
      headers: "line amount, net amount, amount",
    },
    total: {
      ...TOTAL_FIELD,
      label: "Total",
      headers: "total price, total amount, order total, invoice total",
    },
    tax: {
      ...TOTAL_FIELD,
      label: "Tax",
      headers: "tax amount, vat amount, tax, vat, gst, tax rate, vat rate",
      createParser: createTaxParser,
    },
    currency: CURRENCY_FIELD,
    grind: { label: "Grind", createParser: createTextParser },
    status: {
      label: "Status",
      headers: "order status",
      // Most spreadsheets keep both in one column.
      createParser: defineChoiceType([
        ...STATUS_CHOICES,
        ...FULFILLMENT_CHOICES,
      ]),
    },
    fulfillment: {
      label: "Fulfillment",
      headers: "fulfilment, fulfillment status, fulfilment status",
      createParser: defineChoiceType([
        ...FULFILLMENT_CHOICES,
        ...FULFILLMENT_ONLY_CHOICES,
      ]),
      isRare: true,
    },
    shipped: {
      label: "Shipped",
      headers: "is shipped, dispatched, fulfilled, delivered",
      isWrongUnit: findWeightUnit,
      createParser: createShippedParser,
      isRare: true,
    },
    cancelled: {
      label: "Cancelled",
      headers: "canceled, is cancelled, is canceled",
      createParser: createEventParser,
      isRare: true,
    },
    paymentStatus: {
      label: "Payment status",
      headers: "financial status",
      createParser: createPaymentStatusParser,
      isRare: true,
    },
    dueDate: {
      label: "Due date",
      headers: "delivery date",
      createParser: createDateParser,
    },
    shipDate: {
      label: "Ship date",
      headers:
        "shipped at, shipped on, date shipped, shipped date, shipping date, dispatch date, fulfilled at",
      createParser: createZonedDateParser,
      isRare: true,
    },
    cancelDate: {
      label: "Cancelled on",
      headers: "cancelled at, canceled at, canceled on",
      createParser: createZonedDateParser,
      isRare: true,
    },
    note: {
      label: "Note",
      headers: "notes, comments",
      createParser: createTextParser,
    },
    code: { label: "Label code", createParser: createCodeParser, isRare: true },
  },
  completeRows: fillDoubtfulSteps,
  planRows: planOrders,
};

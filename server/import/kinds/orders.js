import { createDateParser, createZonedDateParser } from "../cells/dateTypes.js";
import {
  createEventParser,
  createFulfillmentParser,
  createLineMarkParser,
  createPaymentParser,
  createStatusParser,
  createQuantityParser,
  createShippedParser,
} from "../cells/orderTypes.js";
import { createPackSizeParser } from "../cells/packSizeType.js";
import {
  createDiscountParser,
  createMoneyParser,
  createPriceParser,
  createTaxParser,
} from "../cells/priceTypes.js";
import {
  createBooleanParser,
  createCodeParser,
  createTextParser,
} from "../cells/textTypes.js";
import { findWeightUnit } from "../cells/weightUnits.js";
import { describeOrderTotal } from "../orders/describeOrder.js";
import { hasGrossPrices } from "../orders/orderAmounts.js";
import { planOrders } from "../orders/planOrders.js";
import { CURRENCY_FIELD, DATE_FIELD, NUMBER_PATTERN } from "./commonFields.js";

const defineRareField = (label, createParser, headers) => ({
  label,
  headers,
  createParser,
  isRare: true,
});

const defineSumField = (label, headers, createParser = createMoneyParser) => ({
  ...defineRareField(label, createParser, headers),
  isWrongUnit: findWeightUnit,
  cellPattern: NUMBER_PATTERN,
  isSummable: true,
});

export const orderImport = {
  fields: {
    number: {
      label: "Order number",
      headers: "order, invoice number, invoice, order id, reference",
      cellPattern: /^\S*\d\S*$/,
      createParser: createCodeParser,
      isRequired: true,
      derivation: "One order for each customer and day",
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
        "customer code, customer number, customer id, customer, customer name, client, company, business, contact name",
      createParser: createCodeParser,
      referenceKind: "customers",
      isRequired: true,
    },
    packSize: defineRareField(
      "Pack size",
      createPackSizeParser,
      "size, bag size, unit, uom",
    ),
    productId: {
      label: "Product",
      headers:
        "sku, product sku, product code, item code, line item sku, product, product name, item",
      createParser: createCodeParser,
      referenceKind: "products",
      isRequired: true,
      derivation: "The product's name",
      derivedFrom: ["productName"],
    },
    productName: defineRareField(
      "Product name",
      createTextParser,
      "item name, product, item, description",
    ),
    variant: defineRareField("Variant", createTextParser),
    qty: {
      label: "Quantity",
      headers: "line item quantity, units",
      hints: /\b(qty|quantity)\b/,
      cellPattern: NUMBER_PATTERN,
      createParser: createQuantityParser,
      isSummable: true,
      isRequired: true,
    },
    unitPrice: {
      label: "Unit price",
      headers: "price, price each, line item price, unit amount, rate",
      hints: /price/,
      cellPattern: NUMBER_PATTERN,
      createParser: createPriceParser,
      isRequired: true,
      derivation: "Amount ÷ quantity, or else your own prices",
    },
    discount: defineSumField(
      "Discount",
      "line discount, line item discount, discount rate, disc",
      createDiscountParser,
    ),
    orderDiscount: defineSumField("Order discount", "discount amount"),
    discountAmount: defineSumField("Amount off the line"),
    lineTotal: defineSumField("Line total", "line amount, net amount, amount"),
    subtotal: defineSumField(
      "Subtotal after discounts",
      "subtotal after discounts",
    ),
    shipping: defineSumField(
      "Shipping charge",
      "shipping, shipping cost, delivery charge, freight",
    ),
    total: defineSumField(
      "Total",
      "total price, total amount, order total, invoice total",
    ),
    tax: {
      ...defineSumField(
        "Tax",
        "tax amount, vat amount, tax, vat, gst, tax rate, vat rate",
        createTaxParser,
      ),
      isExpected: hasGrossPrices,
    },
    refund: defineSumField("Refund", "refunded amount, refund amount"),
    currency: CURRENCY_FIELD,
    grind: { label: "Grind", createParser: createTextParser },
    status: {
      label: "Status",
      headers: "order status",
      createParser: createStatusParser,
    },
    fulfillment: defineRareField(
      "Fulfillment",
      createFulfillmentParser,
      "fulfilment, fulfillment status, fulfilment status",
    ),
    shipped: {
      ...defineRareField(
        "Shipped",
        createShippedParser,
        "is shipped, dispatched, fulfilled, delivered",
      ),
      isWrongUnit: findWeightUnit,
    },
    cancelled: defineRareField(
      "Cancelled",
      createEventParser,
      "canceled, is cancelled, is canceled",
    ),
    paymentStatus: defineRareField(
      "Payment status",
      createPaymentParser,
      "financial status",
    ),
    isPaid: defineRareField("Is paid", createBooleanParser),
    dueDate: {
      label: "Due date",
      headers: "delivery date",
      createParser: createDateParser,
    },
    shipDate: defineRareField(
      "Ship date",
      createZonedDateParser,
      "shipped at, shipped on, date shipped, shipped date, shipping date, dispatch date, fulfilled at",
    ),
    cancelDate: defineRareField(
      "Cancelled on",
      createZonedDateParser,
      "cancelled at, canceled at, canceled on",
    ),
    shipToName: defineRareField(
      "Ship-to name",
      createTextParser,
      "shipping name",
    ),
    shipToAddress: defineRareField(
      "Ship-to address",
      createTextParser,
      "shipping address",
    ),
    note: {
      label: "Note",
      headers: "notes, comments",
      createParser: createTextParser,
    },
    poNumber: defineRareField(
      "PO number",
      createCodeParser,
      "purchase order, purchase order number, customer po",
    ),
    mark: defineRareField("Line mark", createLineMarkParser, "mark"),
    code: defineRareField("Label code", createCodeParser),
  },
  planRows: planOrders,
  describeTotal: describeOrderTotal,
};

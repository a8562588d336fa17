import { checkHeaderUnit } from "../cells/checkHeaderUnit.js";
import { dateType, zonedDateType } from "../cells/dateTypes.js";
import { discountType } from "../cells/discountType.js";
import { countType } from "../cells/numberTypes.js";
import { currencyType, priceType } from "../cells/priceTypes.js";
import { customerType, productType } from "../cells/referenceTypes.js";
import { codeType, defineChoiceType, textType } from "../cells/textTypes.js";
import { planOrders } from "../orders/planOrders.js";
import { DATE_FIELD } from "./commonFields.js";

const STATUS_CHOICES = [
  ["draft", "quote"],
  ["confirmed", "paid", "invoiced"],
  ["cancelled", "canceled", "void", "voided"],
];

const FULFILLMENT_CHOICES = [
  ["unfulfilled", "open", "new", "pending"],
  ["picking", "processing"],
  ["packed"],
  ["shipped", "dispatched"],
  ["delivered", "fulfilled", "complete", "completed", "done", "closed"],
];

export const orderImport = {
  fields: {
    number: {
      label: "Order number",
      headers: "order, invoice number, invoice, order id, reference",
      type: codeType,
      isRequired: true,
      isTitle: true,
    },
    date: {
      ...DATE_FIELD,
      headers: "order date, invoice date, created at, created, updated at",
      type: zonedDateType,
    },
    customerId: {
      label: "Customer",
      headers:
        "customer code, customer number, customer, customer name, client, company, contact name",
      type: customerType,
      isRequired: true,
    },
    productId: {
      label: "Product",
      headers:
        "sku, product sku, product code, item code, line item sku, product, product name, item",
      type: productType,
      isRequired: true,
    },
    qty: {
      label: "Quantity",
      headers: "line item quantity, units",
      type: checkHeaderUnit(countType),
      isRequired: true,
    },
    unitPrice: {
      label: "Unit price",
      headers: "price, price each, line item price, unit amount, rate",
      type: checkHeaderUnit(priceType),
      isRequired: true,
    },
    discount: {
      label: "Discount",
      headers: "line discount, line item discount, discount rate",
      type: discountType,
      isRare: true,
    },
    lineTotal: { label: "Line total", type: priceType, isRare: true },
    currency: { label: "Currency", type: currencyType, isRare: true },
    grind: { label: "Grind", type: textType },
    status: {
      label: "Status",
      headers: "order status",
      // Most spreadsheets keep both in one column.
      type: defineChoiceType([...STATUS_CHOICES, ...FULFILLMENT_CHOICES]),
    },
    fulfillment: {
      label: "Fulfillment",
      headers: "fulfilment, fulfillment status, fulfilment status",
      type: defineChoiceType(FULFILLMENT_CHOICES),
      isRare: true,
    },
    dueDate: { label: "Due date", headers: "delivery date", type: dateType },
    shipDate: {
      label: "Ship date",
      headers:
        "shipped at, shipped on, date shipped, shipped date, shipping date, dispatch date, fulfilled at",
      type: zonedDateType,
      isRare: true,
    },
    note: { label: "Note", headers: "notes, comments", type: textType },
    code: { label: "Label code", type: codeType, isRare: true },
  },
  planRows: planOrders,
};

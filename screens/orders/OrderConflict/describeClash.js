import { WHOLE_BEAN } from "@drumside/domain/orders/orderLines.js";
import { getProductLabel } from "@drumside/domain/products/product.js";
import { statuses } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";

const FIELD_LABELS = {
  unitPrice: "Unit price",
  grind: "Grind",
  dueDate: "Due date",
  note: "Note",
  qty: "Quantity",
  customerId: "Customer",
  productId: "Product",
  discountAmount: "Discount",
  mark: "Kind of line",
  poNumber: "PO number",
  shipToName: "Recipient",
  shipToAddress: "Address",
};

function formatValue(field, value, { records, format }) {
  switch (field) {
    case "line":
      return value
        ? `${value.qty} × ${format.formatMoney(value.unitPrice)}`
        : "Removed";
    case "unitPrice":
    case "discountAmount":
      return format.formatMoney(value);
    case "mark":
      return statuses.lineMark[value]?.label ?? "Regular";
    case "grind":
      return value ?? WHOLE_BEAN;
    case "customerId":
      return records.get("customers", value).name;
    case "productId":
      return getProductLabel(records.get("products", value));
    case "dueDate":
      return value ? format.formatDate(value) : "None";
    default:
      return String(value ?? "None");
  }
}

/** Returns `{title, mine, theirs}` in the user's words. `context` is `{records, format}`. */
export function describeClash({ field, productId, mine, theirs }, context) {
  const product = context.records.get("products", productId);
  return {
    title: joinDetails(
      product && getProductLabel(product),
      FIELD_LABELS[field],
    ),
    mine: formatValue(field, mine, context),
    theirs: formatValue(field, theirs, context),
  };
}

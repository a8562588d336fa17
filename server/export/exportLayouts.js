import { countBags } from "@drumside/domain/buying/contractBalance.js";
import {
  findShortLine,
  listSentSubstitutes,
} from "@drumside/domain/orders/sentLines.js";
import { getPlainProductLabel } from "@drumside/domain/products/product.js";
import { IMPORT_DEFINITIONS } from "../import/kinds/index.js";

/** Id fields, which are exported as the `field` of the record that they name. */
export const REFERENCES = {
  customerId: { kind: "customers", field: "code" },
  productId: { kind: "products", field: "sku" },
  coffeeId: { kind: "products", field: "sku" },
  lotId: { kind: "lots", field: "code" },
  supplierId: { kind: "suppliers", field: "name" },
  contractId: { kind: "contracts", field: "code" },
  orderId: { kind: "orders", field: "number" },
  invoiceId: { kind: "invoices", field: "number" },
  batchId: { kind: "roastedStock", field: "number" },
  userId: { kind: "users", field: "name" },
  createdBy: { kind: "users", field: "name" },
};

/** By kind, the fields that a file reads of a record that it refers to. Other kinds are read whole. */
export const REFERENCE_READ_FIELDS = {
  customers: ["id", "code", "name"],
  products: ["id", "sku", "name", "unit", "isCoffee"],
  orders: ["id", "number"],
  invoices: ["id", "number"],
  roastedStock: ["id", "number"],
  lots: ["id", "code"],
};

const BOOKKEEPING_FIELDS = [
  "seq",
  "version",
  "updatedAt",
  "openingKg",
  "openingCostPerKg",
  "emptiedOn",
  "decimalPlaces",
];

const SORT_FIELDS = [
  "occurredAt",
  "roastDate",
  "date",
  "createdAt",
  "number",
  "code",
  "sku",
  "name",
  "score",
];

const ORDER_FIELDS = [
  "number",
  "date",
  "customerId",
  "customerName",
  "productId",
  "productName",
  "grind",
  "qty",
  "unitPrice",
  "lineTotal",
  "currency",
  "status",
  "fulfillment",
  "dueDate",
  "shipDate",
  "note",
  "code",
  "discountAmount",
  "isPaid",
  "shipToName",
  "shipToAddress",
  "poNumber",
  "mark",
  "ordered",
  "remainder",
];

/** Rows count what was sent, so that a follow-up's lines are not counted twice. */
function listExportedLines(order) {
  return order.lines.flatMap((line) => {
    const shortLine = findShortLine(order, line);
    if (!shortLine) return line;
    const unsent = { qty: 0, lineTotal: "0.00", discountAmount: "0.00" };
    const sent = order.sentLines.find(({ id }) => id === line.id) ?? unsent;
    return [
      { ...line, ...sent, ordered: line.qty, remainder: shortLine.remainder },
      ...listSentSubstitutes(order, line).map((substitute) => ({
        ...substitute,
        ordered: 0,
      })),
    ];
  });
}

// Reading only these halves the query. A line has the other columns of a row.
const ORDER_READ_FIELDS = [
  ...ORDER_FIELDS,
  "id",
  "createdAt",
  "shippedAt",
  "shortLines",
  "sentLines",
];

/** An order without lines still has one row. */
function listOrderRows(order, { source, currency, getDate }) {
  const orderCells = {
    date: getDate(order.createdAt),
    shipDate: order.shippedAt && getDate(order.shippedAt),
    customerName: source.get("customers", order.customerId).name,
    currency,
  };
  if (order.lines.length === 0) return [[orderCells, order]];
  return listExportedLines(order).map((line) => {
    const productName = getPlainProductLabel(
      source.get("products", line.productId),
    );
    return [line, { productName }, orderCells, order];
  });
}

/** A file has every bag that was drawn, whether before or after the contract was entered. */
const CONTRACT_LAYOUT = {
  loadRelated: (source, contracts) =>
    source.loadBy(
      "callOffs",
      "contractId",
      contracts.map(({ id }) => id),
    ),
  listRows: (contract, { source }) => [
    [{ drawnBagCount: countBags(source, contract).received }, contract],
  ],
};

const isReadable = ({ field, dataType }) =>
  field in REFERENCES ||
  (!BOOKKEEPING_FIELDS.includes(field) &&
    !["uuid", "jsonb"].includes(dataType));

export const listReadableFields = ({ columns }) =>
  columns.filter(isReadable).map(({ field }) => field);

/**
 * The `{fields, childFields, sortFields, listRows(record, context)}` of a kind's
 * file. Fields that can be imported come first, and the table's others follow.
 * A row is a list of objects, and a cell comes from the first that has its field.
 * An optional `loadRelated(source, records)` loads what `listRows` reads, and
 * `readFields` are the only columns that it needs.
 */
export function getExportLayout(table) {
  const storedFields = listReadableFields(table);
  const sortFields = SORT_FIELDS.filter((field) =>
    storedFields.includes(field),
  );
  if (table.kind === "orders") {
    return {
      fields: ORDER_FIELDS,
      childFields: ["lines"],
      readFields: ORDER_READ_FIELDS,
      sortFields,
      listRows: listOrderRows,
    };
  }
  const importedFields = Object.keys(
    IMPORT_DEFINITIONS[table.kind]?.fields ?? {},
  );
  const childFields = table.children.map(({ field }) => field);
  const fields = new Set([
    ...importedFields.filter((field) => storedFields.includes(field)),
    ...storedFields,
    ...childFields,
  ]);
  return {
    fields: [...fields],
    childFields,
    sortFields,
    listRows: (record) => [[record]],
    ...(table.kind === "contracts" && CONTRACT_LAYOUT),
  };
}

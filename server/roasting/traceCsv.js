import { getPlainProductLabel } from "@drumside/domain/products/product.js";
import { getZonedDate } from "@drumside/domain/values/dates.js";
import { formatCsvFile } from "../csv/formatCsv.js";

const LOT_TRACE_COLUMNS = [
  "Section",
  "Lot",
  "Item",
  "Lot kg",
  "Batch",
  "Roast date",
  "Coffee kg",
  "Order",
  "Status",
  "Fulfillment",
  "Shipped",
  "Customer",
  "E-mail",
  "Phone",
  "Address",
];

const ORDER_TRACE_COLUMNS = [
  "Order",
  "Customer",
  "Product",
  "Batch",
  "Roast date",
  "Lot",
  "Origin",
  "Producer",
  "Roasted kg",
];

function formatTable(columns, rows) {
  const cells = rows.map((row) => columns.map((column) => row[column] ?? ""));
  return formatCsvFile([columns, ...cells]);
}

function getBatchCells({ batch, product }) {
  return {
    Item: product.name,
    Batch: batch.number,
    "Roast date": batch.roastDate,
  };
}

function getDeliveryCells(delivery, roastery) {
  const { order, customer, kg, lotKg } = delivery;
  return {
    ...getBatchCells(delivery),
    Section: "Order",
    "Lot kg": lotKg,
    "Coffee kg": kg,
    Order: order.number,
    Status: order.status,
    Fulfillment: order.fulfillment,
    Shipped: order.shippedAt && getZonedDate(order.shippedAt, roastery),
    Customer: customer.name,
    "E-mail": customer.email,
    Phone: customer.phone,
    Address: customer.address,
  };
}

const getBalanceCells = (section, items) =>
  items.map(({ label, kg }) => ({
    Section: section,
    Item: label,
    "Lot kg": kg,
  }));

/** One table; its Section column separates orders, batches and the balance. */
export function formatLotTraceCsv({ lot, batches, balance }, roastery) {
  const rows = [
    ...batches
      .flatMap(({ deliveries }) => deliveries)
      .map((delivery) => getDeliveryCells(delivery, roastery)),
    ...batches.map((row) => ({
      ...getBatchCells(row),
      Section: "Batch",
      "Lot kg": row.greenKg,
      "Coffee kg": row.batch.roastedKg,
    })),
    ...getBalanceCells("Green balance", balance.green),
    { Section: "Green on hand", "Lot kg": lot.onHandKg },
    ...getBalanceCells("Roasted balance", balance.roasted),
  ];
  return formatTable(
    LOT_TRACE_COLUMNS,
    rows.map((row) => ({ ...row, Lot: lot.code })),
  );
}

function getLotCells({ batch, lots, kg }) {
  if (lots.length === 0) {
    return [{ Lot: batch && "Opening stock", "Roasted kg": kg }];
  }
  return lots.map((share) => ({
    Lot: share.lot.code,
    Origin: share.lot.origin,
    Producer: share.lot.producer,
    "Roasted kg": share.kg,
  }));
}

export function formatOrderTraceCsv({ order, customer, rows }) {
  const tableRows = rows.flatMap((row) =>
    getLotCells(row).map((lotCells) => ({
      ...lotCells,
      Order: order.number,
      Customer: customer.name,
      Product: getPlainProductLabel(row.product),
      Batch: row.batch?.number ?? "Untraced",
      "Roast date": row.batch?.roastDate,
    })),
  );
  return formatTable(ORDER_TRACE_COLUMNS, tableRows);
}

import { getPlainProductLabel } from "@drumside/domain/products/product.js";
import { getBatchOrigin } from "@drumside/domain/shelf/batch.js";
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
  "Certainty",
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
  "Certainty",
  "Mixed from",
];

const CERTAINTY_LABELS = {
  stated: "Received",
  assumed: "Probably received",
  possible: "May have received",
};

function formatTable(columns, rows) {
  const cells = rows.map((row) => columns.map((column) => row[column] ?? ""));
  return formatCsvFile([columns, ...cells]);
}

function getBatchCells(batch, { products }) {
  return {
    Item: products.find(({ id }) => id === batch.productId).name,
    Batch: batch.number,
    "Roast date": batch.roastDate,
  };
}

function getDeliveryCells(delivery, customer, records) {
  const { batch, order, kg, lotKg, certainty } = delivery;
  const [roastery] = records.roasteries;
  return {
    ...getBatchCells(batch, records),
    Section: certainty === "possible" ? "Possible order" : "Order",
    Certainty: CERTAINTY_LABELS[certainty],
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

const listDeliveryRows = (customers, records) =>
  customers.flatMap(({ customer, deliveries }) =>
    deliveries.map((delivery) => getDeliveryCells(delivery, customer, records)),
  );

export const formatBatchTraceCsv = ({ customers }, records) =>
  formatTable(
    LOT_TRACE_COLUMNS.filter((column) => !column.startsWith("Lot")),
    listDeliveryRows(customers, records),
  );

const getBalanceCells = (section, items) =>
  items.map(({ label, kg }) => ({
    Section: section,
    Item: label,
    "Lot kg": kg,
  }));

/** One table; its Section column separates orders, batches and the balance. */
export function formatLotTraceCsv(
  { lot, batches, blends, customers, balance },
  records,
) {
  const rows = [
    ...listDeliveryRows(customers, records),
    ...batches.map((row) => ({
      ...getBatchCells(row.batch, records),
      Section: "Batch",
      "Lot kg": row.greenKg,
      "Coffee kg": row.batch.roastedKg,
    })),
    ...blends.map((row) => ({
      ...getBatchCells(row.batch, records),
      Section: "Blend",
      "Lot kg": row.lotKg,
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
  if (getBatchOrigin(batch) === "opened") {
    return [{ Lot: "Opening stock", "Roasted kg": kg }];
  }
  return lots.map((share) => ({
    Lot: share.lot.code,
    Origin: share.lot.origin,
    Producer: share.lot.producer,
    "Roasted kg": share.kg,
  }));
}

function getOriginCells({ batch, origins, kg }) {
  if (!batch) return [{ "Roasted kg": kg }];
  const isMixed = getBatchOrigin(batch) === "mixed";
  return origins.flatMap((origin) =>
    getLotCells(origin).map((cells) => ({
      ...cells,
      "Mixed from": isMixed ? origin.batch.number : "",
    })),
  );
}

export function formatOrderTraceCsv({ order, customer, rows }) {
  const tableRows = rows.flatMap((row) =>
    getOriginCells(row).map((lotCells) => ({
      ...lotCells,
      Order: order.number,
      Customer: customer.name,
      Product: getPlainProductLabel(row.product),
      Batch: row.batch?.number ?? "Untraced",
      "Roast date": row.batch?.roastDate,
      Certainty:
        row.batch && CERTAINTY_LABELS[row.isStated ? "stated" : "assumed"],
    })),
  );
  return formatTable(ORDER_TRACE_COLUMNS, tableRows);
}

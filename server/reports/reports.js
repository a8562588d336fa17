import { sql } from "kysely";
import { formatCsvFile } from "../csv/formatCsv.js";
import { INVOICE_REPORTS } from "../invoicing/invoiceReports.js";
import { createTimeline } from "./createTimeline.js";
import {
  readMarginByCustomer,
  readMarginByProduct,
} from "./margin/marginReport.js";
import { readRoasting } from "./roastingReport.js";
import {
  readSalesByCustomer,
  readSalesByCustomerAndProduct,
  readSalesByProduct,
} from "./salesReport.js";
import { readGreenStock } from "./stockReport.js";
import { withReportSnapshot } from "./withReportSnapshot.js";

const CUSTOMER_COLUMNS = {
  customerName: "Customer",
  customerCode: "Customer code",
};
const PRODUCT_COLUMNS = {
  productName: "Product",
  sku: "SKU",
  qty: "Quantity",
  kg: "Coffee kg",
};
const SALES_COLUMNS = { total: "Sales", currency: "Currency" };
const MARGIN_COLUMNS = {
  sales: "Sales",
  cost: "Cost",
  margin: "Margin",
  marginPct: "Margin %",
  uncostedSales: "Sales not in the margin",
  salesBeforePackaging: "Sales without a packaging cost",
  untracedKg: "Untraced kg",
  uncostedKg: "Kg without a cost",
  currency: "Currency",
};

/** `columns` maps a row's fields to their CSV headers. */
const REPORTS = {
  "sales-by-customer": {
    readFigures: readSalesByCustomer,
    columns: { ...CUSTOMER_COLUMNS, orderCount: "Orders", ...SALES_COLUMNS },
  },
  "sales-by-product": {
    readFigures: readSalesByProduct,
    columns: { ...PRODUCT_COLUMNS, ...SALES_COLUMNS },
  },
  "sales-by-customer-and-product": {
    readFigures: readSalesByCustomerAndProduct,
    columns: { ...CUSTOMER_COLUMNS, ...PRODUCT_COLUMNS, ...SALES_COLUMNS },
  },
  "margin-by-product": {
    readFigures: readMarginByProduct,
    helperCount: 0,
    columns: { ...PRODUCT_COLUMNS, ...MARGIN_COLUMNS },
  },
  "margin-by-customer": {
    readFigures: readMarginByCustomer,
    helperCount: 0,
    columns: { ...CUSTOMER_COLUMNS, kg: "Coffee kg", ...MARGIN_COLUMNS },
  },
  roasting: {
    readFigures: readRoasting,
    columns: {
      productName: "Coffee",
      sku: "SKU",
      batchCount: "Batches",
      greenKg: "Green kg",
      roastedKg: "Roasted kg",
      lossKg: "Loss kg",
      lossPct: "Loss %",
    },
  },
  "green-stock": {
    readFigures: readGreenStock,
    columns: {
      code: "Lot",
      origin: "Origin",
      openingKg: "Opening kg",
      receivedKg: "Received kg",
      roastedKg: "Roasted kg",
      otherKg: "Other kg",
      closingKg: "Closing kg",
      costPerKg: "Cost per kg",
      openingValue: "Opening value",
      closingValue: "Closing value",
      currency: "Currency",
    },
  },
  ...INVOICE_REPORTS,
};

export const REPORT_NAMES = Object.keys(REPORTS);

/** Reads from one snapshot, so the totals, the series and the rows agree. */
export function readReport({ db }, roasteryId, { name, from, to, limit }) {
  const period = { from, to };
  return withReportSnapshot(db, REPORTS[name], async (selectRows) => {
    const [roastery] = await selectRows(sql`
      select time_zone, past_time_zones, currency from roasteries where id = ${roasteryId}`);
    const figures = await REPORTS[name].readFigures({
      roasteryId,
      period,
      limit,
      roastery,
      timeline: createTimeline(period, roastery),
      selectRows,
    });
    const { timeZone, currency } = roastery;
    return { name, period, timeZone, currency, ...figures };
  });
}

export async function createReportFile(database, roasteryId, request) {
  const { name, from, to } = request;
  const { currency, rows } = await readReport(database, roasteryId, request);
  const { columns } = REPORTS[name];
  const fields = Object.keys(columns);
  const getCells = (row) =>
    fields.map((field) => (field === "currency" ? currency : row[field]));
  return {
    fileName: `${name}-${from}-to-${to}.csv`,
    content: formatCsvFile([Object.values(columns), ...rows.map(getCells)]),
  };
}

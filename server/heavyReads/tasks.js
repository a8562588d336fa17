// A task is the export of that name: `task(database, roasteryId, input)`. Its
// module loads on first use, so a worker holds only the libraries that it needs.

/** Tasks that resolve to a JSON value, such as the body of a response. */
export const JSON_TASKS = {
  readReport: () => import("../reports/reports.js"),
  loadLotRecords: () => import("../roasting/loadTraceRecords.js"),
  loadBatchRecords: () => import("../roasting/loadTraceRecords.js"),
  loadOrderRecords: () => import("../roasting/loadTraceRecords.js"),
  readOrderTimes: () => import("../reports/readOrderTimes.js"),
  readReadyOrders: () => import("../invoicing/invoiceLists.js"),
  readPeriodInvoices: () => import("../invoicing/invoiceLists.js"),
  storeSnapshot: () => import("../snapshots/storeSnapshot.js"),
  planAccountingExport: () => import("../invoicing/planAccountingExport.js"),
};

/** Tasks that resolve to an object with `content`, a string or a Buffer. */
export const FILE_TASKS = {
  readPageFile: () => import("../sync/readPageFile.js"),
  createReportFile: () => import("../reports/reports.js"),
  planExport: () => import("../export/generateCsv.js"),
  formatExportPage: () => import("../export/generateCsv.js"),
  createLotTraceFile: () => import("../roasting/traceFiles.js"),
  createBatchTraceFile: () => import("../roasting/traceFiles.js"),
  createOrderTraceFile: () => import("../roasting/traceFiles.js"),
  createPackingSlipFile: () => import("../roasting/createPackingSlipFile.js"),
  createLabelFile: () => import("../pdf/labelFiles.js"),
  createBagLabelFile: () => import("../pdf/labelFiles.js"),
  readDocumentFile: () => import("../invoicing/documentFiles.js"),
  readStatementFile: () => import("../invoicing/documentFiles.js"),
  createAccountingFile: () => import("../invoicing/createAccountingFile.js"),
};

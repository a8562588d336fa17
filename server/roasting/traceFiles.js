import { buildBatchTrace } from "@drumside/domain/trace/batchTrace.js";
import { buildLotTrace } from "@drumside/domain/trace/lotTrace.js";
import { buildOrderTrace } from "@drumside/domain/trace/orderTrace.js";
import {
  loadBatchRecords,
  loadLotRecords,
  loadOrderRecords,
} from "./loadTraceRecords.js";
import {
  formatBatchTraceCsv,
  formatLotTraceCsv,
  formatOrderTraceCsv,
} from "./traceCsv.js";

const toTraceFile = (name, content) => ({
  fileName: `trace-${name}.csv`,
  content,
});

export async function createLotTraceFile(database, roasteryId, lotId) {
  const response = await loadLotRecords(database, roasteryId, lotId);
  const trace = buildLotTrace(response);
  return toTraceFile(
    trace.lot.code,
    formatLotTraceCsv(trace, response.records),
  );
}

export async function createBatchTraceFile(database, roasteryId, batchId) {
  const response = await loadBatchRecords(database, roasteryId, batchId);
  const trace = buildBatchTrace(response);
  return toTraceFile(
    trace.batch.number,
    formatBatchTraceCsv(trace, response.records),
  );
}

export async function createOrderTraceFile(database, roasteryId, orderIds) {
  const trace = buildOrderTrace(
    await loadOrderRecords(database, roasteryId, orderIds),
  );
  return toTraceFile(trace.order.number, formatOrderTraceCsv(trace));
}

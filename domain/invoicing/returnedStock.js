import { getPackingChangeTime } from "../orders/orderStock.js";
import { listSentLines } from "../orders/sentLines.js";
import { RecordSet } from "../records/RecordSet.js";
import { readOrderStock, returnLines } from "../shelf/ledger/orderMovements.js";
import { findLatestTime } from "../values/dates.js";
import { Big, toKg } from "../values/decimal.js";

export const readReturnedStock = (source, orders) =>
  Promise.all(orders.map((order) => readOrderStock(source, order)));

export function getReturnTime(records, invoiceId) {
  const { orders = [] } = records.get("invoices", invoiceId) ?? {};
  return findLatestTime(
    orders.map((order) => getPackingChangeTime(records, order)),
  );
}

function listReturnedWeights(order, creditedLines) {
  return listSentLines(order).flatMap(({ id, unitKg }) => {
    const credited = creditedLines.find(
      (line) => line.orderId === order.id && line.orderLineId === id,
    );
    if (!credited || !unitKg) return [];
    return { lineId: id, kg: toKg(Big(unitKg).times(credited.qty)) };
  });
}

/** The records that put the coffee of `creditNote` back in the batches it came from. */
export function returnCreditedStock(creditNote, context) {
  const records = new RecordSet(context.records);
  const note = `Credited on ${creditNote.invoiceNumber}`;
  for (const { id } of creditNote.orders) {
    // A device may have dropped an old order. The server always finds it.
    const order = records.get("orders", id);
    if (!order) continue;
    const items = listReturnedWeights(order, creditNote.lines);
    records.applyDelta({
      records: returnLines(order, items, { ...context, records }, note),
    });
  }
  return records.toDelta().records;
}

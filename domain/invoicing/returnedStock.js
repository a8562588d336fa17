import { getPackingChangeTime } from "../orders/orderStock.js";
import { listSentLines } from "../orders/sentLines.js";
import { readOrderStock } from "../shelf/orderMovements.js";
import { returnOrderLines } from "../shelf/returnOrderLines.js";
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
  // A device may have dropped an old order. The server always finds it.
  const returns = creditNote.orders
    .flatMap(({ id }) => context.records.get("orders", id) ?? [])
    .map((order) => ({
      order,
      items: listReturnedWeights(order, creditNote.lines),
    }));
  const note = `Credited on ${creditNote.invoiceNumber}`;
  return returnOrderLines(returns, context, note);
}

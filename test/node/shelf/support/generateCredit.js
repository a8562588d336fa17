import { randomUUID } from "node:crypto";
import { creditInvoice } from "@drumside/domain/invoicing/creditInvoice.js";
import { issueInvoice } from "@drumside/domain/invoicing/issueInvoice.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";

/** The facts that ship and invoice a packed `order`, which can then no longer be unpacked. */
function invoiceOrder(order) {
  const shipment = {
    command: advanceOrder,
    fields: { id: order.id, from: "packed" },
    needs: [order.pack],
  };
  order.invoice = {
    command: issueInvoice,
    fields: { id: randomUUID(), orderIds: [order.id] },
    needs: [shipment],
  };
  order.units = Object.entries(order.linesByCoffeeId).flatMap(
    ([coffeeId, lines]) =>
      lines.flatMap(({ lineId, kg, bag }) => {
        const unitKg = bag?.unitKg ?? 1;
        return Array(kg / unitKg).fill({ coffeeId, lineId, kg: unitKg });
      }),
  );
  return [shipment, order.invoice];
}

/** The facts that credit one unit of a packed order, and put it back on the shelf. */
export function generateCredit({ random, orders, at }) {
  const order = random.pickItem(
    orders.filter(({ pack, units }) => pack && units?.length !== 0),
  );
  if (!order) return undefined;
  const preparations = order.invoice ? [] : invoiceOrder(order);
  const index = random.drawInteger(0, order.units.length - 1);
  const [{ coffeeId, ...line }] = order.units.splice(index, 1);
  const invoiceId = order.invoice.fields.id;
  const credit = {
    command: creditInvoice,
    fields: { invoiceId, returnsToShelf: true },
    needs: [order.invoice],
    getLateFields(records) {
      const { id } = records
        .get("invoices", invoiceId)
        .lines.find(({ orderLineId }) => orderLineId === line.lineId);
      return { lines: [{ lineId: id, qty: 1 }] };
    },
    record: (model) =>
      model.events.push({
        type: "return",
        at,
        orderId: order.id,
        coffeeId,
        lines: [line],
      }),
  };
  return [...preparations, credit];
}

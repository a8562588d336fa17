import { randomUUID } from "node:crypto";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { reviseConfirmedOrder } from "@drumside/domain/orders/reviseCommand.js";
import { setDeliveryCharge } from "@drumside/domain/orders/setDeliveryCharge.js";
import { Big } from "@drumside/domain/values/decimal.js";

const PACKED_BAG_COUNT = 7;

/** A changed order, a waiting change and a short delivery. Returns the packed lines. */
export function addOrderChanges(script, { customers, products }) {
  function buildLine(sku, qty, fields) {
    const { id, unitPrice } = products.find((product) => product.sku === sku);
    return { id: randomUUID(), productId: id, qty, unitPrice, ...fields };
  }

  const addOrder = (code, daysAgo, fields) =>
    script.addStep({ role: "sales", daysAgo }, createOrder, {
      customerId: customers.find((customer) => customer.code === code).id,
      dueDate: script.getDate(-2),
      isConfirmed: true,
      ...fields,
    });

  const addTwoBags = (role, daysAgo, { id, lines: [line, ...otherLines] }) =>
    script.addStep({ role, daysAgo }, reviseConfirmedOrder, {
      id,
      lines: [{ ...line, qty: line.qty + 2 }, ...otherLines],
    });

  script.addStep({ role: "admin", daysAgo: 0.02 }, setDeliveryCharge, {
    amount: "6.50",
    minimumTotal: "60",
  });

  const sample = buildLine("GUJI-250", 1, { mark: "sample", unitPrice: "0" });
  const changed = addOrder("PETIT", 0.9, {
    lines: [buildLine("ESP-1000", 4), sample],
  });
  addTwoBags("sales", 0.3, changed);

  const waiting = addOrder("HARBOUR", 0.6, {
    lines: [buildLine("ESP-1000", 6, { unitPrice: "24.50" })],
  });
  addTwoBags("warehouse", 0.1, waiting);

  const { id, lines } = addOrder("MERIDIAN", 1.2, {
    lines: [buildLine("HUILA-1000", 12, { unitPrice: "29.50" })],
    poNumber: "4500-2218",
  });
  script.addStep({ role: "warehouse", daysAgo: 0.5 }, advanceOrder, { id });
  script.addStep({ role: "warehouse", daysAgo: 0.4 }, advanceOrder, {
    id,
    packed: [{ lineId: lines[0].id, qty: PACKED_BAG_COUNT }],
    remainder: "follow",
  });
  return [
    { productId: lines[0].productId, kg: Big(PACKED_BAG_COUNT), daysAgo: 0.4 },
  ];
}

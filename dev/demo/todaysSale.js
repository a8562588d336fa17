import { deliverOrder } from "@drumside/domain/delivery/commands.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { buildProof } from "./week.js";

const BAG_COUNT = 5;
const PACKING_DAYS_AGO = 0.7;

/**
 * An order that has just been delivered, so that the van and the reports have
 * something on a month's first day too. Returns its packed lines.
 */
export function addTodaysSale(script, { customers, products }) {
  const { id: productId, unitPrice } = products.find(
    ({ sku }) => sku === "ESP-1000",
  );
  const { id } = script.addStep({ role: "sales", daysAgo: 1.6 }, createOrder, {
    customerId: customers.find(({ code }) => code === "MORGEN").id,
    lines: [{ productId, unitPrice, qty: BAG_COUNT }],
    dueDate: script.today,
    isConfirmed: true,
  });
  for (const daysAgo of [0.8, PACKING_DAYS_AGO, 0.0002]) {
    script.addStep({ role: "warehouse", daysAgo }, advanceOrder, { id });
  }
  script.addStep({ role: "warehouse", daysAgo: 0.0001 }, deliverOrder, {
    id,
    ...buildProof(0),
  });
  return [{ productId, kg: BAG_COUNT, daysAgo: PACKING_DAYS_AGO }];
}

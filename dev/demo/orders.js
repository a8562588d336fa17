import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import {
  cancelOrder,
  confirmOrder,
} from "@drumside/domain/orders/statusCommands.js";

const ORDER_COUNT = 60;
const DRAFT_COUNT = 3;
// Days from an order's creation to picking, packed, shipped and delivered.
const STEP_DELAYS = [1, 2.2, 3.2, 5];

function buildLines(packs, orderIndex) {
  return Array.from({ length: 1 + (orderIndex % 3) }, (_, lineIndex) => {
    const { id, unitPrice } =
      packs[(orderIndex * 5 + lineIndex * 3) % packs.length];
    return {
      productId: id,
      unitPrice,
      qty: 4 + 2 * ((orderIndex * 3 + lineIndex) % 7),
    };
  });
}

/** Recent orders are closer together, so that every state has a few. */
export function addOrders(script, { customers, products }) {
  const packs = products.filter(({ unit }) => unit !== "kg");
  for (let index = 0; index < ORDER_COUNT; index += 1) {
    const daysAgo = 0.05 + 0.1 * index + 0.015 * index ** 2;
    const customer =
      customers[index % 4 === 3 ? index % customers.length : index % 9];
    const { id } = script.addStep({ role: "sales", daysAgo }, createOrder, {
      customerId: customer.id,
      lines: buildLines(packs, index),
    });
    if (index % 2 === 0 && index < 2 * DRAFT_COUNT) continue;
    script.addStep({ role: "sales", daysAgo: daysAgo - 0.01 }, confirmOrder, {
      id,
    });
    if (index % 17 === 8) {
      script.addStep({ role: "sales", daysAgo: daysAgo - 0.2 }, cancelOrder, {
        id,
      });
      continue;
    }
    for (const delay of STEP_DELAYS.filter((days) => days < daysAgo)) {
      script.addStep(
        { role: "warehouse", daysAgo: daysAgo - delay },
        advanceOrder,
        { id },
      );
    }
  }
}

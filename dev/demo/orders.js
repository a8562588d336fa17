import { deliverOrder } from "@drumside/domain/delivery/commands.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import {
  cancelOrder,
  confirmOrder,
} from "@drumside/domain/orders/statusCommands.js";
import { getUnitKg } from "@drumside/domain/products/units.js";
import { getDemoPrice } from "./prices.js";
import { buildProof, isOnRound } from "./week.js";

const ORDER_COUNT = 60;
const DRAFT_COUNT = 3;
// Days from an order's creation to picking, packed, shipped and delivered.
const STEP_DELAYS = [1, 2.2, 3.2, 5];
const PACKING_DELAY = STEP_DELAYS[1];
const GRINDS = [null, null, "Filter", null, "Espresso", null, null];
const NOTES = [
  "Deliver to the back door before 10.",
  null,
  null,
  "Call on arrival.",
  null,
  null,
  null,
];

/** Due today and larger than the shelf, so the plan has something to roast. */
const LARGE_ORDERS = [
  { "ESP-1000": 24, "GUJI-1000": 8, "HUILA-1000": 6 },
  { "ESP-1000": 12, "GUJI-250": 24 },
];

function addLargeOrders(script, { customers, products }) {
  LARGE_ORDERS.forEach((quantitiesBySku, index) => {
    const customer = customers[3 - index];
    const lines = products
      .filter(({ sku }) => sku in quantitiesBySku)
      .map((product) => ({
        productId: product.id,
        unitPrice: getDemoPrice(customer, product),
        qty: quantitiesBySku[product.sku],
      }));
    const { id } = script.addStep(
      { role: "sales", daysAgo: 0.04 - 0.001 * index },
      createOrder,
      {
        customerId: customer.id,
        dueDate: script.today,
        lines,
      },
    );
    script.addStep({ role: "sales", daysAgo: 0.03 }, confirmOrder, { id });
  });
}

function buildLines(packs, customer, orderIndex) {
  return Array.from({ length: 1 + (orderIndex % 3) }, (_, lineIndex) => {
    const product = packs[(orderIndex * 5 + lineIndex * 3) % packs.length];
    return {
      productId: product.id,
      unitPrice: getDemoPrice(customer, product),
      grind: GRINDS[(orderIndex + lineIndex) % GRINDS.length],
      qty: 4 + 2 * ((orderIndex * 3 + lineIndex) % 7),
    };
  });
}

/** Advances an order as far as its age allows, and returns its packed lines. */
export function addFulfillment(script, products, order) {
  const { id, lines, customer, daysAgo } = order;
  for (const delay of STEP_DELAYS.filter((days) => days < daysAgo)) {
    const timing = { role: "warehouse", daysAgo: daysAgo - delay };
    if (delay === STEP_DELAYS.at(-1) && isOnRound(customer)) {
      script.addStep(timing, deliverOrder, { id, ...buildProof(lines.length) });
    } else script.addStep(timing, advanceOrder, { id });
  }
  if (daysAgo <= PACKING_DELAY) return [];
  return lines.map(({ productId, qty }) => {
    const { unit } = products.find((product) => product.id === productId);
    const kg = getUnitKg(unit).times(qty);
    return { productId, kg, daysAgo: daysAgo - PACKING_DELAY };
  });
}

/**
 * Recent orders are closer together, so that every state has a few. Returns the
 * `{productId, kg, daysAgo}` of every line that gets packed.
 */
export function addOrders(script, { customers, products }) {
  const packs = products.filter(({ unit }) => unit !== "kg");
  const packedLines = [];
  for (let index = 0; index < ORDER_COUNT; index += 1) {
    const daysAgo = 0.05 + 0.1 * index + 0.015 * index ** 2;
    const customer =
      customers[index % 4 === 3 ? index % customers.length : index % 9];
    const { id, lines } = script.addStep(
      { role: "sales", daysAgo },
      createOrder,
      {
        customerId: customer.id,
        lines: buildLines(packs, customer, index),
        dueDate:
          index % 6 === 5 ? null : script.getDate(daysAgo - 1 - (index % 3)),
        note: NOTES[index % NOTES.length],
      },
    );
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
    packedLines.push(
      ...addFulfillment(script, packs, { id, lines, customer, daysAgo }),
    );
  }
  addLargeOrders(script, { customers, products });
  return packedLines;
}

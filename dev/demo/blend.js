import { randomUUID } from "node:crypto";
import { createBlend } from "@drumside/domain/blending/blendCommands.js";
import { logInteraction } from "@drumside/domain/customers/logInteraction.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { confirmOrder } from "@drumside/domain/orders/statusCommands.js";
import { createProduct } from "@drumside/domain/products/product.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";
import { deriveId } from "@drumside/domain/values/ids.js";

const COMPONENTS = [
  {
    sku: "HUILA-KG",
    lotCode: "COL-0218",
    greenKg: "7",
    roastedKg: "6",
    parts: 60,
  },
  {
    sku: "GUJI-KG",
    lotCode: "ETH-0142",
    greenKg: "4.6",
    roastedKg: "4",
    parts: 40,
  },
];

const getTiming = (daysAgo, role = "production") => ({ role, daysAgo });

/** Returns the `{coffeeId, parts}` of a component, and the `{batchId, kg}` of its roast. */
function roastComponent(script, { products, lots }, component) {
  const { sku, lotCode, greenKg, roastedKg, parts } = component;
  const productId = products.find((product) => product.sku === sku).id;
  const lotId = lots.find(({ code }) => code === lotCode).id;
  const id = randomUUID();
  script.addStep(getTiming(5.2), completeRoast, {
    id,
    productId,
    inputs: [{ lotId, kg: greenKg }],
    roastedKg,
  });
  return {
    coffeeId: productId,
    parts,
    batchId: deriveId(id, "batch"),
    kg: roastedKg,
  };
}

function addOrder(script, { customer, product, qty, daysAgo, stepCount }) {
  const { id } = script.addStep(getTiming(daysAgo, "sales"), createOrder, {
    customerId: customer.id,
    lines: [{ productId: product.id, unitPrice: product.unitPrice, qty }],
  });
  script.addStep(getTiming(daysAgo - 0.01, "sales"), confirmOrder, { id });
  for (let step = 1; step <= stepCount; step += 1) {
    script.addStep(
      getTiming(daysAgo - step * 0.05, "warehouse"),
      advanceOrder,
      { id },
    );
  }
}

/** A blend that was mixed after roasting, a complaint about it, and an order for the next mix. */
export function addBlend(script, catalog) {
  const components = COMPONENTS.map((component) =>
    roastComponent(script, catalog, component),
  );
  const coffee = script.addStep(getTiming(6), createProduct, {
    name: "Winter Blend",
    sku: "WINTER-KG",
    unit: "kg",
    unitPrice: "33.00",
    blendOf: components,
  });
  const product = script.addStep(getTiming(5.9), createProduct, {
    name: coffee.name,
    sku: "WINTER-1000",
    unit: "bag1kg",
    unitPrice: "35.00",
    coffeeId: coffee.id,
    packagingCost: "0.60",
  });
  const batch = script.addStep(getTiming(5.19), createBlend, {
    productId: coffee.id,
    inputs: components,
  });

  const findCustomer = (code) =>
    catalog.customers.find((customer) => customer.code === code);
  for (const [code, qty, daysAgo, stepCount] of [
    ["PAPER", 4, 4.8, 4],
    ["SOREN", 3, 4.5, 4],
    ["MERIDIAN", 8, 0.4, 0],
  ]) {
    addOrder(script, {
      customer: findCustomer(code),
      product,
      qty,
      daysAgo,
      stepCount,
    });
  }
  script.addStep(getTiming(0.8, "sales"), logInteraction, {
    customerId: findCustomer("PAPER").id,
    batchId: batch.id,
    type: "call",
    note: "One bag tastes sharper than the last delivery. They keep it for us to cup.",
    occurredAt: script.getTimestamp(0.8),
  });
}

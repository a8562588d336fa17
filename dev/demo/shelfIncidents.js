import { randomUUID } from "node:crypto";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { confirmOrder } from "@drumside/domain/orders/statusCommands.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";
import { createOpeningBatch } from "@drumside/domain/shelf/openingBatch.js";

const findProduct = ({ products }, sku) =>
  products.find((product) => product.sku === sku);

function addHeldBatch(script, catalog) {
  const lot = catalog.lots.find(({ code }) => code === "COL-0218");
  script.addStep({ role: "production", daysAgo: 1 }, completeRoast, {
    id: randomUUID(),
    productId: findProduct(catalog, "HUILA-KG").id,
    inputs: [{ lotId: lot.id, kg: "6" }],
    roastedKg: "5.02",
    outcome: "hold",
    note: "The gas dipped before first crack. Cup it first.",
  });
}

/** The packer takes 3 kg from a batch that the books have at 2 kg. */
function addStatedBatch(script, catalog) {
  const { id: productId, unitPrice } = findProduct(catalog, "DECAF-KG");
  const addStep = (role, daysAgo, command, fields) =>
    script.addStep({ role, daysAgo }, command, fields);
  const batch = addStep("production", 1.5, createOpeningBatch, {
    productId,
    roastedKg: "2",
    roastDate: script.getDate(3),
    note: "Left over from the barista course",
  });
  const { id } = addStep("sales", 1.45, createOrder, {
    customerId: catalog.customers[1].id,
    lines: [{ productId, unitPrice, qty: 3 }],
  });
  addStep("sales", 1.44, confirmOrder, { id });
  addStep("warehouse", 1.43, advanceOrder, { id });
  const batches = [{ batchId: batch.id }];
  addStep("warehouse", 1.42, advanceOrder, { id, batches });
}

export function addShelfIncidents(script, catalog) {
  addHeldBatch(script, catalog);
  addStatedBatch(script, catalog);
}

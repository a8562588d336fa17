import { randomUUID } from "node:crypto";
import {
  bagBatch,
  writeOffBags,
} from "@drumside/domain/bagging/bagCommands.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";
import { deriveId } from "@drumside/domain/values/ids.js";

// GS1 reserves barcodes that start with 2 for use inside a company.
const FIELDS_BY_SKU = {
  "GUJI-KG": { shelfLifeDays: 180 },
  "GUJI-250": { ean: "2001234000017", minBagCount: 24 },
  "GUJI-1000": { ean: "2001234000024" },
};

/** One fresh roast is partly bagged, and still short of its minimum. */
export function addBaggedStock(script, { products, lots }) {
  const getProductId = (sku) => products.find((item) => item.sku === sku).id;
  const addStep = (daysAgo, command, fields) =>
    script.addStep({ role: "production", daysAgo }, command, fields);
  for (const [sku, fields] of Object.entries(FIELDS_BY_SKU)) {
    addStep(0.03, updateProduct, { id: getProductId(sku), ...fields });
  }
  const roastId = randomUUID();
  const batchId = deriveId(roastId, "batch");
  const lotId = lots.find(({ code }) => code === "ETH-0142").id;
  addStep(0.005, completeRoast, {
    id: roastId,
    productId: getProductId("GUJI-KG"),
    inputs: [{ lotId, kg: "12" }],
    roastedKg: "10.3",
  });
  const bags = { id: batchId, productId: getProductId("GUJI-250") };
  addStep(0.004, bagBatch, { ...bags, qty: 17 });
  addStep(0.003, bagBatch, { ...bags, qty: 4, grind: "Filter" });
  addStep(0.002, bagBatch, {
    ...bags,
    productId: getProductId("GUJI-1000"),
    qty: 2,
  });
  addStep(0.001, writeOffBags, { ...bags, qty: 1, note: "The seal was open" });
}

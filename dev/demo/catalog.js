import { readFileSync } from "node:fs";
import { createCustomer } from "@drumside/domain/customers/customer.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { createLot } from "@drumside/domain/inventory/lot.js";
import { createProduct } from "@drumside/domain/products/product.js";
import Papa from "papaparse";

const SETUP = { role: "admin", daysAgo: 365 };

const ADJUSTMENTS = [
  { deltaKg: "-0.35", reason: "sample", note: "Arrival sample" },
  { deltaKg: "-1.2", reason: "loss", note: "Torn bag" },
  { deltaKg: "-0.5", reason: "sample", note: "For the wholesale cupping" },
];

const PACKAGING_COSTS = { bag250g: "0.45", bag1kg: "0.60" };

function readRows(fileName) {
  const text = readFileSync(new URL(fileName, import.meta.url), "utf8");
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

function addLot(script, { ageDays, ...row }, lotIndex) {
  const fields = { ...row, arrivedAt: script.getDate(ageDays) };
  const lot = script.addStep(
    { role: "warehouse", daysAgo: ageDays },
    createLot,
    fields,
  );
  ADJUSTMENTS.slice(0, 3 - (lotIndex % 3)).forEach((adjustment, index) => {
    const timing = { role: "warehouse", daysAgo: 70 - 24 * index - lotIndex };
    script.addStep(timing, adjustStock, { lotId: lot.id, ...adjustment });
  });
  return lot;
}

export function addCatalog(script) {
  script.addStep(SETUP, createProduct, {
    sku: "DELIVERY",
    name: "Delivery fee",
    unit: "kg",
    unitPrice: "6.50",
    isCoffee: false,
    purchaseCost: "4.20",
  });
  return {
    customers: readRows("customers.csv").map((row) =>
      script.addStep(SETUP, createCustomer, row),
    ),
    products: readRows("products.csv").map((row) =>
      script.addStep(SETUP, createProduct, {
        ...row,
        packagingCost: PACKAGING_COSTS[row.unit],
      }),
    ),
    lots: readRows("lots.csv").map((row, index) => addLot(script, row, index)),
  };
}

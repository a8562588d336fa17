import { randomUUID } from "node:crypto";
import { bagBatch } from "@drumside/domain/bagging/bagCommands.js";
import { createBlend } from "@drumside/domain/blending/blendCommands.js";
import { callOffBags } from "@drumside/domain/buying/callOff.js";
import { Commit } from "@drumside/domain/changes/Commit.js";
import { logInteraction } from "@drumside/domain/customers/logInteraction.js";
import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { createProductionOrder } from "@drumside/domain/planning/productionOrder.js";
import { createAnalysis } from "@drumside/domain/quality/analysis.js";
import { createCupping } from "@drumside/domain/quality/cupping.js";
import { createOpeningBatch } from "@drumside/domain/shelf/openingBatch.js";
import { countBatch } from "@drumside/domain/shelf/shelfCommands.js";
import { createStandingOrder } from "@drumside/domain/standing/standingOrder.js";
import { createUser, ROLES } from "@drumside/domain/team/user.js";
import { createMemorySource } from "../createMemorySource.js";
import { executeRequestedChanges } from "../executeRequestedChanges.js";
import { createMemoryRoastery } from "../memoryRoastery.js";
import { addTemplateInvoices } from "./templateInvoices.js";

/** Appears in every name, code and note. Each copy replaces it with its own. */
export const TEMPLATE_MARKER = "TEMPLATE";

/** An import is no record, so each copy inserts its own. */
export const TEMPLATE_IMPORT_ID = "11111111-1111-4111-8111-111111111111";
export const TEMPLATE_SNAPSHOT_ID = "00000000-0000-4000-8000-0000000000aa";

const PAST_DATE = "2026-01-15";

async function buildTemplate() {
  const text = TEMPLATE_MARKER;
  const roastery = createMemoryRoastery({ name: text });
  const { saveRecord } = roastery;
  for (const role of ROLES) {
    await saveRecord(createUser, {
      email: `${randomUUID()}@roastery.test`,
      name: text,
      role,
    });
  }
  const lot = await roastery.addLot({
    code: `${text}-LOT`,
    origin: text,
    onHandKg: "1000",
  });
  await roastery.addLot({ code: `${text}-NEXT-LOT`, origin: text });
  const { id: customerId } = await roastery.addCustomer({
    code: `${text}-CUST`,
    name: text,
  });
  const { id: productId } = await roastery.addCoffee([lot], {
    sku: `${text}-SKU`,
    name: text,
  });
  const lotId = lot.id;
  const order = {
    customerId,
    lines: [{ productId, qty: 1, unitPrice: "30" }],
    note: text,
  };

  await roastery.addProduct({ sku: `${text}-BAG`, name: text });
  await roastery.addRoast({
    productId,
    inputs: [{ lotId, kg: "12" }],
    roastedKg: "10",
    note: text,
  });
  await saveRecord(adjustStock, {
    lotId,
    deltaKg: "60",
    reason: "receipt",
    costPerKg: "8",
  });
  const supplier = await roastery.addSupplier({ name: text });
  const contract = await roastery.addContract({
    code: `${text}-CONTRACT`,
    coffee: text,
    supplierId: supplier.id,
    lotId,
    bagCount: 200,
  });
  await saveRecord(callOffBags, { contractId: contract.id, bagCount: 2 });
  await roastery.addDraft(order);
  await roastery.addConfirmedOrder({ ...order, fulfillment: "packed" });
  await roastery.addConfirmedOrder({
    ...order,
    lines: [{ productId, qty: 50, unitPrice: "30" }],
  });
  await roastery.addConfirmedOrder({
    ...order,
    lines: [{ productId, qty: 2, unitPrice: "30" }],
    fulfillment: "picking",
  });
  const batch = await saveRecord(createOpeningBatch, {
    productId,
    roastedKg: "5",
    roastDate: PAST_DATE,
  });
  await saveRecord(countBatch, { id: batch.id, kg: "4" });
  const pack = await roastery.addProduct({
    sku: `${text}-PACK`,
    name: text,
    coffeeId: productId,
  });
  await saveRecord(bagBatch, { id: batch.id, productId: pack.id, qty: 2 });
  await saveRecord(createBlend, {
    productId,
    inputs: [{ batchId: batch.id, kg: "1" }],
  });
  await saveRecord(createProductionOrder, {
    productId,
    targetKg: "10",
    roastDate: PAST_DATE,
  });
  await saveRecord(createCupping, {
    lotId,
    date: PAST_DATE,
    cupper: text,
    score: "86.5",
  });
  await saveRecord(createAnalysis, {
    lotId,
    date: PAST_DATE,
    screenSize: text,
  });
  await saveRecord(logInteraction, {
    customerId,
    type: "call",
    note: text,
    occurredAt: `${PAST_DATE}T09:00:00Z`,
  });
  await saveRecord(setCustomerPrice, {
    customerId,
    productId,
    unitPrice: "28",
  });
  await addTemplateInvoices(roastery, order, text);
  await saveRecord(createStandingOrder, {
    customerId,
    lines: [{ productId, qty: 1 }],
    weekdays: [4],
    startDate: PAST_DATE,
    note: text,
  });
  return roastery;
}

/** An in-memory roastery with records of every kind, and a user of each role. */
export const template = await buildTemplate();

/** The status that a command would get on the template, which stays unchanged. */
export async function predictStatus(command, fields, role = "admin") {
  const records = createMemorySource(template.records);
  await records.load("roasteries", [template.id]);
  const commit = new Commit({
    ...template.counter,
    records,
    roasteryId: template.id,
    actor: { ...template.admin, role },
  });
  const [{ status }] = await executeRequestedChanges(commit, [
    { command, fields },
  ]);
  return status;
}

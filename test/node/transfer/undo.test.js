import assert from "node:assert/strict";
import { test } from "node:test";
import { updateCustomer } from "@drumside/domain/customers/customer.js";
import { confirmOrder } from "@drumside/domain/orders/statusCommands.js";
import { createTransferRoastery } from "../../support/imports.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();

const CUSTOMERS = "Code,Name\nA,Alba\nB,Bar";
const ORDERS = [
  "Order,Date,Customer,Product,Qty,Price,Status",
  "SO-1050,2025-03-04,Alba,Guji 250g,1,9,draft",
  "SO-1051,2025-03-04,Bar,Huila 1kg,1,9,draft",
];
const CREATE_ALL = {
  answers: { "customerId.all": "create", "productId.all": "create" },
};

async function importInto(kind, content, options) {
  const roastery = await createTransferRoastery(server);
  const report = await roastery.importFile(kind, content, options);
  const findRecord = async (name, field, value) =>
    (await roastery.listRecords(name)).find(
      (record) => record[field] === value,
    );
  const listNames = async (name) =>
    (await roastery.listRecords(name))
      .map((record) => record.number ?? record.name)
      .sort();
  return { ...roastery, report, findRecord, listNames };
}

const listKept = ({ kept }) =>
  kept.map(({ title, reason }) => `${title}: ${reason}`).sort();

test("an undo removes the orders, and the records that were created for them", async () => {
  const roastery = await importInto("orders", ORDERS, CREATE_ALL);
  await roastery.undoImport(roastery.report);
  const names = await Promise.all(
    ["orders", "customers", "products"].map(roastery.listNames),
  );
  assert.deepEqual(names, [[], [], []]);
});

test("an undo gives the order numbers back", async () => {
  const roastery = await importInto("orders", ORDERS, CREATE_ALL);
  await roastery.undoImport(roastery.report);
  assert.equal((await roastery.addDraft()).number, "SO-1001");
});

test("an undo reverts what the import changed", async () => {
  const roastery = await importInto("customers", CUSTOMERS);
  await roastery.undoImport(
    await roastery.importFile("customers", "Code,Name,Phone\nA,Alba Ltd,030"),
  );
  const { name, phone } = await roastery.findRecord("customers", "code", "A");
  assert.deepEqual([name, phone], ["Alba", null]);
});

test("an undo reverts a customer's price", async () => {
  const roastery = await importInto("orders", ORDERS, CREATE_ALL);
  const importPrice = (price) =>
    roastery.importFile(
      "customerPrices",
      `Customer,Product,Price\nAlba,Guji,${price}`,
    );
  await importPrice("8");
  await roastery.undoImport(await importPrice("7"));
  const [{ unitPrice }] = await roastery.listRecords("customerPrices");
  assert.equal(unitPrice, "8.00");
});

test("a record that another one uses is named, and stays", async () => {
  const roastery = await importInto("customers", CUSTOMERS);
  const { id } = await roastery.findRecord("customers", "code", "A");
  await roastery.addDraft({ customerId: id });
  const report = await roastery.undoImport(roastery.report);
  assert.deepEqual(
    [listKept(report), await roastery.listNames("customers")],
    [["Customer Alba: Other records use it"], ["Alba"]],
  );
});

test("an order that was worked on keeps its customer and product", async () => {
  const roastery = await importInto("orders", ORDERS, CREATE_ALL);
  const { id } = await roastery.findRecord("orders", "number", "SO-1050");
  await roastery.runCommand(confirmOrder, { id });
  assert.deepEqual(listKept(await roastery.undoImport(roastery.report)), [
    "Customer Alba: Other records use it",
    "Order SO-1050: It has been changed since",
    "Product Guji: Other records use it",
  ]);
});

test("a dry run saves nothing", async () => {
  const roastery = await importInto("customers", CUSTOMERS);
  const { removedCount } = await roastery.undoImport(roastery.report, {
    isDryRun: true,
  });
  assert.deepEqual(
    [removedCount, await roastery.listNames("customers")],
    [2, ["Alba", "Bar"]],
  );
});

test("a second undo does not remove what was imported again", async () => {
  const roastery = await importInto("customers", CUSTOMERS);
  await roastery.undoImport(roastery.report);
  await roastery.importFile("customers", CUSTOMERS);
  await assert.rejects(roastery.undoImport(roastery.report), /already undone/);
});

test("the warehouse cannot undo a teammate's orders", async () => {
  const roastery = await importInto("orders", ORDERS, CREATE_ALL);
  const user = await roastery.addUser("warehouse");
  await assert.rejects(roastery.undoImport(roastery.report, { user }), {
    status: 403,
  });
});

test("an edited code frees itself for a new record", async () => {
  const roastery = await importInto("customers", CUSTOMERS);
  const { id } = await roastery.findRecord("customers", "code", "A");
  await roastery.runCommand(updateCustomer, { id, code: "OLD" });
  await roastery.importFile("customers", "Code,Name\nA,Aster");
  assert.deepEqual(await roastery.listNames("customers"), [
    "Alba",
    "Aster",
    "Bar",
  ]);
});

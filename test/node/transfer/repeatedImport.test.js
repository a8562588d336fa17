import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import {
  createImporter,
  createTransferRoastery,
} from "../../support/imports.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { openTestDevice } from "../../support/testDevice.js";
import {
  createTestDatabase,
  startTestServer,
} from "../../support/testServer.js";

const server = await startServerForFile();

const FILES = {
  customers: "Code,Name,Phone\nA,Alba,\n,Bar,030",
  products: "Name,Size,Price\nGuji,250 g,9\nGuji,1 kg,30",
  customerPrices: "Customer,Product,Price\nA,Guji 1 kg,25",
  lots: "Lot,Origin,Date\nL,Peru,2026-01-15",
  cuppings: "Lot,Date,Cupper,Score\nL,2026-01-15,Ana,86\nL,2026-01-15,Ana,86",
  orders:
    "Date,Customer,Product,Qty,Price,Status\n2026-01-15,Nord,Decaf 1kg,1,9,open",
};
const CREATE_ALL = {
  answers: { "customerId.all": "create", "productId.all": "create" },
};

async function importFiles(importFile) {
  const reports = [];
  for (const [kind, content] of Object.entries(FILES)) {
    reports.push(await importFile(kind, content, CREATE_ALL));
  }
  return reports;
}

/** The ids of the imported records and order lines that a device holds. */
const listIds = ({ engine }) =>
  Object.keys(FILES)
    .flatMap((kind) => engine.getRecords().list(kind))
    .flatMap(({ id, lines = [] }) => [id, ...lines.map((line) => line.id)])
    .sort();

async function openDevice(context, roastery) {
  const device = await openTestDevice(server, roastery.admin, {
    hasSocket: false,
  });
  context.after(() => device.close());
  return device;
}

test("after a restore, a resent order finds the records of a repeated import", async (context) => {
  const roastery = await createTransferRoastery(server);
  const device = await openDevice(context, roastery);
  const input = execFileSync("pg_dump", [
    "--format=custom",
    server.database.url,
  ]);
  await importFiles(roastery.importFile);
  await device.engine.synchronize();
  const expectedIds = listIds(device);
  const [[customer], [product]] = ["customers", "products"].map((kind) =>
    device.engine.getRecords().list(kind),
  );
  const lines = [{ productId: product.id, qty: 1, unitPrice: "9" }];
  await device.engine.submitChange(createOrder, {
    customerId: customer.id,
    lines,
  });
  await device.engine.synchronize();
  const idsWithOrder = listIds(device);

  const { url, drop } = await createTestDatabase();
  execFileSync("pg_restore", ["--single-transaction", `--dbname=${url}`], {
    input,
  });
  const restoredServer = await startTestServer({ DATABASE_URL: url });
  context.after(() => restoredServer.close().then(drop));
  await importFiles(createImporter(restoredServer, roastery));
  device.redirectRequests(restoredServer.url);
  await device.engine.synchronize();
  await device.waitUntilIdle();

  const { rowCount } =
    await restoredServer.database.pool.query("select from orders");
  assert.deepEqual(
    [expectedIds.length, rowCount, listIds(device)],
    [12, 2, idsWithOrder],
  );
});

test("a device that missed an undo and the repeated import keeps the same records", async (context) => {
  const roastery = await createTransferRoastery(server);
  const reports = await importFiles(roastery.importFile);
  const device = await openDevice(context, roastery);
  const expectedIds = listIds(device);

  for (const report of reports.toReversed()) {
    assert.equal((await roastery.undoImport(report)).keptCount, 0);
  }
  await importFiles(roastery.importFile);
  await device.engine.synchronize();

  assert.deepEqual(listIds(device), expectedIds);
});

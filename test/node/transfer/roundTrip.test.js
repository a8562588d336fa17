import assert from "node:assert/strict";
import { test } from "node:test";
import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { createAnalysis } from "@drumside/domain/quality/analysis.js";
import { createCupping } from "@drumside/domain/quality/cupping.js";
import { createInitialScores } from "@drumside/domain/quality/cuppingForms.js";
import { RECORD_KINDS } from "@drumside/domain/records/kinds.js";
import { convertPriceToKg } from "@drumside/domain/values/pricePerWeight.js";
import fc from "fast-check";
import Papa from "papaparse";
import { TRANSFER_KINDS } from "../../../screens/transfer/transferKinds.js";
import { IMPORT_KINDS } from "../../../server/import/kinds/index.js";
import { createTransferRoastery } from "../../support/imports.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();

async function createFilledRoastery() {
  const roastery = await createTransferRoastery(server);
  const customer = await roastery.addCustomer({
    code: "007",
    name: '=SUM(A1;"x")',
    phone: "+49 30 123",
    address: "Quay 1,\nŁódź",
  });
  const product = await roastery.addProduct({
    unit: "bag12oz",
    unitPrice: "3.885",
    ean: "036000291452",
    minBagCount: 24,
    shelfLifeDays: 180,
  });
  await roastery.runCommand(setCustomerPrice, {
    customerId: customer.id,
    productId: product.id,
    unitPrice: "3.125",
  });
  const { id: lotId } = await roastery.addLot({
    onHandKg: "12.125",
    bagWeightKg: "69",
    costPerKg: "7.125",
  });
  const date = "2026-03-04";
  const supplier = await roastery.addSupplier({ leadTimeDays: 14 });
  await roastery.addContract({
    supplierId: supplier.id,
    lotId,
    drawnBagCount: 2,
    costPerKg: convertPriceToKg("4.125", "lb"),
    priceBasis: "lb",
    drawBy: date,
  });
  for (const form of ["sca", "cva"]) {
    await roastery.runCommand(createCupping, {
      lotId,
      date,
      cupper: "Ana",
      ...createInitialScores(form),
    });
  }
  await roastery.runCommand(createAnalysis, {
    lotId,
    date,
    moisturePct: "10.5",
    screenSize: "17/18",
  });
  const lines = [5, 2].map((qty) => ({
    productId: product.id,
    qty,
    unitPrice: "3.885",
    discountAmount: "1.11",
  }));
  await roastery.addConfirmedOrder({
    customerId: customer.id,
    lines,
    fulfillment: "shipped",
  });
  await roastery.addDraft({ customerId: customer.id, lines: [] });
  return roastery;
}

const parseCsv = (text) =>
  Papa.parse(text, { header: true, skipEmptyLines: true }).data;

const original = await createFilledRoastery();

test("every kind round-trips into another roastery, also one that uses pounds", async () => {
  const copy = await createTransferRoastery(server, { weightUnit: "lb" });
  for (const kind of IMPORT_KINDS) {
    const exported = await original.exportFile(kind);
    await copy.importFile(kind, exported);
    assert.equal(await copy.exportFile(kind), exported);
  }
});

test("importing a file twice changes nothing", async () => {
  const copy = await createTransferRoastery(server);
  for (const kind of IMPORT_KINDS) {
    const exported = await original.exportFile(kind);
    await copy.importFile(kind, exported);
    const seq = await copy.getSeq();
    const { status } = await copy.importFile(kind, exported);
    assert.deepEqual([status, await copy.getSeq()], ["imported", seq], kind);
  }
});

test("importing a roastery's own export changes nothing", async () => {
  const seq = await original.getSeq();
  for (const kind of IMPORT_KINDS) {
    const { status } = await original.importFile(
      kind,
      await original.exportFile(kind),
    );
    assert.deepEqual(
      [status, await original.getSeq()],
      ["imported", seq],
      kind,
    );
  }
});

async function exportBlendWithPack() {
  const roastery = await createTransferRoastery(server);
  const lots = [
    await roastery.addLot({ code: "Lot 5" }),
    await roastery.addLot(),
  ];
  const coffee = await roastery.addCoffee(lots, { sku: "HOUSE" });
  await roastery.addProduct({ sku: "250-HOUSE", coffeeId: coffee.id });
  return {
    lots: await roastery.exportFile("lots"),
    products: await roastery.exportFile("products"),
  };
}

for (const kinds of [
  ["lots", "products"],
  ["products", "lots", "products"],
]) {
  test(`a blend and its pack round-trip in the order ${kinds.join(", ")}`, async () => {
    const files = await exportBlendWithPack();
    const copy = await createTransferRoastery(server);
    for (const kind of kinds) await copy.importFile(kind, files[kind]);
    assert.equal(await copy.exportFile("products"), files.products);
    const { counts } = await copy.importFile("products", files.products);
    assert.equal(counts.unchanged, 2);
  });
}

test("orders are exported by line", async () => {
  const rows = parseCsv(await original.exportFile("orders"));
  assert.deepEqual(
    rows.map(({ number, lineTotal }) => [number, lineTotal]),
    [
      ["SO-1001", "19.43"],
      ["SO-1001", "7.77"],
      ["SO-1002", ""],
    ],
  );
});

test("an export's range holds both of its days, in the roastery's time zone", async () => {
  const roastery = await createTransferRoastery(server, {
    timeZone: "Pacific/Auckland",
  });
  const { id: customerId } = await roastery.addCustomer();
  for (const time of [
    "02-28T10:59",
    "02-28T11:00",
    "03-31T10:59",
    "03-31T11:00",
  ]) {
    await roastery.addDraft({ customerId, lines: [], at: `2025-${time}:00Z` });
  }
  const csv = await roastery.exportFile("orders", {
    from: "2025-03-01",
    to: "2025-03-31",
  });
  assert.deepEqual(
    parseCsv(csv).map(({ date }) => date),
    ["2025-03-01", "2025-03-31"],
  );
});

test("any name is exported as text and imported as it was", async () => {
  const unit = fc.constantFrom(..."=+-@'\",;| aé\n");
  const names = fc
    .sample(fc.string({ unit, maxLength: 6 }), { seed: 4, numRuns: 40 })
    .map((text) => `${text}x`.trim())
    .sort();
  const [source, copy] = [
    await createTransferRoastery(server),
    await createTransferRoastery(server),
  ];
  for (const name of names) await source.addCustomer({ name });

  const exported = await source.exportFile("customers");
  await copy.importFile("customers", exported);

  for (const { name } of parseCsv(exported)) {
    assert.doesNotMatch(name, /^[=+\-@]/);
  }
  const customers = await copy.listRecords("customers");
  assert.deepEqual(customers.map(({ name }) => name).sort(), names);
});

test("every kind exports without internal ids", async () => {
  for (const kind of RECORD_KINDS) {
    assert.doesNotMatch(
      await original.exportFile(kind),
      /[\da-f-]{36}(?!@)/,
      kind,
    );
  }
});

test("the screens offer every kind that the server imports and exports", () => {
  const listKinds = (items) => new Set(items.map(({ kind }) => kind));
  assert.deepEqual(listKinds(TRANSFER_KINDS), new Set(RECORD_KINDS));
  assert.deepEqual(
    listKinds(TRANSFER_KINDS.filter(({ importHint }) => importHint)),
    new Set(IMPORT_KINDS),
  );
});

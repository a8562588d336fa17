import assert from "node:assert/strict";
import { test } from "node:test";
import { bagBatch, countBags } from "@drumside/domain/bagging/bagCommands.js";
import { createBlend } from "@drumside/domain/blending/blendCommands.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { correctCost } from "@drumside/domain/inventory/correctCost.js";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import { updateLot } from "@drumside/domain/inventory/lot.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { correctShelfChange } from "@drumside/domain/shelf/correctShelfChange.js";
import { createOpeningBatch } from "@drumside/domain/shelf/openingBatch.js";
import {
  countBatch,
  writeOffBatch,
} from "@drumside/domain/shelf/shelfCommands.js";
import { setUpInvoicing } from "../../support/invoicing.js";
import {
  APRIL,
  createReportRoastery,
  MARCH,
} from "../../support/reportRoastery.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();

const ROASTED_AT = "2025-03-03T09:00:00Z";
const SOLD_AT = "2025-03-05T09:00:00Z";

/** 21 kg roasted from 25 kg at 7.50, sold in 1 kg bags with 0.60 of packaging. */
async function createMarginRoastery() {
  const roastery = await createReportRoastery(server);
  const batch = await roastery.recordRoast("25", "21", ROASTED_AT);
  const bag = await roastery.addProduct({
    unit: "bag1kg",
    coffeeId: roastery.coffee.id,
    packagingCost: "0.60",
  });
  const fetchMargin = (period = MARCH) =>
    roastery.fetchReport("margin-by-product", period);
  return {
    ...roastery,
    batch,
    bag,
    fetchMargin,
    sell: (qty, line, fields) =>
      roastery.addSale(null, SOLD_AT, {
        lines: [{ productId: bag.id, qty, unitPrice: "23", ...line }],
        ...fields,
      }),
    async fetchTotals(period) {
      const { sales, cost, margin } = (await fetchMargin(period)).totals;
      return [sales, cost, margin];
    },
    fetchLines: (period = MARCH) =>
      roastery.fetchRows("margin-by-customer", period, [
        "customerName",
        "margin",
      ]),
  };
}

for (const name of ["margin-by-product", "margin-by-customer"]) {
  test(`${name} gives 58.6% for a bag that costs 9.53 and sells at 23.00`, async () => {
    const roastery = await createMarginRoastery();
    await roastery.sell(1);
    assert.deepEqual(
      await roastery.fetchRows(name, MARCH, [
        "sales",
        "cost",
        "margin",
        "marginPct",
      ]),
      [["23.00", "9.53", "13.47", "58.6"]],
    );
  });
}

test("a cost of exactly half a cent rounds up", async () => {
  const roastery = await createMarginRoastery();
  const mug = await roastery.addProduct({
    isCoffee: false,
    purchaseCost: "3.885",
  });
  await roastery.sell(5, { productId: mug.id });
  assert.equal((await roastery.fetchMargin()).totals.cost, "19.43");
});

test("a discount lowers sales, and leaves the cost", async () => {
  const roastery = await createMarginRoastery();
  await roastery.sell(10, { discountAmount: "23" });
  assert.deepEqual(await roastery.fetchTotals(), ["207.00", "95.29", "111.71"]);
});

test("later costs of green and packaging leave a past sale as it was", async () => {
  const roastery = await createMarginRoastery();
  await roastery.sell(1);
  await roastery.runCommand(updateLot, { id: roastery.lot.id, costPerKg: "9" });
  await roastery.runCommand(updateProduct, {
    id: roastery.bag.id,
    packagingCost: "2",
  });
  assert.deepEqual(await roastery.fetchTotals(), ["23.00", "9.53", "13.47"]);
});

test("a corrected price changes the cost of what was roasted from it", async () => {
  const roastery = await createMarginRoastery();
  await roastery.sell(1);
  await roastery.runCommand(correctCost, {
    lotId: roastery.lot.id,
    costPerKg: "8.40",
  });
  assert.deepEqual(await roastery.fetchTotals(), ["23.00", "10.60", "12.40"]);
});

test("untraced weight is named, and its sales stay out of the margin", async () => {
  const roastery = await createMarginRoastery();
  await roastery.sell(25);
  assert.deepEqual((await roastery.fetchMargin()).totals, {
    sales: "575.00",
    cost: "200.10",
    margin: "282.90",
    marginPct: "58.6",
    uncostedSales: "92.00",
    salesBeforePackaging: "0.00",
    untracedKg: "4.000",
    uncostedKg: "0.000",
  });
});

test("a lot without a cost is named, and gives no margin", async () => {
  const roastery = await createMarginRoastery();
  await roastery.sell(1);
  await roastery.runCommand(correctCost, {
    lotId: roastery.lot.id,
    costPerKg: null,
  });
  const { totals, missingCosts } = await roastery.fetchMargin();
  assert.deepEqual(
    [totals.cost, totals.margin, missingCosts.map(({ name }) => name)],
    [null, null, ["ETH-1"]],
  );
});

test("a pack without a packaging cost is named in its row, the totals and the missing costs", async () => {
  const roastery = await createMarginRoastery();
  const { id } = await roastery.addProduct({
    unit: "bag1kg",
    coffeeId: roastery.coffee.id,
  });
  await roastery.sell(2);
  await roastery.sell(1, { productId: id });
  const { rows, totals, missingCosts } = await roastery.fetchMargin();
  assert.deepEqual(
    {
      rows: rows.map((row) => row.salesBeforePackaging),
      total: totals.salesBeforePackaging,
      missingCosts: missingCosts.map((item) => [item.type, item.id]),
    },
    {
      rows: ["0.00", "23.00"],
      total: "23.00",
      missingCosts: [["packaging", id]],
    },
  );
});

test("loose coffee lacks no packaging cost", async () => {
  const roastery = await createMarginRoastery();
  await roastery.sell(1, { productId: roastery.coffee.id });
  const { totals, missingCosts } = await roastery.fetchMargin();
  assert.deepEqual([totals.salesBeforePackaging, missingCosts], ["0.00", []]);
});

test("an opening batch is named as having no cost", async () => {
  const roastery = await createMarginRoastery();
  const { id, number } = await roastery.saveRecord(createOpeningBatch, {
    productId: roastery.coffee.id,
    roastedKg: "5",
    roastDate: "2025-03-01",
    at: ROASTED_AT,
  });
  await roastery.sell(1);
  assert.deepEqual((await roastery.fetchMargin()).missingCosts, [
    { type: "batch", id, name: number },
  ]);
});

for (const [purchaseCost, expectedTotals] of [
  ["4.20", ["46.00", "8.40", "37.60"]],
  [null, ["46.00", null, null]],
]) {
  test(`a product that is not coffee, with the purchase cost ${purchaseCost}`, async () => {
    const roastery = await createMarginRoastery();
    const mug = await roastery.addProduct({ isCoffee: false, purchaseCost });
    await roastery.sell(2, { productId: mug.id });
    assert.deepEqual(await roastery.fetchTotals(), expectedTotals);
  });
}

test("a mixed batch costs its parts, also when one of them is mixed", async () => {
  const roastery = await createMarginRoastery();
  const mix = async (...inputs) =>
    roastery.saveRecord(createBlend, {
      productId: (await roastery.addCoffee([])).id,
      inputs: inputs.map(([{ id }, kg]) => ({ batchId: id, kg })),
      at: "2025-03-04T09:00:00Z",
    });
  const dark = await roastery.recordRoast("20", "15", ROASTED_AT);
  const inner = await mix([roastery.batch, "2.1"], [dark, "0.9"]);
  const { productId } = await mix([inner, "3"], [dark, "1"]);
  await roastery.sell(4, { productId });
  // 2.1 kg at 7.50 ÷ 0.84, and 1.9 kg at 7.50 ÷ 0.75.
  assert.deepEqual(await roastery.fetchTotals(), ["92.00", "37.75", "54.25"]);
});

test("a short delivery counts what was sent", async () => {
  const roastery = await createMarginRoastery();
  const { id, lines } = await roastery.sell(10, {}, { fulfillment: "picking" });
  const packed = [{ lineId: lines[0].id, qty: 1 }];
  const step = { id, at: SOLD_AT };
  await roastery.runCommand(advanceOrder, {
    ...step,
    packed,
    remainder: "drop",
  });
  await roastery.runCommand(advanceOrder, step);
  assert.deepEqual(await roastery.fetchTotals(), ["23.00", "9.53", "13.47"]);
});

for (const [title, fields, expectedTotals] of [
  ["lowers sales", {}, ["207.00", "95.29", "111.71"]],
  [
    "for coffee that came back also lowers the cost",
    { returnsToShelf: true },
    ["207.00", "86.36", "120.64"],
  ],
  [
    "for a corrected invoice changes nothing",
    { billsAgain: true, lines: undefined },
    ["230.00", "95.29", "134.71"],
  ],
]) {
  test(`a credit note ${title}`, async () => {
    const roastery = await setUpInvoicing(await createMarginRoastery(), {
      invoicingFrom: MARCH.from,
    });
    const invoice = await roastery.invoiceOrders([await roastery.sell(10)]);
    const lines = [{ lineId: invoice.lines[0].id, qty: 1 }];
    await roastery.addCreditNote(invoice, { lines, ...fields });
    assert.deepEqual(await roastery.fetchTotals(), expectedTotals);
  });
}

const OWN_LINES = {
  Samples: ["-9.53", ({ sell }) => sell(1, { unitPrice: "0", mark: "sample" })],
  "Sent, then cancelled": [
    "-9.53",
    async ({ sell, runCommand }) =>
      runCommand(cancelOrder, { id: (await sell(1)).id }),
  ],
  "Rejected roasts": [
    "-90.00",
    ({ recordRoast }) =>
      recordRoast("12", "10", SOLD_AT, { outcome: "reject" }),
  ],
  "Write-offs": [
    "-18.75",
    ({ runCommand, batch }) =>
      runCommand(writeOffBatch, { id: batch.id, kg: "2.1", at: SOLD_AT }),
  ],
  "Green losses and samples": [
    "-15.00",
    ({ runCommand, lot }) =>
      runCommand(adjustStock, {
        lotId: lot.id,
        deltaKg: "-2",
        reason: "loss",
        at: SOLD_AT,
      }),
  ],
  "Green stock count differences": [
    "-22.50",
    async ({ runCommand, getRecord, lot }) => {
      const { onHandKg } = await getRecord("lots", lot.id);
      await runCommand(countStock, {
        lotId: lot.id,
        countedKg: onHandKg - 3,
        at: SOLD_AT,
      });
    },
  ],
  "Roasted stock count differences": [
    "-18.75",
    ({ runCommand, batch }) =>
      runCommand(countBatch, { id: batch.id, kg: "18.9", at: SOLD_AT }),
  ],
};

for (const [label, [margin, addEvent]] of Object.entries(OWN_LINES)) {
  test(`"${label}" is a line of its own`, async () => {
    const roastery = await createMarginRoastery();
    await addEvent(roastery);
    assert.deepEqual(await roastery.fetchLines(), [[label, margin]]);
  });
}

const COUNTED_AT = "2025-03-20T09:00:00Z";

test("a sale that syncs after a weighing takes its weight out of the difference", async () => {
  const roastery = await createMarginRoastery();
  await roastery.runCommand(countBatch, {
    id: roastery.batch.id,
    kg: "16.9",
    at: COUNTED_AT,
  });
  await roastery.sell(2);
  assert.deepEqual((await roastery.fetchLines()).at(-1), [
    "Roasted stock count differences",
    "-18.75",
  ]);
});

test("each weighing's difference stays in its own period, and a surplus is a gain", async () => {
  const roastery = await createMarginRoastery();
  const { id } = roastery.batch;
  await roastery.runCommand(countBatch, { id, kg: "16.8", at: COUNTED_AT });
  await roastery.runCommand(countBatch, {
    id,
    kg: "18.9",
    at: "2025-04-02T09:00:00Z",
  });
  const margins = [
    await roastery.fetchTotals(MARCH),
    await roastery.fetchTotals(APRIL),
  ].map((totals) => totals.at(-1));
  assert.deepEqual(margins, ["-37.50", "18.75"]);
});

test("a weighing that is removed leaves no difference", async () => {
  const roastery = await createMarginRoastery();
  const { id } = roastery.batch;
  await roastery.runCommand(countBatch, { id, kg: "1", at: COUNTED_AT });
  const { movementId } = (
    await roastery.getRecord("roastedStock", id)
  ).history.at(-1);
  await roastery.runCommand(correctShelfChange, { id, movementId, kg: null });
  assert.deepEqual(await roastery.fetchLines(), []);
});

test("bags that a count finds missing cost their coffee", async () => {
  const roastery = await createMarginRoastery();
  const bags = { id: roastery.batch.id, productId: roastery.bag.id };
  await roastery.runCommand(bagBatch, { ...bags, qty: 5, at: SOLD_AT });
  await roastery.runCommand(countBags, { ...bags, qty: 4, at: COUNTED_AT });
  assert.deepEqual(await roastery.fetchLines(), [
    ["Roasted stock count differences", "-8.93"],
  ]);
});

test("a green loss that syncs after the count that found it is a cost once", async () => {
  const roastery = await createMarginRoastery();
  const { id: lotId, onHandKg } = await roastery.getRecord(
    "lots",
    roastery.lot.id,
  );
  await roastery.runCommand(countStock, {
    lotId,
    countedKg: onHandKg - 2,
    at: COUNTED_AT,
  });
  await roastery.runCommand(adjustStock, {
    lotId,
    deltaKg: "-2",
    reason: "loss",
    at: SOLD_AT,
  });
  assert.deepEqual(await roastery.fetchLines(), [
    ["Green losses and samples", "-15.00"],
  ]);
});

test("a period without sales has no rows and a margin of 0", async () => {
  const roastery = await createMarginRoastery();
  await roastery.sell(1);
  const { rows, totals } = await roastery.fetchMargin(APRIL);
  assert.deepEqual([rows, totals.margin], [[], "0.00"]);
});

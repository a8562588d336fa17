import assert from "node:assert/strict";
import { test } from "node:test";
import { createTransferRoastery } from "../../support/imports.js";
import { createReportRoastery, MARCH } from "../../support/reportRoastery.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();
const at = "2025-03-15T10:00:00Z";

/** Of 8 kg, 3 are sent and 5 follow. A dearer decaf replaces both bags. */
async function shipShortOrder() {
  const roastery = await createReportRoastery(server);
  const { client, coffee, addProduct } = roastery;
  const bag = await addProduct({ sku: "BAG" });
  const decaf = await addProduct({ sku: "DECAF", unitPrice: "90" });
  const { id, lines } = await roastery.addSale(null, at, {
    lines: [
      { productId: coffee.id, qty: 8, unitPrice: "30", discountAmount: "8" },
      { productId: bag.id, qty: 2, unitPrice: "10", mark: "once" },
    ],
    poNumber: "0042",
    fulfillment: "picking",
  });
  const { body } = await client.post(`/orders/${id}/advance`, {
    packed: [
      { lineId: lines[0].id, qty: 3 },
      { lineId: lines[1].id, qty: 0, substitute: { productId: decaf.id } },
    ],
    remainder: "follow",
    at,
  });
  await client.post(`/orders/${id}/advance`, { at });
  return { ...roastery, order: body.records.orders[0] };
}

const listSales = ({ fetchRows }) =>
  fetchRows("sales-by-product", MARCH, ["sku", "qty", "kg", "total"]);

const shortRoastery = await shipShortOrder();

test("sales count what was sent", async () => {
  assert.deepEqual(await listSales(shortRoastery), [
    ["DECAF", 2, "0.500", "180.00"],
    ["GUJI", 3, "3.000", "87.00"],
  ]);
});

test("an export of a short order imports as what was sent", async () => {
  const copy = await createTransferRoastery(server);
  for (const kind of ["customers", "lots", "products", "orders"]) {
    await copy.importFile(kind, await shortRoastery.exportFile(kind));
  }
  const orders = await copy.listRecords("orders");
  const { netTotal, poNumber, lines } = orders.find(
    ({ shippedAt }) => shippedAt,
  );
  assert.deepEqual(
    [netTotal, poNumber, lines.map(({ qty, mark }) => [qty, mark])],
    [
      "267.00",
      "0042",
      [
        [3, null],
        [2, "once"],
      ],
    ],
  );
});

test("importing its own export leaves a short order as it is", async () => {
  const { importFile, exportFile, getSeq } = shortRoastery;
  const seq = await getSeq();
  const { status } = await importFile("orders", await exportFile("orders"));
  assert.deepEqual([status, await getSeq()], ["imported", seq]);
});

test("the trace of a short order names its substitute", async () => {
  const { client, order } = shortRoastery;
  const { body } = await client.get(`/orders/${order.id}/trace`);
  assert.ok(body.records.products.some(({ sku }) => sku === "DECAF"));
});

test("an old slip's code looks up the version that POST /revise made", async () => {
  const { client, coffee, addSale } = await createReportRoastery(server);
  const { id, code } = await addSale("30", at, { fulfillment: "packed" });
  const lines = [{ productId: coffee.id, qty: 3 }];
  await client.post(`/orders/${id}/revise`, { lines });
  const { body } = await client.get(`/lookup?code=${code}`);
  const [{ number, total, fulfillment }] = body.records.orders;
  assert.deepEqual(
    [number, total, fulfillment],
    ["SO-1001-2", "90.00", "picking"],
  );
});

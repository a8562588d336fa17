import assert from "node:assert/strict";
import { test } from "node:test";
import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import {
  advanceOrder,
  undoAdvance,
} from "@drumside/domain/orders/fulfillmentCommands.js";
import { findLastConfirmedOrder } from "@drumside/domain/orders/repeatOrder.js";
import { listSentLines } from "@drumside/domain/orders/sentLines.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { getPackingSlipContent } from "@drumside/domain/packing/packingSlip.js";
import { findShelfDifference } from "../../simulation/checks/findShelfDifference.js";
import { createRandom } from "../../simulation/createRandom.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import {
  createOrderScenario,
  listQuantities,
} from "../../support/orderScenario.js";

const FOLLOW = { remainder: "follow" };

const createScenario = (fields) => createOrderScenario("picking", fields);

const undoPacking = ({ runCommand }, { id, history }) =>
  runCommand(undoAdvance, { id, undoOf: history.at(-1).clientId });

async function addDecaf({ addProduct, addOpeningBatch }) {
  const decaf = await addProduct({ name: "Decaf", unitPrice: "14" });
  return { decaf, decafBatch: await addOpeningBatch("5", 19, decaf) };
}

test("a short order keeps its lines and total, and its net total is what was sent", async () => {
  const { order, packBags } = await createScenario();
  const [{ lines, total, netTotal }] = await packBags(3, FOLLOW);
  assert.deepEqual([lines, total, netTotal], [order.lines, "140.00", "90.00"]);
});

test("only what was packed leaves the shelf", async () => {
  const { packBags, batch, getShelfKg, records } = await createScenario();
  await packBags(3, FOLLOW);
  assert.equal(getShelfKg(batch), "7.250");
  assert.equal(findShelfDifference(records), false);
});

test("the rest follows as a confirmed order at the same prices", async () => {
  const { order, packBags } = await createScenario({ poNumber: "PO-7" });
  const [, followUp] = await packBags(3, FOLLOW);
  const { status, followsOrderId, poNumber, lines } = followUp;
  assert.deepEqual(
    [status, followsOrderId, poNumber],
    ["confirmed", order.id, "PO-7"],
  );
  assert.deepEqual(
    lines.map(({ qty, unitPrice, grind }) => [qty, unitPrice, grind]),
    [[5, "10.00", "Filter"]],
  );
});

test("a dropped rest makes no order", async () => {
  const { packBags, records } = await createScenario();
  await packBags(3, { remainder: "drop" });
  assert.equal(records.list("orders").length, 1);
});

test("a substitute leaves its own shelf, at the customer's price", async () => {
  const scenario = await createScenario();
  const { decaf, decafBatch } = await addDecaf(scenario);
  const substitute = { productId: decaf.id };
  const [{ netTotal }] = await scenario.packBags(3, { substitute });
  assert.deepEqual(
    [netTotal, scenario.getShelfKg(decafBatch)],
    ["160.00", "3.750"],
  );
});

test("a substitute in a paid order keeps the price that was paid", async () => {
  const scenario = await createScenario({ isPaid: true });
  const substitute = { productId: (await addDecaf(scenario)).decaf.id };
  const [{ netTotal }] = await scenario.packBags(3, { substitute });
  assert.equal(netTotal, "140.00");
});

test("the slip says what was packed and what is to follow", async () => {
  const { packBags, records } = await createScenario();
  const [packed] = await packBags(3, FOLLOW);
  const [{ quantity, product }] = getPackingSlipContent(records, packed, {
    timeZone: "UTC",
  }).lines;
  assert.deepEqual([quantity, product.split("\n")[1]], ["3", "5 to follow"]);
});

test("two people who pack alike make one follow-up, with the id that both devices show", async () => {
  const { order, packBags, createCopy, records } = await createScenario();
  const packed = [{ lineId: order.lines[0].id, qty: 3 }];
  const input = { id: order.id, packed, ...FOLLOW };
  const { orders } = await createCopy().runCommand(advanceOrder, input);
  await packBags(3, FOLLOW);
  await packBags(3, FOLLOW);
  assert.deepEqual(
    records.list("orders").map(({ id, fulfillment }) => [id, fulfillment]),
    [
      [order.id, "packed"],
      [orders[1].id, "unfulfilled"],
    ],
  );
});

test("packing short after a teammate packed in full is refused", async () => {
  const { packBags } = await createOrderScenario("packed");
  await assert.rejects(packBags(3, FOLLOW), { code: "packed_differently" });
});

test("packing in full after a teammate packed short is refused", async () => {
  const { order, packBags, runCommand } = await createScenario();
  await packBags(3, FOLLOW);
  await assert.rejects(
    runCommand(advanceOrder, { id: order.id, from: "picking" }),
    { code: "packed_differently" },
  );
});

test("Undo returns the stock and the net total, and cancels the follow-up", async () => {
  const scenario = await createScenario();
  const { decaf, decafBatch } = await addDecaf(scenario);
  const [first, second] = scenario.order.lines;
  const { orders } = await scenario.runCommand(advanceOrder, {
    id: scenario.order.id,
    packed: [
      { lineId: first.id, qty: 3, substitute: { productId: decaf.id } },
      { lineId: second.id, qty: 1, ...FOLLOW },
    ],
  });
  await undoPacking(scenario, orders[0]);
  const [order, followUp] = orders.map(scenario.getOrder);
  assert.deepEqual([order.netTotal, followUp.status], ["140.00", "cancelled"]);
  assert.deepEqual([scenario.batch, decafBatch].map(scenario.getShelfKg), [
    "10.000",
    "5.000",
  ]);
});

test("packing again after Undo owes the new rest alone", async () => {
  const scenario = await createScenario();
  await undoPacking(scenario, (await scenario.packBags(3, FOLLOW))[0]);
  await scenario.packBags(6, FOLLOW);
  assert.deepEqual(scenario.listConfirmedOrders().map(listQuantities), [
    [8, 2],
    [2],
  ]);
});

test("Undo is refused once the follow-up is packed", async () => {
  const scenario = await createScenario();
  const [packed, { id }] = await scenario.packBags(3, FOLLOW);
  await scenario.runCommand(advanceOrder, { id });
  await scenario.runCommand(advanceOrder, { id });
  await assert.rejects(undoPacking(scenario, packed), /The rest .* SO-1002/);
});

test("changing a short order cancels its follow-up", async () => {
  const { order, packBags, revise, listConfirmedOrders } =
    await createScenario();
  await packBags(3, FOLLOW);
  await revise(order, [10, 2]);
  assert.deepEqual(listConfirmedOrders().map(listQuantities), [[10, 2]]);
});

test("a change is refused while the follow-up of a cancelled follow-up is packed", async () => {
  const { order, packBags, revise, runCommand } = await createScenario();
  const [, first] = await packBags(3, FOLLOW);
  await runCommand(advanceOrder, { id: first.id });
  const packed = [{ lineId: first.lines[0].id, qty: 2, ...FOLLOW }];
  const { orders } = await runCommand(advanceOrder, { id: first.id, packed });
  await runCommand(advanceOrder, { id: orders[1].id });
  await runCommand(advanceOrder, { id: orders[1].id });
  await runCommand(cancelOrder, { id: first.id });
  await assert.rejects(revise(order, [9, 2]), /The rest .* SO-1003/);
});

test("cancelling a short order cancels its follow-up", async () => {
  const { order, packBags, runCommand, listConfirmedOrders } =
    await createScenario();
  await packBags(3, FOLLOW);
  await runCommand(cancelOrder, { id: order.id });
  assert.deepEqual(listConfirmedOrders(), []);
});

test("a change that waits for a follow-up is cancelled with it", async () => {
  const scenario = await createScenario();
  const [packed, followUp] = await scenario.packBags(3, FOLLOW);
  const draft = await scenario.revise(followUp, [9], { role: "warehouse" });
  await undoPacking(scenario, packed);
  assert.equal(scenario.getOrder(draft).status, "cancelled");
});

test("a follow-up takes its order's new address, and keeps a PO number of its own", async () => {
  const { packBags, runCommand, getOrder } = await createScenario();
  const [packed, followUp] = await packBags(3, FOLLOW);
  const editOrder = ({ id, version }, fields) =>
    runCommand(updateOrder, { id, baseVersion: version, ...fields });
  await editOrder(followUp, { poNumber: "REST-1" });
  await editOrder(packed, { poNumber: "PO-7", shipToAddress: "2 Quay Road" });
  const { poNumber, shipToAddress } = getOrder(followUp);
  assert.deepEqual([poNumber, shipToAddress], ["REST-1", "2 Quay Road"]);
});

test("a follow-up is not the order to repeat", async () => {
  const { order, packBags, records } = await createScenario();
  await packBags(3, FOLLOW);
  assert.equal(findLastConfirmedOrder(records, order.customerId).id, order.id);
});

for (const [name, getPacked, fields, expectedError] of [
  ["more than was ordered", ([line]) => [[line, 9]], FOLLOW, /Only 8 were/],
  ["no remainder", ([line]) => [[line, 3]], {}, /happens to the rest/],
  ["nothing", (ids) => ids.map((id) => [id, 0]), FOLLOW, /Nothing is packed/],
  ["a line twice", ([id]) => [3, 4].map((qty) => [id, qty]), FOLLOW, /twice/],
  ["an unknown line", () => [[crypto.randomUUID(), 1]], FOLLOW, /no such/],
]) {
  test(`packing ${name} is refused`, async () => {
    const { order, runCommand } = await createScenario();
    const packed = getPacked(order.lines.map(({ id }) => id)).map(
      ([lineId, qty]) => ({ lineId, qty }),
    );
    await assert.rejects(
      runCommand(advanceOrder, { id: order.id, packed, ...fields }),
      expectedError,
    );
  });
}

test("a discounted order that is sent in parts adds up to its quantity and its cents", async () => {
  const { bag, addConfirmedOrder, runCommand } = await createScenario();
  const { drawInteger } = createRandom(21);
  for (let round = 0; round < 40; round++) {
    const [qty, priceCents] = [drawInteger(2, 30), drawInteger(1, 5000)];
    const discountCents = drawInteger(0, qty * priceCents);
    const line = {
      productId: bag.id,
      qty,
      unitPrice: (priceCents / 100).toFixed(2),
      discountAmount: (discountCents / 100).toFixed(2),
    };
    const sent = { qty: 0, cents: 0 };
    let order = await addConfirmedOrder({ lines: [line] });
    while (order) {
      const [{ id: lineId, qty: owedQty }] = order.lines;
      const packed = [{ lineId, qty: drawInteger(1, owedQty) }];
      await runCommand(advanceOrder, { id: order.id });
      const input = { id: order.id, packed, ...FOLLOW };
      const { orders } = await runCommand(advanceOrder, input);
      const [sentLine] = listSentLines(orders[0]);
      sent.qty += sentLine.qty;
      sent.cents += Number(sentLine.netAmount.replace(".", ""));
      order = orders[1];
    }
    assert.deepEqual(sent, { qty, cents: qty * priceCents - discountCents });
  }
});

test("in a currency without cents, a discount is shared in whole units", async () => {
  const roastery = createMemoryRoastery({ currency: "JPY" });
  const { id: productId } = await roastery.addProduct();
  const { id, lines } = await roastery.addConfirmedOrder({
    lines: [{ productId, qty: 2, unitPrice: "1000", discountAmount: "101" }],
    fulfillment: "picking",
  });
  const packed = [{ lineId: lines[0].id, qty: 1, ...FOLLOW }];
  const { orders } = await roastery.runCommand(advanceOrder, { id, packed });
  assert.deepEqual(
    orders.map(({ netTotal }) => netTotal),
    ["949.00", "950.00"],
  );
});

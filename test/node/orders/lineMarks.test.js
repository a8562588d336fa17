import assert from "node:assert/strict";
import { test } from "node:test";
import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { findDeliveryCharge } from "@drumside/domain/orders/deliveryCharge.js";
import {
  buildRepeatFields,
  findLastConfirmedOrder,
} from "@drumside/domain/orders/repeatOrder.js";
import { setDeliveryCharge } from "@drumside/domain/orders/setDeliveryCharge.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

/** A roastery that charges 6.00 on orders under 50.00, and sells a bag at 12.50. */
async function createScenario() {
  const roastery = createMemoryRoastery();
  const { records, runCommand } = roastery;
  await runCommand(setDeliveryCharge, { amount: 6, minimumTotal: 50 });
  const { id: productId } = await roastery.addProduct();
  const { id: customerId } = await roastery.addCustomer();
  const getSettings = () => records.get("roasteries", roastery.id);
  const createLine = (qty, fields) => ({
    productId,
    qty,
    unitPrice: "12.50",
    ...fields,
  });
  const addOrder = (...lines) =>
    roastery.addDraft({
      customerId,
      lines,
      isConfirmed: true,
      hasFinalLines: true,
    });
  return {
    ...roastery,
    customerId,
    getSettings,
    createLine,
    addOrder,
    findCharge: (...lines) =>
      findDeliveryCharge(records, getSettings(), { customerId, lines }),
    async listRepeatedLines(...lines) {
      const calendar = { today: "2026-01-05", roastery: getSettings() };
      const order = await addOrder(...lines);
      return buildRepeatFields(records, order, calendar).lines.map(
        ({ qty, unitPrice }) => [qty, unitPrice],
      );
    },
  };
}

test("an order can be saved and confirmed at once", async () => {
  const { addOrder, createLine } = await createScenario();
  assert.equal((await addOrder(createLine(1))).status, "confirmed");
});

test("an order without lines cannot be confirmed at once", async () => {
  const { addOrder } = await createScenario();
  await assert.rejects(addOrder(), /at least one line/);
});

for (const [name, fields] of [
  ["a sample", { mark: "sample", unitPrice: "0" }],
  ["a line for this time only", { mark: "once" }],
  ["an unmarked free line", { unitPrice: "0" }],
]) {
  test(`${name} is not repeated`, async () => {
    const { listRepeatedLines, createLine } = await createScenario();
    assert.deepEqual(
      await listRepeatedLines(createLine(4), createLine(1, fields)),
      [[4, "12.50"]],
    );
  });
}

test("an order of samples alone is not the one to repeat", async () => {
  const { addOrder, createLine, records, customerId } = await createScenario();
  const { id } = await addOrder(createLine(4));
  await addOrder(createLine(1, { mark: "sample" }));
  assert.equal(findLastConfirmedOrder(records, customerId).id, id);
});

test("a repeat gets the delivery charge of today's rule, once", async () => {
  const { listRepeatedLines, createLine, findCharge } = await createScenario();
  const oldCharge = { ...findCharge(createLine(1)), unitPrice: "4" };
  assert.deepEqual(await listRepeatedLines(createLine(1), oldCharge), [
    [1, "12.50"],
    [1, "6.00"],
  ]);
});

test("the charge applies under the minimum, after discounts", async () => {
  const { findCharge, createLine } = await createScenario();
  const discounted = createLine(4, { discountAmount: "0.01" });
  assert.equal(findCharge(createLine(4)), null);
  assert.equal(findCharge(discounted).unitPrice, "6.00");
});

for (const [title, fields, expectedTotal] of [
  ["a new order gets the charge by default", {}, "18.50"],
  [
    "an order with final lines gets no charge",
    { hasFinalLines: true },
    "12.50",
  ],
  ["an order that is already paid gets no charge", { isPaid: true }, "12.50"],
]) {
  test(title, async () => {
    const { addDraft, createLine } = await createScenario();
    const { total } = await addDraft({ lines: [createLine(1)], ...fields });
    assert.equal(total, expectedTotal);
  });
}

test("samples alone are delivered free", async () => {
  const { findCharge, createLine } = await createScenario();
  assert.equal(findCharge(createLine(1, { mark: "sample" })), null);
});

test("a customer's price of 0 exempts them from the charge", async () => {
  const { findCharge, createLine, runCommand, customerId, getSettings } =
    await createScenario();
  const { productId } = getSettings().deliveryCharge;
  await runCommand(setCustomerPrice, { customerId, productId, unitPrice: 0 });
  assert.equal(findCharge(createLine(1)), null);
});

test("switching the charge off and on again keeps one product", async () => {
  const { findCharge, createLine, runCommand } = await createScenario();
  const charge = findCharge(createLine(1));
  await runCommand(setDeliveryCharge, { amount: 0, minimumTotal: 50 });
  assert.equal(findCharge(createLine(1)), null);
  await runCommand(setDeliveryCharge, { amount: 7, minimumTotal: 50 });
  assert.deepEqual(findCharge(createLine(1)), { ...charge, unitPrice: "7.00" });
});

test("only an admin sets the charge", async () => {
  const { runCommand, admin } = await createScenario();
  const sales = { ...admin, role: "sales" };
  await assert.rejects(
    runCommand(setDeliveryCharge, { amount: 1, minimumTotal: 1 }, sales),
    { code: "forbidden" },
  );
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { reviseConfirmedOrder } from "@drumside/domain/orders/reviseCommand.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import {
  createOrderScenario,
  listQuantities,
} from "../../support/orderScenario.js";
import { getMarchTime } from "../../support/roastingScenario.js";

/** A teammate changes the kilos first. `shown` is the late device's own version. */
async function createOvertakenScenario() {
  const scenario = await createOrderScenario("picking");
  const { order, revise } = scenario;
  const lines = order.lines.with(0, { ...order.lines[0], qty: 10 });
  const input = { id: order.id, lines };
  const device = scenario.createCopy();
  const shown = await device.saveRecord(reviseConfirmedOrder, input);
  await revise(order, [8, 3]);
  await scenario.runCommand(reviseConfirmedOrder, input);
  return { ...scenario, shown };
}

test("two changes to different lines both hold", async () => {
  const { listConfirmedOrders } = await createOvertakenScenario();
  assert.deepEqual(
    listConfirmedOrders().map((order) => [order.number, listQuantities(order)]),
    [["SO-1001-3", [10, 3]]],
  );
});

test("a second offline change still keeps the teammate's", async () => {
  const { shown, revise } = await createOvertakenScenario();
  assert.deepEqual(listQuantities(await revise(shown, [12, 2])), [12, 3]);
});

test("packing a version that lacks a teammate's change is refused", async () => {
  const { shown, runCommand } = await createOvertakenScenario();
  await assert.rejects(
    runCommand(advanceOrder, { id: shown.id, from: "picking" }),
    { code: "order_replaced" },
  );
});

test("the same change by two people is made once", async () => {
  const { order, revise, records } = await createOrderScenario();
  const first = await revise(order, [10, 2]);
  assert.deepEqual(await revise(order, [10, 2]), first);
  assert.equal(records.list("orders").length, 2);
});

test("two quantities for one line are a conflict", async () => {
  const { order, revise } = await createOrderScenario();
  await revise(order, [10, 2]);
  await assert.rejects(revise(order, [12, 2]), /same lines.* SO-1001-2/);
});

test("a late change keeps a teammate's later due date", async () => {
  const { order, revise, runCommand } = await createOrderScenario();
  await runCommand(updateOrder, {
    id: order.id,
    baseVersion: order.version,
    dueDate: "2025-03-28",
    at: getMarchTime(22),
  });
  const fields = { dueDate: "2025-03-25", at: getMarchTime(21) };
  assert.equal((await revise(order, [10, 2], fields)).dueDate, "2025-03-28");
});

test("a note that syncs after a change reaches the current version", async () => {
  const { order, revise, runCommand, getOrder } = await createOrderScenario();
  const next = await revise(order, [10, 2]);
  const baseVersion = order.version;
  await runCommand(updateOrder, { id: order.id, baseVersion, note: "Ring" });
  assert.equal(getOrder(next).note, "Ring");
});

test("a change that syncs after the packing reopens it", async () => {
  const { order, revise, runCommand, batch, getShelfKg } =
    await createOrderScenario("picking");
  await runCommand(advanceOrder, { id: order.id, at: getMarchTime(22) });
  const next = await revise(order, [10, 2], { at: getMarchTime(21) });
  assert.deepEqual(
    [next.fulfillment, getShelfKg(batch)],
    ["picking", "10.000"],
  );
});

test("a change that syncs after the shipment is refused", async () => {
  const { order, revise } = await createOrderScenario("shipped");
  await assert.rejects(revise(order, [10, 2]), /SO-1001: it has shipped/);
});

test("a change that syncs after the cancellation is refused", async () => {
  const { order, revise, runCommand } = await createOrderScenario();
  await runCommand(cancelOrder, { id: order.id });
  await assert.rejects(revise(order, [10, 2]), /SO-1001: it was cancelled/);
});

for (const [name, command] of [
  ["shipment", advanceOrder],
  ["cancellation", cancelOrder],
]) {
  test(`a ${name} that syncs after a change is refused`, async () => {
    const { order, revise, runCommand } = await createOrderScenario("packed");
    await revise(order, [10, 2]);
    await assert.rejects(
      runCommand(command, { id: order.id, from: "packed" }),
      {
        code: "order_replaced",
      },
    );
  });
}

const listPermutations = (items) =>
  items.length === 0
    ? [[]]
    : items.flatMap((item, index) =>
        listPermutations(items.toSpliced(index, 1)).map((rest) => [
          item,
          ...rest,
        ]),
      );

/** Five people's changes to one order that is being picked, none aware of another. */
function listRivalChanges({ id, lines }) {
  const revise = (index, qty) => ({
    command: reviseConfirmedOrder,
    fields: { id, lines: lines.with(index, { ...lines[index], qty }) },
  });
  const packed = [{ lineId: lines[0].id, qty: 3 }];
  return {
    moreBags: revise(0, 10),
    moreKilos: revise(1, 3),
    pack: {
      command: advanceOrder,
      fields: { id, packed, remainder: "follow" },
    },
    ship: { command: advanceOrder, fields: { id, from: "packed" } },
    cancel: { command: cancelOrder, fields: { id, from: "picking" } },
  };
}

test("in any order of arrival, the orders and the shelf show exactly the accepted changes", async () => {
  const { order, batch, createCopy } = await createOrderScenario("picking");
  const changes = listRivalChanges(order);
  for (const names of listPermutations(Object.keys(changes))) {
    const { runChanges, records } = createCopy();
    const responses = await runChanges(names.map((name) => changes[name]));
    const isAccepted = (name) => responses[names.indexOf(name)].status === 200;
    const isChanged = isAccepted("moreBags") || isAccepted("moreKilos");
    const isPacked = isAccepted("pack") && !isChanged;
    const changedOrder = [
      isAccepted("moreBags") ? 10 : 8,
      isAccepted("moreKilos") ? 3 : 2,
    ];
    const openOrders = isPacked ? [[8, 2], [5]] : [changedOrder];

    const confirmed = records
      .list("orders")
      .filter(({ status }) => status === "confirmed");
    assert.deepEqual(
      [
        names,
        confirmed.map(listQuantities),
        records.get("roastedStock", batch.id).onHandKg,
      ],
      [
        names,
        isAccepted("cancel") ? [] : openOrders,
        isPacked ? "7.250" : "10.000",
      ],
    );
  }
});

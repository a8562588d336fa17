import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  advanceOrder,
  undoAdvance,
} from "@drumside/domain/orders/fulfillmentCommands.js";
import { correctShelfChange } from "@drumside/domain/shelf/correctShelfChange.js";
import { writeOffBatch } from "@drumside/domain/shelf/shelfCommands.js";
import { act } from "@testing-library/react-native";
import {
  expectFieldText,
  fillField,
  findButton,
  pressButton,
} from "../support/actions.js";
import { setUpCoffee } from "../support/roastingRecords.js";
import { testScreen } from "../support/screenTests.js";

/** Opens an order of 5 kg offline. B-0001 and the newer B-0002 each had 8 kg. */
async function openOrderOffline(phone, fulfillment) {
  const coffee = await setUpCoffee(phone.roastery);
  await coffee.addBatch("8", 3);
  const newerBatch = await coffee.addBatch("8", 1);
  const { id } = await coffee.addOrder(fulfillment);
  await phone.openWorkspace();
  await phone.openLink(`drumside://app/orders/${id}`);
  await phone.setOnline(false);
  const runCommand = (command, fields) =>
    act(() => phone.roastery.runCommand(command, { id, ...fields }));
  const undoPacking = () =>
    runCommand(undoAdvance, {
      undoOf: phone.roastery.records.get("orders", id).history.at(-1).clientId,
    });
  return { id, batchId: newerBatch.id, runCommand, undoPacking };
}

async function stateNewerBatch() {
  await pressButton("Choose a batch");
  await pressButton(/^B-0002/);
  await fillField("From B-0002", "2");
}

async function openSyncStatus(phone) {
  await phone.setOnline(true);
  await phone.openLink("drumside://app/sync");
  await findButton("Discard");
}

async function resendWithWeight(submitLabel) {
  await pressButton("Edit");
  await expectFieldText("From B-0002", "2");
  await fillField("From B-0002", "3");
  await pressButton(submitLabel);
}

const expectStatedWeight = (phone, { id, batchId }) =>
  phone.expectStoredRecord("orders", id, {
    allocations: [{ batchId, kg: "3.000", isStated: true }, { kg: "2.000" }],
  });

testScreen(
  "SyncStatus",
  "corrects a packing that lost to a teammate's",
  async (phone) => {
    const order = await openOrderOffline(phone, "picking");
    await pressButton("Pack from other batches");
    await stateNewerBatch();
    await pressButton("Mark as packed");
    const [{ id: lineId }] = phone.roastery.records.get(
      "orders",
      order.id,
    ).lines;
    await order.runCommand(advanceOrder, {
      packed: [{ lineId, qty: 4 }],
      remainder: "drop",
    });
    await openSyncStatus(phone);
    await order.undoPacking();
    await resendWithWeight("Mark as packed");
    await expectStatedWeight(phone, order);
  },
);

testScreen(
  "SyncStatus",
  "states the batches of an order that was packed again",
  async (phone) => {
    const order = await openOrderOffline(phone, "packed");
    await pressButton("Choose batches of Guji Natural");
    await stateNewerBatch();
    await pressButton("Save batches");
    await order.undoPacking();
    await order.runCommand(advanceOrder);
    await openSyncStatus(phone);
    await resendWithWeight("Save batches");
    await expectStatedWeight(phone, order);
  },
);

testScreen(
  "SyncStatus",
  "resends a refused correction of a write-off",
  async (phone) => {
    const { id } = await (await setUpCoffee(phone.roastery)).addBatch("8", 1);
    await phone.roastery.runCommand(writeOffBatch, { id, kg: "3" });
    await phone.openWorkspace();
    await phone.openLink(`drumside://app/batches/${id}?mode=edit`);
    await phone.setOnline(false);
    await pressButton(/^Written off/);
    await fillField("Weight written off", "0.3");
    await pressButton("Save correction");
    const refusal = new Refusal("not_found", "It could not be found");
    jest.spyOn(correctShelfChange, "apply").mockImplementation(() => {
      throw refusal;
    });
    await openSyncStatus(phone);
    correctShelfChange.apply.mockRestore();
    await pressButton("Edit");
    await expectFieldText("Weight written off", "0.3");
    await fillField("Weight written off", "0.5");
    await pressButton("Save correction");
    await phone.expectStoredRecord("roastedStock", id, { onHandKg: "7.500" });
  },
);

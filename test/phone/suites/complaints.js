import { logInteraction } from "@drumside/domain/customers/logInteraction.js";
import { screen } from "@testing-library/react-native";
import {
  expectText,
  fillField,
  findButton,
  pressButton,
} from "../support/actions.js";
import { getPastTime } from "../support/orderActions.js";
import { setUpCoffee } from "../support/roastingRecords.js";
import { testScreen } from "../support/screenTests.js";

async function addPackedBatch({ roastery }, daysAgo = 0) {
  const coffee = await setUpCoffee(roastery);
  const at = getPastTime(daysAgo);
  const batch = await coffee.addRoast({ at, roastedKg: daysAgo ? "5" : "8.5" });
  const { customerId } = await coffee.addOrder("packed", { at });
  return { batchId: batch.id, customerId };
}

async function saveComplaint() {
  await pressButton("Log a complaint");
  await fillField("Note", "Tastes flat");
  await pressButton("Save complaint");
}

testScreen(
  "CustomerDetail",
  "logs a complaint and holds its batch offline",
  async (phone) => {
    const { batchId, customerId } = await addPackedBatch(phone);
    await phone.openScreen({ customerId });
    await phone.setOnline(false);
    await pressButton(/^A complaint about coffee/);
    await pressButton(/^B-0001/);
    await saveComplaint();
    await pressButton("Put on hold");
    await phone.setOnline(true);
    await phone.expectStoredRecords("interactions", [
      { batchId, customerId, note: "Tastes flat" },
    ]);
    await phone.expectStoredRecord("roastedStock", batchId, { isHeld: true });
  },
);

testScreen(
  "BatchDetail",
  "shows a complaint of its only customer",
  async (phone) => {
    const { batchId } = await addPackedBatch(phone);
    await phone.openScreen({ batchId, mode: "edit" });
    await saveComplaint();
    expect(await findButton("Tastes flat")).toHaveTextContent(/Harbour Deli/);
  },
);

testScreen(
  "BatchDetail",
  "asks who complained if it cannot know",
  async (phone) => {
    const batch = await (await setUpCoffee(phone.roastery)).addRoast();
    await phone.openScreen({ batchId: batch.id, mode: "edit" });
    await saveComplaint();
    expect(await screen.findByRole("alert")).toHaveTextContent(
      /Choose a customer/,
    );
  },
);

testScreen(
  "CustomerDetail",
  "opens the pruned batch of a complaint",
  async (phone) => {
    const fields = await addPackedBatch(phone, 200);
    await phone.roastery.runCommand(logInteraction, {
      ...fields,
      type: "call",
      note: "Tastes flat",
      occurredAt: getPastTime(0),
    });
    await phone.openScreen({ customerId: fields.customerId });
    await pressButton(/^B-0001/);
    await expectText("Complaints");
  },
);

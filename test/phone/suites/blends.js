import { writeOffBatch } from "@drumside/domain/shelf/shelfCommands.js";
import { screen, waitFor } from "@testing-library/react-native";
import { setUpBlend } from "../../support/blendScenario.js";
import {
  expectFieldText,
  expectText,
  fillField,
  findButton,
  findHeading,
  pressButton,
  pressRadio,
  queryButton,
} from "../support/actions.js";
import { getPastTime } from "../support/orderActions.js";
import { setUpCoffee } from "../support/roastingRecords.js";
import { testScreen } from "../support/screenTests.js";

/** B-0001 is 42 kg of Brazil, and B-0002 is 26 kg of Guji. */
async function addRoasts({ roastery }, daysAgo = 0) {
  const blend = await setUpBlend(roastery);
  const at = getPastTime(daysAgo);
  return {
    ...blend,
    brazilBatch: await blend.brazil.addRoast("50", "42", { at }),
    gujiBatch: await blend.guji.addRoast("30", "26", { at }),
  };
}

/** B-0003 is mixed from 39 kg of the Brazil and all of the Guji. */
async function addMixedBatch(phone, daysAgo = 0) {
  const roasts = await addRoasts(phone, daysAgo);
  const parts = [
    [roasts.brazilBatch, 39],
    [roasts.gujiBatch, 26],
  ];
  return {
    ...roasts,
    mixed: await roasts.mixBatches(parts, { at: getPastTime(daysAgo) }),
  };
}

const listShelfKg = ({ roastery }) =>
  Object.fromEntries(
    roastery.records
      .list("roastedStock")
      .map(({ number, onHandKg }) => [number, Number(onHandKg)]),
  );

const expectShelfKg = (phone, expected) =>
  waitFor(() => expect(listShelfKg(phone)).toEqual(expected));

testScreen("CoffeeEditor", "makes a coffee of other coffees", async (phone) => {
  const { productId: componentId } = await setUpCoffee(phone.roastery);
  const { productId } = await setUpCoffee(phone.roastery, { name: "House" });
  await phone.openScreen({ productId });
  await pressRadio("Other coffees");
  await pressButton("Add a coffee");
  await pressButton(/^Guji Natural/);
  await fillField("Parts", "60");
  await pressButton("Save");
  await phone.expectStoredRecord("products", productId, {
    recipe: [],
    blendOf: [{ coffeeId: componentId, parts: "60" }],
  });
});

testScreen("RoastDay", "shows what a blend adds to the plan", async (phone) => {
  const { house, orderCoffee } = await setUpBlend(phone.roastery);
  await orderCoffee(house, 60);
  await phone.openScreen();
  expect(await screen.findByLabelText("Brazil")).toHaveTextContent(
    /For House36\skg/,
  );
});

testScreen("RoastDay", "mixes the proposed batches offline", async (phone) => {
  const { house, orderCoffee } = await addRoasts(phone);
  await orderCoffee(house, 60);
  await phone.openScreen({ section: "roasts" });
  await phone.setOnline(false);
  await pressButton("Mix House");
  await pressButton("Confirm the mix");
  await phone.setOnline(true);
  await expectShelfKg(phone, { "B-0001": 6, "B-0002": 2, "B-0003": 60 });
});

async function startMixFromShelf(phone) {
  const roasts = await addRoasts(phone);
  await phone.openScreen({ section: "shelf" });
  await pressButton("Mix a blend");
  await fillField("Weight to mix", "10");
  return roasts;
}

testScreen("RoastDay", "proposes batches for a typed weight", async (phone) => {
  await startMixFromShelf(phone);
  await fillField("Weight to mix", "20");
  await expectFieldText("B-0002, Guji", "8");
});

testScreen("RoastDay", "asks about a mix off its recipe", async (phone) => {
  await startMixFromShelf(phone);
  await fillField("B-0002, Guji", "14");
  await pressButton("Confirm the mix");
  await expectText(/Guji: 70%, not 40%/);
});

testScreen(
  "RoastDay",
  "corrects a mix that the server refused",
  async (phone) => {
    const { gujiBatch } = await startMixFromShelf(phone);
    await phone.setOnline(false);
    await phone.roastery.runCommand(writeOffBatch, {
      id: gujiBatch.id,
      kg: "22.1",
    });
    await pressButton("Confirm the mix");
    await phone.setOnline(true);
    await phone.openLink("drumside://app/sync");
    await pressButton(/^Edit/);
    await fillField("B-0002, Guji", "3.9");
    await pressButton("Confirm the mix");
    await expectShelfKg(phone, { "B-0001": 36, "B-0002": 0, "B-0003": 9.9 });
  },
);

testScreen("RoastDay", "offers no mix without a blend", async (phone) => {
  await setUpCoffee(phone.roastery);
  await phone.openScreen({ section: "shelf" });
  await findButton("Add roasted coffee");
  expect(queryButton("Mix a blend")).toBeNull();
});

testScreen(
  "BatchDetail",
  "corrects a blend with a pruned part",
  async (phone) => {
    const { mixed } = await addMixedBatch(phone, 200);
    await phone.openScreen({ batchId: mixed.id, mode: "edit" });
    await pressButton("Correct");
    await fillField("B-0001, Brazil", "40");
    await pressButton("Save correction");
    await expectShelfKg(phone, { "B-0001": 2, "B-0002": 0, "B-0003": 66 });
  },
);

testScreen("BatchDetail", "names the lot of a pruned part", async (phone) => {
  const { mixed } = await addMixedBatch(phone, 200);
  await phone.openScreen({ batchId: mixed.id });
  expect(await findButton(/^GUJI-LOT/)).toHaveTextContent(/26\skg/);
});

testScreen(
  "BatchTrace",
  "follows a part to its blend's customers offline",
  async (phone) => {
    const { house, gujiBatch, orderCoffee } = await addMixedBatch(phone);
    await orderCoffee(house, 5, { fulfillment: "packed" });
    await phone.openWorkspace();
    await phone.setOnline(false);
    await phone.openLink(`drumside://app/batches/${gujiBatch.id}/trace`);
    expect(await findHeading("Harbour Deli")).toBeVisible();
  },
);

testScreen("OrderTrace", "names the parts of a blend", async (phone) => {
  const { house, orderCoffee } = await addMixedBatch(phone);
  const order = await orderCoffee(house, 5, { fulfillment: "packed" });
  await phone.openScreen({ orderId: order.id });
  expect(await findButton(/^B-0002/)).toHaveTextContent(/GUJI-LOT2\skg/);
});

testScreen(
  "RoastDay",
  "asks whether an untraced order got the mix",
  async (phone) => {
    const { house, orderCoffee } = await addRoasts(phone, 2);
    await orderCoffee(house, 4, { fulfillment: "shipped" });
    await phone.openScreen({ section: "shelf" });
    await pressButton("Mix a blend");
    await fillField("Weight to mix", "10");
    await expectText(/^Did SO-1001 .* get coffee from this mix\?/);
    await pressRadio("Yes");
    await pressButton("Confirm the mix");
    await expectShelfKg(phone, { "B-0001": 36, "B-0002": 22, "B-0003": 6 });
  },
);

testScreen(
  "BatchDetail",
  "asks about a packing that synced after the mix",
  async (phone) => {
    const { house, gujiBatch, mixBatches, orderCoffee } = await addRoasts(
      phone,
      3,
    );
    const { id } = await mixBatches([[gujiBatch, 10]], {
      mixedAfter: getPastTime(2),
    });
    await orderCoffee(house, 4, { fulfillment: "shipped", at: getPastTime(1) });
    await phone.openScreen({ batchId: id, mode: "edit" });
    await pressButton("Yes");
    await expectShelfKg(phone, { "B-0001": 42, "B-0002": 16, "B-0003": 6 });
  },
);

testScreen(
  "BatchDetail",
  "holds the blends of an empty batch",
  async (phone) => {
    const { gujiBatch, mixed } = await addMixedBatch(phone);
    await phone.openScreen({ batchId: gujiBatch.id, mode: "edit" });
    await pressButton("Put on hold, with its blends");
    await phone.expectStoredRecord("roastedStock", mixed.id, { isHeld: true });
  },
);

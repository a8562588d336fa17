import { randomUUID } from "node:crypto";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import { createProductionOrder } from "@drumside/domain/planning/productionOrder.js";
import { startRoast } from "@drumside/domain/planning/stateCommands.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import { act, screen } from "@testing-library/react-native";
import {
  expectText,
  fillField,
  pressButton,
  pressRadio,
} from "../support/actions.js";
import { getPastDate, setUpCoffee } from "../support/roastingRecords.js";
import { testScreen } from "../support/screenTests.js";

/** Plans 10 kg of green for 8.5 kg, and resolves to the coffee with `params` for its form. */
async function planRoast({ roastery }, daysAgo = 0) {
  const coffee = await setUpCoffee(roastery);
  const { id } = await roastery.saveRecord(createProductionOrder, {
    productId: coffee.productId,
    targetKg: "8.5",
    roastDate: getPastDate(daysAgo),
  });
  return { ...coffee, params: { productionOrderId: id } };
}

async function saveRoast(roastedKg = "8.5") {
  await fillField("Roasted out", roastedKg);
  await pressButton("Save roast");
}

testScreen("RoastEditor", "takes the green from its lot", async (phone) => {
  const { lot, params } = await planRoast(phone);
  await phone.openScreen(params);
  await fillField("Green in", "10.2");
  await saveRoast();
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "49.800" });
});

testScreen("RoastEditor", "saves no roast without a weight", async (phone) => {
  await phone.openScreen((await planRoast(phone)).params);
  await pressButton("Save roast");
  expect(await screen.findByRole("alert")).toHaveTextContent(/Roasted weight/);
  await phone.expectStoredRecords("roastedStock", []);
});

testScreen("RoastEditor", "asks about an unlikely loss", async (phone) => {
  await phone.openScreen((await planRoast(phone)).params);
  await saveRoast("0.85");
  await expectText(/is a loss of 91\.5%/);
  await pressButton("Check the weight");
  await saveRoast();
  await phone.expectStoredRecords("roastedStock", [{ roastedKg: "8.500" }]);
});

testScreen("RoastEditor", "plans a rejected load again", async (phone) => {
  await phone.openScreen((await planRoast(phone)).params);
  await pressRadio("Reject");
  await saveRoast("7");
  await phone.expectStoredRecords("productionOrders", [
    { state: "done" },
    { state: "planned" },
  ]);
});

testScreen("RoastEditor", "dates a roast by its start", async (phone) => {
  const { params } = await planRoast(phone);
  await phone.roastery.runCommand(startRoast, {
    id: params.productionOrderId,
    at: "2025-03-29T14:00:00Z",
  });
  await phone.openScreen(params);
  await saveRoast();
  await phone.expectStoredRecords("roastedStock", [
    { roastDate: "2025-03-29" },
  ]);
});

testScreen(
  "RoastEditor",
  "asks when yesterday's unstarted load was roasted",
  async (phone) => {
    const { addOrder, params } = await planRoast(phone, 1);
    await addOrder("shipped", { at: `${getPastDate(1)}T10:05:00.000Z` });
    await phone.openScreen(params);
    await saveRoast();
    await expectText("Choose the day");

    await pressRadio("Yesterday");
    await expectText(/^Did SO-1001 \(packed .*10:05\) get coffee from this/);
    await pressRadio("Yes");
    await pressButton("Save roast");

    await phone.expectStoredRecords("roastedStock", [
      { roastDate: getPastDate(1), onHandKg: "3.500" },
    ]);
  },
);

testScreen(
  "RoastEditor",
  "asks whether the green left before a count",
  async (phone) => {
    const { lot, params } = await planRoast(phone);
    await phone.roastery.runCommand(countStock, {
      lotId: lot.id,
      countedKg: "50",
    });
    await phone.openScreen(params);
    await saveRoast();
    await expectText("Choose an answer");

    await pressRadio("Yes");
    await pressButton("Save roast");

    await phone.expectStoredRecords("roastedStock", [{ greenKg: "10.000" }]);
    await phone.expectStoredRecord("lots", lot.id, { onHandKg: "50.000" });
  },
);

const takeGreen = ({ roastery }, lot) =>
  roastery.runCommand(adjustStock, {
    lotId: lot.id,
    deltaKg: "-52",
    reason: "loss",
  });

const CORRECTED_LOG = ["-52.000", "2.000", "-10.000"].map((deltaKg) => ({
  deltaKg,
}));

testScreen("RoastEditor", "offers to correct short books", async (phone) => {
  const { lot, params } = await planRoast(phone);
  await takeGreen(phone, lot);
  await phone.openScreen(params);
  await saveRoast();
  await pressButton("Correct and save");
  await phone.expectStoredRecords("adjustments", CORRECTED_LOG);
});

testScreen(
  "RoastEditor",
  "resends a roast that failed for lack of green",
  async (phone) => {
    const { lot, params } = await planRoast(phone);
    await phone.openScreen(params);
    await phone.setOnline(false);
    await saveRoast();
    await takeGreen(phone, lot);
    await phone.setOnline(true);
    await phone.openLink("drumside://app/roast-day?section=roasts");
    await pressButton("Edit");
    await pressButton(`Correct ${lot.code}`);
    await pressButton("Save roast");
    await phone.expectStoredRecords("adjustments", CORRECTED_LOG);
  },
);

testScreen("RoastEditor", "fills in an unplanned roast", async (phone) => {
  const { lot } = await setUpCoffee(phone.roastery);
  await phone.openScreen();
  await pressButton(/^Coffee:/);
  await pressButton(/^Guji Natural/);
  await saveRoast("12.7");
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "45.000" });
});

testScreen(
  "RoastEditor",
  "keeps a teammate's correction of another field",
  async (phone) => {
    const { lot, addRoast } = await setUpCoffee(phone.roastery);
    const batch = await addRoast();
    await phone.openScreen({ batchId: batch.id });
    await fillField("Roasted out", "9");
    await phone.roastery.runCommand(correctRoast, {
      id: batch.id,
      inputs: [{ lotId: lot.id, kg: "11" }],
    });
    await pressButton("Save roast");
    await phone.expectStoredRecords("roastedStock", [
      { greenKg: "11.000", roastedKg: "9.000" },
    ]);
  },
);

testScreen(
  "RoastEditor",
  "asks about a teammate's roast that arrives while it is open",
  async (phone) => {
    const { lot, productId, params } = await planRoast(phone);
    const load = phone.roastery.records.get(
      "productionOrders",
      params.productionOrderId,
    );
    await phone.roastery.runCommand(startRoast, { id: load.id });
    await phone.openScreen(params);
    await fillField("Roasted out", "8.5");
    await act(() =>
      phone.roastery.runCommand(
        completeRoast,
        {
          id: randomUUID(),
          productId,
          targetKg: load.targetKg,
          inputs: [{ lotId: lot.id, kg: "10" }],
          roastedKg: "8.55",
        },
        { ...phone.roastery.admin, id: randomUUID() },
      ),
    );
    await expectText(/B-0001, which may be this roast/);
    await pressButton("Save as another roast");
    await phone.expectStoredRecords("roastedStock", [
      { roastedKg: "8.550" },
      { roastedKg: "8.500" },
    ]);
  },
);

testScreen(
  "RoastEditor",
  "corrects a wrong answer about a count",
  async (phone) => {
    const { lot, addRoast } = await setUpCoffee(phone.roastery);
    const at = `${getPastDate(1)}T10:05:00.000Z`;
    await phone.roastery.runCommand(countStock, {
      lotId: lot.id,
      countedKg: "50",
      at,
    });
    const batch = await addRoast({
      roastDate: getPastDate(1),
      roastedAfter: at,
    });
    await phone.expectStoredRecord("lots", lot.id, { onHandKg: "40.000" });
    await phone.openScreen({ batchId: batch.id });
    await pressRadio("Yes");
    await pressButton("Save roast");
    await phone.expectStoredRecord("lots", lot.id, { onHandKg: "50.000" });
  },
);

testScreen(
  "RoastEditor",
  "corrects a wrong answer about an order",
  async (phone) => {
    const { addOrder, addRoast } = await setUpCoffee(phone.roastery);
    const { packedAt } = await addOrder("shipped", {
      at: `${getPastDate(1)}T10:05:00.000Z`,
    });
    const { id } = await addRoast({
      roastDate: getPastDate(1),
      roastedBefore: packedAt,
    });
    await phone.expectStoredRecord("roastedStock", id, { onHandKg: "3.500" });
    await phone.openScreen({ batchId: id });
    await pressRadio("No");
    await pressButton("Save roast");
    await phone.expectStoredRecord("roastedStock", id, { onHandKg: "8.500" });
  },
);

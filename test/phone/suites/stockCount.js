import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { act, screen } from "@testing-library/react-native";
import {
  expectText,
  fillField,
  findButton,
  pressButton,
  pressRadio,
} from "../support/actions.js";
import { scanCode, setCameraPermission } from "../support/camera.js";
import { testScreen } from "../support/screenTests.js";

async function scanNewLot(phone, fields) {
  setCameraPermission("granted");
  const lot = await phone.roastery.addLot({ onHandKg: "100", ...fields });
  await phone.openScreen();
  await scanCode(`rc:lot:${lot.code}`);
  return lot;
}

/** A teammate takes 1 kg, a second later. */
const takeSample = ({ roastery }, lot) =>
  act(async () => {
    await jest.advanceTimersByTimeAsync(1000);
    const fields = { lotId: lot.id, deltaKg: -1, reason: "sample" };
    await roastery.runCommand(adjustStock, fields);
    await jest.advanceTimersByTimeAsync(1000);
  });

async function saveCount() {
  await pressButton("Review 1 lot");
  await pressButton("Save count");
}

testScreen(
  "StockCount",
  "keeps what is taken after the typing",
  async (phone) => {
    const lot = await scanNewLot(phone);
    await fillField("Weight", "98");
    await takeSample(phone, lot);
    await pressButton("Next");
    expect(await findButton(lot.code)).toHaveTextContent(
      /2\skg short.*Ends at 97\skg/,
    );
    await saveCount();
    await phone.expectStoredRecord("lots", lot.id, { onHandKg: "97.000" });
  },
);

testScreen("StockCount", "takes a retyped weight as new", async (phone) => {
  const lot = await scanNewLot(phone);
  await fillField("Weight", "98");
  await pressButton("Next");
  await takeSample(phone, lot);
  await pressButton(lot.code);
  await fillField("Weight", "97");
  await pressButton("Done");
  await saveCount();
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "97.000" });
});

testScreen(
  "StockCount",
  "keeps the time of bags whose weight is fixed",
  async (phone) => {
    const lot = await scanNewLot(phone, { bagWeightKg: "6" });
    await pressRadio("Bags");
    await fillField("Bags", "2");
    await pressButton("Next");
    await takeSample(phone, lot);
    await pressButton(lot.code);
    await fillField("Bag weight", "60");
    await pressButton("Done");
    expect(await findButton(/Ends at 119\skg/)).toBeVisible();
  },
);

testScreen(
  "StockCountReview",
  "keeps a refused lot with its reason",
  async (phone) => {
    setCameraPermission("denied");
    const lot = await phone.roastery.addLot();
    await phone.openScreen();
    await pressButton("Count a lot");
    await pressButton("Choose a lot");
    await pressButton(lot.code);
    await fillField("Weight", "50000");
    await pressButton("Next");
    await saveCount();
    expect(await screen.findByText(/up to 10,000 kg/)).toBeVisible();
    expect(await findButton(lot.code)).toBeVisible();
  },
);

async function countAndLeave(phone) {
  const lot = await scanNewLot(phone);
  await fillField("Weight", "90");
  await pressButton("Next");
  await pressButton("Back");
  return lot;
}

testScreen("StockCount", "survives leaving and a relaunch", async (phone) => {
  const lot = await countAndLeave(phone);
  phone.relaunchApp();
  await findButton("Sync status: Live");
  await phone.openLink("drumside://app/stock-count");
  expect(await findButton(lot.code)).toHaveTextContent(/10\skg short/);
});

testScreen(
  "StockCount",
  "is named at sign-out while unsaved",
  async (phone) => {
    await countAndLeave(phone);
    await pressButton("More");
    await pressButton("Sign out");
    await expectText(/Your stock count is not saved/);
  },
);

import { screen } from "@testing-library/react-native";
import { fillField, findHeading, pressButton } from "../support/actions.js";
import { switchToPounds } from "../support/inventoryActions.js";
import { testScreen } from "../support/screenTests.js";

async function fillNewLot(phone, textsByLabel) {
  await phone.openScreen();
  const texts = { Code: "GUA-1", Origin: "Guatemala", ...textsByLabel };
  for (const [label, text] of Object.entries(texts)) {
    await fillField(label, text);
  }
}

testScreen(
  "LotEditor",
  "stores bags and a cost in pounds exactly",
  async (phone) => {
    switchToPounds(phone);
    await fillNewLot(phone, {
      Bags: "10",
      "Bag weight": "152.1",
      "Cost per lb": "4.50",
    });
    await pressButton("Save lot");
    await phone.expectStoredRecords("lots", [
      { onHandKg: "689.91399477", costPerKg: "9.9208017983194912" },
    ]);
  },
);

testScreen(
  "LotEditor",
  "leaves a weight that is shown rounded",
  async (phone) => {
    switchToPounds(phone);
    const { id } = await phone.roastery.addLot({ bagWeightKg: "69" });
    await phone.openScreen({ lotId: id });
    await fillField("Bag weight", "152.12");
    await fillField("Origin", "Peru");
    await pressButton("Save lot");
    await phone.expectStoredRecord("lots", id, {
      origin: "Peru",
      bagWeightKg: "69.000",
    });
  },
);

testScreen("LotEditor", "refuses 1O bags", async (phone) => {
  await fillNewLot(phone, { "Bag weight": "69", Bags: "1" });
  await fillField("Bags", "1O");
  await pressButton("Save lot");
  expect(await screen.findByText("Bags must be a number")).toBeVisible();
  expect(screen.getByLabelText("Opening stock")).toHaveDisplayValue("0");
});

testScreen("LotEditor", "keeps a typed stock beside bags", async (phone) => {
  await fillNewLot(phone, {
    Bags: "10",
    "Opening stock": "655",
    "Bag weight": "69",
  });
  await pressButton("Save lot");
  await phone.expectStoredRecords("lots", [{ onHandKg: "655.000" }]);
});

testScreen(
  "LotEditor",
  "saves an unlikely bag once confirmed",
  async (phone) => {
    await fillNewLot(phone, { Bags: "2", "Bag weight": "6900" });
    await pressButton("Save lot");
    expect(await screen.findByText(/^Fix this, or confirm/)).toBeVisible();
    await pressButton(/^Yes, 6,900\skg is right/);
    await pressButton("Save lot");
    await phone.expectStoredRecords("lots", [{ onHandKg: "13800.000" }]);
  },
);

testScreen("LotEditor", "asks before archiving stock", async (phone) => {
  const lot = await phone.roastery.addLot({ onHandKg: "60" });
  await phone.openScreen({ lotId: lot.id });
  await pressButton("Archive lot");
  expect(await findHeading(/still holds 60\skg/)).toBeVisible();
});

/** Two empty lots, of which a recipe names the second to follow the first. */
async function addFollowedLots({ roastery }) {
  const oldLot = await roastery.addLot({ onHandKg: "0" });
  const nextLot = await roastery.addLot({ onHandKg: "0" });
  await roastery.addCoffee([], {
    recipe: [{ lotId: oldLot.id, parts: 1, nextLotId: nextLot.id }],
  });
  return { oldLot, nextLot };
}

testScreen(
  "LotEditor",
  "archives a used-up lot that another follows",
  async (phone) => {
    const { oldLot } = await addFollowedLots(phone);
    await phone.openScreen({ lotId: oldLot.id });
    await pressButton("Archive lot");
    await phone.expectStoredRecord("lots", oldLot.id, { isArchived: true });
  },
);

testScreen(
  "LotEditor",
  "asks before archiving a following lot",
  async (phone) => {
    const { nextLot } = await addFollowedLots(phone);
    await phone.openScreen({ lotId: nextLot.id });
    await pressButton("Archive lot");
    expect(await findHeading("This lot is in use")).toBeVisible();
  },
);

testScreen("LotDetail", "corrects the opening stock", async (phone) => {
  const lot = await phone.roastery.addLot({ onHandKg: "69000" });
  await phone.openScreen({ lotId: lot.id });
  await pressButton("Correct opening stock");
  await fillField("Opening stock", "690");
  await pressButton("Save correction");
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "690.000" });
  expect(await screen.findByText(/^Was 69,000\skg/)).toBeVisible();
});

testScreen("Inventory", "counts a lot once it has arrived", async (phone) => {
  await phone.roastery.addLot({ onHandKg: "60" });
  const lot = await phone.roastery.addLot({
    onHandKg: "690",
    arrivedAt: "2099-02-03",
  });
  await phone.openScreen();
  expect(
    await screen.findByText(/^60\skg on hand\s690\skg expected/),
  ).toBeVisible();
  await pressButton(new RegExp(lot.code));
  await pressButton("Mark as arrived");
  await pressButton("Back");
  expect(await screen.findByText(/^750\skg on hand$/)).toBeVisible();
});

testScreen(
  "LotEditor",
  "stores an opening stock in pounds exactly",
  async (phone) => {
    switchToPounds(phone);
    await fillNewLot(phone, { "Opening stock": "100" });
    await pressButton("Save lot");
    await phone.expectStoredRecords("lots", [{ onHandKg: "45.359237" }]);
  },
);

testScreen(
  "NeedsALook",
  "asks whether an expected lot has arrived",
  async (phone) => {
    const lot = await phone.roastery.addLot({
      onHandKg: "690",
      arrivedAt: "2020-02-03",
      at: "2020-01-03T12:00:00Z",
    });
    await phone.openScreen();
    await pressButton(new RegExp(lot.code));
    await pressButton("Confirm arrival");
    await pressButton("Yes, it has arrived");
    await phone.expectStoredRecord("lots", lot.id, { isArrivalAssumed: false });
  },
);

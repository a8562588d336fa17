import { createAnalysis } from "@drumside/domain/quality/analysis.js";
import { createCupping } from "@drumside/domain/quality/cupping.js";
import { fireEvent, screen } from "@testing-library/react-native";
import { SCA_EIGHTS } from "../../support/cuppingScores.js";
import {
  fillField,
  findButton,
  findHeading,
  pressButton,
  pressRadio,
} from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

const LOT_CODE = "ETH-0142";

/** Adds a lot with one analysis and one cupping of 86, and resolves to the cupping. */
async function addQualityRecords({ addLot, saveRecord }) {
  const lot = await addLot({ code: LOT_CODE });
  const fields = { lotId: lot.id, date: "2026-11-03" };
  await saveRecord(createAnalysis, { ...fields, moisturePct: "10.8" });
  return saveRecord(createCupping, { ...fields, cupper: "Ada", ...SCA_EIGHTS });
}

testScreen("Quality", "filters the cuppings by lot", async (phone) => {
  await addQualityRecords(phone.roastery);
  const otherLot = await phone.roastery.addLot();
  await phone.openScreen();
  await findButton(LOT_CODE);
  await pressButton("Filter by lot");
  await pressButton(otherLot.code);
  expect(await findHeading("No cuppings of this lot")).toBeVisible();
});

testScreen("Quality", "lists the physical analyses", async (phone) => {
  await addQualityRecords(phone.roastery);
  await phone.openScreen();
  await pressRadio("Analyses");
  expect(await screen.findByText("10.8%")).toBeVisible();
});

testScreen("CuppingDetail", "shows the score with its chart", async (phone) => {
  const { id } = await addQualityRecords(phone.roastery);
  await phone.openScreen({ cuppingId: id });
  expect(await screen.findByText("86")).toBeVisible();
  expect(screen.getByLabelText("Radar chart of the scores")).toBeVisible();
});

testScreen("CuppingResult", "leads to the editor", async (phone) => {
  const { id } = await addQualityRecords(phone.roastery);
  await phone.openScreen({ cuppingId: id });
  await pressButton("Edit");
  expect(await findHeading("Edit cupping")).toBeVisible();
});

for (const [routeName, title] of [
  ["CuppingTable", "Cupping"],
  ["AnalysisTable", "Edit analysis"],
]) {
  testScreen(routeName, "opens a record", async (phone) => {
    await addQualityRecords(phone.roastery);
    await phone.openScreen();
    await pressButton(LOT_CODE);
    expect(await findHeading(title)).toBeVisible();
  });
}

testScreen("LotDetail", "corrects a cupping", async (phone) => {
  const { id, lotId } = await addQualityRecords(phone.roastery);
  await phone.openScreen({ lotId });
  await pressButton(/Ada/);
  await pressButton("Edit");
  await pressButton("Increase Body");
  await pressButton("Save cupping");
  await phone.expectStoredRecord("cuppings", id, { score: "86.25" });
});

testScreen("LotDetail", "corrects an analysis", async (phone) => {
  const { lotId } = await addQualityRecords(phone.roastery);
  await phone.openScreen({ lotId });
  await pressButton(/10\.8%/);
  await fillField("Defects", "3");
  await pressButton("Save analysis");
  await phone.expectStoredRecords("analyses", [{ lotId, defects: 3 }]);
});

testScreen(
  "CuppingEditor",
  "steps a score for a screen reader",
  async (phone) => {
    const { id } = await addQualityRecords(phone.roastery);
    await phone.openScreen({ cuppingId: id });
    fireEvent(
      await screen.findByRole("adjustable", { name: "Body" }),
      "accessibilityAction",
      { nativeEvent: { actionName: "decrement" } },
    );
    await pressButton("Save cupping");
    await phone.expectStoredRecord("cuppings", id, { score: "85.75" });
  },
);

testScreen("CuppingSessionEditor", "saves a sample", async (phone) => {
  const lot = await phone.roastery.addLot();
  await phone.openScreen();
  await pressButton("Add a sample");
  await pressButton(lot.code);
  await fillField("Notes", "Jasmine");
  await pressButton("Increase Body");
  await pressButton("Save cupping");
  await phone.expectStoredRecords("cuppings", [
    { lotId: lot.id, notes: "Jasmine" },
  ]);
});

testScreen(
  "CuppingSessionEditor",
  "asks about an unscored sample",
  async (phone) => {
    const lot = await phone.roastery.addLot();
    await phone.openScreen({ lotId: lot.id });
    await pressButton("Save cupping");
    expect(await findHeading("Sample 1 is not scored")).toBeVisible();
  },
);

testScreen("AnalysisEditor", "saves a measurement", async (phone) => {
  const lot = await phone.roastery.addLot();
  await phone.openScreen();
  await pressButton(/^Lot:/);
  await pressButton(lot.code);
  await fillField("Defects", "3");
  await pressButton("Save analysis");
  await phone.expectStoredRecords("analyses", [{ lotId: lot.id, defects: 3 }]);
});

import { createAnalysis } from "@drumside/domain/quality/analysis.js";
import { createCupping } from "@drumside/domain/quality/cupping.js";
import { fireEvent, screen } from "@testing-library/react-native";
import { SCA_EIGHTS } from "../../support/cuppingScores.js";
import {
  expectRows,
  expectText,
  fillField,
  fillFields,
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

async function pickLot(buttonName, { code }) {
  await pressButton(buttonName);
  await pressButton(code);
}

testScreen("Quality", "filters a session's samples by lot", async (phone) => {
  const { date, cupper } = await addQualityRecords(phone.roastery);
  const lot = await phone.roastery.addLot({ code: "KEN-0207" });
  await phone.roastery.saveRecord(createCupping, {
    lotId: lot.id,
    date,
    cupper,
    score: 88,
  });
  await phone.openScreen();
  await expectText(/2 samples/);
  await pickLot("Filter by lot", lot);
  await expectRows(/^8[68]$/, [/KEN-0207.*88/]);
});

testScreen("Quality", "says when a lot has no cuppings", async (phone) => {
  await addQualityRecords(phone.roastery);
  const otherLot = await phone.roastery.addLot();
  await phone.openScreen();
  await pickLot("Filter by lot", otherLot);
  expect(await findHeading("No cuppings of this lot")).toBeVisible();
});

testScreen(
  "CuppingSessionEditor",
  "keeps each sample's own scores",
  async (phone) => {
    const firstLot = await phone.roastery.addLot();
    const secondLot = await phone.roastery.addLot();
    await phone.openScreen();
    await pickLot("Add a sample", firstLot);
    await fillField("Notes", "Jasmine");
    await pickLot("Add a sample", secondLot);
    await pressButton("Increase Tainted cups");
    await pressButton("Previous sample");
    await pressButton("Increase Aroma");
    await pressButton("Save cupping");
    await phone.expectStoredRecords("cuppings", [
      { lotId: firstLot.id, score: "82.75", notes: "Jasmine" },
      { lotId: secondLot.id, score: "80.50", notes: null },
    ]);
  },
);

testScreen(
  "CuppingEditor",
  "steps an imported score to a quarter point",
  async (phone) => {
    const { id: lotId } = await phone.roastery.addLot();
    const { id } = await phone.roastery.saveRecord(createCupping, {
      lotId,
      date: "2026-11-03",
      cupper: "Ada",
      ...SCA_EIGHTS,
      aroma: 8.67,
    });
    await phone.openScreen({ cuppingId: id });
    await pressButton("Decrease Aroma");
    await pressButton("Save cupping");
    await phone.expectStoredRecord("cuppings", id, {
      aroma: "8.5",
      score: "86.50",
    });
  },
);

testScreen(
  "AnalysisEditor",
  "saves a moisture that is then flagged",
  async (phone) => {
    const lot = await phone.roastery.addLot();
    await phone.openWorkspace();
    await phone.openLink("drumside://app/back-office/analyses");
    await pressButton("New analysis");
    await pickLot(/^Lot:/, lot);
    await fillFields({ Moisture: "12,9", "Screen size": "17/18" });
    await pressButton("Save analysis");
    await phone.expectStoredRecords("analyses", [
      {
        lotId: lot.id,
        moisturePct: "12.9",
        screenSize: "17/18",
        densityGL: null,
      },
    ]);
    await expectRows(lot.code, [/High moisture/]);
  },
);

import { updateRoastery } from "@drumside/domain/team/roastery.js";
import { screen } from "@testing-library/react-native";
import {
  fillField,
  findButton,
  findHeading,
  pressButton,
  queryButton,
} from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

const FEATURE_WORDS = /invoic|standing|the van|round|buying|contract|blend/i;

function expectNoFeatureMention() {
  expect(screen.queryAllByText(FEATURE_WORDS)).toEqual([]);
  expect(screen.queryAllByLabelText(FEATURE_WORDS)).toEqual([]);
}

testScreen("More", "leads to no feature that is off", async (phone) => {
  await phone.roastery.turnOffFeatures();
  await phone.roastery.addConfirmedOrder({ fulfillment: "shipped" });
  await phone.openScreen();
  expectNoFeatureMention();
  await fillField("Search: Find anything", "so-1001");
  await pressButton(/^SO-1001/);
  await findHeading("SO-1001");
  expectNoFeatureMention();
  await pressButton(/Contacts and order history/);
  await findHeading("Order history");
  expectNoFeatureMention();
});

testScreen("Features", "adds a feature to More", async (phone) => {
  await phone.roastery.turnOffFeatures();
  await phone.openWorkspace();
  await pressButton("More");
  await pressButton("Features");
  await pressButton("Turn on The van");
  await phone.expectStoredRecords("roasteries", [{ features: ["rounds"] }]);
  await pressButton("Back");
  expect(await findButton("The van")).toBeVisible();
});

testScreen("Features", "keeps a teammate's switch", async (phone) => {
  const { id, runCommand, turnOffFeatures } = phone.roastery;
  await turnOffFeatures();
  await phone.openScreen();
  await phone.setOnline(false);
  await runCommand(updateRoastery, {
    id,
    features: ["bags"],
    baseLists: { features: [] },
  });
  await pressButton("Turn on The van");
  await phone.setOnline(true);
  await phone.expectStoredRecords("roasteries", [
    { features: ["rounds", "bags"] },
  ]);
});

testScreen("Features", "keeps a feature with records on", async (phone) => {
  await phone.roastery.turnOffFeatures();
  await phone.roastery.addCustomer({ round: "North" });
  await phone.openScreen();
  expect(await findButton("Open The van")).toBeVisible();
  expect(queryButton("Turn off The van")).toBeNull();
});

import { updateRoastery } from "@drumside/domain/team/roastery.js";
import { convertToKg } from "@drumside/domain/values/weight.js";
import { screen } from "@testing-library/react-native";
import {
  fillField,
  findButton,
  findHeading,
  pressButton,
  pressRadio,
  queryButton,
  selectOption,
} from "../support/actions.js";
import { createTestPhone } from "../support/phone.js";
import { testScreen } from "../support/screenTests.js";

async function saveSettings(phone, expectedFields) {
  await pressButton("Save settings");
  await phone.expectStoredRecord(
    "roasteries",
    phone.roastery.id,
    expectedFields,
  );
}

testScreen("Team", "opens from the back office", async (phone) => {
  const { name } = phone.addUser("sales");
  await phone.openWorkspace();
  await pressButton("More");
  await pressButton(/Back office/);
  await pressButton(/^Team/);
  expect(await findButton(new RegExp(name))).toBeVisible();
});

testScreen("MemberEditor", "changes a role", async (phone) => {
  const { id } = phone.addUser("sales");
  await phone.openScreen({ userId: id });
  await selectOption("Role", "Warehouse");
  await pressButton(/^Save/);
  await phone.expectStoredRecord("users", id, { role: "warehouse" });
});

testScreen("Invitation", "invites a colleague", async (phone) => {
  const invitation = { email: "mia@roastery.test", name: "Mia", role: "sales" };
  const sendInvitation = jest.fn(async (user) => ({ user, isMailSent: true }));
  phone.apiMocks.sendInvitation = sendInvitation;
  await phone.openScreen();
  await fillField("E-mail", invitation.email);
  await fillField("Name", invitation.name);
  await pressButton("Send invitation");
  expect(sendInvitation).toHaveBeenCalledWith(invitation);
});

testScreen("Settings", "switches to pounds", async (phone) => {
  await phone.openScreen();
  await pressRadio("Pounds");
  await saveSettings(phone, {
    weightUnit: "lb",
    lowStockKg: convertToKg(130, "lb"),
  });
});

testScreen("Settings", "keeps a chosen level in pounds", async (phone) => {
  const { id } = phone.roastery;
  await phone.roastery.runCommand(updateRoastery, { id, lowStockKg: "30" });
  await phone.openScreen();
  await pressRadio("Pounds");
  await saveSettings(phone, { weightUnit: "lb", lowStockKg: "30.000" });
});

testScreen("Settings", "finds a time zone by a city", async (phone) => {
  await phone.openScreen();
  await pressButton(/^Time zone:/);
  await fillField(/^Search: City/, "hamburg");
  await pressButton(/Europe\/Berlin/);
  await saveSettings(phone, { timeZone: "Europe/Berlin" });
});

testScreen("Settings", "refuses an unknown currency", async (phone) => {
  await phone.openScreen();
  await fillField("Currency", "EUO");
  await pressButton("Save settings");
  expect(await screen.findByText(/^Enter a currency's code/)).toBeVisible();
});

testScreen(
  "MemberEditor",
  "deactivates after a confirmation",
  async (phone) => {
    const { id } = phone.addUser("sales");
    await phone.openScreen({ userId: id });
    await pressButton("Deactivate");
    await findHeading(/^Deactivate/);
    await pressButton("Deactivate");
    await phone.expectStoredRecord("users", id, { isActive: false });
  },
);

async function openLinkAsSales(path) {
  const phone = createTestPhone();
  const user = phone.addUser("sales");
  await phone.openWorkspace(user);
  await phone.openLink(`drumside://app/${path.replace(":userId", user.id)}`);
}

test("the back office offers Team and Settings to no other role", async () => {
  await openLinkAsSales("back-office");
  await findButton("Labels");
  expect(queryButton(/^(Team|Settings)/)).toBeNull();
});

test.each(["team", "team/:userId", "invitation", "settings"])(
  "a link to %s is closed to other roles",
  async (path) => {
    await openLinkAsSales(path);
    expect(await findHeading("For admins")).toBeVisible();
  },
);

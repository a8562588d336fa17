import { packRecords } from "@drumside/domain/records/packRecords.js";
import { inviteUser } from "@drumside/domain/team/inviteUser.js";
import { updateUser } from "@drumside/domain/team/user.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { translateAxiosError } from "../../../api/ApiError.js";
import { getWrongCode } from "../../support/signInClient.js";
import {
  expectRows,
  expectText,
  fillField,
  findHeading,
  pressButton,
} from "../support/actions.js";
import { queueAdjustment } from "../support/inventoryActions.js";
import { createTestPhone } from "../support/phone.js";
import { testScreen } from "../support/screenTests.js";

test("a session survives a relaunch with no connection", async () => {
  const phone = createTestPhone();
  await phone.roastery.addDraft();
  phone.launchApp();
  await phone.signIn();
  await screen.findByText("SO-1001");
  await phone.setOnline(false);
  phone.relaunchApp();
  expect(await screen.findByText("SO-1001")).toBeVisible();
});

test("tokens are in the keychain and not in AsyncStorage", async () => {
  const phone = createTestPhone();
  phone.launchApp();
  await phone.signIn();
  await findHeading("Orders");
  const { tokens } = JSON.parse(await getItemAsync("drumside.session"));
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(tokens.token).toEqual(expect.any(String));
  expect(JSON.stringify(entries)).not.toContain(tokens.token);
});

test("a reinstall starts at Sign-in although the keychain survives it", async () => {
  const phone = createTestPhone();
  await phone.openWorkspace();
  await AsyncStorage.clear();
  phone.relaunchApp();
  expect(await findHeading("Sign in")).toBeVisible();
});

test("an ended session leads to Sign-in and says that changes are kept", async () => {
  const phone = createTestPhone();
  await phone.openWorkspace();
  await act(phone.backend.endAllSessions);
  expect(await screen.findByText(/Changes you saved are kept/)).toBeVisible();
});

test.each([
  ["Try again", "Orders"],
  ["Sign in again", "Sign in"],
])("after a keychain error at launch, %s leads to %s", async (label, title) => {
  const phone = createTestPhone();
  await phone.openWorkspace();
  getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value"));
  phone.relaunchApp();
  await pressButton(label);
  expect(await findHeading(title)).toBeVisible();
});

test("a person in two roasteries chooses one", async () => {
  const phone = createTestPhone();
  const api = phone.backend.createApi();
  const roasteries = [
    { id: "other", name: "Other Roasters", invitedAt: null },
    { id: phone.roastery.id, name: "Test Roasters", invitedAt: null },
  ];
  phone.apiMocks.verifySignInCode = async (email, code, roasteryId) =>
    roasteryId === phone.roastery.id
      ? api.verifySignInCode(email, code)
      : { user: null, roastery: null, choice: { code, roasteries } };
  phone.launchApp();
  await phone.signIn();
  await pressButton("Test Roasters");
  expect(await findHeading("Orders")).toBeVisible();
});

/** Opens a first sync. Resolves to the function that lets its history arrive. */
async function openWithoutHistory({
  backend,
  roastery,
  apiMocks,
  openWorkspace,
}) {
  const api = backend.createApi({
    tokens: backend.createTokens(roastery.admin),
  });
  const { records, ...page } = await api.fetchChanges(null);
  const blocks = Object.entries(records).map(([kind, list]) => ({
    kind,
    packed: packRecords(list),
  }));
  const snapshot = { id: "snapshot", currentPartCount: 1, partCount: 2 };
  let sendHistory;
  const history = new Promise((resolve) => {
    sendHistory = () => act(async () => resolve({ blocks: [] }));
  });
  apiMocks.fetchChanges = async (since) =>
    since ? api.fetchChanges(since) : { ...page, records: {}, snapshot };
  apiMocks.fetchSnapshotPart = async (id, position) =>
    position === 0 ? { blocks } : history;
  await openWorkspace();
  return sendHistory;
}

test("a first sync says that older records are still to come", async () => {
  await openWithoutHistory(createTestPhone());
  await expectText("Records older than a week are still to come");
});

test("a first sync counts Needs a look only once history has arrived", async () => {
  const phone = createTestPhone();
  await phone.roastery.addConfirmedOrder({ dueDate: "2026-01-05" });
  const sendHistory = await openWithoutHistory(phone);
  await expectRows("To pack", [/^1/]);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await expectRows("Needs a look", [/^\D+$/]);
  await sendHistory();
  await expectRows("Needs a look", [/^1/]);
});

test("a roastery that never loads can be signed out of", async () => {
  const phone = createTestPhone();
  phone.apiMocks.fetchChanges = () => Promise.reject(translateAxiosError({}));
  phone.launchApp();
  await phone.signIn();
  await pressButton("Sign out");
  await findHeading("Sign out?");
  await pressButton("Sign out");
  expect(await findHeading("Sign in")).toBeVisible();
});

testScreen("More", "warns of pending changes at sign-out", async (phone) => {
  await queueAdjustment(phone);
  await pressButton("More");
  await pressButton("Sign out");
  await findHeading("1 change not synced");
  await pressButton("Discard and sign out");
  expect(await findHeading("Sign in")).toBeVisible();
});

testScreen(
  "More",
  "updates the sign-out sheet as changes sync",
  async (phone) => {
    await queueAdjustment(phone);
    await pressButton("More");
    await pressButton("Sign out");
    await findHeading("1 change not synced");
    await phone.setOnline(true);
    expect(await screen.findByText(/^Everything is synced/)).toBeVisible();
  },
);

testScreen(
  "More",
  "sends an offline sign-out on reconnection",
  async (phone) => {
    await phone.openScreen();
    await phone.setOnline(false);
    await pressButton("Sign out");
    await findHeading("Sign out?");
    await pressButton("Sign out");
    await findHeading("Sign in");
    await phone.setOnline(true);
    await waitFor(() =>
      expect(phone.backend.requests.at(-1).path).toBe("/auth/logout"),
    );
  },
);

async function requestCode(phone, { email } = phone.roastery.admin) {
  await fillField("E-mail address", email);
  await pressButton("Send code");
  await findHeading("Check your e-mail");
  return phone.backend.getSignInCode(email);
}

test("a wrong code empties the boxes for the next try", async () => {
  const phone = createTestPhone();
  phone.launchApp();
  const code = await requestCode(phone);
  await fillField("One-time code", getWrongCode(code));
  await screen.findByText(/That code is wrong/);
  expect(screen.getByLabelText("One-time code")).toHaveDisplayValue("");
});

test("the mailed code can be entered after a relaunch", async () => {
  const phone = createTestPhone();
  phone.launchApp();
  const code = await requestCode(phone);
  phone.relaunchApp();
  await fillField("One-time code", code);
  expect(await findHeading("Orders")).toBeVisible();
});

const inviteTeammate = ({ roastery }) =>
  roastery.saveRecord(inviteUser, {
    email: "tom@roastery.test",
    name: "Tom",
    role: "sales",
  });

test("a deactivated user is told that the records were removed", async () => {
  const phone = createTestPhone();
  const teammate = await inviteTeammate(phone);
  phone.launchApp();
  await fillField("One-time code", await requestCode(phone, teammate));
  await findHeading("Orders");
  await act(() =>
    phone.roastery.runCommand(updateUser, { id: teammate.id, isActive: false }),
  );
  expect(await screen.findByText(/records were removed/)).toBeVisible();
});

testScreen(
  "More",
  "names an earlier user's unsent changes at sign-out",
  async (phone) => {
    const teammate = await inviteTeammate(phone);
    await queueAdjustment(phone);
    await phone.backend.endAllSessions();
    await phone.setOnline(true);
    await fillField("One-time code", await requestCode(phone, teammate));
    await pressButton("More");
    await pressButton("Sign out");
    expect(
      await screen.findByText(/^Ada Admin left 1 unsent change/),
    ).toBeVisible();
  },
);

testScreen("Invitation", "corrects a mistyped address", async (phone) => {
  const { id: userId } = await inviteTeammate(phone);
  phone.apiMocks.sendInvitation = async (fields) => ({
    user: await phone.roastery.saveRecord(inviteUser, fields),
    isMailSent: true,
  });
  await phone.openScreen({ userId });
  await fillField("E-mail", "thom@roastery.test");
  await pressButton("Send invitation");
  await phone.expectStoredRecord("users", userId, { isActive: false });
});

test("an account without a workspace sees No active roastery account", async () => {
  const phone = createTestPhone();
  const teammate = await inviteTeammate(phone);
  await phone.roastery.runCommand(updateUser, {
    id: teammate.id,
    isActive: false,
  });
  phone.launchApp();
  await fillField("One-time code", await requestCode(phone, teammate));
  await expectText(/No active roastery account/);
});

test("the queue of an ended session is sent after the next sign-in", async () => {
  const phone = createTestPhone();
  const lot = await queueAdjustment(phone);
  await phone.backend.endAllSessions();
  await phone.setOnline(true);
  await phone.signIn();
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "55.000" });
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { translateAxiosError } from "../../api/ApiError.js";
import { findHeading, pressButton } from "./support/actions.js";
import { createTestPhone } from "./support/phone.js";

test("a session survives a relaunch with no connection", async () => {
  const phone = createTestPhone();
  await phone.roastery.addDraft();
  await phone.openWorkspace();
  await phone.setOnline(false);
  phone.relaunchApp();
  expect(await screen.findByText("SO-1001")).toBeVisible();
});

test("tokens are in the keychain and not in AsyncStorage", async () => {
  await createTestPhone().openWorkspace();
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
  expect(await screen.findByText(/Changes you made are kept/)).toBeVisible();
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

test("a roastery that never loads can be signed out of", async () => {
  const phone = createTestPhone({
    fetchChanges: () => Promise.reject(translateAxiosError({})),
  });
  phone.launchApp();
  await phone.signIn();
  await pressButton("Sign out");
  await findHeading("Sign out?");
  await pressButton("Sign out");
  expect(await findHeading("Sign in")).toBeVisible();
});

import { clearInitialURL, getLinkingURL } from "expo-linking";
import { findHeading, pressButton } from "../support/actions.js";
import { createTestPhone } from "../support/phone.js";

afterEach(() => getLinkingURL.mockReset());

test("a link opens its record while the app is running", async () => {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot();
  await phone.openWorkspace();
  await phone.openLink(`drumside://app/lots/${lot.id}`);
  expect(await findHeading(lot.code)).toBeVisible();
});

test("a link that arrives at Sign-in opens its record afterwards", async () => {
  const phone = createTestPhone();
  const order = await phone.roastery.addDraft();
  phone.launchApp();
  await findHeading("Sign in");
  getLinkingURL.mockReturnValue(`drumside://app/orders/${order.id}`);
  await phone.signIn();
  expect(await findHeading(order.number)).toBeVisible();
});

test("signing out clears the latest link", async () => {
  await createTestPhone().openWorkspace();
  await pressButton("More");
  await pressButton("Sign out");
  await findHeading("Sign out?");
  await pressButton("Sign out");
  await findHeading("Sign in");
  expect(clearInitialURL).toHaveBeenCalledTimes(1);
});

import {
  getInput,
  getRow,
  getSheet,
  openFromMore,
  pressButton,
  signIn,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

test("a sign-in after a sign-out opens Orders, not the last link", async ({
  server,
  roastery,
  openDevice,
}) => {
  const teammate = await roastery.addUser("sales");
  const page = await openDevice();
  await openFromMore(page, "Sign out");
  await pressButton(getSheet(page), "Sign out");
  await signIn(page, server.inbox, teammate.email);
  await expect(page).toHaveURL("/app/orders");
});

test("the browser's Back does not leave a sheet over another screen", async ({
  roastery,
  openLink,
}) => {
  const { name } = await roastery.addCustomer();
  const page = await openLink("/app/customers");
  await getRow(page, name).click();
  await pressButton(page, "Log interaction");
  await expect(getSheet(page)).toBeVisible();
  await page.goBack();
  await expect(getSheet(page)).toHaveCount(0);
});

test("the browser's Back asks before it discards typed work", async ({
  openDevice,
}) => {
  const page = await openDevice();
  await pressButton(page, "New order");
  await getInput(page, "Note").fill("Back door");
  await page.goBack();
  await expect(page).toHaveURL("/app/order-editor");
  await pressButton(page, "Keep editing");
  await expect(getInput(page, "Note")).toHaveValue("Back door");
});

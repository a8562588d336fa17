import { restoreDatabase } from "../../server/admin/restoreDatabase.js";
import { confirmUser } from "../../server/auth/unconfirmedUsers.js";
import {
  getButton,
  getInput,
  getSheet,
  openFromMore,
  pressButton,
  requestCode,
  signIn,
  waitUntilLive,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

/** The keys in every IndexedDB database of the page. */
function listStoredKeys(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => {
        request.onsuccess = () => resolve(request.result);
      });
    const keys = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      const store = database.transaction("entries").objectStore("entries");
      keys.push(...(await getResult(store.getAllKeys())));
    }
    return keys;
  });
}

test("a wrong code is refused, and the right one can be typed at once", async ({
  server,
  roastery,
  openApp,
}) => {
  const page = await openApp();
  const code = await requestCode(page, server.inbox, roastery.admin.email);
  await getInput(page, "One-time code").fill(
    code === "000000" ? "111111" : "000000",
  );
  await expect(page.getByRole("alert")).toContainText("That code is wrong");
  await page.keyboard.type(code);
  await waitUntilLive(page);
});

test("a code pasted with spaces replaces the digits typed so far", async ({
  server,
  roastery,
  openApp,
}) => {
  const page = await openApp({ permissions: ["clipboard-write"] });
  const code = await requestCode(page, server.inbox, roastery.admin.email);
  await getInput(page, "One-time code").pressSequentially("12");
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    ` ${code.slice(0, 3)} ${code.slice(3)} `,
  );
  await page.keyboard.press("ControlOrMeta+V");
  await waitUntilLive(page);
});

test("a slow server shows progress, times out and offers a retry", async ({
  roastery,
  openApp,
}) => {
  const page = await openApp({ isIsolated: true });
  let isResponding = false;
  await page.route("**/auth/otp", (route) => isResponding && route.continue());
  await getInput(page, "E-mail address").fill(roastery.admin.email);
  await pressButton(page, "Send code");
  await expect(getButton(page, "Send code")).toHaveAttribute(
    "aria-busy",
    "true",
  );
  await expect(page.getByRole("alert")).toContainText("took too long", {
    timeout: 30_000,
  });

  isResponding = true;
  await pressButton(page, "Try again");
  await expect(getInput(page, "One-time code")).toBeVisible();
});

test("signing out removes the records and the tokens from the device", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addLot();
  const page = await openDevice();
  expect(await listStoredKeys(page)).toContain("drumside.session");
  await openFromMore(page, "Sign out");
  await pressButton(getSheet(page), "Sign out");
  await expect.poll(() => listStoredKeys(page)).toEqual(["drumside:installed"]);
});

test("after a restore, a colleague waits until an admin confirms them on Team", async ({
  server,
  roastery,
  openApp,
  openLink,
}) => {
  const { email, name } = await roastery.addUser("sales");
  await restoreDatabase(server.database.url);
  await confirmUser(server.database.db, roastery.admin);
  const page = await openApp();
  await signIn(page, server.inbox, email);
  await expect(page.getByRole("alert")).toContainText(
    "an admin has to confirm",
  );

  const adminPage = await openLink("/app/team");
  await pressButton(adminPage, "Confirm the team: 1 waiting");
  await pressButton(adminPage, `Confirm ${name}`);
  await expect(getSheet(adminPage)).toContainText("Nobody is waiting");

  await signIn(page, server.inbox, email);
  await waitUntilLive(page);
});

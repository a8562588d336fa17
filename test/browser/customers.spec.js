import { createTestRoastery } from "../support/testRoastery.js";
import {
  getInput,
  getVisibleText,
  pressButton,
  setOffline,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { openCustomer } from "./support/orderActions.js";

const getTimelineEntries = (page) =>
  page.getByRole("list", { name: "Interactions" }).getByRole("listitem");

/** A time zone in which it is now about noon, so its date outlasts a test. */
function getNoonTimeZone() {
  // The names in Etc/ count hours west of UTC.
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? "" : "+"}${hoursWest}`;
}

test("Check 10: Log an interaction", async ({ server, openDevice }) => {
  const roastery = await createTestRoastery(server, {
    timeZone: getNoonTimeZone(),
  });
  const customer = await roastery.addCustomer();
  const page = await openDevice(roastery.admin);
  await openCustomer(page, customer);
  await expect(getVisibleText(page, "No interactions yet")).toBeVisible();

  await pressButton(page, "Log interaction");
  await page.getByRole("combobox", { name: "Type" }).selectOption("Call");
  await getInput(page, "Note").fill("Wants decaf");
  await pressButton(page, "Save interaction");

  await expect(getTimelineEntries(page)).toHaveText([
    /Call.*Today.*Wants decaf/,
  ]);
  await expect
    .poll(() => roastery.listRecords("interactions"))
    .toMatchObject([
      { customerId: customer.id, type: "call", note: "Wants decaf" },
    ]);
});

test("A date picked offline in UTC−3 is the same day on a device in UTC+13", async ({
  roastery,
  openDevice,
}) => {
  const customer = await roastery.addCustomer();
  const author = await openDevice(roastery.admin, {
    timezoneId: "America/Sao_Paulo",
  });
  const reader = await openDevice(await roastery.addUser("sales"), {
    timezoneId: "Pacific/Tongatapu",
  });
  await openCustomer(reader, customer);
  await setOffline(author, true);
  await openCustomer(author, customer);

  await pressButton(author, "Log interaction");
  await getInput(author, "Note").fill("Wants decaf");
  await author.getByLabel("Date", { exact: true }).fill("2024-03-09");
  await pressButton(author, "Save interaction");
  await expect(getTimelineEntries(author)).toHaveText([
    /\D9 Mar 2024.*Waiting to sync/,
  ]);
  await setOffline(author, false);

  await expect(getTimelineEntries(reader)).toHaveText([/\D9 Mar 2024/]);
});

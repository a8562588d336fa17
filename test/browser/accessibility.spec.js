import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { DEMO_TEAM } from "../../dev/demo/people.js";
import { seedDemo } from "../../dev/demo/seedDemo.js";
import { selectRecords } from "../../server/records/selectRecords.js";
import {
  getButton,
  getInput,
  getRow,
  getSheet,
  pressButton,
  requestCode,
  setOffline,
} from "./support/actions.js";
import { findViolations, injectAxe } from "./support/axe.js";
import { expect, test } from "./support/fixtures.js";
import { listRoutePaths, openPath } from "./support/routes.js";
import { SCREEN_TITLES } from "./support/screenTitles.js";

const [DEMO_ADMIN] = DEMO_TEAM;

/** By route path: the button that opens each sheet, and the sheet's title. */
const SHEET_TITLES = {
  orders: { Filter: "Show only" },
  "orders/:orderId": { "Cancel order": /^Cancel SO-/, "Show QR code": /^SO-/ },
  "order-editor": { "Add a line": "Choose a product" },
  "lots/:lotId": { Adjust: "Adjust stock" },
  "customers/:customerId": { "Log interaction": "Log interaction" },
  more: { "Sign out": /^Sign out/ },
};

/** By route path: the query without which its screen has no record to show. */
const QUERY_STRINGS = { "van/stops": "?round=harbour" };

async function loadRouteParams({ db, tables }) {
  const admin = await db
    .selectFrom("users")
    .select(["id", "roasteryId"])
    .where("email", "=", DEMO_ADMIN.email)
    .executeTakeFirstOrThrow();
  const findId = async (kind, isMatch = () => true) =>
    (await selectRecords(db, tables[kind], admin.roasteryId)).find(isMatch).id;
  return {
    batchId: await findId("roastedStock", ({ onHandKg }) => onHandKg > 0),
    changeId: "settled",
    contractId: await findId("contracts", ({ code }) => code === "NK-2058"),
    creditNoteId: await findId("creditNotes"),
    cuppingId: await findId("cuppings"),
    customerId: await findId(
      "customers",
      ({ name }) => name === "Harbour Deli",
    ),
    invoiceId: await findId("invoices"),
    lotId: await findId("lots", ({ code }) => code === "ETH-0142"),
    orderId: await findId(
      "orders",
      ({ status, fulfillment }) =>
        status === "confirmed" && fulfillment === "packed",
    ),
    productId: await findId(
      "products",
      ({ name, coffeeId }) => name === "House Espresso" && coffeeId,
    ),
    userId: admin.id,
  };
}

async function expectNoViolations(page, description) {
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(
    0,
  );
  expect.soft(await findViolations(page), description).toEqual([]);
}

async function auditSheets(page, titlesByButton = {}) {
  for (const [buttonName, title] of Object.entries(titlesByButton)) {
    await pressButton(page, buttonName);
    await expect(getSheet(page)).toHaveAccessibleName(title);
    await expectNoViolations(page, `the sheet of ${buttonName}`);
    await pressButton(getSheet(page), "Close");
  }
}

test("the audit covers every route", () => {
  expect(Object.keys(SCREEN_TITLES).sort()).toEqual(listRoutePaths().sort());
});

test("axe finds nothing serious on any screen or main sheet @release", async ({
  server,
  openDevice,
}) => {
  test.slow();
  await seedDemo(server.database);
  const params = await loadRouteParams(server.database);
  const page = await openDevice(DEMO_ADMIN);
  await injectAxe(page);

  for (const [path, title] of Object.entries(SCREEN_TITLES)) {
    const filledPath = path.replace(/:(\w+)/, (_, name) => params[name]);
    await openPath(page, filledPath + (QUERY_STRINGS[path] ?? ""));
    await expect(page.getByRole("heading").first()).toHaveText(title);
    await expectNoViolations(page, path);
    await auditSheets(page, SHEET_TITLES[path]);
  }
});

test("axe finds nothing serious in either step of sign-in", async ({
  server,
  roastery,
  openApp,
}) => {
  const page = await openApp();
  await injectAxe(page);
  await expect(getInput(page, "E-mail address")).toBeVisible();
  await expectNoViolations(page, "the e-mail step");

  await requestCode(page, server.inbox, roastery.admin.email);
  await expect(getInput(page, "One-time code")).toBeAttached();
  await expectNoViolations(page, "the code step");
});

test("axe finds nothing serious in a failed change or its conflict", async ({
  roastery,
  openDevice,
}) => {
  const { id, version: baseVersion, number } = await roastery.addDraft();
  const page = await openDevice();
  await injectAxe(page);
  await setOffline(page, true);
  await getRow(page, number).click();
  await pressButton(page, "Edit");
  await getInput(page, "Quantity").fill("9");
  await pressButton(page, "Save draft");
  await expect(getButton(page, "Edit")).toBeVisible();
  await pressButton(page, "Back");
  await roastery.runCommand(updateOrder, { id, baseVersion, note: "Theirs" });
  await setOffline(page, false);

  await pressButton(page, "Sync status: 1 failed");
  await expect(getButton(page, "Discard")).toBeVisible();
  await expectNoViolations(page, "Sync status");

  await pressButton(page, "Reload and reapply");
  await expect(getButton(page, "Reapply my version")).toBeVisible();
  await expectNoViolations(page, "the conflict");
});

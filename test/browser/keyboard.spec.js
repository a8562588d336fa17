import { getButton, getInput, getRow, getSheet } from "./support/actions.js";
import { expectStoredRecord } from "./support/backOfficeActions.js";
import { expect, test } from "./support/fixtures.js";
import { openPath } from "./support/routes.js";
import { DESK_WINDOW } from "./support/viewports.js";

async function openAdjustSheet({ roastery, openDevice }) {
  const lot = await roastery.addLot();
  const page = await openDevice();
  await openPath(page, `lots/${lot.id}`);
  await getButton(page, "Adjust").press("Enter");
  await expect(getInput(page, "Amount")).toBeFocused();
  return page;
}

async function advanceFromDetail(page, roastery) {
  await roastery.addConfirmedOrder();
  await getRow(page, "SO-1001").press("Enter");
  await getButton(page, "Mark as picking").press("Enter");
  await expect(getButton(page, "Undo")).toBeVisible();
}

test("Tab stays inside an open sheet", async ({ roastery, openDevice }) => {
  const page = await openAdjustSheet({ roastery, openDevice });
  await getButton(page, "Save adjustment").press("Tab");
  await expect(getButton(page, "Close")).toBeFocused();
});

test("a stacked sheet takes the focus", async ({ roastery, openDevice }) => {
  const page = await openAdjustSheet({ roastery, openDevice });
  await page.keyboard.type("5");
  await page.keyboard.press("Escape");
  await expect(getSheet(page)).toHaveAccessibleName("Discard your changes?");
  await expect(getButton(page, "Close")).toBeFocused();
});

test("a closed sheet returns the focus to its button", async ({
  roastery,
  openDevice,
}) => {
  const page = await openAdjustSheet({ roastery, openDevice });
  await page.keyboard.press("Escape");
  await expect(getButton(page, "Adjust")).toBeFocused();
});

test("an arrow key selects the next chip", async ({ roastery, openDevice }) => {
  await roastery.addDraft();
  const page = await openDevice();
  await page.getByRole("radio", { name: "All" }).press("ArrowRight");
  await expect(page.getByRole("radio", { name: "Draft" })).toBeChecked();
});

test("Space selects a tab", async ({ openDevice }) => {
  const page = await openDevice();
  await page.getByRole("tab", { name: "Customers" }).press("Space");
  await expect(page).toHaveTitle("Customers · Drumside");
});

test("Enter follows a link of the side rail", async ({
  roastery,
  openDevice,
}) => {
  const page = await openDevice(roastery.admin, DESK_WINDOW);
  await page.getByRole("link", { name: "Back office" }).press("Enter");
  await expect(page).toHaveURL("/app/back-office");
});

test("the focus follows into a screen and returns to its row", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addDraft();
  const page = await openDevice();
  await getRow(page, "SO-1001").press("Enter");
  await expect(page.getByRole("heading", { name: "SO-1001" })).toBeFocused();
  await getButton(page, "Back").press("Enter");
  await expect(getRow(page, "SO-1001")).toBeFocused();
});

test("Ctrl+Z undoes a fulfillment step", async ({ roastery, openDevice }) => {
  const page = await openDevice();
  await advanceFromDetail(page, roastery);
  await page.keyboard.press("Control+z");
  await expect(getButton(page, "Mark as picking")).toBeFocused();
});

test("a held Enter makes one fulfillment step", async ({
  roastery,
  openDevice,
}) => {
  const page = await openDevice();
  await advanceFromDetail(page, roastery);
  await page.keyboard.down("Enter");
  await expect(page.getByRole("alert").last()).toContainText("is packed");
  await page.keyboard.down("Enter");
  await page.keyboard.up("Enter");
  await getButton(page, "Back").press("Enter");
  await expect(getRow(page, "SO-1001")).toContainText("Packed");
});

test("a toast stays open while its action has the focus", async ({
  roastery,
  openDevice,
}) => {
  const page = await openDevice(roastery.admin, { isIsolated: true });
  await page.clock.install();
  await advanceFromDetail(page, roastery);
  await page.keyboard.press("Shift+Tab");
  await page.clock.fastForward(10_000);
  await expect(getButton(page, "Undo")).toBeFocused();
});

test("Enter in a picker's search chooses the only match", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addCustomer({ name: "Corner Bakery" });
  await roastery.addCustomer({ name: "Harbour Deli" });
  const page = await openDevice(roastery.admin, DESK_WINDOW);
  await getButton(page, "New order").press("Enter");
  await getRow(page, "Customer:").press("Enter");
  await page.keyboard.type("harb\n");
  await expect(getButton(page, "Customer: Harbour Deli")).toBeFocused();
});

test("Enter in a field saves the record", async ({ roastery, openDevice }) => {
  const page = await openDevice();
  await openPath(page, "customer-editor");
  await getInput(page, "Name").fill("Corner Bakery");
  await page.keyboard.press("Enter");
  await expectStoredRecord(roastery, "customers", { name: "Corner Bakery" });
});

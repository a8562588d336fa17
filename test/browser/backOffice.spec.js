import { updateRoastery } from "@drumside/domain/team/roastery.js";
import { updateUser } from "@drumside/domain/team/user.js";
import {
  getButton,
  getInput,
  getRow,
  getSheet,
  getVisibleText,
  openFromMore,
  pressButton,
  setOffline,
} from "./support/actions.js";
import {
  chooseOption,
  expectStoredRecord,
  fillInputs,
  openFromBackOffice,
} from "./support/backOfficeActions.js";
import { expect, test } from "./support/fixtures.js";
import { openPath } from "./support/routes.js";
import { DESK_WINDOW } from "./support/viewports.js";

async function openCustomerEditor(page, name) {
  await openFromBackOffice(page, "Customers");
  await getRow(page, name).click();
}

test("two people who edit different fields both keep their edit", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addCustomer({ name: "Harbour Deli", phone: "030 1111" });
  const firstPage = await openDevice();
  const secondPage = await openDevice(await roastery.addUser("sales"));
  await openCustomerEditor(firstPage, "Harbour Deli");
  await openCustomerEditor(secondPage, "Harbour Deli");

  await fillInputs(firstPage, { Phone: "030 2222" });
  await pressButton(firstPage, "Save customer");
  await expectStoredRecord(roastery, "customers", { phone: "030 2222" });
  await fillInputs(secondPage, { Address: "Quay 4" });
  await pressButton(secondPage, "Save customer");

  await expectStoredRecord(roastery, "customers", {
    phone: "030 2222",
    address: "Quay 4",
  });
});

test("a change to a packed size is refused in the product's editor", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addConfirmedOrder({ fulfillment: "packed" });
  const page = await openDevice();
  await openFromBackOffice(page, "Products");
  await getRow(page, "Guji Natural").click();

  await page.getByLabel("Pack size").selectOption("1 kg bag");
  await pressButton(page, "Save product");

  await expect(page.getByText("Add a product for the new size")).toBeVisible();
});

test("a customer added offline under a code that was taken meanwhile can be corrected", async ({
  roastery,
  openDevice,
}) => {
  const page = await openDevice();
  await setOffline(page, true);
  await openFromMore(page, "Back office");
  await pressButton(page, "Add a customer");
  await fillInputs(page, { Name: "Café Ölmühle", Phone: "030 1111" });
  await pressButton(page, "Save customer");
  await expect(getRow(page, "Add a customer")).toContainText("Done");
  await roastery.addCustomer({ code: "CAFE-OLMUHLE" });
  await setOffline(page, false);

  await pressButton(page, "Back");
  await getRow(page, "Sync status").click();
  await pressButton(page, "Edit");
  await fillInputs(page, { Code: "OEL" });
  await pressButton(page, "Save customer");

  await expectStoredRecord(roastery, "customers", {
    name: "Café Ölmühle",
    code: "OEL",
    phone: "030 1111",
  });
});

test("an empty roastery creates its customer and product inside the order editor", async ({
  roastery,
  openDevice,
}) => {
  const page = await openDevice();
  const sheet = getSheet(page);
  await pressButton(page, "New order");

  await getRow(page, "Choose a customer").click();
  await pressButton(sheet, "New customer");
  await fillInputs(sheet, { Name: "Harbour Deli" });
  await pressButton(sheet, "Save customer");
  await pressButton(page, "Add a line");
  await pressButton(sheet, "New product");
  await sheet.getByLabel("Pack size").selectOption("Another size");
  await chooseOption(sheet, "oz");
  await fillInputs(sheet, {
    Name: "Guji",
    "Pack weight": "10",
    "List price": "14.50",
  });
  await pressButton(sheet, "Save product");
  await pressButton(page, "Save draft");

  await expect(getRow(page, "Harbour Deli")).toContainText("14.50");
  await expectStoredRecord(roastery, "products", {
    sku: "GUJI",
    unit: "bag10oz",
  });
  await expectStoredRecord(roastery, "orders", { total: "14.50" });
});

test("an archived customer leaves the list and can be restored", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addCustomer({ name: "Harbour Deli" });
  const page = await openDevice();
  await openCustomerEditor(page, "Harbour Deli");

  await pressButton(page, "Archive customer");
  await expectStoredRecord(roastery, "customers", { isArchived: true });
  await pressButton(page, "Back");
  await expect(getVisibleText(page, "No matching customers")).toBeVisible();
  await chooseOption(page, "Archived");
  await getRow(page, "Harbour Deli").click();
  await pressButton(page, "Restore customer");

  await expectStoredRecord(roastery, "customers", { isArchived: false });
});

test("after Settings changes to pounds, a lot is typed in pounds and stored in kg", async ({
  roastery,
  openDevice,
}) => {
  const page = await openDevice();
  await openFromBackOffice(page, "Settings");
  await chooseOption(page, "Pounds");
  await pressButton(page, "Save settings");

  await pressButton(page, "Add a green lot");
  await fillInputs(page, {
    Code: "COL-1",
    Origin: "Colombia",
    "Opening stock": "100",
    "Cost per lb": "4.50",
  });
  await pressButton(page, "Save lot");

  await expectStoredRecord(roastery, "lots", {
    onHandKg: "45.359237",
    costPerKg: "9.9208017983194912",
  });
});

test("in a pounds roastery, a new coffee is sold by the pound", async ({
  roastery,
  openDevice,
}) => {
  await roastery.runCommand(updateRoastery, {
    id: roastery.id,
    weightUnit: "lb",
  });
  const page = await openDevice();

  await pressButton(page, "Add a coffee to sell");
  await fillInputs(page, { Name: "House", "Price per lb": "14.25" });
  await pressButton(page, "Save");

  await expectStoredRecord(roastery, "products", {
    unit: "lb",
    unitPrice: "14.25",
  });
});

test("an invited colleague has access until an admin deactivates them", async ({
  roastery,
  openDevice,
}) => {
  const email = `ines-${roastery.id}@roastery.test`;
  const adminPage = await openDevice(roastery.admin, DESK_WINDOW);
  await openFromBackOffice(adminPage, "Team");
  await pressButton(adminPage, "Invite someone");
  await fillInputs(adminPage, { "E-mail": email, Name: "Ines Invitee" });
  await pressButton(adminPage, "Send invitation");
  await getRow(adminPage, "Ines Invitee").click();
  const colleaguePage = await openDevice({ email });

  await pressButton(adminPage, "Deactivate");
  await pressButton(getSheet(adminPage), "Deactivate");

  await expect(getInput(colleaguePage, "E-mail address")).toBeVisible();
});

test("Team and Settings are closed to other roles", async ({
  roastery,
  openDevice,
}) => {
  const page = await openDevice(await roastery.addUser("sales"));
  await openFromMore(page, "Back office");
  await expect(getButton(page, "Labels")).toBeVisible();
  await expect(getButton(page, "Team")).toBeHidden();

  await page.goto("/app/settings");

  await expect(getVisibleText(page, "For admins")).toBeVisible();
});

test("a refused change to a team member can be corrected", async ({
  roastery,
  openDevice,
}) => {
  const otherAdmin = await roastery.addUser("admin");
  const page = await openDevice();
  await setOffline(page, true);
  await openPath(page, `team/${roastery.admin.id}`);
  await fillInputs(page, { Name: "Ada Lovelace" });
  await page.getByRole("combobox").selectOption("Sales");
  await pressButton(page, "Save team member");
  await expect(getButton(page, "Sync status: 1 waiting")).toBeVisible();
  await roastery.runCommand(updateUser, { id: otherAdmin.id, role: "sales" });
  await setOffline(page, false);

  await pressButton(page, "Sync status: 1 failed");
  await pressButton(page, "Edit");
  await page.getByRole("combobox").selectOption("Admin");
  await pressButton(page, "Save team member");

  await expectStoredRecord(roastery, "users", {
    name: "Ada Lovelace",
    role: "admin",
  });
});

test("refused settings open again with what was typed", async ({
  roastery,
  openDevice,
}) => {
  const user = await roastery.addUser("admin");
  const setRole = (role) =>
    roastery.runCommand(updateUser, { id: user.id, role });
  const page = await openDevice(user);
  await setOffline(page, true);
  await openPath(page, "settings");
  await fillInputs(page, { Currency: "CHF" });
  await pressButton(page, "Save settings");
  await expect(getButton(page, "Sync status: 1 waiting")).toBeVisible();
  await setRole("sales");
  await setOffline(page, false);
  await pressButton(page, "Sync status: 1 failed");
  await setRole("admin");

  await pressButton(page, "Edit");

  await expect(getInput(page, "Currency")).toHaveValue("CHF");
});

import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import {
  getInput,
  getRow,
  getSheet,
  getVisibleText,
  openFromMore,
  pressButton,
  setOffline,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { chooseFile } from "./support/importActions.js";
import {
  addLine,
  chooseCustomer,
  openCustomer,
} from "./support/orderActions.js";

async function typePrice(page, product, unitPrice) {
  await pressButton(page, "Add a price");
  await getRow(getSheet(page), product.name).click();
  await getInput(page, "Customer price").fill(unitPrice);
  await pressButton(page, "Save price");
}

test("a price typed on two offline devices is one price, which either can remove", async ({
  roastery,
  openDevice,
}) => {
  const customer = await roastery.addCustomer();
  const product = await roastery.addProduct();
  const pages = [
    await openDevice(),
    await openDevice(await roastery.addUser("sales")),
  ];
  for (const [index, page] of pages.entries()) {
    await setOffline(page, true);
    await openCustomer(page, customer);
    await typePrice(page, product, ["11", "10,75"][index]);
  }

  for (const page of pages) {
    await expect(getRow(page, product.name)).toContainText("Waiting to sync");
    await setOffline(page, false);
    await expect(getRow(page, product.name)).not.toContainText(
      "Waiting to sync",
    );
  }
  await getRow(pages[0], "€10.75").click();
  await pressButton(pages[0], "Remove price");

  await expect(getVisibleText(pages[1], "pays list prices")).toBeVisible();
  expect(await roastery.listRecords("customerPrices")).toEqual([]);
});

test("a new line starts from an imported price, and says so", async ({
  roastery,
  openDevice,
}) => {
  const customer = await roastery.addCustomer();
  const product = await roastery.addProduct();
  const page = await openDevice();
  await openFromMore(page, "Back office");
  await pressButton(page, "Import");
  await getRow(page, "Customer prices").click();
  await chooseFile(
    page,
    `Customer,SKU,Price\n${customer.name},${product.sku},11.80`,
  );
  await pressButton(page, "Import 1 customer price");
  await pressButton(page, "Done");
  for (let step = 0; step < 3; step++) await pressButton(page, "Back");

  await pressButton(page, "New order");
  await chooseCustomer(page, customer.name);
  const line = await addLine(page, product.name, 2);

  await expect(getInput(line, "Unit price")).toHaveValue("11.80");
  await expect(line).toContainText(/Customer price.*List price €12.50/);
});

test("changing the customer reprices lines, except those with a typed price", async ({
  roastery,
  openDevice,
}) => {
  const customer = await roastery.addCustomer();
  await roastery.addCustomer({ name: "Velo" });
  for (const name of ["Guji", "Huila"]) {
    const { id: productId } = await roastery.addProduct({ name });
    await roastery.runCommand(setCustomerPrice, {
      customerId: customer.id,
      productId,
      unitPrice: "11",
    });
  }
  const page = await openDevice();
  await pressButton(page, "New order");
  const defaultPrice = getInput(await addLine(page, "Guji", 1), "Unit price");
  const typedPrice = getInput(await addLine(page, "Huila", 1), "Unit price");
  await typedPrice.fill("9");

  await chooseCustomer(page, customer.name);
  await expect(defaultPrice).toHaveValue("11.00");
  await chooseCustomer(page, "Velo");

  await expect(defaultPrice).toHaveValue("12.50");
  await expect(typedPrice).toHaveValue("9");
});

import { getInput, getRow, getSheet, openTab, pressButton } from "./actions.js";

export async function chooseCustomer(page, name) {
  await getRow(page, "Customer:").click();
  await getRow(getSheet(page), name).click();
}

export async function addLine(page, productName, quantity) {
  await pressButton(page, "Add a line");
  await getRow(getSheet(page), productName).click();
  const line = page.getByRole("group", { name: productName });
  await getInput(line, "Quantity").fill(String(quantity));
  return line;
}

export async function openCustomer(page, { name }) {
  await openTab(page, "Customers");
  await getRow(page, name).click();
}

import { readFile } from "node:fs/promises";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { acceptPlan } from "@drumside/domain/planning/acceptPlan.js";
import { readPdfPages } from "../support/pdf.js";
import {
  getButton,
  getInput,
  getRow,
  getSheet,
  getVisibleText,
  openFromMore,
  openTab,
  pressButton,
  setOffline,
} from "./support/actions.js";
import { chooseOption } from "./support/backOfficeActions.js";
import { expect, test } from "./support/fixtures.js";
import { addLine, chooseCustomer } from "./support/orderActions.js";

const getGroup = (scope, name) => scope.getByRole("group", { name });

const expectText = (page, text) =>
  expect(getVisibleText(page, text)).toBeVisible();

/** Expects `texts` in this order, with nothing between them. */
const expectSequence = (locator, ...texts) =>
  expect(locator).toContainText(texts.join(""));

async function goBack(page, screenCount) {
  for (let index = 0; index < screenCount; index += 1) {
    await pressButton(page, "Back");
  }
}

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

async function listValues(roastery, kind, field) {
  return (await roastery.listRecords(kind))
    .map((record) => record[field])
    .sort();
}

/** An order for 17 kg, which is two loads of 10 kg from a 60 kg lot. */
async function addOrderedCoffee(roastery) {
  const lot = await roastery.addLot({ code: "ETH-1" });
  const coffee = await roastery.addCoffee([lot]);
  await roastery.addConfirmedOrder({
    lines: [{ productId: coffee.id, qty: 17, unitPrice: "30" }],
  });
  return lot;
}

async function openFirstLoad(page) {
  await openFromMore(page, "Roast day");
  await pressButton(page, "Plan 2 roasts");
  await getButton(page, "Record").first().click();
}

async function openRoastDaySection(page, sectionName) {
  await openFromMore(page, "Roast day");
  await chooseOption(page, sectionName);
}

async function chooseCoffee(page, coffeeName) {
  await getRow(page, "Coffee:").click();
  await getRow(getSheet(page), coffeeName).click();
}

test("a day runs from orders through the plan, two roasts and shipping to the trace", async ({
  roastery,
  openDevice,
}) => {
  test.slow();
  const brazil = await roastery.addLot({ code: "BRA-1", onHandKg: "100" });
  const ethiopia = await roastery.addLot({ code: "ETH-1", onHandKg: "50" });
  const espresso = await roastery.addCoffee([], {
    name: "House Espresso",
    roastLossPct: "20",
    recipe: [
      { lotId: brazil.id, parts: 3 },
      { lotId: ethiopia.id, parts: 1 },
    ],
  });
  const guji = await roastery.addCoffee([ethiopia], { roastLossPct: "12.5" });
  await roastery.addProduct({ name: "House Espresso", coffeeId: espresso.id });
  await roastery.addCustomer({
    name: "Hotel Meridian",
    phone: "+49 40 555 0101",
  });
  await roastery.addConfirmedOrder({
    lines: [{ productId: guji.id, qty: 7, unitPrice: "38" }],
  });
  const packer = await openDevice();
  const roaster = await openDevice(await roastery.addUser("production"));

  await test.step("order 32 × 250 g of the blend", async () => {
    await pressButton(packer, "New order");
    await chooseCustomer(packer, "Hotel Meridian");
    await chooseOption(
      await addLine(packer, "House Espresso, 250 g", 32),
      "Filter",
    );
    await pressButton(packer, "Save draft");
    await openFromMore(roaster, "Roast day");
    await expectText(roaster, "1 draft left out");
    await getRow(packer, "SO-1002").click();
    await packer.getByLabel("Confirm", { exact: true }).click();
  });

  await test.step("plan 8 ÷ 0.8 and 7 ÷ 0.875 kg of green", async () => {
    await expectSequence(
      getGroup(roaster, "House Espresso"),
      "To roast",
      "8 kg",
      "Green at 20% loss",
      "10 kg",
      "BRA-1",
      "7.5 kg",
      "ETH-1",
      "2.5 kg",
    );
    await expectSequence(getGroup(roaster, "Guji Natural"), "1 × 8 kg");
    await chooseOption(roaster, "Pack");
    await expectSequence(
      getGroup(roaster, "Pick list"),
      "Filter · 1 order",
      "32 bags",
    );
    await chooseOption(roaster, "Plan");
    await pressButton(roaster, "Plan 2 roasts");
  });

  await test.step("roast the blend, and ship its order", async () => {
    await pressButton(getGroup(roaster, "House Espresso"), "Start");
    await pressButton(getGroup(roaster, "House Espresso"), "Record");
    await getInput(roaster, "Roasted out").fill("8.2");
    await pressButton(roaster, "Save roast");
    await expectSequence(getRow(roaster, "B-0001"), "18% loss, 20% expected");
    for (const step of ["picking", "packed", "shipped"]) {
      await pressButton(packer, `Mark as ${step}`);
    }
    await expectSequence(getRow(packer, "B-0001"), "8 kg");
  });

  await test.step("roast the Guji offline, and sync after its order is packed", async () => {
    await setOffline(roaster, true);
    await pressButton(getGroup(roaster, "Guji Natural"), "Record");
    await getInput(roaster, "Roasted out").fill("7.1");
    await pressButton(roaster, "Save roast");
    await goBack(packer, 1);
    await getRow(packer, "SO-1001").click();
    for (const step of ["picking", "packed"]) {
      await pressButton(packer, `Mark as ${step}`);
    }
    await expectText(packer, "7 kg of Guji Natural is untraced");
    await setOffline(roaster, false);
    await expectSequence(getRow(packer, "B-0002"), "7 kg");
    await expect(getVisibleText(packer, "untraced")).toHaveCount(0);
  });

  await test.step("print the slip and ship", async () => {
    await chooseOption(roaster, "Pack");
    const [slip] = await readPdfPages(
      await downloadFile(roaster, "Print 1 slip"),
    );
    expect(slip.text).toMatch(/SO-1001.*7 kg.*Guji Natural/s);
    await pressButton(packer, "Mark as shipped");
    await chooseOption(roaster, "Shelf");
    await expectSequence(getRow(roaster, "B-0001"), "0.2 kg");
    await expectSequence(getRow(roaster, "B-0002"), "0.1 kg");
  });

  await test.step("trace the order to its lot, and the lot to both customers", async () => {
    await pressButton(packer, "Trace to green lots");
    await getRow(packer, "ETH-1").click();
    await getRow(packer, "Trace").click();
    // The lot is a quarter of the blend: packed 2 + 7, shelf 0.05 + 0.1, loss 0.45 + 0.9.
    const balance = getGroup(packer, "Balance");
    await expectSequence(balance, "-10.5 kg", "Green on hand", "39.5 kg");
    await expectSequence(
      balance,
      "Packed in orders",
      "9 kg",
      "On the shelf",
      "0.15 kg",
      "Roast loss",
      "1.35 kg",
    );
    await expectText(packer, "+49 40 555 0101");
    const csv = String(await downloadFile(packer, "Export as CSV"));
    expect(csv).toMatch(/SO-1001.*Harbour Deli.*SO-1002.*Hotel Meridian/s);
  });
});

test("a plan accepted offline and by a teammate is not doubled", async ({
  roastery,
  openDevice,
}) => {
  await addOrderedCoffee(roastery);
  const page = await openDevice();
  await setOffline(page, true);
  await openFirstLoad(page);
  await pressButton(page, "Save roast");
  await roastery.runCommand(acceptPlan, {
    dueBy: "2999-01-01",
    roastDate: "2999-01-01",
  });
  await setOffline(page, false);
  await expect(getRow(page, "B-0001")).toBeVisible();
  expect(await listValues(roastery, "productionOrders", "state")).toEqual([
    "done",
    "planned",
  ]);
});

test("a roast that fails for lack of green is resent with a correction", async ({
  roastery,
  openDevice,
}) => {
  const lot = await addOrderedCoffee(roastery);
  const page = await openDevice();
  await setOffline(page, true);
  await openFirstLoad(page);
  await pressButton(page, "Save roast");
  await expect(getRow(page, "New batch")).toBeVisible();
  await roastery.runCommand(adjustStock, {
    lotId: lot.id,
    deltaKg: "-52",
    reason: "loss",
  });
  await setOffline(page, false);
  await pressButton(page, "Edit");
  await expectText(page, "The books are 2 kg short of ETH-1");
  await pressButton(page, "Correct ETH-1");
  await pressButton(page, "Save roast");
  await expect
    .poll(() => listValues(roastery, "adjustments", "deltaKg"))
    .toEqual(["-10.000", "-52.000", "2.000"]);
});

test("saving a roast that the books are short of offers the correction", async ({
  roastery,
  openDevice,
}) => {
  await addOrderedCoffee(roastery);
  const page = await openDevice();
  await openFirstLoad(page);
  await getInput(page, "Green in").fill("61");

  await pressButton(page, "Save roast");
  await expect(getSheet(page)).toContainText("ETH-1 is 1 kg short");
  await pressButton(page, "Correct and save");

  await expect
    .poll(() => listValues(roastery, "adjustments", "deltaKg"))
    .toEqual(["-61.000", "1.000"]);
});

test("a mistyped roast is corrected from its batch", async ({
  roastery,
  openDevice,
}) => {
  await addOrderedCoffee(roastery);
  const page = await openDevice();
  await openFirstLoad(page);
  await getInput(page, "Green in").fill("19");
  await pressButton(page, "Save roast");
  await getRow(page, "B-0001").click();
  await pressButton(page, "Correct");
  await getInput(page, "Green in").fill("10");
  await pressButton(page, "Save roast");
  await expectText(page, "From 19 kg green");
  await expect
    .poll(() => listValues(roastery, "lots", "onHandKg"))
    .toEqual(["50.000"]);
});

test("a batch opened from the Production tab is read only", async ({
  roastery,
  openDevice,
}) => {
  await addOrderedCoffee(roastery);
  const page = await openDevice();
  await openFirstLoad(page);
  await pressButton(page, "Save roast");
  await expect(getRow(page, "B-0001")).toBeVisible();
  await goBack(page, 2);

  await openTab(page, "Production");
  await chooseOption(page, "Roasted stock");
  await getRow(page, "B-0001").click();

  await expectText(page, "On the shelf");
  await expect(getRow(page, /Correct|Weigh|Write off/)).toHaveCount(0);
});

test("a load is added, moved and dropped by hand", async ({
  roastery,
  openDevice,
}) => {
  await addOrderedCoffee(roastery);
  const page = await openDevice();
  const listRoastDates = () =>
    listValues(roastery, "productionOrders", "roastDate");
  await openRoastDaySection(page, "Roasts");
  await pressButton(page, "Add a load");
  await chooseCoffee(page, "Guji Natural");
  await getInput(page, "Roasted weight").fill("8.5");
  await pressButton(page, "Save load");
  await pressButton(page, "Move, change or drop");
  await page.getByLabel("Roast date").fill("2999-01-01");
  await pressButton(page, "Save load");
  await expect.poll(listRoastDates).toEqual(["2999-01-01"]);
  await pressButton(page, "Move, change or drop");
  await pressButton(page, "Drop this load");
  await expect.poll(listRoastDates).toEqual([]);
});

test("an opening batch is added and partly written off", async ({
  roastery,
  openDevice,
}) => {
  await addOrderedCoffee(roastery);
  const page = await openDevice();
  await openRoastDaySection(page, "Shelf");
  await pressButton(page, "Add roasted coffee");
  await chooseCoffee(page, "Guji Natural");
  await getInput(page, "Roasted weight").fill("5");
  await pressButton(page, "Save batch");
  await getRow(page, "B-0001").click();
  await pressButton(page, "Write off");
  await getInput(page, "Weight to write off").fill("1,5");
  await pressButton(page, "Save write-off");
  await expect
    .poll(() => listValues(roastery, "roastedStock", "onHandKg"))
    .toEqual(["3.500"]);
});

test("a new blend fills in a roast that was not planned", async ({
  roastery,
  openDevice,
}) => {
  for (const code of ["BRA-1", "ETH-1"]) await roastery.addLot({ code });
  const page = await openDevice();
  await openFromMore(page, "Roast day");
  await pressButton(page, "Coffees");
  await pressButton(page, "Add a coffee");
  for (const code of ["BRA-1", "ETH-1"]) {
    await pressButton(page, "Add a lot");
    await getRow(getSheet(page), code).click();
  }
  const fields = {
    Name: "House",
    SKU: "H-KG",
    "Price per kg": "24",
    Parts: "2",
    "Drum load": "12",
  };
  for (const [label, text] of Object.entries(fields)) {
    await getInput(page, label).first().fill(text);
  }
  await pressButton(page, "Save");
  await expectSequence(getRow(page, "House"), "66.7% BRA-1");
  await goBack(page, 1);
  await chooseOption(page, "Roasts");
  await pressButton(page, "Record a roast");
  await chooseCoffee(page, "House");
  await getInput(page, "Roasted out").fill("10");
  await pressButton(page, "Save roast");
  await expect
    .poll(() => listValues(roastery, "lots", "onHandKg"))
    .toEqual(["52.000", "56.000"]);
});

test("a product is linked to its coffee as a pack", async ({
  roastery,
  openDevice,
}) => {
  const coffee = await roastery.addCoffee([], { name: "House" });
  const { id } = await roastery.addProduct();
  const page = await openDevice();
  await openFromMore(page, "Roast day");
  await pressButton(page, "Coffees");
  await chooseOption(page, "Own stock");
  await getRow(page, "Guji Natural, 250 g").click();
  await chooseOption(page, "Pack");
  await chooseCoffee(page, "House");
  await pressButton(page, "Save");
  await expect
    .poll(() => roastery.getRecord("products", id))
    .toMatchObject({ coffeeId: coffee.id });
});

test("moving a late order's due date takes it out of the Late filter", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addConfirmedOrder({ dueDate: "2020-01-01" });
  await roastery.addConfirmedOrder();
  const page = await openDevice();
  await pressButton(page, "Filter");
  await getRow(getSheet(page), /^Late/).click();
  await getRow(page, "SO-").click();
  await getRow(page, "Due 1 Jan 2020").click();
  await page.getByLabel("Due date").fill("2999-01-01");
  await pressButton(page, "Save");
  await expectText(page, "Due 1 Jan 2999");
  await goBack(page, 1);
  await expectText(page, "No matching orders");
});

test("a conflicting note on a confirmed order is reapplied beside the teammate's due date", async ({
  roastery,
  openDevice,
}) => {
  const { id, version } = await roastery.addConfirmedOrder();
  const page = await openDevice();
  await getRow(page, "SO-1001").click();
  await getRow(page, "No due date").click();
  await getInput(page, "Note").fill("Back door");
  await roastery.runCommand(updateOrder, {
    id,
    baseVersion: version,
    dueDate: "2999-01-01",
  });
  await expect(page.getByText("Due 1 Jan 2999")).toBeAttached();
  await pressButton(page, "Save");
  await pressButton(page, "Reapply my version");
  await expect
    .poll(() => roastery.getRecord("orders", id))
    .toMatchObject({ note: "Back door", dueDate: "2999-01-01" });
});

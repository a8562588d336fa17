import { createProductionOrder } from "@drumside/domain/planning/productionOrder.js";
import { startRoast } from "@drumside/domain/planning/stateCommands.js";
import { screen } from "@testing-library/react-native";
import {
  fillField,
  findButton,
  findHeading,
  pressButton,
  pressRadio,
  selectOption,
} from "../support/actions.js";
import { getPastDate, setUpCoffee } from "../support/roastingRecords.js";
import { testScreen } from "../support/screenTests.js";

const addLoad = ({ roastery }, productId) =>
  roastery.saveRecord(createProductionOrder, {
    productId,
    targetKg: "8.5",
    roastDate: getPastDate(0),
  });

testScreen("Production", "shows a planned roast's green", async (phone) => {
  const { lot, productId } = await setUpCoffee(phone.roastery);
  await addLoad(phone, productId);
  await phone.openScreen();
  expect(await findButton(lot.code)).toHaveTextContent(/10\skg/);
});

testScreen("Production", "opens a batch read only", async (phone) => {
  await (await setUpCoffee(phone.roastery)).addRoast();
  await phone.openScreen();
  await pressRadio("Roasted stock");
  await pressButton(/^Roasted /);
  await findHeading("History");
  const name = /Correct|Weigh|Write off|Put on hold/;
  expect(screen.queryByRole("button", { name })).toBeNull();
});

for (const routeName of ["Production", "RoastDay"]) {
  testScreen(
    routeName,
    "has planned and short weight to roast",
    async (phone) => {
      const { productId, addOrder } = await setUpCoffee(phone.roastery);
      await addLoad(phone, productId);
      await addOrder(undefined, {
        lines: [{ productId, qty: 17, unitPrice: "30" }],
      });
      await phone.openScreen();
      const label = await screen.findByText("To roast");
      expect(label.parent.parent.parent).toHaveTextContent(/17\skg/);
    },
  );
}

testScreen("RoastDay", "plans a roast for an order", async (phone) => {
  const { productId, addOrder } = await setUpCoffee(phone.roastery);
  await addOrder();
  await phone.openScreen();
  await pressButton("Plan 1 load");
  await phone.expectStoredRecords("productionOrders", [
    { productId, state: "planned", targetKg: "5.010" },
  ]);
});

testScreen("RoastDay", "marks an assumed loss", async (phone) => {
  const coffee = await setUpCoffee(phone.roastery, { roastLossPct: null });
  await coffee.addOrder();
  await phone.openScreen();
  expect(await screen.findByText(/^The loss is assumed/)).toBeVisible();
});

testScreen("RoastDay", "adds a load by its green weight", async (phone) => {
  const { lot } = await setUpCoffee(phone.roastery);
  await phone.openScreen({ section: "roasts" });
  await pressButton("Add a load");
  await fillField("Green in", "12");
  await pressButton(/^Coffee:/);
  await pressButton(/^Guji Natural/);
  await pressButton("Save load");
  await phone.expectStoredRecords("productionOrders", [
    { targetKg: "10.200", inputs: [{ lotId: lot.id, kg: "12.000" }] },
  ]);
});

testScreen("RoastDay", "numbers equal loads", async (phone) => {
  const { productId } = await setUpCoffee(phone.roastery);
  await addLoad(phone, productId);
  await addLoad(phone, productId);
  await phone.openScreen({ section: "roasts" });
  const cards = await screen.findAllByLabelText(/^Guji Natural/);
  expect(cards[1]).toHaveTextContent(/2 of 2/);
});

testScreen("RoastDay", "takes back a start", async (phone) => {
  const { productId } = await setUpCoffee(phone.roastery);
  const { id } = await addLoad(phone, productId);
  await phone.roastery.runCommand(startRoast, { id });
  await phone.openScreen({ section: "roasts" });
  await pressButton("Move, change or drop");
  await pressButton("Not started yet");
  await phone.expectStoredRecord("productionOrders", id, { state: "planned" });
});

testScreen("RoastDay", "asks before dropping a running load", async (phone) => {
  const { productId } = await setUpCoffee(phone.roastery);
  const { id } = await addLoad(phone, productId);
  await phone.roastery.runCommand(startRoast, { id });
  await phone.openScreen({ section: "roasts" });
  await pressButton("Move, change or drop");
  await pressButton("Drop this load");
  await pressButton("Yes, drop it");
  await phone.expectStoredRecords("productionOrders", []);
});

testScreen("RoastDay", "adds an opening batch to the shelf", async (phone) => {
  const { productId } = await setUpCoffee(phone.roastery);
  await phone.openScreen({ section: "shelf" });
  await pressButton("Add roasted coffee");
  await pressButton(/^Coffee:/);
  await pressButton(/Guji Natural/);
  await fillField("Roasted weight", "4");
  await pressButton("Save batch");
  await phone.expectStoredRecords("roastedStock", [
    { productId, onHandKg: "4.000" },
  ]);
});

testScreen("Coffees", "opens a coffee's recipe", async (phone) => {
  await setUpCoffee(phone.roastery);
  await phone.openScreen();
  await pressButton(/Guji Natural/);
  expect(await findHeading("Recipe")).toBeVisible();
});

testScreen("CoffeeEditor", "adds a lot to a recipe", async (phone) => {
  const { lot, productId } = await setUpCoffee(phone.roastery);
  const secondLot = await phone.roastery.addLot();
  await phone.openScreen({ productId });
  await pressButton("Add a lot");
  await pressButton(secondLot.code);
  await pressButton(/^Save/);
  await phone.expectStoredRecord("products", productId, {
    recipe: [{ lotId: lot.id }, { lotId: secondLot.id }],
  });
});

testScreen("CoffeeEditor", "sets a smallest load", async (phone) => {
  const { productId } = await setUpCoffee(phone.roastery);
  await phone.openScreen({ productId });
  await fillField("Smallest load", "4");
  await pressButton("Save");
  await phone.expectStoredRecord("products", productId, { minLoadKg: "4.000" });
});

testScreen(
  "CoffeeEditor",
  "adds a coffee that is sold only in bags",
  async (phone) => {
    const lot = await phone.roastery.addLot();
    await phone.openScreen();
    await fillField("Name", "House");
    await selectOption("Pack size", "12 oz bag");
    await fillField("List price", "18");
    await pressButton(/^Add (a )?lot/);
    await pressButton(new RegExp(lot.code));
    await pressButton("Save");
    await phone.expectStoredRecords("products", [
      { unit: "bag12oz", recipe: [{ lotId: lot.id }] },
    ]);
  },
);

testScreen(
  "Coffees",
  "keeps a coffee whose first size is archived",
  async (phone) => {
    const { addProduct } = phone.roastery;
    const { id } = await addProduct({ name: "House", isArchived: true });
    await addProduct({ name: "House", unit: "bag1kg", coffeeId: id });
    await phone.openScreen();
    expect(await screen.findByText("1 kg")).toBeVisible();
  },
);

testScreen("CoffeeEditor", "sets full loads", async (phone) => {
  const { productId } = await setUpCoffee(phone.roastery);
  await phone.openScreen({ productId });
  await pressRadio("Full loads");
  await pressButton("Save");
  await phone.expectStoredRecord("products", productId, {
    usesFullLoads: true,
  });
});

testScreen(
  "RoastDay",
  "links bags to the coffee of their name",
  async (phone) => {
    const coffee = await phone.roastery.addCoffee([]);
    const [{ productId }] = (await phone.roastery.addConfirmedOrder()).lines;
    await phone.openScreen();
    await pressButton("Make it a pack size");
    await phone.expectStoredRecord("products", productId, {
      coffeeId: coffee.id,
    });
  },
);

testScreen("CoffeeEditor", "links a pack to its coffee", async (phone) => {
  const coffee = await phone.roastery.addCoffee([], { name: "House" });
  const { id } = await phone.roastery.addProduct();
  await phone.openScreen({ productId: id });
  await pressRadio("Pack size");
  await pressButton(/^Coffee:/);
  await pressButton(/^House/);
  await pressButton("Save");
  await phone.expectStoredRecord("products", id, { coffeeId: coffee.id });
});

testScreen("Coffees", "keeps the recipe through Not coffee", async (phone) => {
  const { lot, productId } = await setUpCoffee(phone.roastery);
  await phone.openScreen();
  await pressButton(/Guji Natural/);
  await pressRadio("Not coffee");
  await pressButton("Save");
  await phone.expectStoredRecord("products", productId, { isCoffee: false });

  await pressRadio(/^Not coffee/);
  await pressButton(/Guji Natural/);
  await pressRadio("Coffee");
  await pressButton("Save");

  await phone.expectStoredRecord("products", productId, {
    isCoffee: true,
    recipe: [{ lotId: lot.id }],
    drumLoadKg: "15.000",
  });
});

testScreen(
  "CoffeeEditor",
  "gives a new pack size its coffee's tax rate",
  async (phone) => {
    const { id } = await phone.roastery.addCoffee([], { taxRatePct: 7 });
    await phone.openScreen({ productId: id });
    await pressButton("Add a pack size");
    await fillField("List price", "14");
    await pressButton("Save pack size");
    const { taxRatePct } = phone.roastery.records.get("products", id);
    await phone.expectStoredRecords("products", [{ id }, { taxRatePct }]);
  },
);

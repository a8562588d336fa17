import { callOffBags } from "@drumside/domain/buying/callOff.js";
import { receiveCallOff } from "@drumside/domain/buying/receiveCallOff.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { screen } from "@testing-library/react-native";
import {
  fillField,
  findButton,
  openTab,
  pressButton,
  pressRadio,
} from "../support/actions.js";
import { scanCode, setCameraPermission } from "../support/camera.js";
import { testScreen } from "../support/screenTests.js";

const addCostedLot = ({ roastery }) =>
  roastery.addLot({ onHandKg: "35", costPerKg: "9.80", bagWeightKg: "60" });

async function addCallOff({ roastery }, fields) {
  const contract = await roastery.addContract({ code: "P-2041", ...fields });
  return roastery.saveRecord(callOffBags, {
    contractId: contract.id,
    bagCount: 4,
  });
}

testScreen("LotDetail", "takes a receipt's price per bag", async (phone) => {
  const lot = await addCostedLot(phone);
  await phone.openScreen({ lotId: lot.id });
  await pressButton("Adjust");
  await pressRadio("Add");
  await fillField("Bags", "2");
  await pressRadio("Per bag");
  await fillField("Price per bag", "636");
  expect(await screen.findByText(/9\.80 per\skg → €10\.42/)).toBeVisible();
  await pressButton("Save adjustment");
  await phone.expectStoredRecords("adjustments", [{ costPerKg: "10.60" }]);
});

testScreen("LotDetail", "asks about a tenfold price", async (phone) => {
  const lot = await addCostedLot(phone);
  await phone.openScreen({ lotId: lot.id });
  await pressButton("Adjust");
  await pressRadio("Add");
  await fillField("Bags", "2");
  await fillField("Price per kg", "98");
  await pressButton("Save adjustment");
  expect(await screen.findByText(/this lot has cost €9\.80/)).toBeVisible();
  await pressButton("Yes, save it");
  await phone.expectStoredRecords("adjustments", [{ costPerKg: "98.00" }]);
});

testScreen("ContractEditor", "lets a tenfold price be fixed", async (phone) => {
  const { id: contractId } = await phone.roastery.addContract();
  await phone.openScreen({ contractId });
  await fillField("Price per kg", "106");
  await pressButton("Save contract");
  await pressButton("Check the price");
  await fillField("Price per kg", "10.80");
  await pressButton("Save contract");
  await phone.expectStoredRecords("contracts", [{ costPerKg: "10.80" }]);
});

testScreen("LotDetail", "says what a corrected price does", async (phone) => {
  const { id: lotId } = await addCostedLot(phone);
  await phone.roastery.runCommand(adjustStock, {
    lotId,
    deltaKg: "120",
    reason: "receipt",
    costPerKg: "1.06",
  });
  await phone.openScreen({ lotId });
  await pressButton(/120\skg received/);
  await fillField("Price per kg", "10.60");
  expect(await screen.findByText("€470.20 → €1,615.00")).toBeVisible();
  await pressButton("Save correction");
  await phone.expectStoredRecords("adjustments", [{ costPerKg: "10.60" }]);
});

testScreen(
  "Scan",
  "receives a delivery offline in four taps",
  async (phone) => {
    const lot = await addCostedLot(phone);
    await addCallOff(phone, { lotId: lot.id });
    setCameraPermission("granted");
    await phone.openScreen();
    await phone.setOnline(false);
    await openTab(/Scan/);
    await scanCode(lot.code);
    await pressButton("Receive 4 bags");
    await fillField("Weighed", "238.5");
    await pressButton("Save receipt");
    await phone.setOnline(true);
    await phone.expectStoredRecord("lots", lot.id, { onHandKg: "273.500" });
  },
);

testScreen(
  "Buying",
  "replaces a teammate's weight of the same delivery",
  async (phone) => {
    const { id } = await addCallOff(phone);
    await phone.openScreen();
    await phone.setOnline(false);
    await pressButton("Receive 4 bags of P-2041");
    await fillField("Weighed", "238.5");
    await pressButton("Save receipt");
    await phone.roastery.runCommand(receiveCallOff, { id, kg: "240" });
    await phone.setOnline(true);
    await pressButton("Review");
    await pressButton("Edit");
    await pressButton("Use my figures");
    await phone.expectStoredRecords("lots", [{ onHandKg: "238.500" }]);
  },
);

testScreen("Buying", "asks about unlikely freight", async (phone) => {
  await addCallOff(phone);
  await phone.openScreen();
  await pressButton("Receive 4 bags of P-2041");
  await fillField("Freight for the delivery", "8500");
  await pressButton("Save receipt");
  expect(await findButton("Check the freight")).toBeVisible();
});

testScreen("Buying", "receives a new coffee into a new lot", async (phone) => {
  await addCallOff(phone);
  await phone.openScreen();
  await pressButton("Receive 4 bags of P-2041");
  await fillField("Its code", "ETH-0170");
  await pressButton("Save receipt");
  await phone.expectStoredRecords("lots", [
    { code: "ETH-0170", onHandKg: "240.000", costPerKg: "10.60" },
  ]);
});

testScreen(
  "ContractEditor",
  "adds a contract and its supplier",
  async (phone) => {
    await phone.openScreen();
    await pressButton(/^Supplier/);
    await pressButton("New supplier");
    await fillField("Name", "Nordkai");
    await pressButton("Save supplier");
    await fillField("Reference", "P-2041");
    await fillField("Coffee", "Guji natural");
    await fillField("Bags", "10");
    await fillField("Bag weight", "60");
    await pressRadio("Per bag");
    await fillField("Price per bag", "636");
    await pressButton("Save contract");
    await phone.expectStoredRecords("contracts", [
      { bagCount: 10, costPerKg: "10.60", priceBasis: "bag" },
    ]);
  },
);

testScreen("ContractDetail", "calls off bags", async (phone) => {
  const { id: contractId } = await phone.roastery.addContract();
  await phone.openScreen({ contractId });
  await pressButton("Call off bags");
  await fillField("Bags", "4");
  await pressButton("Save call-off");
  await phone.expectStoredRecords("callOffs", [
    { bagCount: 4, state: "expected" },
  ]);
});

testScreen("ContractDetail", "takes back a receipt", async (phone) => {
  const { id, contractId } = await addCallOff(phone);
  await phone.roastery.runCommand(receiveCallOff, { id, kg: "240" });
  await phone.openScreen({ contractId });
  await pressButton(/^Void 4 bags/);
  await pressButton("Yes, void it");
  await phone.expectStoredRecord("callOffs", id, { state: "expected" });
});

testScreen("ContractTable", "shows the bags left", async (phone) => {
  await addCallOff(phone);
  await phone.openScreen();
  expect(await findButton(/P-2041/)).toHaveTextContent(/6 of 10 left/);
});

testScreen("SupplierTable", "shows the lead time", async (phone) => {
  await phone.roastery.addSupplier({ name: "Nordkai", leadTimeDays: 10 });
  await phone.openScreen();
  expect(await findButton(/Nordkai/)).toHaveTextContent(/in 10 days/);
});

testScreen("SupplierEditor", "changes the lead time", async (phone) => {
  const { id } = await phone.roastery.addSupplier({ leadTimeDays: 10 });
  await phone.openScreen({ supplierId: id });
  await fillField("Lead time", "14");
  await pressButton("Save supplier");
  await phone.expectStoredRecord("suppliers", id, { leadTimeDays: 14 });
});

/** A 1 kg bag of 7.50 green at 16% loss. */
async function addCostedBag({ roastery }, fields) {
  const lot = await roastery.addLot({ costPerKg: "7.50" });
  const coffee = await roastery.addCoffee([lot], { roastLossPct: "16" });
  return roastery.addProduct({
    unit: "bag1kg",
    coffeeId: coffee.id,
    ...fields,
  });
}

testScreen("ProductEditor", "shows the margin of a price", async (phone) => {
  const { id } = await addCostedBag(phone);
  await phone.openScreen({ productId: id });
  await fillField("List price", "23");
  await pressButton("Add its packaging cost");
  await fillField("Packaging cost", "0.60");
  expect(await screen.findByText(/^Margin €13\.47 \(58\.6%\)/)).toBeVisible();
});

testScreen("ProductEditor", "corrects a mistyped cost", async (phone) => {
  const { id } = await addCostedBag(phone, { packagingCost: "60" });
  await phone.openScreen({ productId: id });
  await fillField("Packaging cost", "0.60");
  await pressRadio("It was mistyped");
  await pressButton("Save product");
  await phone.expectStoredRecord("products", id, {
    packagingCost: "0.60",
    pastCosts: [],
  });
});

testScreen("CoffeeEditor", "names the lot that follows", async (phone) => {
  const { coffeeId } = await addCostedBag(phone);
  const next = await phone.roastery.addLot({ code: "ETH-0170" });
  await phone.openScreen({ productId: coffeeId });
  await pressButton("Name the lot that follows");
  await pressButton(/ETH-0170/);
  await pressButton(/^Save/);
  await phone.expectStoredRecord("products", coffeeId, {
    recipe: [{ nextLotId: next.id }],
  });
});

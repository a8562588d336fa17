import { screen } from "@testing-library/react-native";
import {
  fillField,
  findButton,
  openTab,
  pressButton,
} from "./support/actions.js";
import { enterAdjustment } from "./support/inventoryActions.js";
import { createTestPhone } from "./support/phone.js";

test("search narrows the lots by origin", async () => {
  const phone = createTestPhone();
  await phone.roastery.addLot({ code: "ETH-1", origin: "Ethiopia" });
  await phone.roastery.addLot({ code: "KEN-1", origin: "Kenya" });
  await phone.openWorkspace();
  await openTab(/Inventory/);
  await fillField(/^Search: Code/, "kenya");
  expect(await findButton(/KEN-1/)).toBeVisible();
  expect(screen.queryByText("ETH-1")).toBeNull();
});

test("an amount typed with a decimal comma adjusts the stock", async () => {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot({ onHandKg: "60" });
  await phone.openWorkspace();
  await enterAdjustment(lot, "2,5");
  await pressButton("Save adjustment");
  await phone.expectStoredRecord("lots", lot.id, { onHandKg: "57.500" });
});

test("an adjustment below zero is refused and keeps its input", async () => {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot({ onHandKg: "20" });
  await phone.openWorkspace();
  await enterAdjustment(lot, "25");
  await pressButton("Save adjustment");
  expect(
    await screen.findByText("Adjustment would make stock negative"),
  ).toBeVisible();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("25");
});

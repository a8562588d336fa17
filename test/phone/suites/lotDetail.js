import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { screen } from "@testing-library/react-native";
import {
  expectNoText,
  expectRows,
  expectText,
  findHeading,
  pressButton,
} from "../support/actions.js";
import { getPastTime } from "../support/orderActions.js";
import { testScreen } from "../support/screenTests.js";

/** Resolves to the 32 kg lot KEN-1, of which 14 kg were roasted `daysAgo`. */
async function addUsedLot(roastery, daysAgo) {
  const lot = await roastery.addLot({ code: "KEN-1", onHandKg: "32" });
  await roastery.runCommand(adjustStock, {
    lotId: lot.id,
    deltaKg: -14,
    reason: "roast",
    note: "First roast",
    at: getPastTime(daysAgo),
  });
  return lot;
}

testScreen("Inventory", "sorts by how long each lot lasts", async (phone) => {
  await phone.roastery.addLot({ code: "BRA-1" });
  await addUsedLot(phone.roastery, 3);
  await phone.openScreen();
  await pressButton("Sort: By code");
  await expectRows(/[A-Z]{3}-1/, [/KEN-1.*Lasts about 9 days/, /BRA-1/]);
});

testScreen(
  "LotDetail",
  "shows how long its stock lasts, with a chart",
  async (phone) => {
    const { id } = await addUsedLot(phone.roastery, 3);
    await phone.openScreen({ lotId: id });
    await expectText("9 days");
    expect(screen.getByLabelText(/from 32\skg .* to 18\skg/)).toBeVisible();
  },
);

testScreen(
  "LotDetail",
  "marks its log as partial until it reconnects",
  async (phone) => {
    const { id } = await addUsedLot(phone.roastery, 120);
    await phone.openWorkspace();
    await phone.setOnline(false);
    await phone.openLink(`drumside://app/lots/${id}`);
    await expectText(/may be partial/);
    await phone.setOnline(true);
    await expectText(/First roast/);
    await expectNoText(/may be partial/);
  },
);

testScreen(
  "LotDetail",
  "opens the batch of a roast in its log",
  async (phone) => {
    const lot = await phone.roastery.addLot();
    const { number } = await phone.roastery.addRoast({
      productId: (await phone.roastery.addCoffee([lot])).id,
      inputs: [{ lotId: lot.id, kg: "10" }],
      roastedKg: "8.5",
    });
    await phone.openScreen({ lotId: lot.id });
    await pressButton(new RegExp(number));
    expect(await findHeading(number)).toBeVisible();
  },
);

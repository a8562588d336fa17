import { buildReplacementFields } from "@drumside/domain/orders/replacement.js";
import {
  expectText,
  fillField,
  findButton,
  findHeading,
  pressButton,
  queryButton,
} from "../support/actions.js";
import { scanCode, setCameraPermission } from "../support/camera.js";
import { getPastTime } from "../support/orderActions.js";
import { testScreen } from "../support/screenTests.js";

testScreen(
  "OrderDetail",
  "replaces a confirmed order, also offline",
  async (phone) => {
    const { id } = await phone.roastery.addConfirmedOrder();
    await phone.openScreen({ orderId: id });
    await phone.setOnline(false);
    await pressButton("Replace order");
    await fillField("Quantity", "4");
    await pressButton("Save draft");
    await pressButton("Confirm");
    await findHeading("Cancel SO-1001?");
    await pressButton("Cancel and replace it");
    await pressButton("Back");
    await phone.setOnline(true);
    await findButton(/Replaced by SO-1002/);
    await phone.expectStoredRecords("orders", [
      { id, status: "cancelled" },
      { replacesOrderId: id, status: "confirmed", total: "50.00" },
    ]);
  },
);

testScreen(
  "OrderDetail",
  "offers the warehouse no Confirm on a replacement",
  async (phone) => {
    const original = await phone.roastery.addConfirmedOrder();
    await phone.roastery.addDraft(buildReplacementFields(original));
    await phone.openWorkspace(phone.addUser("warehouse"));
    await pressButton("SO-1002");
    await expectText(/Only admin or sales/);
    expect(queryButton("Confirm")).toBeNull();
  },
);

testScreen(
  "Scan",
  "leads from an old slip through its replacements",
  async (phone) => {
    const { addConfirmedOrder } = phone.roastery;
    const at = getPastTime(200);
    const first = await addConfirmedOrder({ at });
    const second = await addConfirmedOrder({
      ...buildReplacementFields(first),
      at,
    });
    await addConfirmedOrder({
      ...buildReplacementFields(second),
      at,
      fulfillment: "delivered",
    });
    setCameraPermission("granted");
    await phone.openScreen();
    await scanCode(`rc:order:${first.code}`);
    await findButton(/Replaced by SO-1002/);
    await pressButton(/Then by SO-1003/);
    expect(await findHeading("SO-1003")).toBeVisible();
  },
);

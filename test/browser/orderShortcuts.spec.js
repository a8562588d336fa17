import {
  getButton,
  getRow,
  pressButton,
  waitUntilLive,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { DESK_WINDOW } from "./support/viewports.js";

test("at desk width an order advances by the button on its card", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addConfirmedOrder();
  const page = await openDevice(roastery.admin, DESK_WINDOW);
  await pressButton(page, "Mark as picking");
  await expect(getRow(page, "SO-1001")).toContainText("Picking");
});

test("a double click on Confirm spares the draft that moves up under the pointer", async ({
  roastery,
  openLink,
}) => {
  await roastery.addDraft();
  await roastery.addDraft();
  const page = await openLink("/app/orders?status=draft", DESK_WINDOW);
  await getButton(page, "Confirm").first().dblclick({ delay: 60 });
  await waitUntilLive(page);
  await expect(getRow(page, "SO-")).toHaveText([/SO-1001/]);
});

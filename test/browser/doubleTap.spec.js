import { buildReplacementFields } from "@drumside/domain/orders/replacement.js";
import {
  getButton,
  getInput,
  getSheet,
  pressButton,
} from "./support/actions.js";
import { expectStoredRecord } from "./support/backOfficeActions.js";
import { expect, test } from "./support/fixtures.js";

/** Two clicks on `button`, with a repaint between them. */
async function doubleTap(button) {
  await button.hover();
  const { mouse } = button.page();
  const { x, y, width, height } = await button.boundingBox();
  await mouse.dblclick(x + width / 2, y + height / 2, { delay: 60 });
}

test("a double tap does not answer the dialog that it opens", async ({
  roastery,
  openLink,
}) => {
  const original = await roastery.addConfirmedOrder({ fulfillment: "packed" });
  const { id } = await roastery.addDraft(buildReplacementFields(original));
  const page = await openLink(`/app/orders/${id}`);
  await doubleTap(getButton(page, "Confirm"));
  await expect(getSheet(page)).toContainText("SO-1001 is already packed");
  await pressButton(page, "Not now");
  await expect(getButton(page, "Confirm")).toBeVisible();
});

test("a double tap does not save the form that it opens", async ({
  roastery,
  openLink,
}) => {
  const { id } = await roastery.addConfirmedOrder();
  const page = await openLink(`/app/orders/${id}`);
  await doubleTap(getButton(page, "Change order"));
  await getInput(page, "Quantity").fill("4");
  await pressButton(page, "Save");
  await expectStoredRecord(roastery, "orders", {
    replacesOrderId: id,
    total: "50.00",
    version: 1,
  });
});

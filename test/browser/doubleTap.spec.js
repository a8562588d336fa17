import { buildReplacementFields } from "@drumside/domain/orders/replacement.js";
import {
  getButton,
  getInput,
  getRow,
  getSheet,
  pressButton,
  waitUntilLive,
} from "./support/actions.js";
import { expectStoredRecord } from "./support/backOfficeActions.js";
import { expect, test } from "./support/fixtures.js";
import { DESK_WINDOW } from "./support/viewports.js";

const MINUTE_MS = 60_000;

/**
 * Clicks the position of `button` before and after `expectFirstResult()`. The
 * page's clock is paused, so the double-tap window outlasts a slow render.
 */
async function doubleTap(button, expectFirstResult) {
  await button.hover();
  const { clock, mouse } = button.page();
  const { x, y, width, height } = await button.boundingBox();
  await clock.install({ time: Date.now() - MINUTE_MS });
  await clock.pauseAt(Date.now());
  await mouse.click(x + width / 2, y + height / 2);
  await expectFirstResult();
  await mouse.click(x + width / 2, y + height / 2);
  await clock.resume();
}

test("a double tap does not answer the dialog that it opens", async ({
  roastery,
  openLink,
}) => {
  const original = await roastery.addConfirmedOrder({ fulfillment: "packed" });
  const { id } = await roastery.addDraft(buildReplacementFields(original));
  const page = await openLink(`/app/orders/${id}`, { isIsolated: true });
  await doubleTap(getButton(page, "Confirm"), () =>
    expect(getSheet(page)).toContainText("SO-1001 is already packed"),
  );
  await pressButton(page, "Not now");
  await expect(getButton(page, "Confirm")).toBeVisible();
});

test("a double tap does not save the form that it opens", async ({
  roastery,
  openLink,
}) => {
  const { id } = await roastery.addConfirmedOrder();
  const page = await openLink(`/app/orders/${id}`, { isIsolated: true });
  await doubleTap(getButton(page, "Change order"), () =>
    expect(getButton(page, "Save")).toBeVisible(),
  );
  await getInput(page, "Quantity").fill("4");
  await pressButton(page, "Save");
  await expectStoredRecord(roastery, "orders", {
    replacesOrderId: id,
    total: "50.00",
    version: 1,
  });
});

test("a double click on Confirm spares the draft that moves up under the pointer", async ({
  roastery,
  openLink,
}) => {
  await roastery.addDraft();
  await roastery.addDraft();
  const page = await openLink("/app/orders?status=draft", {
    ...DESK_WINDOW,
    isIsolated: true,
  });
  await doubleTap(getButton(page, "Confirm").first(), () =>
    expect(getRow(page, "SO-1002")).toBeHidden(),
  );
  await waitUntilLive(page);
  await expect(getRow(page, "SO-")).toHaveText([/SO-1001/]);
});

import {
  getInput,
  getRow,
  openFromMore,
  openTab,
  pressButton,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { DESK_WINDOW } from "./support/viewports.js";

const TOUCH_SCREEN = { hasTouch: true, isMobile: true };
const TOUCH_MOVE_COUNT = 10;

async function dragByTouch(row, { deltaX = 0, deltaY = 0 }) {
  const page = row.page();
  const session = await page.context().newCDPSession(page);
  const box = await row.boundingBox();
  const getPoint = (fraction) => ({
    x: box.x + box.width / 2 + deltaX * fraction,
    y: box.y + box.height / 2 + deltaY * fraction,
  });
  const dispatchTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });

  await dispatchTouch("touchStart", [getPoint(0)]);
  for (let step = 1; step <= TOUCH_MOVE_COUNT; step += 1) {
    await dispatchTouch("touchMove", [getPoint(step / TOUCH_MOVE_COUNT)]);
  }
  await dispatchTouch("touchEnd", []);
}

test("a touch swipe advances an order", async ({ roastery, openDevice }) => {
  await roastery.addConfirmedOrder();
  const page = await openDevice(roastery.admin, TOUCH_SCREEN);
  await dragByTouch(getRow(page, "SO-1001"), { deltaX: 150 });
  await expect(page.getByRole("alert")).toContainText(
    "SO-1001 is being picked",
  );
});

test("a vertical touch drag on an order scrolls the list", async ({
  roastery,
  openDevice,
}) => {
  for (let count = 0; count < 8; count += 1) await roastery.addDraft();
  const page = await openDevice(roastery.admin, TOUCH_SCREEN);
  await expect(getRow(page, "SO-1008")).toBeInViewport();
  await dragByTouch(getRow(page, "SO-1005"), { deltaY: -300 });
  await expect(getRow(page, "SO-1008")).not.toBeInViewport();
});

test("the side rail leads from a pushed screen to a tab", async ({
  roastery,
  openDevice,
}) => {
  const page = await openDevice(roastery.admin, DESK_WINDOW);
  await openFromMore(page, "Back office");
  await openTab(page, "Inventory");
  await expect(page).toHaveURL("/app/lots");
  await expect(page.getByRole("tab", { selected: true })).toContainText(
    "Inventory",
  );
});

test("the side rail marks the section of a pasted link", async ({
  roastery,
  openLink,
}) => {
  const lot = await roastery.addLot();
  const page = await openLink(`/app/lots/${lot.id}`, DESK_WINDOW);
  await expect(page.getByRole("tab", { selected: true })).toContainText(
    "Inventory",
  );
});

test("the side rail asks before it discards a covered form, and returns to it", async ({
  roastery,
  openDevice,
}) => {
  const page = await openDevice(roastery.admin, DESK_WINDOW);
  await pressButton(page, "New order");
  await getInput(page, "Note").fill("Back door");
  await page.getByRole("link", { name: "Reports" }).click();
  await openTab(page, "Inventory");
  await pressButton(page, "Keep editing");
  await expect(getInput(page, "Note")).toHaveValue("Back door");
});

import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { DAY_MS } from "@drumside/domain/values/dates.js";
import {
  getRow,
  getVisibleText,
  openTab,
  pressButton,
  setOffline,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

function addUsage(roastery, lot, { kg, daysAgo, note }) {
  const at = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  return roastery.runCommand(adjustStock, {
    lotId: lot.id,
    deltaKg: -kg,
    reason: "roast",
    note,
    at,
  });
}

test("Inventory sorts by how long each lot lasts", async ({
  roastery,
  openDevice,
}) => {
  await roastery.addLot({ code: "BRA-1" });
  const lot = await roastery.addLot({ code: "KEN-1", onHandKg: "32" });
  await addUsage(roastery, lot, { kg: 14, daysAgo: 3 });
  const page = await openDevice();
  await openTab(page, "Inventory");
  await pressButton(page, "Sort: By code");
  await expect(getRow(page, /[A-Z]{3}-1/)).toHaveText([
    /KEN-1.*Lasts about 9 days/,
    /BRA-1/,
  ]);
});

test("Lot detail shows the stock, how long it lasts and its chart", async ({
  roastery,
  openDevice,
}) => {
  const lot = await roastery.addLot({ code: "KEN-1", onHandKg: "32" });
  await addUsage(roastery, lot, { kg: 14, daysAgo: 3 });
  const page = await openDevice();
  await openTab(page, "Inventory");
  await getRow(page, "KEN-1").click();
  await expect(
    getVisibleText(page, /On hand18\skgLasts about9 days/),
  ).toBeVisible();
  await expect(
    page.getByRole("img", { name: /from 32\skg .* to 18\skg/ }),
  ).toBeVisible();
});

test("the adjustment log says that it is partial until a connection brings the older entries", async ({
  roastery,
  openDevice,
}) => {
  const lot = await roastery.addLot({ code: "KEN-1" });
  await addUsage(roastery, lot, { kg: 5, daysAgo: 120, note: "First roast" });
  const page = await openDevice();
  await setOffline(page, true);
  await openTab(page, "Inventory");
  await getRow(page, "KEN-1").click();
  await expect(getVisibleText(page, "may be partial")).toBeVisible();

  await setOffline(page, false);
  await expect(getVisibleText(page, "First roast")).toBeVisible();
  await expect(getVisibleText(page, "may be partial")).toBeHidden();
});

import { getRow, pressButton } from "./support/actions.js";
import { openFromBackOffice } from "./support/backOfficeActions.js";
import { expect, test } from "./support/fixtures.js";
import { DESK_WINDOW } from "./support/viewports.js";

const EXPECTED_ROWS = [/LOT-C/, /LOT-A/];

async function openKenyanLotsByStock({ roastery, openDevice }) {
  await roastery.addLot({ code: "LOT-A", origin: "Kenya", onHandKg: "100" });
  await roastery.addLot({ code: "LOT-B", origin: "Peru", onHandKg: "50" });
  await roastery.addLot({ code: "LOT-C", origin: "Kenya", onHandKg: "9" });
  const page = await openDevice(roastery.admin, DESK_WINDOW);
  await openFromBackOffice(page, "Green lots");
  await page.getByRole("searchbox").fill("kenya");
  await pressButton(page, "Sort by On hand, ascending");
  return page;
}

test("at desk width the lots are a table that sorts and filters", async ({
  roastery,
  openDevice,
}) => {
  const page = await openKenyanLotsByStock({ roastery, openDevice });
  await expect(getRow(page, "LOT-")).toHaveText(EXPECTED_ROWS);
});

test("a table keeps its search and sort after a reload", async ({
  roastery,
  openDevice,
}) => {
  const page = await openKenyanLotsByStock({ roastery, openDevice });
  await expect(page).toHaveURL(/search=kenya.*sort=/);

  await page.reload();

  await expect(getRow(page, "LOT-")).toHaveText(EXPECTED_ROWS);
});

import { getRow, pressButton } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { DESK_WINDOW } from "./support/viewports.js";

test("a desk table keeps its search and sort in the address", async ({
  roastery,
  openLink,
}) => {
  await roastery.addLot({ code: "LOT-A", origin: "Kenya", onHandKg: "100" });
  await roastery.addLot({ code: "LOT-B", origin: "Peru", onHandKg: "50" });
  await roastery.addLot({ code: "LOT-C", origin: "Kenya", onHandKg: "9" });
  const page = await openLink("/app/back-office/lots", DESK_WINDOW);
  const expectedRows = [/LOT-C/, /LOT-A/];
  await page.getByRole("searchbox").fill("kenya");
  await pressButton(page, "Sort by On hand, ascending");
  await expect(getRow(page, "LOT-")).toHaveText(expectedRows);
  await expect(page).toHaveURL(/search=kenya.*sort=/);
  await page.reload();
  await expect(getRow(page, "LOT-")).toHaveText(expectedRows);
});

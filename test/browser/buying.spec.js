import { getInput, getRow, pressButton } from "./support/actions.js";
import { expectStoredRecord } from "./support/backOfficeActions.js";
import { test } from "./support/fixtures.js";

test("a contract's bags are called off, and arrive as a lot", async ({
  roastery,
  openLink,
}) => {
  const { id } = await roastery.addContract();
  const page = await openLink(`/app/contracts/${id}`);

  await pressButton(page, "Call off bags");
  await getInput(page, "Bags").fill("4");
  await pressButton(page, "Save call-off");
  await getRow(page, "Receive 4 bags").click();
  await getInput(page, "Weighed").fill("238.5");
  await pressButton(page, "Save receipt");

  await expectStoredRecord(roastery, "lots", { onHandKg: "238.500" });
});

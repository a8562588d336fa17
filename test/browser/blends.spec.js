import { FEATURE_NAMES } from "@drumside/domain/team/features.js";
import { updateRoastery } from "@drumside/domain/team/roastery.js";
import { setUpBlend } from "../support/blendScenario.js";
import { getInput, getRow, pressButton } from "./support/actions.js";
import { expectStoredRecord } from "./support/backOfficeActions.js";
import { expect, test } from "./support/fixtures.js";

test("two batches are mixed, and the blend is bagged", async ({
  roastery,
  openLink,
}) => {
  await roastery.runCommand(updateRoastery, {
    id: roastery.id,
    features: FEATURE_NAMES,
  });
  const { brazil, guji, house } = await setUpBlend(roastery);
  await brazil.addRoast("50", "42");
  await guji.addRoast("30", "26");
  await roastery.addProduct({ coffeeId: house.id });
  const page = await openLink("/app/roast-day?section=shelf");

  await pressButton(page, "Mix a blend");
  await getInput(page, "Weight to mix").fill("12");
  await pressButton(page, "Confirm the mix");
  await getRow(page, "B-0003").click();
  await pressButton(page, "Bag");
  await getInput(page, "Bags filled").fill("40");
  await pressButton(page, "Save bags");

  await expectStoredRecord(roastery, "roastedStock", {
    number: "B-0003",
    onHandKg: "12.000",
    bags: [expect.objectContaining({ qty: 40 })],
  });
});

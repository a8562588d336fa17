import assert from "node:assert/strict";
import { test } from "node:test";
import { getLabelContent } from "@drumside/domain/labels/labelContent.js";
import { getPackingSlipContent } from "@drumside/domain/packing/packingSlip.js";
import { formatPrintedDate } from "@drumside/domain/team/printFormat.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const DATE = "2026-03-04";
const US_ROASTERY = { timeZone: "America/Chicago" };

for (const [roastery, expected] of [
  [US_ROASTERY, "Mar 4, 2026"],
  [{ timeZone: "US/Pacific" }, "Mar 4, 2026"],
  [{ timeZone: "UTC", weightUnit: "lb" }, "Mar 4, 2026"],
  [{ timeZone: "UTC", weightUnit: "kg" }, "4 Mar 2026"],
  [{ timeZone: "Europe/London", weightUnit: "lb" }, "4 Mar 2026"],
  [{ ...US_ROASTERY, billing: { countryCode: "MX" } }, "4 Mar 2026"],
]) {
  test(`a roastery with ${JSON.stringify(roastery)} prints ${expected}`, () => {
    assert.equal(formatPrintedDate(DATE, roastery), expected);
  });
}

test("a packing slip has the roastery's date format", async () => {
  const { addDraft, records } = createMemoryRoastery();
  const order = await addDraft({ dueDate: DATE });
  const slip = getPackingSlipContent(records, order, US_ROASTERY);
  assert.equal(slip.dueDate, "Mar 4, 2026");
});

test("an order's label names its recipient", async () => {
  const { addDraft, records } = createMemoryRoastery();
  const order = await addDraft({
    shipToName: "Kim",
    shipToAddress: "1 Elm St",
  });
  const { subtitle, details } = getLabelContent("orders", order, {
    records,
    roastery: US_ROASTERY,
  });
  assert.deepEqual([subtitle, details], ["Kim", "1 Elm St"]);
});

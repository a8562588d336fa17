import assert from "node:assert/strict";
import { test } from "node:test";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import { createFormat } from "@drumside/domain/values/createFormat.js";
import { createKgSchema } from "@drumside/domain/values/schemas.js";
import { convertRangeMessage } from "@drumside/domain/values/weight.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const createTestFormat = (roastery) =>
  createFormat({ roastery, languageTag: "en-US", today: "2026-01-01" });

const normalizeSpaces = (text) => text.replaceAll("\u00a0", " ");

for (const [currency, amount, expectedText] of [
  ["IDR", "5092.6", "IDR 5,092.60"],
  ["IDR", "5092.00", "IDR 5,092"],
  ["EUR", "3.885", "€3.885"],
  ["EUR", "40", "€40.00"],
  ["KWD", "1.5", "KWD 1.500"],
]) {
  test(`${amount} ${currency} is shown as ${expectedText}`, () => {
    const { formatMoney } = createTestFormat({ currency });
    assert.equal(normalizeSpaces(formatMoney(amount)), expectedText);
  });
}

for (const [weightUnit, expectedText] of [
  ["kg", "$7.205 per kg"],
  ["lb", "$3.27 per lb"],
]) {
  test(`a cost of 7.205 per kg is shown as ${expectedText}`, () => {
    const format = createTestFormat({ currency: "USD", weightUnit });
    assert.equal(
      normalizeSpaces(format.formatPricePerWeight("7.205")),
      expectedText,
    );
  });
}

for (const [min, unit, expectedRange] of [
  [0.001, "kg", "0.001 and 10,000 kg"],
  [0.001, "lb", "0.01 and 22,046 lb"],
  [-10_000, "lb", "-22,046 and 22,046 lb"],
]) {
  test(`a weight's range from ${min} kg is restated as ${expectedRange}`, () => {
    const { error } = createKgSchema("Weight", { min, max: 10_000 }).safeParse(
      10_001,
    );
    assert.equal(
      convertRangeMessage(error.issues[0].message, unit),
      `Weight must be between ${expectedRange}`,
    );
  });
}

test("a count that differs too much is refused in the roastery's unit", async () => {
  const { addLot, runCommand } = createMemoryRoastery({ weightUnit: "lb" });
  const lot = await addLot();
  await assert.rejects(
    runCommand(countStock, { lotId: lot.id, countedKg: "20000" }),
    /up to 22,046 lb at a time/,
  );
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { suggestCode } from "@drumside/domain/customers/suggestCode.js";
import { Big, toUnitPrice } from "@drumside/domain/values/decimal.js";
import {
  convertPriceToKg,
  restoreTypedPrice,
} from "@drumside/domain/values/pricePerWeight.js";
import fc from "fast-check";
import { sortRows } from "../../../components/table/sortRows.js";

for (const [name, expected] of [
  ["Café Ölmühle", "CAFE-OLMUHLE"],
  ["Søren's Bar & Grill", "SORENS-BAR"],
  ["珈琲屋", "0001"],
  [" ", ""],
]) {
  test(`the code suggested for "${name}" is "${expected}"`, () => {
    assert.equal(
      suggestCode(name, () => false),
      expected,
    );
  });
}

test("repeated suggestions for any name are distinct and printable as Code128", () => {
  const names = fc
    .oneof(fc.string(), fc.string({ unit: "grapheme" }))
    .filter((name) => name.trim() !== "");
  fc.assert(
    fc.property(names, (name) => {
      const firstCode = suggestCode(name, () => false);
      const secondCode = suggestCode(name, (code) => code === firstCode);
      assert.notEqual(secondCode, firstCode);
      assert.match(secondCode, /^[A-Z0-9-]{1,24}$/);
    }),
    { seed: 1 },
  );
});

test("a cost of 4.50 per lb is stored per kg with 16 decimals", () => {
  assert.equal(convertPriceToKg("4.50", "lb"), "9.9208017983194912");
});

test("any cost typed per lb reads back unchanged", () => {
  fc.assert(
    fc.property(fc.nat(), (tenThousandths) => {
      const cost = toUnitPrice(Big(tenThousandths).div(10_000));
      assert.equal(restoreTypedPrice(convertPriceToKg(cost, "lb"), "lb"), cost);
    }),
    { seed: 1 },
  );
});

const getValue = (row) => row;

test("a number column sorts by value, with empty cells last in both directions", () => {
  const rows = ["10.25", null, "9.50", "10.3"];
  const column = { getValue, isNumeric: true };
  assert.deepEqual(sortRows(rows, column, false), [
    "9.50",
    "10.25",
    "10.3",
    null,
  ]);
  assert.deepEqual(sortRows(rows, column, true), [
    "10.3",
    "10.25",
    "9.50",
    null,
  ]);
});

test("a text column sorts the numbers inside codes by value", () => {
  assert.deepEqual(
    sortRows(["LOT-10", "lot-9", "ETH-2"], { getValue }, false),
    ["ETH-2", "lot-9", "LOT-10"],
  );
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { createSearch } from "@drumside/domain/values/search.js";
import fc from "fast-check";

const search = createSearch(({ name, code }) => [name, code]);

const isFound = (record, query) => search([record], query).length === 1;

for (const [query, name] of [
  ["cafe olmuhle", "Café Ölmühle"],
  ["lodz", "Łódź"],
  ["soren", "Søren"],
  ["strasse", "STRAẞE"],
  ["istanbul kahvecisi", "İstanbul Kahvecisi"],
  ["kadikoy", "Kadıköy"],
  ["dak lak", "Đắk Lắk"],
  ["da lat", "Đà Lạt"],
  ["αθηνα", "Αθήνα"],
  ["ΚΟΣ", "Κοσμάς"],
  ["joe's", "Joe’s Diner"],
  ["joe’s", "Joe's Diner"],
  ["joes", "Joe's Diner"],
  ["ＥＴＨ", "ETH-0142"],
  ["珈琲", "丸山珈琲"],
]) {
  test(`${query} finds ${name}`, () => {
    assert.ok(isFound({ name }, query));
  });
}

test("terms match in any order and across fields", () => {
  assert.ok(isFound({ name: "Harbour Deli", code: "C-17" }, " c-17  deli "));
});

test("every term must match", () => {
  assert.ok(!isFound({ name: "Harbour Deli" }, "harbour cafe"));
});

test("an empty field does not match the word null", () => {
  assert.ok(!isFound({ name: "Harbour Deli", code: null }, "null"));
});

test("a query is text and not a pattern", () => {
  assert.ok(!isFound({ name: "Harbour Deli" }, ".*"));
  assert.ok(isFound({ name: "Deli (old" }, "(old"));
});

test("any name finds itself in either Unicode form", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (name) =>
      isFound({ name: name.normalize("NFD") }, name.normalize("NFC")),
    ),
    { seed: 1, numRuns: 300 },
  );
});

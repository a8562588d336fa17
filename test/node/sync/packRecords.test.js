import assert from "node:assert/strict";
import { test } from "node:test";
import {
  packRecords,
  unpackRecords,
} from "@drumside/domain/records/packRecords.js";
import fc from "fast-check";

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

function assertRoundTrip(recordArbitrary) {
  const listArbitrary = fc.array(recordArbitrary).map(copyAsJson);
  fc.assert(
    fc.property(listArbitrary, (records) => {
      const packed = copyAsJson(packRecords(records));
      assert.deepEqual(unpackRecords(packed), records);
    }),
    { seed: 1, numRuns: 200 },
  );
}

test("records with equal fields unpack as they were", () => {
  const leaf = fc.constantFrom(null, "null", 0, "0", false, "", "[]");
  const line = fc.record({ qty: leaf, tags: fc.array(leaf, { maxLength: 2 }) });
  assertRoundTrip(
    fc.record({
      id: fc.uuid(),
      note: leaf,
      lines: fc.array(line, { maxLength: 3 }),
      address: fc.option(fc.record({ template: leaf, items: leaf })),
    }),
  );
});

test("records with any fields unpack as they were", () => {
  const field = fc.constantFrom("id", "length", "constructor", "__proto__");
  assertRoundTrip(fc.dictionary(field, fc.jsonValue({ maxDepth: 2 })));
});

test("a list with many distinct values unpacks as it was", () => {
  const records = Array.from({ length: 10_000 }, (_, id) => ({ id }));
  assert.deepEqual(unpackRecords(copyAsJson(packRecords(records))), records);
});

test("a value that many records have is stored once", () => {
  const records = ["a", "b", "c"].map((id) => ({
    id,
    lines: [{ productId: "espresso" }, { productId: "filter" }],
  }));
  const json = JSON.stringify(packRecords(records));
  assert.equal(json.match(/espresso/g).length, 1);
});

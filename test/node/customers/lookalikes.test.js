import assert from "node:assert/strict";
import { test } from "node:test";
import { findLookalike } from "@drumside/domain/records/findLookalike.js";

const cafe = { id: "cafe", name: "Café Łódź's" };

const findByName = (records, text, id) =>
  findLookalike(records, { id, field: "name", text });

test("a name matches whatever its case, accents and spacing", () => {
  assert.equal(findByName([cafe], " CAFE-lodzs "), cafe);
});

test("part of a name does not match", () => {
  assert.equal(findByName([cafe], "Café"), undefined);
});

test("a record does not match itself", () => {
  assert.equal(findByName([cafe], cafe.name, cafe.id), undefined);
});

test("a merged customer does not match", () => {
  assert.equal(
    findByName([{ ...cafe, mergedIntoId: "kept" }], cafe.name),
    undefined,
  );
});

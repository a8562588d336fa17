import assert from "node:assert/strict";
import { test } from "node:test";
import { mergeOrder } from "@drumside/domain/orders/mergeOrder.js";
import { pickEditableFields } from "@drumside/domain/orders/orderEdits.js";
import fc from "fast-check";

const SLOTS = ["a", "b", "c", "d", "note"];

/** An order from `{slot: value}`: a line's quantity, or the note. Null is absent. */
function buildOrder({ note, ...quantities }) {
  const lines = Object.entries(quantities)
    .filter(([, qty]) => qty !== null)
    .map(([id, qty]) => ({ id, productId: id, qty, unitPrice: "10.00" }));
  return pickEditableFields({ lines, note });
}

function readSlots({ lines, note }) {
  const getQuantity = (slot) => lines.find(({ id }) => id === slot)?.qty;
  return Object.fromEntries(
    SLOTS.map((slot) => [
      slot,
      slot === "note" ? note : (getQuantity(slot) ?? null),
    ]),
  );
}

const slotsArbitrary = fc.record(
  Object.fromEntries(
    SLOTS.map((slot) => [slot, fc.constantFrom(null, 1, 2, 3)]),
  ),
  { noNullPrototype: true },
);

function checkMerges(assertMerge) {
  const property = fc.property(
    slotsArbitrary,
    slotsArbitrary,
    slotsArbitrary,
    (base, mine, theirs) =>
      assertMerge(
        { base, mine, theirs },
        {
          base: buildOrder(base),
          mine: buildOrder(mine),
          theirs: buildOrder(theirs),
        },
      ),
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
}

test("only what both people changed differently is a clash", () => {
  checkMerges(({ base, mine, theirs }, versions) => {
    const clashingSlots = mergeOrder(versions).clashes.map(
      ({ productId }) => productId ?? "note",
    );
    assert.deepEqual(
      clashingSlots.sort(),
      SLOTS.filter(
        (slot) => new Set([base[slot], mine[slot], theirs[slot]]).size === 3,
      ),
    );
  });
});

test("with every clash answered as mine, my changes lie over theirs", () => {
  checkMerges(({ base, mine, theirs }, versions) => {
    const choices = mergeOrder(versions).clashes.map(({ key }) => [
      key,
      "mine",
    ]);
    const { merged } = mergeOrder(versions, Object.fromEntries(choices));
    const myChanges = Object.entries(mine).filter(
      ([slot, value]) => value !== base[slot],
    );
    assert.deepEqual(readSlots(merged), {
      ...theirs,
      ...Object.fromEntries(myChanges),
    });
  });
});

test("a product that both people added is ordered once", () => {
  const addLine = (id) =>
    pickEditableFields({ lines: [{ id, productId: "a", qty: 2 }] });
  const { merged } = mergeOrder({
    base: pickEditableFields({}),
    mine: addLine("mine"),
    theirs: addLine("theirs"),
  });
  assert.deepEqual(merged, addLine("theirs"));
});

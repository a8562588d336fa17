import assert from "node:assert/strict";
import { test } from "node:test";
import { createRecordSet } from "@drumside/domain/records/createRecordSet.js";
import { findMergeLoss } from "../../simulation/checks/findMergeLoss.js";
import { listLostEdits } from "../../simulation/checks/listLostEdits.js";

/** An order with one line for each entry of `quantitiesById`. */
const createOrder = (quantitiesById) => ({
  lines: Object.entries(quantitiesById).map(([id, qty]) => ({
    ...{ id, productId: id, qty },
  })),
});

test("a merge counts as lost unless it has both people's lines and quantities", () => {
  const versions = {
    base: createOrder({ guji: 2 }),
    mine: createOrder({ guji: 5 }),
    theirs: createOrder({ guji: 2, huila: 1 }),
  };
  const results = [{ guji: 5, huila: 1 }, { guji: 5 }, { guji: 2, huila: 1 }];

  assert.deepEqual(
    results.map((result) =>
      Boolean(findMergeLoss(versions, createOrder(result))),
    ),
    [false, true, true],
  );
});

test("a field counts as lost unless it has the value of its latest edit", () => {
  const edits = [
    ["Later", "2026-01-02T00:00:00.000Z"],
    ["Earlier", "2026-01-01T00:00:00.000Z"],
  ].map(([notes, time]) => ({
    command: "updateCupping",
    payload: { id: "cupping", notes },
    time,
  }));
  const countLosses = (notes) =>
    listLostEdits(
      edits,
      createRecordSet({ cuppings: [{ id: "cupping", notes }] }),
    ).length;

  assert.deepEqual(["Later", "Earlier"].map(countLosses), [0, 1]);
});

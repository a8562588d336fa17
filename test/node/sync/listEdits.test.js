import assert from "node:assert/strict";
import { test } from "node:test";
import { updateProduct } from "@drumside/domain/products/product.js";
import { updateRoastery } from "@drumside/domain/team/roastery.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const EDIT_TIMES = ["2026-01-07T09:00:00.000Z", "2026-01-07T10:00:00.000Z"];

const ARRIVAL_ORDERS = [
  [0, 1],
  [1, 0],
];

test("two admins' switches of different features both hold", async () => {
  const edits = [
    { features: [], baseLists: { features: ["rounds"] } },
    { features: ["rounds"], baseLists: { features: ["rounds", "bags"] } },
  ];
  for (const arrivalOrder of ARRIVAL_ORDERS) {
    const { id, runCommand, records } = createMemoryRoastery();
    for (const index of arrivalOrder) {
      const at = EDIT_TIMES[index];
      await runCommand(updateRoastery, { id, at, ...edits[index] });
    }
    assert.deepEqual(records.get("roasteries", id).features, [
      "standingOrders",
      "invoices",
      "buying",
      "blends",
    ]);
  }
});

const roastery = createMemoryRoastery();
const [brazil, guji, newCrop] = [
  await roastery.addLot(),
  await roastery.addLot(),
  await roastery.addLot(),
];

const buildRecipe = (brazilParts, gujiParts, nextLotId = null) => [
  { lotId: brazil.id, parts: brazilParts, nextLotId },
  { lotId: guji.id, parts: gujiParts, nextLotId: null },
];

for (const [title, edits, expected] of [
  [
    "a following lot and a teammate's proportions both hold",
    [buildRecipe("7", "3", newCrop.id), buildRecipe("6", "4")],
    buildRecipe("6", "4", newCrop.id),
  ],
  [
    "of two people's proportions the later ones hold whole",
    [buildRecipe("8", "3"), buildRecipe("7", "4")],
    buildRecipe("7", "4"),
  ],
]) {
  test(title, async () => {
    for (const arrivalOrder of ARRIVAL_ORDERS) {
      const { id, recipe } = await roastery.addProduct({
        recipe: buildRecipe("7", "3"),
      });
      for (const index of arrivalOrder) {
        await roastery.runCommand(updateProduct, {
          id,
          at: EDIT_TIMES[index],
          recipe: edits[index],
          baseLists: { recipe },
        });
      }
      assert.deepEqual(roastery.records.get("products", id).recipe, expected);
    }
  });
}

import { z } from "zod";
import {
  createGreenAllocator,
  readFollowedLots,
} from "../buying/followingLots.js";
import { Refusal } from "../changes/Refusal.js";
import { requireRecord } from "../records/guards.js";
import { defineRecordCommands } from "../records/recordCommands.js";
import { coffeeIdSchema, roastDateSchema } from "../shelf/batchSchemas.js";
import {
  assertCoffee,
  getStockProduct,
  readShelves,
} from "../shelf/shelves.js";
import { createIdSchema, createKgSchema } from "../values/schemas.js";
import {
  calculateGreenKg,
  getRoastProfile,
  splitByRecipe,
} from "./loadWeights.js";

export const targetKgSchema = createKgSchema("Roasted weight", { min: 0.001 });

/** A production order's `lotId`, which is null for a blend. */
export const getSoleLotId = (inputs) =>
  inputs.length === 1 ? inputs[0].lotId : null;

export function assertNotDone(productionOrder) {
  if (productionOrder.state === "done") {
    throw new Refusal("roast_recorded", "This roast is already recorded");
  }
}

/** The `{inputs, lotId}` that yield `targetKg`, from `lotId` or else the recipe. */
export function planInputs(
  records,
  { productId, targetKg, lotId, roastDate },
  roastery,
) {
  const product = getStockProduct(records, productId);
  if (lotId) requireRecord(records, "lots", lotId);
  const recipe = lotId ? [{ lotId, parts: 1 }] : product.recipe;
  const profile = getRoastProfile(records, product, roastery);
  const greenKg = calculateGreenKg(targetKg, profile);
  const allocateGreen = createGreenAllocator(records, { date: roastDate });
  const inputs = allocateGreen(splitByRecipe(greenKg, recipe, profile), recipe);
  return { inputs, lotId: getSoleLotId(inputs) };
}

function finalizeProductionOrder(
  productionOrder,
  { records, input, roastery },
  previous,
) {
  if (previous) assertNotDone(previous);
  const isChanged = (field) => productionOrder[field] !== previous?.[field];
  // A load that moves to another day must not be dated by its earlier start.
  const startedAt = isChanged("roastDate") ? null : productionOrder.startedAt;
  if (!["productId", "lotId", "targetKg"].some(isChanged)) {
    return { ...productionOrder, startedAt };
  }
  assertCoffee(records, productionOrder.productId);
  const lotId = isChanged("productId") ? input.lotId : productionOrder.lotId;
  return {
    ...productionOrder,
    startedAt,
    ...planInputs(records, { ...productionOrder, lotId }, roastery),
  };
}

/** `targetKg` is roasted weight; `inputs` hold the green weight by lot. */
export const { create: createProductionOrder, update: updateProductionOrder } =
  defineRecordCommands({
    name: "ProductionOrder",
    kind: "productionOrders",
    path: "/production-orders",
    fields: {
      productId: coffeeIdSchema,
      lotId: createIdSchema("Choose a lot").nullable(),
      targetKg: targetKgSchema,
      roastDate: roastDateSchema,
    },
    createOnlyFields: { state: z.enum(["planned", "roasting", "done"]) },
    defaults: { lotId: null, state: "planned", startedAt: null, batchId: null },
    readReferences: (source, { productId, lotId }) =>
      Promise.all([
        readShelves(source, [productId]).then((coffeeIds) =>
          readFollowedLots(source, coffeeIds),
        ),
        source.load("lots", [lotId]),
      ]),
    finalizeRecord: finalizeProductionOrder,
    getLabel: ({ productId }, records) =>
      records.get("products", productId)?.name,
  });

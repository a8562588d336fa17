import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { deriveId } from "../values/ids.js";
import { createDateSchema, idSchema } from "../values/schemas.js";
import {
  buildPlan,
  countPlanLoads,
  createPlanAllocator,
  readPlan,
} from "./plan.js";
import { getSoleLotId } from "./productionOrder.js";

const MAX_PLAN_LOADS = 1000;

const deriveLoadId = (planId, productId, index) =>
  deriveId(planId, `${productId}:${index}`);

// After a restore, a teammate's roast of a load can arrive before its plan, and has its id.

/** Loads the ids from `startIndex` on, until `loadCount` of them are unused. */
async function readLoadIds(
  source,
  planId,
  { product, loadCount },
  startIndex = 0,
) {
  const ids = Array.from({ length: loadCount }, (_, offset) =>
    deriveLoadId(planId, product.id, startIndex + offset),
  );
  const { length: usedCount } = await source.load("productionOrders", ids);
  if (usedCount === 0) return;
  const rest = { product, loadCount: usedCount };
  await readLoadIds(source, planId, rest, startIndex + loadCount);
}

function listUnusedLoadIds(records, planId, { product, loadCount }) {
  const ids = [];
  for (let index = 0; ids.length < loadCount; index++) {
    const id = deriveLoadId(planId, product.id, index);
    if (!records.get("productionOrders", id)) ids.push(id);
  }
  return ids;
}

function buildLimitedPlan(records, input, roastery) {
  const plan = buildPlan(records, { ...input, roastery });
  if (countPlanLoads(plan) > MAX_PLAN_LOADS) {
    throw new Refusal(
      "plan_too_large",
      "A plan can have up to 1,000 loads. Check the drum loads, or choose an earlier day.",
    );
  }
  return plan;
}

/** Computes the plan again, so it creates only what is still short. */
export const acceptPlan = {
  name: "acceptPlan",
  method: "POST",
  path: "/roast-plans",
  entity: "productionOrders",
  op: "create",
  input: z.object({
    id: idSchema.optional(),
    dueBy: createDateSchema("Due date"),
    roastDate: createDateSchema("Roast date"),
  }),
  async read(source, input, { roastery }) {
    await readPlan(source, input.roastDate);
    // A prefetch has no `roastery`, and earlier changes can still alter the plan.
    if (!roastery) return;
    const plan = buildLimitedPlan(source, input, roastery);
    await Promise.all(plan.map((row) => readLoadIds(source, input.id, row)));
  },
  apply({ records, input, roastery }) {
    const plan = buildLimitedPlan(records, input, roastery);
    const allocateGreen = createPlanAllocator(records, plan, input);
    const productionOrders = plan.flatMap((row) =>
      listUnusedLoadIds(records, input.id, row).map((id) => {
        const inputs = allocateGreen(row.loadInputs, row.product.recipe);
        return {
          targetKg: row.targetKg,
          inputs,
          id,
          productId: row.product.id,
          lotId: getSoleLotId(inputs),
          roastDate: input.roastDate,
          state: "planned",
          startedAt: null,
          batchId: null,
        };
      }),
    );
    return { records: { productionOrders } };
  },
  describe: ({ input, format }) =>
    `Accept the roast plan of ${format.formatCalendarDate(input.roastDate)}`,
};

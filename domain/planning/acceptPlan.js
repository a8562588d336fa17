import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { assertUnusedId } from "../records/guards.js";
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
  async read(source, { id, roastDate }) {
    const productIds = await readPlan(source, roastDate);
    await source.load(
      "productionOrders",
      productIds.map((productId) => deriveLoadId(id, productId, 0)),
    );
  },
  apply({ records, input, roastery }) {
    const plan = buildPlan(records, { ...input, roastery });
    if (countPlanLoads(plan) > MAX_PLAN_LOADS) {
      throw new Refusal(
        "plan_too_large",
        "A plan can have up to 1,000 loads. Check the drum loads, or choose an earlier day.",
      );
    }
    for (const { product } of plan) {
      assertUnusedId(
        records,
        "productionOrders",
        deriveLoadId(input.id, product.id, 0),
      );
    }
    const allocateGreen = createPlanAllocator(records, plan, input);
    const productionOrders = plan.flatMap((row) =>
      Array.from({ length: row.loadCount }, (_, index) => {
        const inputs = allocateGreen(row.loadInputs, row.product.recipe);
        return {
          targetKg: row.targetKg,
          inputs,
          id: deriveLoadId(input.id, row.product.id, index),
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

import { z } from "zod";
import { assertNotDone, getSoleLotId } from "../planning/productionOrder.js";
import {
  describeRoast,
  PRODUCTION_ORDER_REFERENCE,
  readProductionOrder,
  resolveProductionOrder,
} from "../planning/resolveProductionOrder.js";
import { RecordSet } from "../records/RecordSet.js";
import { addBatchEvent, buildBatch } from "../shelf/batch.js";
import { addBatch } from "../shelf/saveBatch.js";
import { getStockProduct } from "../shelf/shelves.js";
import { findLatestTime, getZonedDate } from "../values/dates.js";
import { deriveId } from "../values/ids.js";
import { getRoastChangeTime, logGreen, readLots } from "./greenLog.js";
import {
  assertNotRepeated,
  otherLoadIdsSchema,
  readEqualRoasts,
} from "./repeatedRoast.js";
import { getRoastTiming } from "./roastTime.js";
import { buildRoastWeights, ROAST_FIELDS } from "./roastWeights.js";

const ROAST_OUTCOMES = ["good", "hold", "reject"];

const deriveReplacementId = (loadId) => deriveId(loadId, "again");

/** Plans the load that replaces a rejected one. After a restore, its roast can arrive first. */
function planReplacement(overlay, load, { at, roastery }) {
  const id = deriveReplacementId(load.id);
  if (overlay.get("productionOrders", id)) return;
  overlay.put("productionOrders", {
    ...load,
    id,
    roastDate: getZonedDate(at, roastery),
    state: "planned",
    startedAt: null,
  });
}

/** With a new `id` and a `productId`, it records a roast that was not planned. */
export const completeRoast = {
  name: "completeRoast",
  method: "POST",
  path: "/production-orders/:id/complete",
  entity: "productionOrders",
  op: "action",
  input: z.object({
    ...PRODUCTION_ORDER_REFERENCE,
    ...ROAST_FIELDS,
    outcome: z.enum(ROAST_OUTCOMES, "Choose Good, Hold or Reject").optional(),
    otherLoadIds: otherLoadIdsSchema,
    isSeparate: z
      .boolean()
      .optional()
      .describe("Records it even if it looks like a teammate's roast"),
  }),
  read: (source, input) =>
    Promise.all([
      readProductionOrder(source, input),
      readEqualRoasts(source, input),
      readLots(source, input.inputs),
      source.load("productionOrders", [deriveReplacementId(input.id)]),
    ]),
  getLatestTime(records, { id, productId, inputs }) {
    const load = records.get("productionOrders", id);
    return findLatestTime([
      load?.startedAt,
      getRoastChangeTime(records, productId ?? load?.productId, inputs),
    ]);
  },
  apply(context) {
    const { records, input } = context;
    assertNotRepeated(context);
    const overlay = new RecordSet(records);
    const stored = records.get("productionOrders", input.id);
    const timing = getRoastTiming(input, stored, context);
    const load = resolveProductionOrder(overlay, context, timing.roastDate);
    assertNotDone(load);

    const productId = input.productId ?? load.productId;
    const product = getStockProduct(records, productId);
    const batch = buildBatch(
      {
        ...buildRoastWeights(input),
        ...timing,
        id: deriveId(input.id, "batch"),
        productId: product.id,
        expectedLossPct: product.roastLossPct,
        isRejected: input.outcome === "reject",
      },
      context,
    );
    const note = [batch.number, product.name].filter(Boolean).join(", ");
    logGreen(overlay, { batch, note }, context);
    const hold = { event: "held", kg: "0.000", note: null };
    const stocked =
      input.outcome === "hold" ? addBatchEvent(batch, hold, context) : batch;
    overlay.applyDelta(addBatch(stocked, context));
    overlay.put("productionOrders", {
      ...load,
      productId,
      targetKg: load.targetKg ?? batch.roastedKg,
      lotId: getSoleLotId(batch.inputs),
      inputs: batch.inputs,
      roastDate: timing.roastDate,
      state: "done",
      batchId: batch.id,
    });
    if (batch.isRejected && load.targetKg) {
      planReplacement(overlay, load, context);
    }
    return overlay.toDelta();
  },
  pickRestoreFields: () => ({ isSeparate: true }),
  describe: (context) =>
    `Record ${describeRoast(context)} (${context.format.formatWeight(context.input.roastedKg)})`,
};

import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { assertUnusedId } from "../records/guards.js";
import { RecordSet } from "../records/RecordSet.js";
import { idSchema } from "../values/schemas.js";
import { buildBatch, describeBatch, requireBatch } from "./batch.js";
import {
  assertCoffee,
  coffeeIdSchema,
  roastDateSchema,
} from "./productionOrder.js";
import { readForRevision, reviseBatch } from "./reviseBatch.js";
import { assertNotInFuture } from "./roastTime.js";
import { batchNoteSchema, roastedKgSchema } from "./roastWeights.js";
import {
  listSettleableOrders,
  readUntracedOrders,
  settleOrders,
} from "./settlement.js";
import { getStockProduct, readSharedStock } from "./sharedStock.js";

const OPENING_FIELDS = {
  roastedKg: roastedKgSchema,
  roastDate: roastDateSchema,
  note: batchNoteSchema,
};

/** The weight is on the shelf now, so it uses no green and settles no earlier order. */
export const createOpeningBatch = {
  name: "createOpeningBatch",
  method: "POST",
  path: "/batches",
  entity: "roastedStock",
  op: "create",
  input: z.object({
    id: idSchema.optional(),
    productId: coffeeIdSchema,
    ...OPENING_FIELDS,
  }),
  read: (source, { id, productId, roastDate }) =>
    Promise.all([
      source.load("roastedStock", [id]),
      readSharedStock(source, [productId]),
      readUntracedOrders(source, roastDate),
    ]),
  apply(context) {
    const { records, input, roastery } = context;
    const { id, roastDate, roastedKg } = input;
    assertUnusedId(records, "roastedStock", id);
    assertCoffee(records, input.productId);
    assertNotInFuture(roastDate, context);
    const productId = getStockProduct(records, input.productId).id;
    const batch = buildBatch({ id, productId, roastDate, roastedKg }, context);
    const overlay = new RecordSet(records);
    overlay.put("roastedStock", batch);
    const orders = listSettleableOrders(overlay, batch, roastery);
    settleOrders(overlay, id, orders, roastery);
    return overlay.toDelta();
  },
  describe({ input, records, format }) {
    const name = records.get("products", input.productId)?.name ?? "coffee";
    return `Add ${format.formatWeight(input.roastedKg)} of ${name} to the shelf`;
  },
};

export const correctOpeningBatch = {
  name: "correctOpeningBatch",
  method: "POST",
  path: "/batches/:id/correct-opening",
  entity: "roastedStock",
  op: "action",
  input: z.object({ id: idSchema, ...OPENING_FIELDS }),
  read: readForRevision,
  apply(context) {
    const { records, input } = context;
    const batch = requireBatch(records, input.id);
    if (batch.greenKg !== null) {
      throw new Refusal(
        "roasted_batch",
        "This batch came from a roast. Correct the roast instead.",
      );
    }
    const overlay = new RecordSet(records);
    reviseBatch(overlay, batch, { roastedKg: input.roastedKg }, context);
    return overlay.toDelta();
  },
  describe: ({ input, records }) =>
    `Correct ${describeBatch(records, input.id)}`,
};

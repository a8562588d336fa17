import { z } from "zod";
import { RecordSet } from "../records/RecordSet.js";
import { getZonedDate, shiftDate } from "../values/dates.js";
import { deriveId } from "../values/ids.js";
import { timestampSchema } from "../values/schemas.js";
import { buildBatch } from "./batch.js";
import { logGreen, readLots } from "./greenLog.js";
import { assertNotDone, getSoleLotId } from "./productionOrder.js";
import {
  describeRoast,
  PRODUCTION_ORDER_REFERENCE,
  readProductionOrder,
  resolveProductionOrder,
} from "./resolveProductionOrder.js";
import {
  assertNotInFuture,
  assertTimeOnDate,
  getRoastTime,
} from "./roastTime.js";
import { buildRoastWeights, ROAST_FIELDS } from "./roastWeights.js";
import {
  listSettleableOrders,
  readUntracedOrders,
  settleOrders,
} from "./settlement.js";
import { getStockProduct } from "./sharedStock.js";

/** The input's date, or else the planned date unless that is still to come. */
function chooseRoastDate(input, productionOrder, { at, roastery }) {
  const today = getZonedDate(at, roastery);
  const plannedDate = productionOrder?.roastDate ?? today;
  return input.roastDate ?? (plannedDate < today ? plannedDate : today);
}

/** The bounds of `chooseRoastDate` for `read`, which has no clock or time zone. */
function listPossibleRoastDates({ roastDate, at }, productionOrder) {
  if (roastDate) return [roastDate];
  const now = new Date().toISOString();
  const utcDate = (at && at < now ? at : now).slice(0, 10);
  return [
    shiftDate(utcDate, -2),
    shiftDate(utcDate, 1),
    productionOrder?.roastDate ?? utcDate,
  ];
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
    at: timestampSchema.optional(),
  }),
  async read(source, input) {
    const [productionOrder] = await Promise.all([
      readProductionOrder(source, input),
      readLots(source, input.inputs),
    ]);
    await Promise.all(
      listPossibleRoastDates(input, productionOrder).map((date) =>
        readUntracedOrders(source, date),
      ),
    );
  },
  apply(context) {
    const { records, input, roastery } = context;
    const overlay = new RecordSet(records);
    const roastDate = chooseRoastDate(
      input,
      records.get("productionOrders", input.id),
      context,
    );
    const productionOrder = resolveProductionOrder(overlay, context, roastDate);
    assertNotDone(productionOrder);
    assertNotInFuture(roastDate, context);
    assertTimeOnDate(roastDate, context);

    const productId = input.productId ?? productionOrder.productId;
    const product = getStockProduct(records, productId);
    const batch = buildBatch(
      {
        ...buildRoastWeights(input),
        id: deriveId(input.id, "batch"),
        productId: product.id,
        expectedLossPct: product.roastLossPct,
        roastDate,
        roastedAt: getRoastTime(input, context, productionOrder),
      },
      context,
    );
    const note = [batch.number, product.name].filter(Boolean).join(", ");
    logGreen(overlay, { batch, note }, context);
    overlay.put("roastedStock", batch);
    overlay.put("productionOrders", {
      ...productionOrder,
      productId,
      targetKg: productionOrder.targetKg ?? batch.roastedKg,
      lotId: getSoleLotId(batch.inputs),
      inputs: batch.inputs,
      roastDate,
      state: "done",
      batchId: batch.id,
    });
    const orders = listSettleableOrders(overlay, batch, roastery);
    settleOrders(overlay, batch.id, orders, roastery);
    return overlay.toDelta();
  },
  describe: (context) =>
    `Record ${describeRoast(context)} (${context.format.formatWeight(context.input.roastedKg)})`,
};

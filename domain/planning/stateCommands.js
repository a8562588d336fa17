import { z } from "zod";
import { requireRecord } from "../records/guards.js";
import { RecordSet } from "../records/RecordSet.js";
import { getZonedDate } from "../values/dates.js";
import { idSchema } from "../values/schemas.js";
import { assertNotDone } from "./productionOrder.js";
import {
  describeRoast,
  PRODUCTION_ORDER_REFERENCE,
  readProductionOrder,
  resolveProductionOrder,
} from "./resolveProductionOrder.js";

export const startRoast = {
  name: "startRoast",
  method: "POST",
  path: "/production-orders/:id/start",
  entity: "productionOrders",
  op: "action",
  input: z
    .object(PRODUCTION_ORDER_REFERENCE)
    .refine(
      ({ productId, targetKg }) => !productId || targetKg,
      "targetKg is required with productId",
    ),
  read: readProductionOrder,
  apply({ records, input, roastery, at }) {
    const overlay = new RecordSet(records);
    const productionOrder = resolveProductionOrder(
      overlay,
      { input, roastery },
      getZonedDate(at, roastery),
    );
    // A refusal would hold back the roast that is queued after this change.
    if (productionOrder.state !== "planned") {
      return { records: { productionOrders: [productionOrder] } };
    }
    overlay.put("productionOrders", {
      ...productionOrder,
      state: "roasting",
      startedAt: at,
    });
    return overlay.toDelta();
  },
  describe: (context) => `Start ${describeRoast(context)}`,
};

/** Plans a running load again, so that a start by mistake does not time its roast. */
export const undoRoastStart = {
  name: "undoRoastStart",
  method: "POST",
  path: "/production-orders/:id/undo-start",
  entity: "productionOrders",
  op: "action",
  input: z.object({ id: idSchema }),
  read: (source, { id }) => source.load("productionOrders", [id]),
  getLatestTime: (records, { id }) =>
    records.get("productionOrders", id)?.startedAt,
  apply({ records, input, at }) {
    const load = requireRecord(records, "productionOrders", input.id);
    assertNotDone(load);
    // A later start is another one.
    const fields =
      load.startedAt > at ? {} : { state: "planned", startedAt: null };
    return { records: { productionOrders: [{ ...load, ...fields }] } };
  },
  describe: (context) => `Undo the start of ${describeRoast(context)}`,
};

export const dropProductionOrder = {
  name: "dropProductionOrder",
  method: "POST",
  path: "/production-orders/:id/drop",
  entity: "productionOrders",
  op: "action",
  input: z.object({ id: idSchema }),
  read: (source, { id }) => source.load("productionOrders", [id]),
  apply({ records, input }) {
    assertNotDone(requireRecord(records, "productionOrders", input.id));
    return { records: {}, removed: { productionOrders: [input.id] } };
  },
  describe: (context) => `Drop ${describeRoast(context)}`,
};

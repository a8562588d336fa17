import { z } from "zod";
import { getOrderChangeTime } from "../orders/orderRevision.js";
import { requireRecord } from "../records/guards.js";
import { idSchema } from "../values/schemas.js";

// Older answers are about entries that no device lists any more.
const MAX_SEPARATE_ENTRY_COUNT = 500;

/** Takes an entry of `kind` that looks like a teammate's off "Needs a look". */
const defineConfirmation = ({ kind, ...command }) => ({
  ...command,
  method: "POST",
  path: `/${kind}/:id/confirm-separate`,
  entity: kind,
  op: "action",
  input: z.object({ id: idSchema }),
  read: (source, { id }) => source.load(kind, [id]),
  apply({ records, input, roastery }) {
    const entry = requireRecord(records, kind, input.id);
    const ids = new Set([...roastery.separateEntryIds, entry.id]);
    const separateEntryIds = [...ids].slice(-MAX_SEPARATE_ENTRY_COUNT);
    const roasteries = [{ ...roastery, separateEntryIds }];
    return { records: { [kind]: [entry], roasteries } };
  },
});

export const confirmSeparateOrder = defineConfirmation({
  name: "confirmSeparateOrder",
  kind: "orders",
  getLatestTime: getOrderChangeTime,
  describe: () => "Keep both of two equal orders",
});

export const confirmSeparateReceipt = defineConfirmation({
  name: "confirmSeparateReceipt",
  kind: "adjustments",
  describe: () => "Keep both of two equal receipts",
});

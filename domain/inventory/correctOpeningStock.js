import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { shiftCostEvents } from "../costing/lotCost.js";
import { requireRecord } from "../records/guards.js";
import { RecordSet } from "../records/RecordSet.js";
import { Big, toKg } from "../values/decimal.js";
import { deriveId } from "../values/ids.js";
import { createKgSchema, idSchema } from "../values/schemas.js";
import { logAdjustment } from "./applyAdjustment.js";
import { predictStockKg } from "./predictStockKg.js";
import { listShortfallsFrom, withdrawShortfalls } from "./shortfalls.js";

/** A time before every adjustment and count. */
const OPENING_TIME = "";

const getCorrectionTime = (records, { lotId }) =>
  records.get("lots", lotId)?.openingCorrections.at(-1)?.at;

/** The stock that `lot` has once its opening stock is `openingKg`. */
export function predictCorrectedStockKg(lot, openingKg) {
  return predictStockKg(lot, Big(openingKg).minus(lot.openingKg), OPENING_TIME);
}

/** The first count already found the true stock, so only its difference changes. */
function offsetAtFirstCount(overlay, lot, { id, deltaKg }, context) {
  const entry = {
    id,
    lotId: lot.id,
    deltaKg: deltaKg.neg(),
    reason: "correction",
    note: "This count already included the corrected opening stock",
    at: lot.countTimes[0],
  };
  logAdjustment(overlay, entry, context);
}

function changeStock(overlay, lot, { id, deltaKg }, context) {
  const onHandKg = deltaKg.plus(lot.onHandKg);
  if (onHandKg.lt(0)) {
    throw createFieldRefusal(
      "negative_stock",
      "openingKg",
      `This would make stock negative: more has been taken from ${lot.code}`,
    );
  }
  overlay.put("lots", { ...lot, onHandKg: toKg(onHandKg) });
  const shortfalls = listShortfallsFrom(lot, OPENING_TIME);
  withdrawShortfalls(
    overlay,
    { id, lotId: lot.id, shortfalls, gainedKg: deltaKg },
    context,
  );
}

/**
 * Leaves the lot as if it had been created with `openingKg`. Of two corrections,
 * the one that was made later wins.
 */
export const correctOpeningStock = {
  name: "correctOpeningStock",
  method: "POST",
  path: "/lots/:lotId/opening-stock",
  entity: "lots",
  op: "update",
  requiresClientId: true,
  input: z.object({
    lotId: idSchema,
    openingKg: createKgSchema("Opening stock"),
  }),
  read: (source, { lotId }) => source.load("lots", [lotId]),
  getLatestTime: getCorrectionTime,
  apply(context) {
    const { records, input, actor, at, clientId } = context;
    const previous = requireRecord(records, "lots", input.lotId);
    if (getCorrectionTime(records, input) > at) {
      return { records: { lots: [previous] } };
    }

    const deltaKg = Big(input.openingKg).minus(previous.openingKg);
    const lot = {
      ...shiftCostEvents(previous, OPENING_TIME, deltaKg),
      openingKg: input.openingKg,
      openingCorrections: [
        ...previous.openingCorrections,
        { previousKg: previous.openingKg, userId: actor.id, at },
      ],
      version: previous.version + 1,
    };
    const change = { id: deriveId(clientId, "opening"), deltaKg };
    const overlay = new RecordSet(records);
    overlay.put("lots", lot);
    if (lot.countTimes.length === 0) {
      changeStock(overlay, lot, change, context);
    } else if (!change.deltaKg.eq(0)) {
      offsetAtFirstCount(overlay, lot, change, context);
    }
    return { records: overlay.toDelta().records };
  },
  describe({ input, records, format }) {
    const code = records.get("lots", input.lotId)?.code ?? "a new lot";
    return `Correct the opening stock of ${code} to ${format.formatWeight(input.openingKg)}`;
  },
};

import { z } from "zod";
import { Refusal } from "../changes/Refusal.js";
import { assertUnusedId, requireRecord } from "../records/guards.js";
import { RecordSet } from "../records/RecordSet.js";
import { findLatestTime } from "../values/dates.js";
import { Big } from "../values/decimal.js";
import { createKgSchema, idSchema } from "../values/schemas.js";
import { bookAdjustment } from "./shortfalls.js";
import {
  findNextCountTime,
  getStockAt,
  getStockChangeTime,
  readStockLog,
} from "./stockHistory.js";

/** A later count fixes the stock, so only the latest one can make it negative. */
function assertCountCoversLaterUse(lot, deltaKg, at) {
  const isLatestCount = !findNextCountTime(lot, at);
  if (isLatestCount && deltaKg.plus(lot.onHandKg).lt(0)) {
    throw new Refusal(
      "negative_stock",
      `Adjustment would make stock negative: more was taken from ${lot.code} after this count than it found. Count it again.`,
    );
  }
}

/** A count at the time `at` replaces the shortfalls of the roasts before it. */
export function removeCountedShortfalls(lot, at) {
  const shortfalls = lot.shortfalls.filter(({ roastedAt }) => roastedAt > at);
  return { ...lot, shortfalls };
}

/**
 * States what a lot weighed at the write's `at`, and logs the difference from
 * the books at that time. Writes with an equal `at` apply in order of arrival.
 */
export const countStock = {
  name: "countStock",
  method: "POST",
  path: "/lots/:lotId/counts",
  entity: "adjustments",
  op: "create",
  input: z.object({
    id: idSchema.optional(),
    lotId: idSchema,
    countedKg: createKgSchema("Weight"),
  }),
  read: (source, { id, lotId }, { earliestAt }) =>
    Promise.all([
      source.load("adjustments", [id]),
      readStockLog(source, lotId, [earliestAt]),
    ]),
  getLatestTime: getStockChangeTime,
  apply(context) {
    const { records, input, at } = context;
    const previousLot = requireRecord(records, "lots", input.lotId);
    assertUnusedId(records, "adjustments", input.id);

    const expectedKg = getStockAt(records, previousLot, at);
    const deltaKg = Big(input.countedKg).minus(expectedKg);
    assertCountCoversLaterUse(previousLot, deltaKg, at);
    const overlay = new RecordSet(records);
    overlay.put("lots", removeCountedShortfalls(previousLot, at));
    bookAdjustment(
      overlay,
      { ...input, deltaKg, reason: "correction", at },
      context,
    );
    overlay.put("lots", {
      ...overlay.get("lots", input.lotId),
      stockChangedAt: findLatestTime([previousLot.stockChangedAt, at]),
      countTimes: [...new Set([...previousLot.countTimes, at])].sort(),
      version: previousLot.version + 1,
    });
    return { records: overlay.toDelta().records };
  },
  describe({ input, records, format }) {
    const code = records.get("lots", input.lotId)?.code ?? "a new lot";
    return `Count ${code} at ${format.formatWeight(input.countedKg)}`;
  },
};

import { requireRecord } from "../records/guards.js";
import { compareStrings, groupBy } from "../values/collections.js";
import { getZonedDate } from "../values/dates.js";
import { Big, isPositive, toKg } from "../values/decimal.js";
import { deriveId } from "../values/ids.js";
import { applyAdjustment } from "./applyAdjustment.js";
import { listAdjustmentsAfter } from "./stockHistory.js";

// A lot's `shortfalls` are the `{batchId, kg, roastedAt, recordedAt}` of the
// corrections that were saved with roasts. Each stands in for green that the
// books lacked, so it is withdrawn once that green is booked.

/** Logs a correction of `deltaKg` at the time of `shortfall`, whose `kg` changes by as much. */
export function changeShortfall(overlay, { shortfall, ...entry }, context) {
  const { batchId, roastedAt } = shortfall;
  const note = isPositive(entry.deltaKg)
    ? "The books were short for a roast"
    : "The books are no longer short for a roast";
  applyAdjustment(
    overlay,
    { ...entry, reason: "correction", note, at: roastedAt },
    context,
  );

  const lot = overlay.get("lots", entry.lotId);
  const stored = lot.shortfalls.find(
    (item) => item.batchId === batchId && item.roastedAt === roastedAt,
  );
  const kg = toKg(Big(stored?.kg ?? 0).plus(entry.deltaKg));
  const shortfalls = lot.shortfalls.filter((item) => item !== stored);
  if (isPositive(kg)) shortfalls.push({ ...shortfall, kg });
  overlay.put("lots", { ...lot, shortfalls });
}

/** The parts of `shortfalls`, in their order, that `gainedKg` covers. */
export function listCoveredParts(shortfalls, gainedKg) {
  const parts = [];
  let availableKg = Big(gainedKg);
  for (const shortfall of shortfalls) {
    if (availableKg.lte(0)) break;
    const kg = availableKg.lt(shortfall.kg) ? toKg(availableKg) : shortfall.kg;
    parts.push({ ...shortfall, kg });
    availableKg = availableKg.minus(kg);
  }
  return parts;
}

/** Withdraws up to `gainedKg` of `shortfalls`. `id` is that of the adjustment that gained it. */
export function withdrawShortfalls(
  overlay,
  { id, lotId, shortfalls, gainedKg },
  context,
) {
  for (const shortfall of listCoveredParts(shortfalls, gainedKg)) {
    const entry = {
      id: deriveId(
        id,
        `withdrawal:${shortfall.batchId}:${shortfall.roastedAt}`,
      ),
      lotId,
      deltaKg: Big(shortfall.kg).neg(),
      shortfall,
    };
    changeShortfall(overlay, entry, context);
  }
}

/** The lot's shortfalls of roasts at or after `timestamp`, earliest first. */
export function listShortfallsFrom({ shortfalls }, timestamp) {
  return shortfalls
    .filter(({ roastedAt }) => roastedAt >= timestamp)
    .sort((left, right) => compareStrings(left.roastedAt, right.roastedAt));
}

/** Like `applyAdjustment`, and a gain withdraws the shortfalls of later roasts. */
export function bookAdjustment(overlay, entry, context) {
  const previousLot = requireRecord(overlay, "lots", entry.lotId);
  applyAdjustment(overlay, entry, context);
  const lot = overlay.get("lots", entry.lotId);
  const gainedKg = Big(lot.onHandKg).minus(previousLot.onHandKg);
  const shortfalls = listShortfallsFrom(lot, entry.at);
  withdrawShortfalls(overlay, { ...entry, shortfalls, gainedKg }, context);
}

/** The time of each day's first roast that found `lot` short since its last receipt. */
export function listShortRoastTimes(records, lot, roastery) {
  const hasReceiptAfter = (time) =>
    listAdjustmentsAfter(records, lot, time).some(
      ({ reason }) => reason === "receipt",
    );
  const times = lot.shortfalls
    .map(({ roastedAt }) => roastedAt)
    .filter((time) => !hasReceiptAfter(time))
    .sort(compareStrings);
  const timesByDate = groupBy(times, (time) => getZonedDate(time, roastery));
  return [...timesByDate.values()].map(([firstTime]) => firstTime);
}

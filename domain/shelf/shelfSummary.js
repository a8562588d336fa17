import { sortBy } from "../values/collections.js";
import { findLatestTime } from "../values/dates.js";
import { calculateLossPct } from "./batch.js";

// A device has no movements. A `shelves` record tells it the `latestAt` of a
// product's, and the `{batchId, roastedAt, lossPct}` of its `recentRoasts`.

const RECENT_ROAST_COUNT = 5;

function listRecentRoasts(recentRoasts, batch) {
  const { id: batchId, roastedAt, greenKg, isRejected } = batch;
  const roasts = recentRoasts.filter((roast) => roast.batchId !== batchId);
  if (greenKg !== null && !isRejected) {
    roasts.push({ batchId, roastedAt, lossPct: calculateLossPct(batch) });
  }
  return sortBy(roasts, (roast) => roast.roastedAt).slice(-RECENT_ROAST_COUNT);
}

export function updateShelfSummaries(overlay, movements, context) {
  for (const { shelfIds, type, batchId, at } of movements) {
    const [id] = shelfIds;
    const { latestAt, recentRoasts = [] } = overlay.get("shelves", id) ?? {};
    const batch = type === "entry" && overlay.get("roastedStock", batchId);
    overlay.put("shelves", {
      id,
      latestAt: findLatestTime([latestAt, at, context.at]),
      recentRoasts: batch
        ? listRecentRoasts(recentRoasts, batch)
        : recentRoasts,
    });
  }
}

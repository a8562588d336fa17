import { readFollowedLots } from "../buying/followingLots.js";
import { listSharingProductIds, readShelves } from "../shelf/shelves.js";
import { compareStrings } from "../values/collections.js";

/** Loads what `listActiveLoads` and `planInputs` read, and resolves to the ids of the stock products. */
export async function readActiveLoads(source, productIds) {
  const coffeeIds = await readShelves(source, productIds);
  const sharingIds = coffeeIds.flatMap((id) =>
    listSharingProductIds(source, id),
  );
  await Promise.all([
    source.loadBy("productionOrders", "activeKey", sharingIds),
    readFollowedLots(source, coffeeIds),
  ]);
  return coffeeIds;
}

/** The production orders of a coffee that are not done, earliest first. */
export function listActiveLoads(records, productId) {
  return listSharingProductIds(records, productId)
    .flatMap((id) => records.findBy("productionOrders", "activeKey", id))
    .sort((left, right) =>
      compareStrings(left.roastDate + left.id, right.roastDate + right.id),
    );
}

import { listBatchIds, listBlends } from "../shelf/batch.js";
import { compareBatches } from "../shelf/shelves.js";
import { getOrCreate } from "../values/collections.js";
import { subtractKg, sumKg, sumKgBy } from "../values/kg.js";
import { splitByLot, splitSignedKg } from "./splitByLot.js";

/** The ids of the batches that `batch` was mixed from at any depth, also those that `records` lack. */
export function listPartIds(records, batch) {
  const ids = new Set(listBatchIds(batch.parts));
  for (const id of ids) {
    const parts = records.get("roastedStock", id)?.parts ?? [];
    for (const { batchId } of parts) ids.add(batchId);
  }
  return [...ids];
}

export const listPartBatches = (records, batch) =>
  listPartIds(records, batch).flatMap(
    (id) => records.get("roastedStock", id) ?? [],
  );

/** The `{batchId, kg}` of each blend that took from the batch. */
export const listMixes = (records, batchId) =>
  listBlends(records, batchId)
    .sort(compareBatches)
    .map(({ id, parts }) => ({
      batchId: id,
      kg: parts.find((part) => part.batchId === batchId).kg,
    }));

function splitByOrigin(records, batchId, kg) {
  const { parts = [] } = records.get("roastedStock", batchId) ?? {};
  if (parts.length === 0) return [{ batchId, kg }];
  const shares = splitSignedKg(
    kg,
    parts.map((part) => part.kg),
  );
  return parts.flatMap((part, index) =>
    splitByOrigin(records, part.batchId, shares[index]),
  );
}

/**
 * Attributes `kg` of `batch` to the unmixed batches that it holds, as `{batchId,
 * batch, kg, lots}`. A `batch` that `records` lack is undefined, and has no lots.
 */
export function listOrigins(records, { id }, kg) {
  return sumKgBy(splitByOrigin(records, id, kg), "batchId").map((origin) => {
    const batch = records.get("roastedStock", origin.batchId);
    const hasLots = batch?.inputs.length > 0;
    return {
      ...origin,
      batch,
      lots: hasLots ? splitByLot(origin.kg, batch) : [],
    };
  });
}

/** The `{lotId, kg}` of all `origins` together. */
export const sumOriginLots = (origins) =>
  sumKgBy(
    origins.flatMap(({ lots }) => lots),
    "lotId",
  );

/**
 * Returns `getLotKg(batch, kg)`: how much of `kg` of a batch came from `lotId`.
 * `records` must hold every batch between it and the lot.
 */
export function createLotAttributor(records, lotId) {
  const lotKgByBlendId = new Map();

  function getBlendLotKg({ id, parts }) {
    return getOrCreate(lotKgByBlendId, id, () => {
      const shares = parts.flatMap(({ batchId, kg }) => {
        const part = records.get("roastedStock", batchId);
        return part ? { kg: getLotKg(part, kg) } : [];
      });
      return sumKg(shares);
    });
  }

  function getLotKg(batch, kg) {
    if (batch.parts.length === 0) {
      return splitByLot(kg, batch).find((share) => share.lotId === lotId).kg;
    }
    const lotKg = getBlendLotKg(batch);
    return splitSignedKg(kg, [lotKg, subtractKg(batch.roastedKg, lotKg)])[0];
  }

  return getLotKg;
}

/** The origins of the whole of a mixed `batch`. A roast has none. */
export const listBlendOrigins = (records, batch) =>
  batch.parts.length > 0 ? listOrigins(records, batch, batch.roastedKg) : [];

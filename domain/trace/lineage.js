import { listBatchIds } from "../shelf/blendParts.js";
import { subtractKg, sumKg, sumKgBy } from "../values/kg.js";
import { splitByLot, splitSignedKg } from "./splitByLot.js";

// A `linkField` is "parts", towards the roasts, or "blends", towards the customers.

/** The ids of the batches that `batch` leads to at any depth, also those that `records` lack. */
export function listLinkedIds(records, batch, linkField) {
  const ids = new Set(listBatchIds(batch[linkField]));
  for (const id of ids) {
    const links = records.get("roastedStock", id)?.[linkField] ?? [];
    for (const { batchId } of links) ids.add(batchId);
  }
  return [...ids];
}

export const listLinkedBatches = (records, batch, linkField) =>
  listLinkedIds(records, batch, linkField).flatMap(
    (id) => records.get("roastedStock", id) ?? [],
  );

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
    if (!lotKgByBlendId.has(id)) {
      const shares = parts.flatMap(({ batchId, kg }) => {
        const part = records.get("roastedStock", batchId);
        return part ? { kg: getLotKg(part, kg) } : [];
      });
      lotKgByBlendId.set(id, sumKg(shares));
    }
    return lotKgByBlendId.get(id);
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

import { createBatchCoster } from "@drumside/domain/costing/batchCost.js";
import { createCostLookup } from "@drumside/domain/costing/lotCost.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { sql } from "kysely";
import { readLotCosts } from "../readLotCosts.js";

/** The batches `batchIds`, and all those that were mixed into them. */
async function readBatches(scope, batchIds) {
  const { roasteryId, selectRows } = scope;
  const isListed = (column) =>
    sql`roastery_id = ${roasteryId} and ${sql.ref(column)} = any(${batchIds}::uuid[])`;
  const batches = await selectRows(sql`
    select id, number, roasted_at, roasted_kg from roasted_stock where ${isListed("id")}`);
  const inputs = await selectRows(sql`
    select batch_id, lot_id, kg from batch_inputs where ${isListed("batch_id")}`);
  const parts = await selectRows(sql`
    select blend_id, batch_id, kg from batch_parts where ${isListed("blend_id")}`);
  const partIds = parts.map(({ batchId }) => batchId);
  const partsByBlendId = groupBy(parts, ({ blendId }) => blendId);
  const inputsByBatchId = groupBy(inputs, ({ batchId }) => batchId);
  const ownBatches = batches.map((batch) => ({
    ...batch,
    roastedAt: batch.roastedAt?.toISOString(),
    inputs: inputsByBatchId.get(batch.id),
    parts: partsByBlendId.get(batch.id),
  }));
  return partIds.length > 0
    ? ownBatches.concat(await readBatches(scope, partIds))
    : ownBatches;
}

/**
 * Resolves to `{getLotCost(lotId, time), getBatchCost(batchId), getName(gap)}`
 * for every lot, and for the batches `batchIds`.
 */
export async function readCostBook(scope, batchIds) {
  const lotsById = await readLotCosts(scope);
  const batches = await readBatches(scope, batchIds);
  const batchesById = new Map(batches.map((batch) => [batch.id, batch]));
  const lookupsById = new Map(
    [...lotsById].map(([id, lot]) => [id, createCostLookup(lot)]),
  );
  const getLotCost = (lotId, time) => lookupsById.get(lotId)(time);
  return {
    getLotCost,
    getBatchCost: createBatchCoster({
      getBatch: (id) => batchesById.get(id),
      getLotCost,
    }),
    getName: ({ type, id }) =>
      type === "lot" ? lotsById.get(id).code : batchesById.get(id).number,
  };
}

import { combineCosts } from "@drumside/domain/costing/combineCosts.js";
import { getOrCreate, groupBy } from "@drumside/domain/values/collections.js";
import { sumKg } from "@drumside/domain/values/kg.js";
import { sql } from "kysely";
import { buildTable } from "./buildTable.js";
import { toLotGaps, UNCOSTED_LOT_IDS } from "./lotCostJoin.js";

// Enough for a line of 9,999 units to come out to the cent.
const COST_DECIMALS = 12;

const buildIdTable = (ids) =>
  buildTable(
    "listed",
    [...new Set(ids)].map((id) => ({ id })),
    { id: "uuid" },
  );

/** The `{blendId, batchId, kg}` of the mixed ones of `batchIds`, and of those in them. */
async function listParts(scope, batchIds) {
  if (batchIds.length === 0) return [];
  const parts = await scope.selectRows(sql`
    select blend_id, position, batch_id, kg from ${buildIdTable(batchIds)}
    join batch_parts on roastery_id = ${scope.roasteryId} and blend_id = listed.id`);
  const partIds = parts.map(({ batchId }) => batchId);
  return parts.concat(await listParts(scope, partIds));
}

/** A roast costs its green, at the cost when it was roasted, over its roasted weight. */
function listRoastCosts({ roasteryId, selectRows }, batchIds, joinLotCost) {
  return selectRows(sql`
    select batch.id, ${UNCOSTED_LOT_IDS} as lot_ids,
      round(sum(kg * cost_per_kg) / max(roasted_kg), ${COST_DECIMALS}::integer) as cost
    from ${buildIdTable(batchIds)}
    join roasted_stock batch on batch.roastery_id = ${roasteryId} and batch.id = listed.id
    join batch_inputs input on input.roastery_id = ${roasteryId} and batch_id = batch.id
    ${joinLotCost("roasted_at")}
    group by batch.id`);
}

/** Resolves to `getBatchCost(id)` for `batchIds`. combineCosts.js describes a cost. */
export async function readBatchCosts(scope, batchIds, joinLotCost) {
  const parts = await listParts(scope, batchIds);
  const partIds = parts.map(({ batchId }) => batchId);
  const roasts = await listRoastCosts(
    scope,
    [...batchIds, ...partIds],
    joinLotCost,
  );
  const costsById = new Map(
    roasts.map(({ id, lotIds, cost }) => [
      id,
      { costPerKg: lotIds ? null : cost, gaps: toLotGaps(lotIds) },
    ]),
  );
  // A blend that is also a part was read more than once.
  const distinctParts = new Map(
    parts.map((part) => [`${part.blendId} ${part.position}`, part]),
  );
  const partsByBlendId = groupBy(
    distinctParts.values(),
    ({ blendId }) => blendId,
  );

  function calculateBlendCost(id) {
    const items = partsByBlendId
      .get(id)
      ?.map(({ batchId, kg }) => ({ kg, ...getBatchCost(batchId) }));
    // An opening batch has neither green nor parts.
    if (!items) return { costPerKg: null, gaps: [{ type: "batch", id }] };
    const { costPerKg, gaps } = combineCosts(items, sumKg(items));
    return { costPerKg: costPerKg?.toFixed(COST_DECIMALS) ?? null, gaps };
  }

  function getBatchCost(id) {
    return getOrCreate(costsById, id, calculateBlendCost);
  }

  return getBatchCost;
}

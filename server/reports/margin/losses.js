import { Big, toMoney } from "@drumside/domain/values/decimal.js";
import { sql } from "kysely";
import { toLotGaps, UNCOSTED_LOT_IDS } from "./lotCostJoin.js";

const isInPeriod = ({ startsAt, endsBefore }, column) =>
  sql`${sql.ref(column)} >= ${startsAt} and ${sql.ref(column)} < ${endsBefore}`;

/**
 * Each `{type, batchId, kg, bucketIndex}` of roasted coffee that was thrown away,
 * or that a count found missing. The `kg` of a surplus is negative.
 */
export function listBatchLosses({ roasteryId, period, timeline, selectRows }) {
  return selectRows(sql`
    select 'rejects' as type, id as batch_id, roasted_kg as kg,
      ${timeline.getDateIndex("roast_date")} as bucket_index
    from roasted_stock
    where roastery_id = ${roasteryId} and is_rejected and green_kg is not null
      and roast_date between ${period.from} and ${period.to}
    union all
    select 'writeOffs', batch_id, kg, ${timeline.getTimestampIndex("at")}
    from batch_events event
    where roastery_id = ${roasteryId} and event in ('writtenOff', 'bagsWrittenOff')
      and not is_removed and ${isInPeriod(timeline, "at")} and not exists (
        select from batch_events
        where roastery_id = ${roasteryId} and batch_id = event.batch_id and event = 'voided'
      )
    union all
    select 'shelfCounts', batch_id, -(undo ->> 'foundKg')::numeric, ${timeline.getTimestampIndex("at")}
    from movements
    where roastery_id = ${roasteryId} and type = 'count' and not is_superseded
      and ${isInPeriod(timeline, "at")} and (undo ->> 'foundKg')::numeric <> 0`);
}

export function priceBatchLoss({ batchId, ...loss }, getBatchCost) {
  const { costPerKg, gaps } = getBatchCost(batchId);
  const hasCost = costPerKg !== null;
  return {
    ...loss,
    gaps,
    hasCost,
    cost: hasCost ? toMoney(Big(loss.kg).times(costPerKg)) : 0,
    uncostedKg: hasCost ? 0 : Big(loss.kg).abs(),
  };
}

// A count logs its difference as a correction, and a change that syncs after it
// offsets that difference at the same time. Other corrections only mend the books.
const isCountDifference = (
  roasteryId,
) => sql`reason = 'correction' and (lot_id, created_at) in (
  select id, jsonb_array_elements_text(count_times)::timestamptz from lots
  where roastery_id = ${roasteryId}
)`;

/** Green that was lost, taken as samples or found missing by a count, by type and bucket. */
export async function sumGreenLosses(scope, joinLotCost) {
  const { roasteryId, timeline, selectRows } = scope;
  const sums = await selectRows(sql`
    select case reason when 'correction' then 'greenCounts' else 'greenLosses' end as type,
      ${timeline.getTimestampIndex("created_at")} as bucket_index,
      -sum(delta_kg) as kg, count(lot_cost.cost_per_kg) > 0 as has_cost,
      -coalesce(sum(round(delta_kg * lot_cost.cost_per_kg, 2)), 0) as cost,
      abs(coalesce(sum(delta_kg) filter (where lot_cost.cost_per_kg is null), 0)) as uncosted_kg,
      ${UNCOSTED_LOT_IDS} as lot_ids
    from adjustments ${joinLotCost("created_at")}
    where roastery_id = ${roasteryId} and ${isInPeriod(timeline, "created_at")}
      and (reason in ('loss', 'sample') or ${isCountDifference(roasteryId)})
    group by type, bucket_index
    having sum(delta_kg) <> 0 or sum(round(delta_kg * lot_cost.cost_per_kg, 2)) <> 0`);
  return sums.map(({ lotIds, ...sum }) => ({
    ...sum,
    gaps: toLotGaps(lotIds),
  }));
}

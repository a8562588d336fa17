import { Big, toMoney } from "@drumside/domain/values/decimal.js";
import { sql } from "kysely";
import { toLotGaps, UNCOSTED_LOT_IDS } from "./lotCostJoin.js";

// A loss is given the sums that a group of sent lines has, and the `gaps` in its cost.
const NO_SALES = { sales: 0, uncostedSales: 0, untracedKg: 0 };

const isInPeriod = ({ startsAt, endsBefore }, column) =>
  sql`${sql.ref(column)} >= ${startsAt} and ${sql.ref(column)} < ${endsBefore}`;

/** Each `{type, batchId, kg, bucketIndex}` of roasted coffee that was thrown away. */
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
      )`);
}

export function priceBatchLoss({ batchId, ...loss }, getBatchCost) {
  const { costPerKg, gaps } = getBatchCost(batchId);
  const hasCost = costPerKg !== null;
  return {
    ...loss,
    ...NO_SALES,
    gaps,
    hasCost,
    cost: hasCost ? toMoney(Big(loss.kg).times(costPerKg)) : 0,
    uncostedKg: hasCost ? 0 : loss.kg,
  };
}

/** Green that was lost or taken as samples, by bucket. */
export async function sumGreenLosses(scope, joinLotCost) {
  const { roasteryId, timeline, selectRows } = scope;
  const sums = await selectRows(sql`
    select ${timeline.getTimestampIndex("created_at")} as bucket_index,
      -sum(delta_kg) as kg, count(lot_cost.cost_per_kg) > 0 as has_cost,
      -coalesce(sum(round(delta_kg * lot_cost.cost_per_kg, 2)), 0) as cost,
      -coalesce(sum(delta_kg) filter (where lot_cost.cost_per_kg is null), 0) as uncosted_kg,
      ${UNCOSTED_LOT_IDS} as lot_ids
    from adjustments ${joinLotCost("created_at")}
    where roastery_id = ${roasteryId} and reason in ('loss', 'sample')
      and ${isInPeriod(timeline, "created_at")}
    group by bucket_index`);
  return sums.map(({ lotIds, ...sum }) => ({
    ...sum,
    ...NO_SALES,
    type: "greenLosses",
    gaps: toLotGaps(lotIds),
  }));
}

import { toLotCost } from "@drumside/domain/costing/batchCost.js";
import { Big, toMoney } from "@drumside/domain/values/decimal.js";
import { sql } from "kysely";

/** Each `{type, batchId, lotId, at, kg, bucketIndex}` of coffee that was used and not sold. */
export function listLosses({ roasteryId, period, timeline, selectRows }) {
  const isInPeriod = (column) =>
    sql`${sql.ref(column)} >= ${timeline.startsAt} and ${sql.ref(column)} < ${timeline.endsBefore}`;
  return selectRows(sql`
    select 'rejects' as type, id as batch_id, null::uuid as lot_id, roasted_at as at,
      roasted_kg as kg, ${timeline.getDateIndex("roast_date")} as bucket_index
    from roasted_stock
    where roastery_id = ${roasteryId} and is_rejected and green_kg is not null
      and roast_date between ${period.from} and ${period.to}
    union all
    select 'writeOffs', batch_id, null, at, kg, ${timeline.getTimestampIndex("at")}
    from batch_events event
    where roastery_id = ${roasteryId} and event in ('writtenOff', 'bagsWrittenOff')
      and not is_removed and ${isInPeriod("at")} and not exists (
        select from batch_events
        where roastery_id = ${roasteryId} and batch_id = event.batch_id and event = 'voided'
      )
    union all
    select 'greenLosses', null, lot_id, created_at, -delta_kg,
      ${timeline.getTimestampIndex("created_at")}
    from adjustments
    where roastery_id = ${roasteryId} and reason in ('loss', 'sample')
      and ${isInPeriod("created_at")}`);
}

/** A loss with the sums that a group of sent lines has, and the `gaps` in its cost. */
export function priceLoss({ batchId, lotId, at, ...loss }, costBook) {
  const { costPerKg, gaps } = batchId
    ? costBook.getBatchCost(batchId)
    : toLotCost(lotId, costBook.getLotCost(lotId, at.toISOString()));
  const hasCost = costPerKg !== null;
  return {
    ...loss,
    gaps,
    hasCost,
    sales: 0,
    cost: hasCost ? toMoney(Big(loss.kg).times(costPerKg)) : 0,
    uncostedSales: 0,
    untracedKg: 0,
    uncostedKg: hasCost ? 0 : loss.kg,
  };
}

import { sql } from "kysely";

function buildAdjustmentsQuery({ roasteryId, timeline }) {
  return sql`
    select lot_id, reason, delta_kg,
      ${timeline.getTimestampIndex("created_at")} as bucket_index
    from adjustments
    where roastery_id = ${roasteryId} and created_at >= ${timeline.startsAt}`;
}

/** A lot's initial stock is received on arrival, or with an earlier first adjustment. */
function buildArrivalsQuery({ roasteryId, period, timeline }) {
  return sql`
    select lot.id, 'receipt', lot.opening_kg, least(
      ${timeline.getDateIndex("lot.arrived_at")},
      ${timeline.getTimestampIndex("first_adjustment.created_at")}
    )
    from lots lot, lateral (
      select min(created_at) as created_at from adjustments
      where roastery_id = ${roasteryId} and lot_id = lot.id
    ) first_adjustment
    where lot.roastery_id = ${roasteryId}
      and lot.arrived_at >= ${period.from} and lot.opening_kg > 0`;
}

/**
 * A batch's adjustments are all logged at roasted_at, also after its roast_date
 * is corrected. Each pair of rows moves one input to the roast_date.
 */
function buildRedatedRoastsQuery({ roasteryId, period, timeline }) {
  return sql`
    select input.lot_id, 'roast', entry.delta_kg, entry.bucket_index
    from (
      select id, ${timeline.getTimestampIndex("roasted_at")} as logged_index,
        ${timeline.getDateIndex("roast_date")} as roast_index
      from roasted_stock
      where roastery_id = ${roasteryId} and green_kg is not null
        and (roast_date >= ${period.from} or roasted_at >= ${timeline.startsAt})
    ) batch
    join batch_inputs input on input.roastery_id = ${roasteryId} and input.batch_id = batch.id
    cross join lateral (values (input.kg, logged_index), (-input.kg, roast_index))
      as entry (delta_kg, bucket_index)
    where logged_index <> roast_index`;
}

/**
 * Selects `(lot_id, reason, delta_kg, bucket_index)` for every change of green
 * stock from the start of the period on, including those after its end.
 */
export function buildMovementsQuery(scope) {
  return sql`
    select * from (
      ${buildAdjustmentsQuery(scope)}
      union all ${buildArrivalsQuery(scope)}
      union all ${buildRedatedRoastsQuery(scope)}
    ) movement
    where bucket_index >= 0`;
}

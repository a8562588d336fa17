import { getZonedDate, getZonedNoon } from "@drumside/domain/values/dates.js";
import { sql } from "kysely";

function buildAdjustmentsQuery({ roasteryId, timeline }) {
  return sql`
    select lot_id, reason, delta_kg,
      ${timeline.getTimestampIndex("created_at")} as bucket_index
    from adjustments
    where roastery_id = ${roasteryId} and created_at >= ${timeline.startsAt}`;
}

/**
 * A lot's initial stock is received on arrival, or with an earlier first adjustment
 * or count. A lot that is still expected is received after every period.
 */
function buildArrivalsQuery({ roasteryId, period, timeline, roastery }) {
  const isDateAhead = sql`lot.arrived_at > ${getZonedDate(Date.now(), roastery)}`;
  return sql`
    select lot.id, 'receipt', lot.opening_kg, least(
      case when ${isDateAhead} then ${timeline.buckets.length}
        else ${timeline.getDateIndex("lot.arrived_at")} end,
      ${timeline.getTimestampIndex("first_change.at")}
    )
    from lots lot, lateral (
      select least(min(created_at), (lot.count_times ->> 0)::timestamptz) as at
      from adjustments
      where roastery_id = ${roasteryId} and lot_id = lot.id
    ) first_change
    where lot.roastery_id = ${roasteryId} and lot.opening_kg > 0
      and (lot.arrived_at >= ${period.from} or ${isDateAhead})`;
}

function isCountedBetweenDates({ roastDate, roastedAt, countTimes }, roastery) {
  const [start, end] = [
    getZonedNoon(roastDate, roastery),
    roastedAt.toISOString(),
  ].sort();
  return countTimes.some((time) => time > start && time <= end);
}

/**
 * A roast completed without a roastDate has its planned date, but is logged at
 * roasted_at. Returns pairs of movements that move its inputs to the roast_date,
 * except across a count, whose weight must stay the lot's balance at that time.
 */
async function listRedatedMovements(scope) {
  const { roasteryId, period, timeline, roastery, selectRows } = scope;
  const inputs = await selectRows(sql`
    select batch.*, input.lot_id, input.kg, lot.count_times
    from (
      select id, roast_date, roasted_at,
        ${timeline.getTimestampIndex("roasted_at")} as logged_index,
        ${timeline.getDateIndex("roast_date")} as roast_index
      from roasted_stock
      where roastery_id = ${roasteryId} and green_kg is not null
        and (roast_date >= ${period.from} or roasted_at >= ${timeline.startsAt})
    ) batch
    join batch_inputs input on input.roastery_id = ${roasteryId} and input.batch_id = batch.id
    join lots lot on lot.roastery_id = ${roasteryId} and lot.id = input.lot_id
    where logged_index <> roast_index`);
  return inputs
    .filter((input) => !isCountedBetweenDates(input, roastery))
    .flatMap(({ lotId, kg, loggedIndex, roastIndex }) => [
      { lotId, deltaKg: kg, bucketIndex: loggedIndex },
      { lotId, deltaKg: `-${kg}`, bucketIndex: roastIndex },
    ]);
}

/**
 * Resolves to SQL that selects `(lot_id, reason, delta_kg, bucket_index)` for
 * every change of green stock from the start of the period until now.
 */
export async function prepareMovementsQuery(scope) {
  const redatedMovements = await listRedatedMovements(scope);
  return sql`
    select * from (
      ${buildAdjustmentsQuery(scope)}
      union all ${buildArrivalsQuery(scope)}
      union all select "lotId", 'roast', "deltaKg", "bucketIndex"
        from jsonb_to_recordset(${JSON.stringify(redatedMovements)}::jsonb)
          as ("lotId" uuid, "deltaKg" numeric, "bucketIndex" integer)
    ) movement
    where bucket_index >= 0`;
}

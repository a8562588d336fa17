import { sql } from "kysely";

/** Every lot by id, with the fields that `domain/costing/lotCost.js` reads. */
export async function readLotCosts({ roasteryId, selectRows }) {
  const lots = await selectRows(sql`
    select id, opening_cost_per_kg, cost_events from lots
    where roastery_id = ${roasteryId}`);
  return new Map(lots.map((lot) => [lot.id, lot]));
}

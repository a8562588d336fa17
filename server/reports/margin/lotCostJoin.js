import { listLotCostPeriods } from "@drumside/domain/costing/lotCost.js";
import { sql } from "kysely";
import { buildTable, PERIOD_TYPES, toPeriodRow } from "./buildTable.js";

/**
 * Returns `joinLotCost(timeColumn)`: SQL that gives a row with a `lot_id` the
 * `lot_cost.cost_per_kg` of that time, which is null if it is unknown.
 */
export function createLotCostJoin(lots) {
  const rows = lots.flatMap((lot) =>
    listLotCostPeriods(lot).map((period) => toPeriodRow(lot.id, period)),
  );
  const table = buildTable("lot_cost", rows, {
    ...PERIOD_TYPES,
    costPerKg: "numeric",
  });
  return (timeColumn) => sql`
    left join ${table} on lot_cost.id = lot_id
      and ${sql.ref(timeColumn)} >= starts_at and ${sql.ref(timeColumn)} < ends_before`;
}

/** The lots without a cost in a group of joined rows, or null. */
export const UNCOSTED_LOT_IDS = sql`
  array_agg(lot_id) filter (where lot_id is not null and lot_cost.cost_per_kg is null)`;

export const toLotGaps = (lotIds) =>
  (lotIds ?? []).map((id) => ({ type: "lot", id }));

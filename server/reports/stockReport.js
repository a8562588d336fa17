import { sumDecimals, toKg, toMoney } from "@drumside/domain/values/decimal.js";
import { addKg, sumKg } from "@drumside/domain/values/kg.js";
import { sql } from "kysely";
import { fillBuckets } from "./createTimeline.js";
import { prepareMovementsQuery } from "./stockMovements.js";
import { readLotValuer } from "./stockValues.js";

const WEIGHT_FIELDS = [
  "openingKg",
  "receivedKg",
  "roastedKg",
  "otherKg",
  "closingKg",
];

const VALUE_FIELDS = [
  "openingValue",
  "receivedValue",
  "revaluedValue",
  "usedValue",
  "closingValue",
];

const sumDeltasWhere = (condition) =>
  sql`coalesce(sum(delta_kg) filter (where ${condition}), 0.000)`;

/** Balances are derived from on_hand_kg, so earlier history is never read. */
function selectLotBalances(scope, movementsQuery) {
  const isInPeriod = sql`bucket_index < ${scope.timeline.buckets.length}`;
  return scope.selectRows(sql`
    with sums as (
      select lot_id, reason, ${isInPeriod} as is_in_period, sum(delta_kg) as delta_kg
      from (${movementsQuery}) movement
      group by lot_id, reason, is_in_period
    )
    select lot.id as lot_id, code, origin,
      on_hand_kg - coalesce(sum(delta_kg), 0) as opening_kg,
      ${sumDeltasWhere(sql`is_in_period and reason = 'receipt'`)} as received_kg,
      ${sumDeltasWhere(sql`is_in_period and reason = 'roast'`)} as roasted_kg,
      ${sumDeltasWhere(sql`is_in_period and reason not in ('receipt', 'roast')`)} as other_kg,
      on_hand_kg - ${sumDeltasWhere(sql`not is_in_period`)} as closing_kg
    from lots lot left join sums on sums.lot_id = lot.id
    where lot.roastery_id = ${scope.roasteryId}
    group by lot.roastery_id, lot.id
    having bool_or(is_in_period) or on_hand_kg <> coalesce(sum(delta_kg), 0)
    order by code_key`);
}

function buildRow(balance, getValues) {
  return {
    ...balance,
    // A sum in PostgreSQL has as many decimals as its longest term.
    ...Object.fromEntries(
      WEIGHT_FIELDS.map((field) => [field, toKg(balance[field])]),
    ),
    ...getValues(balance),
  };
}

/** Null if no lot has a cost. */
function sumValues(rows, field) {
  const values = rows
    .map((row) => row[field])
    .filter((value) => value !== null);
  return values.length > 0 ? toMoney(sumDecimals(values)) : null;
}

async function readClosingSeries(scope, movementsQuery, openingKg) {
  const sums = await scope.selectRows(sql`
    select bucket_index, sum(delta_kg) as delta_kg
    from (${movementsQuery}) movement
    group by bucket_index`);
  const changes = fillBuckets(scope.timeline, sums, { deltaKg: 0 });
  const series = [];
  for (const { deltaKg, ...bucket } of changes) {
    const previousKg = series.at(-1)?.closingKg ?? openingKg;
    series.push({ ...bucket, closingKg: addKg(previousKg, deltaKg) });
  }
  return series;
}

export async function readGreenStock(scope) {
  const movementsQuery = await prepareMovementsQuery(scope);
  const balances = await selectLotBalances(scope, movementsQuery);
  const getValues = await readLotValuer(scope);
  const rows = balances.map((balance) => buildRow(balance, getValues));
  const totals = {
    ...Object.fromEntries(
      WEIGHT_FIELDS.map((field) => [field, sumKg(rows, field)]),
    ),
    ...Object.fromEntries(
      VALUE_FIELDS.map((field) => [field, sumValues(rows, field)]),
    ),
    unvaluedLotCount: rows.filter(({ usedValue }) => usedValue === null).length,
  };
  const series = await readClosingSeries(
    scope,
    movementsQuery,
    totals.openingKg,
  );
  return { totals, series, rows };
}

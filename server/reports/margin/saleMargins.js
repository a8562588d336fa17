import { listCostPeriods } from "@drumside/domain/costing/productCosts.js";
import { sql } from "kysely";
import { buildSentLinesQuery } from "../sentLines.js";

/** The orders that were sent in the period. One that was then cancelled earned nothing. */
function buildOrdersQuery({ roasteryId, timeline }) {
  return sql`
    select id, customer_id, shipped_at, sent_lines,
      coalesce(packed_at, shipped_at) as packed_at, status = 'cancelled' as is_cancelled
    from orders
    where roastery_id = ${roasteryId} and replaced_by_order_id is null
      and shipped_at >= ${timeline.startsAt} and shipped_at < ${timeline.endsBefore}`;
}

function buildAllocationsQuery(scope) {
  return sql`
    select order_id, line_id, batch_id, kg
    from (${buildOrdersQuery(scope)}) sale
    join order_allocations on roastery_id = ${scope.roasteryId} and order_id = sale.id`;
}

export async function listSentBatchIds(scope) {
  const rows = await scope.selectRows(sql`
    select distinct batch_id from (${buildAllocationsQuery(scope)}) allocation
    where batch_id is not null`);
  return rows.map(({ batchId }) => batchId);
}

/** A table of `rows`, whose size the planner can see. `types` maps fields to SQL types. */
function buildTable(rows, types) {
  const columns = Object.entries(types).map(
    ([field, type]) =>
      sql`${rows.map((row) => row[field])}::${sql.raw(type)}[]`,
  );
  return sql`unnest(${sql.join(columns)})`;
}

function buildProductCostsTable(products) {
  const periods = products.flatMap((product) =>
    listCostPeriods(product).map((period) => ({
      ...period,
      id: product.id,
      from: period.from ?? "-infinity",
    })),
  );
  const table = buildTable(periods, {
    id: "uuid",
    from: "timestamptz",
    until: "timestamptz",
    packagingCost: "numeric",
    purchaseCost: "numeric",
  });
  return sql`${table} as product_cost(id, starts_at, ends_before, packaging, purchase)`;
}

/** For each order line with allocations: its weight, the part that has a cost, and that cost. */
function buildCoffeeQuery(scope, batchCosts) {
  const table = buildTable(batchCosts, { id: "uuid", costPerKg: "numeric" });
  return sql`
    select order_id, line_id, sum(kg) as kg, sum(kg * cost_per_kg) as cost,
      coalesce(sum(kg) filter (where batch_id is null), 0) as untraced_kg,
      coalesce(sum(kg) filter (where cost_per_kg is not null), 0) as costed_kg
    from (${buildAllocationsQuery(scope)}) allocation
    left join ${table} as batch(id, cost_per_kg) on batch.id = batch_id
    group by order_id, line_id`;
}

function buildCreditsQuery({ roasteryId }) {
  return sql`
    select order_id, order_line_id, sum(net_amount) as amount,
      sum(qty) filter (where returns_to_shelf) as returned_qty
    from credit_notes note
    join credit_note_lines line
      on line.roastery_id = ${roasteryId} and line.credit_note_id = note.id
    where note.roastery_id = ${roasteryId} and not bills_again
    group by order_id, order_line_id`;
}

/**
 * One row for each sent line. `costed_share` is the part of it whose cost is
 * known. Coffee without allocations, as in imported history, is untraced.
 */
function buildLinesQuery(scope, { products, batchCosts }) {
  return sql`
    select customer_id, line.product_id, line.qty,
      ${scope.timeline.getTimestampIndex("shipped_at")} as bucket_index,
      case when is_cancelled then 'cancelled' when mark = 'sample' then 'samples'
        else 'sales' end as type,
      case when is_cancelled then 0 else net_amount - coalesce(credit.amount, 0) end as sales,
      coalesce(coffee.kg, kept.qty * unit_kg, 0) as kg,
      coalesce(coffee.untraced_kg, kept.qty * unit_kg, 0) as untraced_kg,
      coalesce(coffee.costed_kg, 0) as costed_kg,
      case when coffee.costed_kg = coffee.kg or kept.qty = 0 then 1
        when unit_kg is null then (purchase is not null)::integer
        else coalesce(coffee.costed_kg / coffee.kg, 0) end as costed_share,
      coalesce(case when unit_kg is null then kept.qty * purchase else coffee.cost end, 0) as goods_cost,
      line.qty * packaging as packaging_cost,
      unit_kg is null and purchase is null as lacks_purchase_cost
    from (${buildOrdersQuery(scope)}) sale
    cross join ${buildSentLinesQuery(scope.roasteryId, "sale")} line
    join ${buildProductCostsTable(products)} on product_cost.id = line.product_id
      and packed_at >= starts_at and packed_at < ends_before
    left join (${buildCoffeeQuery(scope, batchCosts)}) coffee
      on coffee.order_id = sale.id and coffee.line_id = line.id
    left join (${buildCreditsQuery(scope)}) credit
      on credit.order_id = sale.id and credit.order_line_id = line.id
    cross join lateral (select line.qty - coalesce(returned_qty, 0) as qty) kept`;
}

/**
 * Sums of the sent lines, in three sets: by `type` and `key` (a `keyColumn` of
 * sales, and otherwise null), by `bucketIndex`, and by `productId`. Each line
 * is rounded to a cent, so that every set has the same totals.
 */
export function sumSaleMargins(scope, keyColumn, costs) {
  return scope.selectRows(sql`
    select type, key, bucket_index, product_id, sum(qty) as qty, sum(kg) as kg,
      sum(sales) as sales, sum(cost) as cost, sum(uncosted_sales) as uncosted_sales,
      sum(untraced_kg) as untraced_kg, sum(uncosted_kg) as uncosted_kg,
      bool_or(costed_share > 0) as has_cost,
      bool_or(lacks_purchase_cost) as lacks_purchase_cost,
      bool_or(packaging_cost is null and costed_kg > 0) as lacks_packaging_cost
    from (
      select *, case when type = 'sales' then ${sql.ref(keyColumn)} end as key,
        round(goods_cost + costed_share * coalesce(packaging_cost, 0), 2) as cost,
        round(sales * (1 - costed_share), 2) as uncosted_sales,
        kg - costed_kg - untraced_kg as uncosted_kg
      from (${buildLinesQuery(scope, costs)} offset 0) line
      offset 0
    ) line
    group by grouping sets ((type, key), bucket_index, product_id)`);
}

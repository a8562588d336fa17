import { listCostPeriods } from "@drumside/domain/costing/productCosts.js";
import { sql } from "kysely";
import { buildSentLinesJoin } from "../sentLines.js";
import { buildTable, PERIOD_TYPES, toPeriodRow } from "./buildTable.js";

// With less, a quarter's order lines are sorted on disk.
const WORK_MEMORY = "48MB";

// A line's cost is a float, which halves the report's time. Whole cents add up
// exactly, and the excess makes an exact half round up despite a float's error.
const HALF_CENT = 0.500001;

/** The orders that were sent in the period. One that was then cancelled earned nothing. */
function buildOrdersQuery({ roasteryId, timeline }) {
  return sql`
    select id, customer_id, sent_lines, status = 'cancelled' as is_cancelled,
      coalesce(packed_at, shipped_at) as packed_at,
      ${timeline.getTimestampIndex("shipped_at")} as bucket_index
    from orders
    where roastery_id = ${roasteryId} and replaced_by_order_id is null
      and shipped_at >= ${timeline.startsAt} and shipped_at < ${timeline.endsBefore}`;
}

function buildAllocationsQuery(scope) {
  return sql`
    select order_id, line_id, batch_id, kg, kg::float8 as float_kg
    from (${buildOrdersQuery(scope)}) sale
    join order_allocations on roastery_id = ${scope.roasteryId} and order_id = sale.id`;
}

export async function listSentBatchIds(scope) {
  const [{ ids }] = await scope.selectRows(sql`
    select array(
      select distinct batch_id from (${buildAllocationsQuery(scope)}) allocation
      where batch_id is not null
    ) as ids`);
  return ids;
}

function buildProductCostsTable(products) {
  const rows = products.flatMap((product) =>
    listCostPeriods(product).map((period) => toPeriodRow(product.id, period)),
  );
  return buildTable("product_cost", rows, {
    ...PERIOD_TYPES,
    packagingCost: "float8",
    purchaseCost: "float8",
  });
}

/** For each order line with allocations: its weight, and the cost of the part that has one. */
function buildCoffeeQuery(scope, batchCosts) {
  const types = { id: "uuid", costPerKg: "float8" };
  // "offset 0" has the cast made once for both sums.
  return sql`
    select order_id, line_id, sum(float_kg) as kg, sum(float_kg * cost_per_kg) as cost,
      sum(kg) filter (where cost_per_kg is null) as missing_kg,
      sum(kg) filter (where batch_id is null) as untraced_kg
    from (${buildAllocationsQuery(scope)} offset 0) allocation
    left join ${buildTable("batch", batchCosts, types)} on batch.id = batch_id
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
 * One row for each sent line. `missing_share` is the part of it whose cost is
 * unknown, or null. Coffee without allocations, as in imported history, is untraced.
 */
function buildLinesQuery(scope, { products, batchCosts }) {
  const keptQty = sql`(line.qty - coalesce(returned_qty, 0))`;
  const unallocatedKg = sql`case when coffee.kg is null then ${keptQty} * unit_kg end`;
  return sql`
    select customer_id, line.product_id, line.qty, bucket_index,
      case when is_cancelled then 'cancelled' when mark = 'sample' then 'samples'
        else 'sales' end as type,
      case when is_cancelled then 0 else coalesce(net_amount - credit.amount, net_amount) end as sales,
      ${keptQty} * unit_kg as kg,
      coalesce(missing_kg, ${unallocatedKg}) as missing_kg,
      coalesce(untraced_kg, ${unallocatedKg}) as untraced_kg,
      case when coffee.kg is not null then round(missing_kg / coffee.kg::numeric, 12)
        when ${keptQty} > 0 and (unit_kg is not null or purchase_cost is null) then 1
        end as missing_share,
      case when unit_kg is null then ${keptQty} * purchase_cost else coffee.cost end as goods_cost,
      line.qty * packaging_cost as packaging_cost,
      case when unit_kg is null then purchase_cost is null
        else packaging_cost is null and coffee.cost is not null end as lacks_own_cost
    from (${buildSentLinesJoin(scope.roasteryId, buildOrdersQuery(scope))}) line
    left join ${buildProductCostsTable(products)} on product_cost.id = line.product_id
      and packed_at >= starts_at and packed_at < ends_before
    left join (${buildCoffeeQuery(scope, batchCosts)}) coffee
      on coffee.order_id = line.id and coffee.line_id = line.line_id
    left join (${buildCreditsQuery(scope)}) credit
      on credit.order_id = line.id and credit.order_line_id = line.line_id`;
}

/**
 * Sums of the sent lines, twice: by `type` and `key`, which is the `keyColumn` of
 * sales, and by `bucketIndex` and the `uncostedProductId` that lacks its own cost.
 * Each line is rounded to a cent, so that both reports have the same totals.
 */
export async function sumSaleMargins(scope, keyColumn, costs) {
  await scope.selectRows(
    sql`select set_config('work_mem', ${WORK_MEMORY}, true)`,
  );
  return scope.selectRows(sql`
    select type, key, bucket_index, uncosted_product_id, sum(qty) as qty,
      sum(sales) as sales, round(sum(cost_cents)::numeric / 100, 2) as cost, coalesce(sum(kg), 0) as kg,
      coalesce(sum(round(sales * missing_share, 2)), 0) as uncosted_sales,
      coalesce(sum(untraced_kg), 0) as untraced_kg,
      coalesce(sum(missing_kg), 0) - coalesce(sum(untraced_kg), 0) as uncosted_kg,
      bool_or(missing_share is distinct from 1) as has_cost
    from (
      select *, case when type = 'sales' then ${sql.ref(keyColumn)} end as key,
        case when lacks_own_cost then product_id end as uncosted_product_id,
        floor(${HALF_CENT}::float8 + 100 * (coalesce(goods_cost, 0)
          + coalesce(packaging_cost * (1 - missing_share), packaging_cost, 0))) as cost_cents
      from (${buildLinesQuery(scope, costs)}) line
    ) line
    group by grouping sets ((type, key), (bucket_index, uncosted_product_id))`);
}

import { isSoldInBags } from "@drumside/domain/bagging/productFields.js";
import { listCostPeriods } from "@drumside/domain/costing/productCosts.js";
import { sql } from "kysely";
import { buildSoldLinesQuery, formatKg } from "../sentLines.js";
import { buildTable, PERIOD_TYPES, toPeriodRow } from "./buildTable.js";

// A line's cost is a float, which halves the report's time. Whole cents add up
// exactly, and the excess makes an exact half round up despite a float's error.
const HALF_CENT = 0.500001;

// Three ranges of customer ids are summed at once, which the planner cannot do for these joins.
const ID_RANGES = [
  ["00000000", "55555554"],
  ["55555555", "aaaaaaa9"],
  ["aaaaaaaa", "ffffffff"],
].map(([first, last]) => [first.padEnd(32, "0"), last.padEnd(32, "f")]);

/** Resolves to the rows of `selectRange(scope)` for every range, which is `scope.idRange`. */
async function selectInRanges(scope, selectRange) {
  const rowLists = await Promise.all(
    ID_RANGES.map((idRange) => selectRange({ ...scope, idRange })),
  );
  return rowLists.flat();
}

/** The orders that were sent in the period. One that was then cancelled earned nothing. */
function buildOrdersQuery({ roasteryId, timeline, idRange }) {
  return sql`
    select id, customer_id, sent_lines, status = 'cancelled' as is_cancelled,
      coalesce(packed_at, shipped_at) as packed_at,
      ${timeline.getTimestampIndex("shipped_at")} as bucket_index
    from orders
    where roastery_id = ${roasteryId} and replaced_by_order_id is null
      and customer_id between ${idRange[0]} and ${idRange[1]}
      and shipped_at >= ${timeline.startsAt} and shipped_at < ${timeline.endsBefore}`;
}

function buildAllocationsQuery(scope) {
  return sql`
    select order_id, line_id, batch_id, kg
    from (${buildOrdersQuery(scope)}) sale
    join order_allocations on roastery_id = ${scope.roasteryId} and order_id = sale.id`;
}

export async function listSentBatchIds(scope) {
  const rows = await selectInRanges(scope, (rangeScope) =>
    scope.selectRows(sql`
      select coalesce(json_agg(batch_id), '[]') as ids from (
        select batch_id from (${buildAllocationsQuery(rangeScope)}) allocation
        where batch_id is not null group by batch_id
      ) batch`),
  );
  return [...new Set(rows.flatMap(({ ids }) => ids))];
}

function buildProductCostsTable(products) {
  const rows = products.flatMap((product) =>
    listCostPeriods(product).map((period) =>
      toPeriodRow(product.id, {
        ...period,
        needsPackaging: isSoldInBags(product),
      }),
    ),
  );
  return buildTable("product_cost", rows, {
    ...PERIOD_TYPES,
    packagingCost: "float8",
    purchaseCost: "float8",
    needsPackaging: "boolean",
  });
}

/** For each order line with allocations: the cost of the weight that has one, and the other weight. */
function buildCoffeeQuery(scope, batchCosts) {
  const types = { id: "uuid", costPerKg: "float8" };
  // Knowing that its ids are distinct, the planner hashes the batches and not the allocations.
  return sql`
    select order_id, line_id, sum(kg::float8 * cost_per_kg) as cost,
      sum(kg) filter (where cost_per_kg is null) as missing_kg,
      sum(kg) filter (where batch_id is null) as untraced_kg
    from (${buildAllocationsQuery(scope)}) allocation
    left join (select distinct on (id) * from ${buildTable("batch", batchCosts, types)}) batch
      on batch.id = batch_id
    group by order_id, line_id`;
}

/**
 * One row for each sent line. `missing_share` is the part of it whose cost is
 * unknown, or null. Coffee without allocations, as in imported history, is untraced.
 */
function buildLinesQuery(scope, keyColumn, { products, batchCosts }) {
  const unallocatedKg = sql`case when coffee.line_id is null then kept_qty * unit_kg end`;
  // "offset 0" has each column computed once, however many sums use it.
  return sql`
    select bucket_index, kept_qty as qty, kept_qty * unit_kg as kg,
      case when is_cancelled then 'cancelled' when mark = 'sample' then 'samples' end as own_type,
      case when not is_cancelled and mark is distinct from 'sample' then ${sql.ref(keyColumn)} end as key,
      case when is_cancelled then 0.00 else sales end as sales,
      coalesce(missing_kg, ${unallocatedKg}) as missing_kg,
      coalesce(untraced_kg, ${unallocatedKg}) as untraced_kg,
      case when coffee.cost is not null then missing_kg / nullif(kept_qty * unit_kg, 0)
        when kept_qty > 0 and (unit_kg is not null or purchase_cost is null) then 1
        end as missing_share,
      case when unit_kg is null then kept_qty * purchase_cost else coffee.cost end as goods_cost,
      line.qty * packaging_cost as packaging_cost,
      case when unit_kg is null and purchase_cost is null
        or packaging_cost is null and needs_packaging and coffee.cost is not null
        then product_id end as uncosted_product_id
    from (${buildSoldLinesQuery(scope.roasteryId, buildOrdersQuery(scope))}) line
    left join ${buildProductCostsTable(products)} on product_cost.id = line.product_id
      and packed_at >= starts_at and packed_at < ends_before
    left join (${buildCoffeeQuery(scope, batchCosts)}) coffee
      on coffee.order_id = line.id and coffee.line_id = line.line_id
    offset 0`;
}

const sumKg = (kg) => formatKg(sql`coalesce(sum(${kg}), 0)`);

/** Sums of the sent lines in `scope.idRange`. */
function sumRange(scope, keyColumn, costs) {
  const uncostedSales = sql`round(sales * missing_share, 2)`;
  const costCents = sql`floor(${HALF_CENT}::float8 + 100 * (coalesce(goods_cost, 0)
    + coalesce(packaging_cost * (1 - missing_share), packaging_cost, 0)))`;
  return scope.selectRows(sql`
    select case when key is not null then 'sales' else own_type end as type, key,
      bucket_index, uncosted_product_id, sum(qty) as qty, sum(sales) as sales,
      round(sum(${costCents})::numeric / 100, 2) as cost,
      ${sumKg(sql`kg`)} as kg,
      coalesce(sum(${uncostedSales}), 0.00) as uncosted_sales,
      coalesce(sum(sales - coalesce(${uncostedSales}, 0))
        filter (where uncosted_product_id is not null), 0.00) as sales_before_packaging,
      ${sumKg(sql`untraced_kg`)} as untraced_kg,
      ${sumKg(sql`missing_kg - coalesce(untraced_kg, 0)`)} as uncosted_kg,
      bool_or(missing_share is null or goods_cost is not null) as has_cost
    from (${buildLinesQuery(scope, keyColumn, costs)}) line
    group by grouping sets ((own_type, key), (bucket_index, uncosted_product_id))`);
}

/**
 * Sums of the sent lines, twice: by `type` and `key`, which is the `keyColumn` of
 * sales, and by `bucketIndex` and the `uncostedProductId` that lacks its own cost.
 * Each line is rounded to a cent, so that both reports have the same totals.
 * A product can have several sums.
 */
export const sumSaleMargins = (scope, keyColumn, costs) =>
  selectInRanges(scope, (rangeScope) => sumRange(rangeScope, keyColumn, costs));

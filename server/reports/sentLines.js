import { sql } from "kysely";

/** What credit notes took off each line. One that makes way for a corrected invoice takes nothing. */
export function buildCreditsQuery(roasteryId) {
  return sql`
    select order_id, order_line_id, sum(net_amount) as amount,
      sum(qty) filter (where returns_to_shelf)::integer as returned_qty
    from credit_notes note
    join credit_note_lines line
      on line.roastery_id = ${roasteryId} and line.credit_note_id = note.id
    where note.roastery_id = ${roasteryId} and not bills_again
    group by order_id, order_line_id`;
}

/** What `listSentLines` returns for the orders of `ordersQuery`. */
function buildSentLinesQuery(roasteryId, ordersQuery) {
  return sql`
    select sale.*, line.id as line_id, product_id, qty, mark, unit_kg, line_total, discount_amount
    from (${ordersQuery}) sale
    join order_lines line on line.roastery_id = ${roasteryId} and order_id = sale.id
    where sent_lines = '[]'
    union all
    select sale.*, line.*
    from (${ordersQuery}) sale, jsonb_to_recordset(sent_lines) as line(
      id uuid, "productId" uuid, qty integer, mark text,
      "unitKg" numeric, "lineTotal" numeric, "discountAmount" numeric
    )
    where sent_lines <> '[]'`;
}

/**
 * The sent lines of `ordersQuery`, which selects `id` and `sent_lines`. Each has its
 * order's columns, its `sales` after discounts and credits, and the `kept_qty` that
 * did not come back to the shelf.
 */
export function buildSoldLinesQuery(roasteryId, ordersQuery) {
  return sql`
    select line.*, coalesce(qty - returned_qty, qty) as kept_qty,
      case when credit.amount is null and discount_amount = 0 then line_total
        else line_total - discount_amount - coalesce(credit.amount, 0) end as sales
    from (${buildSentLinesQuery(roasteryId, ordersQuery)}) line
    left join (${buildCreditsQuery(roasteryId)}) credit
      on credit.order_id = line.id and credit.order_line_id = line.line_id`;
}

/** SQL for what `toKg` returns, for a column of too many rows to convert one by one. */
export const formatKg = (expression) =>
  sql`(trim_scale(${expression}) + 0.000)`;

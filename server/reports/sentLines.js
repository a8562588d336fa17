import { sql } from "kysely";

/**
 * A lateral subquery for what `listSentLines` returns. `orderAlias` names a row
 * with an order's `id` and `sent_lines`.
 */
export function buildSentLinesQuery(roasteryId, orderAlias) {
  const order = sql.raw(orderAlias);
  return sql`lateral (
    select id, product_id, qty, mark, unit_kg, line_total - discount_amount as net_amount
    from order_lines
    where roastery_id = ${roasteryId} and order_id = ${order}.id and ${order}.sent_lines = '[]'
    union all
    select id, "productId", qty, mark, "unitKg", "lineTotal" - "discountAmount"
    from jsonb_to_recordset(${order}.sent_lines) as sent(
      id uuid, "productId" uuid, qty integer, mark text,
      "unitKg" numeric, "lineTotal" numeric, "discountAmount" numeric
    )
  )`;
}

/**
 * The same lines for a large `ordersQuery`, as one join: each has its order's
 * columns, `line_id`, and the other columns of `buildSentLinesQuery`.
 */
export function buildSentLinesJoin(roasteryId, ordersQuery) {
  return sql`
    select sale.*, line.id as line_id, product_id, qty, mark, unit_kg,
      line_total - discount_amount as net_amount
    from (${ordersQuery}) sale
    join order_lines line on line.roastery_id = ${roasteryId} and order_id = sale.id
    where sent_lines = '[]'
    union all
    select sale.*, line.*
    from (${ordersQuery}) sale cross join ${buildSentLinesQuery(roasteryId, "sale")} line
    where sent_lines <> '[]'`;
}

import { sql } from "kysely";

/**
 * A query for the `{customerId, number, dueDate, balance}` of what was open at the end of
 * `date`. A payment that is dated before its invoice counts as credit until then.
 */
export function buildBalancesQuery(roasteryId, date, customerId = null) {
  return sql`
    select invoice.customer_id as "customerId", invoice.number, invoice.due_date::text as "dueDate",
      sum(entry.amount)::text as balance
    from (
      select id as invoice_id, date, gross_total as amount
      from invoices where roastery_id = ${roasteryId}
      union all
      select invoice_id, date, -gross_total
      from credit_notes where roastery_id = ${roasteryId}
      union all
      select invoice_id, date, -allocation.amount
      from payment_allocations allocation
      join payments on payments.roastery_id = ${roasteryId} and payments.id = payment_id
      where allocation.roastery_id = ${roasteryId} and reversed_at is null
    ) entry
    join invoices invoice on invoice.roastery_id = ${roasteryId} and invoice.id = entry.invoice_id
    where entry.date <= ${date}
      and (${customerId}::uuid is null or invoice.customer_id = ${customerId})
    group by invoice.id, invoice.customer_id, invoice.number, invoice.due_date
    having sum(entry.amount) <> 0
    order by invoice.due_date, invoice.number
  `;
}

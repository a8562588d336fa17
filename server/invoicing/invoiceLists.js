import { listReadyOrders } from "@drumside/domain/invoicing/readyOrders.js";
import { getDayStart } from "@drumside/domain/reports/getDayStart.js";
import { END_OF_TIME } from "@drumside/domain/values/dates.js";
import { sql } from "kysely";
import { selectRecords } from "../records/selectRecords.js";

/** The orders that are ready to invoice, and last changed before the time `before`. */
export async function readReadyOrders(
  { db, tables },
  roasteryId,
  { before = END_OF_TIME },
) {
  const [roastery] = await selectRecords(db, tables.roasteries, roasteryId);
  if (!roastery.invoicingFrom) return { records: { orders: [] } };
  const start = getDayStart(roastery.invoicingFrom, roastery);
  const orders = await selectRecords(
    db,
    tables.orders,
    roasteryId,
    sql`invoice_id is null and shipped_at >= ${start} and not is_paid
      and updated_at < ${before}`,
  );
  return { records: { orders: listReadyOrders(orders, roastery) } };
}

export async function readPeriodInvoices(
  { db, tables },
  roasteryId,
  { from, to },
) {
  const condition = sql`date between ${from} and ${to}`;
  const invoices = await selectRecords(
    db,
    tables.invoices,
    roasteryId,
    condition,
  );
  return { records: { invoices } };
}

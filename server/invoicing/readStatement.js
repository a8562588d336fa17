import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  loadCustomer,
  resolveCustomer,
} from "@drumside/domain/customers/resolveCustomer.js";
import { listAccountEntries } from "@drumside/domain/invoicing/accountEntries.js";
import {
  addAmounts,
  getDecimalPlaces,
  isZero,
  subtractAmounts,
  sumAmounts,
} from "@drumside/domain/invoicing/amounts.js";
import { sumByAge } from "@drumside/domain/invoicing/balances.js";
import { isInvoicingSetUp } from "@drumside/domain/invoicing/billingFields.js";
import {
  getBuyer,
  getSeller,
} from "@drumside/domain/invoicing/draftInvoice.js";
import { CUSTOMER_ACCOUNT_KINDS } from "@drumside/domain/invoicing/kinds.js";
import { getEarlierTime, getZonedDate } from "@drumside/domain/values/dates.js";
import { sql } from "kysely";
import { createRecordSource } from "../records/createRecordSource.js";
import { selectRecords } from "../records/selectRecords.js";
import { buildBalancesQuery } from "./selectBalances.js";

async function selectEntries(
  { db, tables },
  roasteryId,
  customerId,
  { from, to },
) {
  const condition = sql`customer_id = ${customerId} and date between ${from} and ${to}`;
  const records = {};
  for (const kind of CUSTOMER_ACCOUNT_KINDS) {
    const table = { ...tables[kind], children: [] };
    records[kind] = await selectRecords(db, table, roasteryId, condition);
  }
  return listAccountEntries(records).filter(
    ({ record, amount }) => !record.reversedAt && !isZero(amount),
  );
}

async function buildStatement(database, roasteryId, { id, from, to }) {
  const source = createRecordSource(database, roasteryId);
  const [roastery] = await source.load("roasteries", [roasteryId]);
  await loadCustomer(source, id);
  const customer = resolveCustomer(source, id);
  if (!isInvoicingSetUp(roastery)) {
    throw new Refusal("invoicing_not_set_up", "Invoicing is not set up yet");
  }
  const today = getZonedDate(Date.now(), roastery);
  const period = { from, to: from <= today ? getEarlierTime(to, today) : to };
  const entries = await selectEntries(
    database,
    roasteryId,
    customer.id,
    period,
  );
  const query = buildBalancesQuery(roasteryId, period.to, customer.id);
  const { rows: balances } = await query.execute(database.db);
  const closingBalance = sumAmounts(balances, "balance");
  const openingBalance = subtractAmounts(
    closingBalance,
    sumAmounts(entries, "amount"),
  );
  let balance = openingBalance;
  return {
    customer,
    period,
    seller: getSeller(roastery),
    buyer: getBuyer(customer),
    currency: roastery.currency,
    decimalPlaces: getDecimalPlaces(roastery.currency),
    openingBalance,
    closingBalance,
    openInvoices: balances,
    ages: sumByAge(balances, period.to),
    rows: entries.map(({ date, title, amount, record }) => {
      balance = addAmounts(balance, amount);
      return { date, title, dueDate: record.dueDate, amount, balance };
    }),
  };
}

/** The account of the customer `id` between `from` and `to`, read from one snapshot. */
export function readStatement(database, roasteryId, request) {
  return database.db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute((db) => buildStatement({ ...database, db }, roasteryId, request));
}

import { getTaxLabel } from "@drumside/domain/invoicing/accountingExport.js";
import { sumAmounts } from "@drumside/domain/invoicing/amounts.js";
import { AGE_BANDS, sumByAge } from "@drumside/domain/invoicing/balances.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { getEarlierTime, getZonedDate } from "@drumside/domain/values/dates.js";
import { Big } from "@drumside/domain/values/decimal.js";
import { sql } from "kysely";
import { buildBalancesQuery } from "./selectBalances.js";

/** What was owed at the end of the period, aged to that day or to today. */
async function readOwedByAge({ roasteryId, period, roastery, selectRows }) {
  const ageDate = getEarlierTime(period.to, getZonedDate(Date.now(), roastery));
  const balances = await selectRows(sql`
    select open.*, name, code
    from (${buildBalancesQuery(roasteryId, period.to)}) open
    join customers on roastery_id = ${roasteryId} and id = "customerId"
    order by name, code
  `);
  const sumBalances = (items) => ({
    ...sumByAge(items, ageDate),
    total: sumAmounts(items, "balance"),
  });
  const groups = groupBy(balances, ({ customerId }) => customerId);
  const rows = [...groups].map(([customerId, items]) => ({
    customerId,
    customerName: items[0].name,
    customerCode: items[0].code,
    ...sumBalances(items),
  }));
  rows.sort((left, right) => Big(right.total).cmp(left.total));
  return { totals: sumBalances(balances), series: [], rows };
}

/** Invoices less credit notes, by the date on each. */
async function readTaxByRate({ roasteryId, period, selectRows }) {
  const selectDocuments = (table, sign) => sql`
    select ${sql.lit(sign)} as sign, exemption, taxes, net_total from ${sql.table(table)}
    where roastery_id = ${roasteryId} and date between ${period.from} and ${period.to}
  `;
  const sums = await selectRows(sql`
    select "ratePct"::text, exemption ->> 'reason' as exemption,
      sum(sign * coalesce("netAmount", net_total))::text as net,
      sum(sign * coalesce("taxAmount", 0.00))::text as tax
    from (
      ${selectDocuments("invoices", 1)} union all ${selectDocuments("credit_notes", -1)}
    ) document
    left join jsonb_to_recordset(taxes)
      as tax("ratePct" numeric, "netAmount" numeric, "taxAmount" numeric) on true
    group by tax."ratePct", 2
    order by tax."ratePct" desc nulls last, 2 nulls first
  `);
  const rows = sums.map((row) => ({
    label: getTaxLabel(row.ratePct, row.exemption),
    ...row,
  }));
  const totals = { net: sumAmounts(rows, "net"), tax: sumAmounts(rows, "tax") };
  return { totals, series: [], rows };
}

export const INVOICE_REPORTS = {
  "owed-by-age": {
    readFigures: readOwedByAge,
    columns: {
      customerName: "Customer",
      customerCode: "Customer code",
      ...Object.fromEntries(
        AGE_BANDS.map(({ field, label }) => [field, label]),
      ),
      total: "Owed",
      currency: "Currency",
    },
  },
  "tax-by-rate": {
    readFigures: readTaxByRate,
    columns: {
      label: "Rate",
      net: "Before tax",
      tax: "Tax",
      currency: "Currency",
    },
  },
};

import { sumNumbers } from "@drumside/domain/values/collections.js";
import { sumDecimals, toMoney } from "@drumside/domain/values/decimal.js";
import { sql } from "kysely";
import { fillBuckets } from "./createTimeline.js";
import { readCustomerLabels, readProductLabels } from "./rowLabels.js";
import {
  buildCreditsQuery,
  buildSoldLinesQuery,
  formatKg,
} from "./sentLines.js";

function buildOrdersQuery({ roasteryId, timeline }) {
  return sql`
    select id, customer_id, net_total, shipped_at, sent_lines from orders
    where roastery_id = ${roasteryId} and status = 'confirmed'
      and shipped_at >= ${timeline.startsAt} and shipped_at < ${timeline.endsBefore}`;
}

/** A sale is what is to pay: after discounts, refunds and credit notes, and before tax. */
function buildSalesQuery(scope) {
  return sql`
    select customer_id, shipped_at, coalesce(net_total - amount, net_total) as total
    from (${buildOrdersQuery(scope)}) sale
    left join (
      select order_id, sum(amount) as amount
      from (${buildCreditsQuery(scope.roasteryId)}) credit group by order_id
    ) credit on order_id = sale.id`;
}

/** Sums the sent lines by `groupColumns`. */
function buildLineSumsQuery(scope, groupColumns) {
  return sql`
    select ${groupColumns}, sum(kept_qty) as qty,
      ${formatKg(sql`sum(kept_qty * unit_kg)`)} as kg, sum(sales) as total
    from (${buildSoldLinesQuery(scope.roasteryId, buildOrdersQuery(scope))}) line
    group by ${groupColumns}`;
}

async function summarizeSales(scope) {
  const { timeline, selectRows } = scope;
  const sums = await selectRows(sql`
    select ${timeline.getTimestampIndex("shipped_at")} as bucket_index,
      count(*) as order_count, sum(total) as total
    from (${buildSalesQuery(scope)}) sale
    group by bucket_index`);
  const total = sumDecimals(sums.map((sum) => sum.total));
  const orderCount = sumNumbers(sums, "orderCount");
  return {
    totals: {
      orderCount,
      total: toMoney(total),
      averageTotal: orderCount > 0 ? toMoney(total.div(orderCount)) : null,
    },
    series: fillBuckets(timeline, sums, { orderCount: 0, total: toMoney(0) }),
  };
}

export async function readSalesByCustomer(scope) {
  const sums = await scope.selectRows(sql`
    select customer_id, count(*) as order_count, sum(total) as total
    from (${buildSalesQuery(scope)}) sale
    group by customer_id
    order by sum(total) desc, customer_id`);
  const customers = await readCustomerLabels(scope);
  const rows = sums.map((sum) =>
    Object.assign(sum, customers.get(sum.customerId)),
  );
  return { ...(await summarizeSales(scope)), rows };
}

export async function readSalesByProduct(scope) {
  const sums = await scope.selectRows(sql`
    ${buildLineSumsQuery(scope, sql`product_id`)} order by total desc, product_id`);
  const products = await readProductLabels(scope);
  const rows = sums.map((sum) =>
    Object.assign(sum, products.get(sum.productId)),
  );
  return { ...(await summarizeSales(scope)), rows };
}

export async function readSalesByCustomerAndProduct(scope) {
  const { limit, selectRows } = scope;
  // One extra row tells whether there are more.
  const sums = await selectRows(sql`
    ${buildLineSumsQuery(scope, sql`customer_id, product_id`)}
    order by total desc, customer_id, product_id limit ${limit ? limit + 1 : null}`);
  const customers = await readCustomerLabels(scope);
  const products = await readProductLabels(scope);
  const rows = sums
    .slice(0, limit)
    .map(({ customerId, productId, qty, kg, total }) => {
      const { customerName, customerCode } = customers.get(customerId);
      const { productName, sku } = products.get(productId);
      return {
        customerId,
        customerName,
        customerCode,
        productId,
        productName,
        sku,
        qty,
        kg,
        total,
      };
    });
  const hasMoreRows = sums.length > rows.length;
  return { ...(await summarizeSales(scope)), rows, hasMoreRows };
}

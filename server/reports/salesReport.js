import { getPlainProductLabel } from "@drumside/domain/products/product.js";
import { sumDecimals, toKg, toMoney } from "@drumside/domain/values/decimal.js";
import { sql } from "kysely";
import { fillBuckets } from "./createTimeline.js";
import { buildSentLinesQuery } from "./sentLines.js";

/** A sale is what is to pay: after discounts and refunds, and before tax. */
function buildSalesQuery({ roasteryId, timeline }) {
  return sql`
    select id, customer_id, net_total as total, shipped_at, sent_lines from orders
    where roastery_id = ${roasteryId} and status = 'confirmed'
      and shipped_at >= ${timeline.startsAt} and shipped_at < ${timeline.endsBefore}`;
}

/** Sums the sent lines by `groupColumns`, which must include product_id. */
async function sumLines(scope, groupColumns) {
  const { roasteryId, selectRows } = scope;
  const products = await selectRows(sql`
    select id, name, sku, unit, is_coffee from products
    where roastery_id = ${roasteryId}`);
  const rows = await selectRows(sql`
    select ${groupColumns}, sum(qty) as qty,
      sum(qty * unit_kg) as kg, sum(net_amount) as total
    from (${buildSalesQuery(scope)}) sale
    cross join ${buildSentLinesQuery(roasteryId, "sale")} line
    group by ${groupColumns}
    order by sum(net_amount) desc, ${groupColumns}`);
  const labelsById = new Map(
    products.map((product) => [
      product.id,
      { productName: getPlainProductLabel(product), sku: product.sku },
    ]),
  );
  return rows.map((row) => ({
    ...row,
    kg: row.kg && toKg(row.kg),
    ...labelsById.get(row.productId),
  }));
}

async function addCustomerLabels({ roasteryId, selectRows }, rows) {
  const customers = await selectRows(sql`
    select id, name as customer_name, code as customer_code from customers
    where roastery_id = ${roasteryId}`);
  const labelsById = new Map(
    customers.map(({ id, ...labels }) => [id, labels]),
  );
  return rows.map((row) => ({ ...row, ...labelsById.get(row.customerId) }));
}

async function summarizeSales(scope) {
  const { timeline, selectRows } = scope;
  const sums = await selectRows(sql`
    select ${timeline.getTimestampIndex("shipped_at")} as bucket_index,
      count(*) as order_count, sum(total) as total
    from (${buildSalesQuery(scope)}) sale
    group by bucket_index`);
  const total = sumDecimals(sums.map((sum) => sum.total));
  const orderCount = sums.reduce((count, sum) => count + sum.orderCount, 0);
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
  const rows = await addCustomerLabels(scope, sums);
  return { ...(await summarizeSales(scope)), rows };
}

export async function readSalesByProduct(scope) {
  const rows = await sumLines(scope, sql`product_id`);
  return { ...(await summarizeSales(scope)), rows };
}

export async function readSalesByCustomerAndProduct(scope) {
  const sums = await sumLines(scope, sql`customer_id, product_id`);
  const rows = await addCustomerLabels(scope, sums);
  return { ...(await summarizeSales(scope)), rows };
}

import { calculateMarginPct } from "@drumside/domain/costing/unitCost.js";
import { getPlainProductLabel } from "@drumside/domain/products/product.js";
import { MARGIN_LINE_LABELS } from "@drumside/domain/reports/marginLines.js";
import {
  compareStrings,
  groupBy,
  sumNumbers,
} from "@drumside/domain/values/collections.js";
import {
  Big,
  sumDecimals,
  toKg,
  toMoney,
} from "@drumside/domain/values/decimal.js";
import { sql } from "kysely";
import { readLotCosts } from "../readLotCosts.js";
import { readCustomerLabels } from "../rowLabels.js";
import { readBatchCosts } from "./batchCosts.js";
import { listBatchLosses, priceBatchLoss, sumGreenLosses } from "./losses.js";
import { createLotCostJoin } from "./lotCostJoin.js";
import { listSentBatchIds, sumSaleMargins } from "./saleMargins.js";

const MONEY_FIELDS = ["sales", "cost", "uncostedSales", "salesBeforePackaging"];
const WEIGHT_FIELDS = ["kg", "untracedKg", "uncostedKg"];

/** One sum of `sums`, in which a field may be missing. */
function addSums(sums) {
  const addField = (field) => sumDecimals(sums.map((sum) => sum[field] ?? 0));
  return {
    ...Object.fromEntries(
      MONEY_FIELDS.map((field) => [field, toMoney(addField(field))]),
    ),
    ...Object.fromEntries(
      WEIGHT_FIELDS.map((field) => [field, toKg(addField(field))]),
    ),
    hasCost: sums.length === 0 || sums.some((sum) => sum.hasCost),
  };
}

/** Sales whose cost is unknown stay out of the margin, so that no cost counts as 0. */
function calculateFigures(sum) {
  const { sales, cost, hasCost, uncostedSales } = sum;
  const costedSales = Big(sales).minus(uncostedSales);
  const margin = costedSales.minus(cost);
  return {
    sales,
    cost: hasCost ? cost : null,
    margin: hasCost ? margin.toFixed(2) : null,
    marginPct: hasCost ? calculateMarginPct(margin, costedSales) : null,
    uncostedSales,
    salesBeforePackaging: sum.salesBeforePackaging,
    untracedKg: sum.untracedKg,
    uncostedKg: sum.uncostedKg,
  };
}

const buildRow = (type, labels, sum) => ({
  type,
  ...labels,
  kg: sum.kg,
  ...calculateFigures(sum),
});

function addKeySums(sums) {
  if (sums.length === 1) return sums[0];
  const qty = sumNumbers(sums, "qty");
  return { ...addSums(sums), key: sums[0].key, qty };
}

const compareRows = (left, right) =>
  right.sales - left.sales || compareStrings(left.key, right.key);

function buildRows(sums, { getLabels, getLineLabels }) {
  const sumsByType = groupBy(sums, ({ type }) => type);
  const sumsByKey = groupBy(sumsByType.get("sales") ?? [], ({ key }) => key);
  const salesRows = [...sumsByKey.values()]
    .map(addKeySums)
    .sort(compareRows)
    .map((sum) => buildRow("sales", getLabels(sum), sum));
  const otherRows = Object.entries(MARGIN_LINE_LABELS)
    .filter(([type]) => sumsByType.has(type))
    .map(([type, label]) =>
      buildRow(type, getLineLabels(label), addSums(sumsByType.get(type))),
    );
  return [...salesRows, ...otherRows];
}

function buildSeries({ buckets }, sums) {
  const sumsByIndex = groupBy(sums, ({ bucketIndex }) => bucketIndex);
  return buckets.map((bucket, index) => {
    const { sales, cost, margin } = calculateFigures(
      addSums(sumsByIndex.get(index) ?? []),
    );
    return { ...bucket, sales, cost, margin };
  });
}

function listProductGaps(sums, productsById) {
  const ids = new Set(sums.flatMap((sum) => sum.uncostedProductId ?? []));
  return [...ids]
    .map((id) => productsById.get(id))
    .map((product) => ({
      type: product.isCoffee ? "packaging" : "product",
      id: product.id,
      name: getPlainProductLabel(product),
    }));
}

/** Each of the lots and batches in `gaps` once, with its `name`. */
function nameGaps({ roasteryId, selectRows }, gaps) {
  const ids = [...new Set(gaps.map(({ id }) => id))];
  const isListed = sql`roastery_id = ${roasteryId} and id = any(${ids}::uuid[])`;
  return selectRows(sql`
    select 'lot' as type, id, code as name from lots where ${isListed}
    union all select 'batch', id, number from roasted_stock where ${isListed}
    order by type desc, name`);
}

async function readProducts({ roasteryId, selectRows }) {
  const products = await selectRows(sql`
    select id, name, sku, unit, is_coffee, packaging_cost, purchase_cost, past_costs
    from products where roastery_id = ${roasteryId}`);
  return new Map(products.map((product) => [product.id, product]));
}

/** `grouping` is `{keyColumn, getLabels(sum), getLineLabels(label)}`. */
async function readMargin(scope, productsById, grouping) {
  const sentBatchIds = await listSentBatchIds(scope);
  const [lotsById, batchLosses] = await Promise.all([
    readLotCosts(scope),
    listBatchLosses(scope),
  ]);
  const joinLotCost = createLotCostJoin([...lotsById.values()]);
  const batchIds = [
    ...sentBatchIds,
    ...batchLosses.map(({ batchId }) => batchId),
  ];
  const [getBatchCost, greenLossSums] = await Promise.all([
    readBatchCosts(scope, batchIds, joinLotCost),
    sumGreenLosses(scope, joinLotCost),
  ]);
  const batchCosts = sentBatchIds.map((id) => ({ id, ...getBatchCost(id) }));
  const saleSums = await sumSaleMargins(scope, grouping.keyColumn, {
    products: [...productsById.values()],
    batchCosts,
  });
  const lossSums = [
    ...batchLosses.map((loss) => priceBatchLoss(loss, getBatchCost)),
    ...greenLossSums,
  ];
  const gaps = [...batchCosts, ...lossSums].flatMap((cost) => cost.gaps);
  const listSumsBy = (field) =>
    [...saleSums, ...lossSums].filter((sum) => (sum[field] ?? null) !== null);
  return {
    totals: calculateFigures(addSums(listSumsBy("bucketIndex"))),
    series: buildSeries(scope.timeline, listSumsBy("bucketIndex")),
    rows: buildRows(listSumsBy("type"), grouping),
    missingCosts: [
      ...(await nameGaps(scope, gaps)),
      ...listProductGaps(saleSums, productsById),
    ],
  };
}

export async function readMarginByProduct(scope) {
  const productsById = await readProducts(scope);
  return readMargin(scope, productsById, {
    keyColumn: "product_id",
    getLabels: ({ key, qty }) => ({
      productId: key,
      productName: getPlainProductLabel(productsById.get(key)),
      sku: productsById.get(key).sku,
      qty,
    }),
    getLineLabels: (productName) => ({
      productId: null,
      productName,
      sku: null,
      qty: null,
    }),
  });
}

export async function readMarginByCustomer(scope) {
  const labelsById = await readCustomerLabels(scope);
  return readMargin(scope, await readProducts(scope), {
    keyColumn: "customer_id",
    getLabels: ({ key }) => labelsById.get(key),
    getLineLabels: (customerName) => ({
      customerId: null,
      customerName,
      customerCode: null,
    }),
  });
}

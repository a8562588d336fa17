import { getPlainProductLabel } from "@drumside/domain/products/product.js";
import { sql } from "kysely";

/** Each customer's `{customerId, customerName, customerCode}` by id. */
export async function readCustomerLabels({ roasteryId, selectRows }) {
  const customers = await selectRows(sql`
    select id as customer_id, name as customer_name, code as customer_code
    from customers where roastery_id = ${roasteryId}`);
  return new Map(customers.map((labels) => [labels.customerId, labels]));
}

/** Each product's `{productId, productName, sku}` by id. */
export async function readProductLabels({ roasteryId, selectRows }) {
  const products = await selectRows(sql`
    select id, name, sku, unit, is_coffee from products
    where roastery_id = ${roasteryId}`);
  const getLabels = (product) => ({
    productId: product.id,
    productName: getPlainProductLabel(product),
    sku: product.sku,
  });
  return new Map(products.map((product) => [product.id, getLabels(product)]));
}

import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { createOrder } from "@drumside/domain/orders/draftCommands.js";
import { confirmOrder } from "@drumside/domain/orders/statusCommands.js";
import { addFulfillment } from "./orders.js";
import { getDemoPrice, PRICES_BY_CUSTOMER } from "./prices.js";

/** The ages in days of the orders of regulars who have fallen silent. */
const LATE_CUSTOMER_ORDER_AGES = {
  SALT: [37, 30, 23, 16],
  GREENHOUSE: [53, 39, 25],
};

/** The largest customer by sales buys the dearest coffee, at a low price and with a discount. */
const THIN_MARGIN_ORDER = {
  code: "MOKKA",
  ages: [48, 41, 34, 27, 20, 13, 6],
  line: {
    sku: "NYERI-250",
    qty: 80,
    unitPrice: "6.50",
    discountAmount: "78.00",
  },
};

/** Customer prices and late regulars. Returns the packed lines. */
export function addSalesHistory(script, { customers, products }) {
  const getCustomerId = (code) =>
    customers.find((customer) => customer.code === code).id;
  const getProduct = (sku) => products.find((product) => product.sku === sku);

  function addConfirmedOrder({ code, qty, daysAgo, line }) {
    const product = getProduct(line?.sku ?? "ESP-1000");
    const unitPrice = getDemoPrice({ code }, product);
    const order = script.addStep({ role: "sales", daysAgo }, createOrder, {
      customerId: getCustomerId(code),
      lines: [{ productId: product.id, qty, unitPrice, ...line }],
      dueDate: script.getDate(daysAgo - 4),
    });
    script.addStep({ role: "sales", daysAgo: daysAgo - 0.01 }, confirmOrder, {
      id: order.id,
    });
    return order;
  }

  for (const [code, prices] of Object.entries(PRICES_BY_CUSTOMER)) {
    for (const [sku, unitPrice] of Object.entries(prices)) {
      script.addStep({ role: "sales", daysAgo: 0.02 }, setCustomerPrice, {
        customerId: getCustomerId(code),
        productId: getProduct(sku).id,
        unitPrice,
      });
    }
  }

  const lateOrders = Object.entries(LATE_CUSTOMER_ORDER_AGES).flatMap(
    ([code, ages]) => ages.map((daysAgo) => ({ code, qty: 3, daysAgo })),
  );
  const { ages, ...thinOrder } = THIN_MARGIN_ORDER;
  const thinOrders = ages.map((daysAgo) => ({ ...thinOrder, daysAgo }));
  return [...lateOrders, ...thinOrders].flatMap((fields) => {
    const order = addConfirmedOrder(fields);
    return addFulfillment(script, products, {
      ...order,
      customer: { code: fields.code },
      daysAgo: fields.daysAgo,
    });
  });
}

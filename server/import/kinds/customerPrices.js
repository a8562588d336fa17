import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { createPriceDiscountParser } from "../cells/discountType.js";
import { calculateNetPrice } from "../orders/parseLine.js";
import { definePlanByKey } from "../plan/planByKey.js";
import { orderImport } from "./orders.js";

const { customerId, productId, packSize, unitPrice, discount, currency } =
  orderImport.fields;

// A changed row arrives as `{id, unitPrice}`, without its customer and product.
const updatePriceById = {
  op: "update",
  input: setCustomerPrice.input,
  read: (source, { id }) => source.load("customerPrices", [id]),
  apply({ records, input }) {
    const price = { ...records.get("customerPrices", input.id), ...input };
    return { records: { customerPrices: [price] } };
  },
};

export const customerPriceImport = {
  fields: {
    customerId: { ...customerId, isKey: true, isTitle: true },
    packSize,
    productId: { ...productId, isKey: true, isTitle: true },
    unitPrice: {
      ...unitPrice,
      label: "Customer price",
      // Beside a more specific column, "Unit price" holds the list price.
      headers: `special price, agreed price, contract price, net price, unit price, ${unitPrice.headers}`,
      formatter: "formatMoney",
    },
    discount: { ...discount, createParser: createPriceDiscountParser },
    currency,
  },
  planRows: definePlanByKey({
    keyName: "pairKey",
    create: { ...setCustomerPrice, op: "create" },
    update: updatePriceById,
    prepareValues: (values) => ({
      ...values,
      unitPrice: calculateNetPrice(values),
    }),
  }),
};

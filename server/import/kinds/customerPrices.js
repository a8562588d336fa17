import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { Big, toUnitPrice } from "@drumside/domain/values/decimal.js";
import { assertMeasure, calculateShare } from "../cells/priceTypes.js";
import { definePlanByKey } from "../plan/planByKey.js";
import { describeEntry, References } from "../plan/References.js";
import { assertRequiredValues } from "../plan/rowValues.js";
import { listOptions } from "../Questions.js";
import { orderImport } from "./orders.js";

const { customerId, productId, packSize, unitPrice, discount, currency } =
  orderImport.fields;

// A price under such a header is what the customer pays.
const NET_PRICE_WORDS = ["customer", "special", "agreed", "contract", "net"];

const toPairInput = (records, { id, unitPrice }) => {
  const { customerId, productId } = records.get("customerPrices", id);
  return { customerId, productId, unitPrice };
};

// A changed row arrives as `{id, unitPrice}`, without its customer and product.
const updatePriceById = {
  ...setCustomerPrice,
  op: "update",
  async read(source, input) {
    await source.load("customerPrices", [input.id]);
    await setCustomerPrice.read(source, toPairInput(source, input));
  },
  getLatestTime: (records, input) =>
    setCustomerPrice.getLatestTime(records, toPairInput(records, input)),
  apply: (context) =>
    setCustomerPrice.apply({
      ...context,
      input: toPairInput(context.records, context.input),
    }),
};

function calculateNetPrice({ unitPrice, discount }, { sources, questions }) {
  const { header, words } = sources.columns.get("unitPrice");
  if (!discount || words.some((word) => NET_PRICE_WORDS.includes(word))) {
    return unitPrice;
  }
  const answer = questions.ask("unitPrice.basis", () => ({
    message: `What are the prices under “${header}”?`,
    options: listOptions({
      list: "Before the discount",
      net: "After the discount",
    }),
  }));
  if (answer !== "list") return unitPrice;
  return toUnitPrice(Big(unitPrice).minus(calculateShare(discount, unitPrice)));
}

async function createResolver(plan, rows) {
  const [customers, products] = await Promise.all(
    ["customerId", "productId"].map((field) =>
      References.load(
        plan,
        field,
        rows.map(({ values }) => values[field]),
        { canCreate: false },
      ),
    ),
  );
  return ({ values }) => {
    assertRequiredValues(plan.context.fields, values);
    const customer = customers.resolve(values.customerId);
    const product = products.resolve(values.productId, {
      size: values.packSize,
    });
    assertMeasure(values.priceMeasure, product.unit);
    return {
      title: `${describeEntry(customer)} · ${describeEntry(product)}`,
      customerId: customer.id,
      productId: product.id,
      unitPrice: calculateNetPrice(values, plan.context),
    };
  };
}

export const customerPriceImport = {
  fields: {
    customerId: { ...customerId, isKey: true, isTitle: true },
    packSize,
    productId: {
      ...productId,
      isKey: true,
      isTitle: true,
      derivation: undefined,
    },
    unitPrice: {
      ...unitPrice,
      label: "Customer price",
      headers: `special price, agreed price, contract price, net price, unit price, ${unitPrice.headers}`,
      derivation: undefined,
      formatter: "formatMoney",
    },
    discount,
    currency,
  },
  planRows: definePlanByKey({
    keyName: "pairKey",
    create: { ...setCustomerPrice, op: "create" },
    update: updatePriceById,
    createResolver,
  }),
};

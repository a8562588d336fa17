import { setCustomerPrice } from "@drumside/domain/customers/priceCommands.js";
import { Big, toUnitPrice } from "@drumside/domain/values/decimal.js";
import { calculateShare } from "../cells/numberParsers.js";
import { assertMeasure } from "../cells/packSizes.js";

// A price under such a header is what the customer pays.
const NET_PRICE_WORD = /^(customer|special|agreed|contract|net)$/;

function prepareValues({ values, entries }, existing, plan) {
  const { unitPrice, discount, priceMeasure } = values;
  plan.assertRequired(values);
  assertMeasure(priceMeasure, entries.productId.unit);
  if (!discount || plan.sources.hasWord("unitPrice", NET_PRICE_WORD)) return {};
  if (plan.questions.ask("unitPrice.basis") !== "list") return {};
  const netPrice = Big(unitPrice).minus(calculateShare(discount, unitPrice));
  return { unitPrice: toUnitPrice(netPrice) };
}

export const customerPriceRules = {
  create: setCustomerPrice,
  update: setCustomerPrice,
  prepareValues,
};

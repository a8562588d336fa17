import { getCoffeeKg } from "../products/coffee.js";
import { Big, isDecimal, isPositive } from "../values/decimal.js";
import { dividePrice } from "../values/pricePerWeight.js";

// Freight below this share of the coffee's value was probably typed per weight.
const MIN_FREIGHT_SHARE = 0.002;
const MAX_FREIGHT_SHARE = 0.4;

const isKnown = (amount) => isDecimal(amount) && isPositive(amount);

const listRoastedPrices = (records) =>
  records
    .findBy("products", "isArchived", false)
    .filter(({ isCoffee }) => isCoffee)
    .map((product) => dividePrice(product.unitPrice, getCoffeeKg(product)));

/**
 * What a price is compared with: the first source that knows any. It is likely from
 * `minRatio` to `maxRatio` times one of that source's prices per kg.
 */
const PRICE_SOURCES = [
  {
    source: "lot",
    // A price per lb that is read as one per kg is off by a factor of 2.2.
    minRatio: 1 / 2,
    maxRatio: 2,
    listPrices: (records, { lotId }) => [records.get("lots", lotId)?.costPerKg],
  },
  {
    source: "supplier",
    // One supplier sells both blenders and microlots.
    minRatio: 1 / 4,
    maxRatio: 4,
    listPrices: (records, { supplierId }) =>
      records
        .findBy("contracts", "supplierId", supplierId)
        .map(({ costPerKg }) => costPerKg),
  },
  {
    source: "otherLots",
    minRatio: 1 / 4,
    maxRatio: 4,
    listPrices: (records, { correctedLotId }) =>
      records
        .list("lots")
        .filter(({ id }) => id !== correctedLotId)
        .map(({ costPerKg }) => costPerKg),
  },
  {
    source: "products",
    minRatio: 1 / 15,
    maxRatio: 1,
    listPrices: listRoastedPrices,
  },
];

/**
 * The nearest known `{source, costPerKg}` if `purchase.costPerKg` is probably a typo,
 * and otherwise null. `purchase` may have a `lotId`, a `supplierId`, or the
 * `correctedLotId` of a lot whose own cost is in doubt.
 */
export function findConflictingCost(records, purchase) {
  if (!isKnown(purchase.costPerKg)) return null;
  const getRatio = (price) => Big(purchase.costPerKg).div(price).toNumber();
  const getDistance = (price) => Math.abs(Math.log(getRatio(price)));
  for (const { source, minRatio, maxRatio, listPrices } of PRICE_SOURCES) {
    const prices = listPrices(records, purchase).filter(isKnown);
    if (prices.length === 0) continue;
    const isLikely = prices
      .map(getRatio)
      .some((ratio) => ratio >= minRatio && ratio <= maxRatio);
    const [nearest] = prices.sort(
      (left, right) => getDistance(left) - getDistance(right),
    );
    return isLikely ? null : { source, costPerKg: nearest };
  }
  return null;
}

/** Whether `freight` is probably a typo for a delivery of `kg` at `costPerKg`. */
export function isUnlikelyFreight({ freight, kg, costPerKg }) {
  if (![freight, kg, costPerKg].every(isKnown)) return false;
  const share = Big(freight).div(Big(kg).times(costPerKg));
  return share.lt(MIN_FREIGHT_SHARE) || share.gt(MAX_FREIGHT_SHARE);
}

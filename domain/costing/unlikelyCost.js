import { Big, isPositive } from "../values/decimal.js";

// A price per lb that is read as one per kg is off by a factor of 2.2.
const MAX_LOT_FACTOR = 2;

// One supplier sells both blenders and microlots.
const MAX_SUPPLIER_FACTOR = 4;

const isKnown = (costPerKg) => Boolean(costPerKg) && isPositive(costPerKg);

function listKnownCosts(records, { lotId, supplierId }) {
  const lotCost = records.get("lots", lotId)?.costPerKg;
  if (isKnown(lotCost)) {
    return { source: "lot", costs: [lotCost], maxFactor: MAX_LOT_FACTOR };
  }
  const contracts = supplierId
    ? records.findBy("contracts", "supplierId", supplierId)
    : [];
  const costs = contracts.map(({ costPerKg }) => costPerKg).filter(isKnown);
  return { source: "supplier", costs, maxFactor: MAX_SUPPLIER_FACTOR };
}

/**
 * The nearest known `{source, costPerKg}` if `purchase.costPerKg` is probably a typo,
 * and otherwise null. `source` is "lot" or, if the lot has no cost, "supplier".
 */
export function findConflictingCost(records, purchase) {
  if (!isKnown(purchase.costPerKg)) return null;
  const { source, costs, maxFactor } = listKnownCosts(records, purchase);
  const getFactor = (knownCost) => {
    const ratio = Big(purchase.costPerKg).div(knownCost).toNumber();
    return Math.max(ratio, 1 / ratio);
  };
  const [nearest] = costs.sort(
    (left, right) => getFactor(left) - getFactor(right),
  );
  return nearest && getFactor(nearest) > maxFactor
    ? { source, costPerKg: nearest }
    : null;
}

import {
  createContract,
  readContract,
  updateContract,
} from "@drumside/domain/buying/contract.js";
import {
  countBags,
  getBagsKg,
} from "@drumside/domain/buying/contractBalance.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import {
  formatTypedPrice,
  PRICE_BASES,
} from "@drumside/domain/costing/typedPrice.js";
import { Big, toKg, toMoney } from "@drumside/domain/values/decimal.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { dividePrice } from "@drumside/domain/values/pricePerWeight.js";
import { KG_PER_UNIT } from "../cells/weightUnits.js";
import { definePlanByKey } from "./planByKey.js";
import { References } from "./References.js";

function calculatePrice({ costPerKg: cost, priceBasis, ...values }, existing) {
  if (!cost) return { priceBasis };
  const { bagWeightKg, bagCount } = { ...existing, ...values };
  const basisKg = {
    ...KG_PER_UNIT,
    bag: bagWeightKg,
    lot: bagWeightKg && bagCount && getBagsKg({ bagWeightKg }, bagCount),
  }[cost.basis];
  if (!(Number(basisKg) > 0)) {
    const message = "The price needs the bags and their weight";
    throw new Refusal("missing_value", message);
  }
  const typedBasis = PRICE_BASES.includes(cost.basis) ? cost.basis : "kg";
  return {
    costPerKg: dividePrice(cost.amount, basisKg),
    priceBasis: priceBasis ?? typedBasis,
  };
}

/** A file counts all bags drawn, of which a stored contract has some as call-offs. */
function calculateDrawnBagCount(values, existing, plan, source) {
  const { drawnBagCount, leftBagCount, bagCount = existing?.bagCount } = values;
  if ((drawnBagCount ?? leftBagCount) === undefined) return undefined;
  const bags = existing && countBags(source, { ...existing, drawnBagCount: 0 });
  const { received = 0, expected = 0 } = bags ?? {};
  const count =
    (drawnBagCount ?? bagCount - leftBagCount - expected) - received;
  if (count >= 0 || !existing) return count;
  plan.addNotice("Bags that were called off here stay drawn");
  return 0;
}

function describeContract(contract, { format }) {
  const { bagCount, bagWeightKg, coffee, costPerKg, drawnBagCount } = contract;
  const price = costPerKg
    ? ` at ${formatTypedPrice(contract, format)}, worth ${format.formatMoney(toMoney(Big(getBagsKg(contract, bagCount)).times(costPerKg)))}`
    : "";
  return `${coffee}: ${formatCount(bagCount, "bag")} of ${format.formatWeight(bagWeightKg)}${price}. ${bagCount - drawnBagCount} still to draw`;
}

/** A supplier that the user chose to add is saved with the first row that is. */
async function planRows(plan, rows) {
  const [suppliers, lots] = await Promise.all(
    ["supplierId", "lotId"].map((field) =>
      References.load(
        plan,
        field,
        rows.map(({ values }) => values[field]),
      ),
    ),
  );
  const newSuppliers = new Map();

  function resolveRow({ values }) {
    const supplier = values.supplierId && suppliers.resolve(values.supplierId);
    if (supplier?.isNew) newSuppliers.set(supplier.id, supplier);
    const lotId = values.lotId && lots.resolve(values.lotId).id;
    return { ...values, supplierId: supplier?.id, lotId };
  }

  async function loadReferences(source, chunk) {
    for (const { id, name } of newSuppliers.values()) {
      source.base.put("suppliers", { id, name });
    }
    const codes = chunk.flatMap(({ values }) => values.code ?? []);
    const stored = await source.loadBy(
      "contracts",
      "codeKey",
      codes.map(normalizeCode),
    );
    await Promise.all(stored.map(({ id }) => readContract(source, id)));
  }

  await definePlanByKey({
    keyName: "codeKey",
    create: createContract,
    update: updateContract,
    createResolver: async () => resolveRow,
    loadReferences,
    prepareValues: (values, existing, _, source) => ({
      bagWeightKg: values.bagWeightKg && toKg(values.bagWeightKg),
      drawnBagCount: calculateDrawnBagCount(values, existing, plan, source),
      ...calculatePrice(values, existing),
    }),
    describe: describeContract,
  })(plan, rows);

  for (const { supplierId } of plan.listRecords("contracts")) {
    if (newSuppliers.has(supplierId)) {
      suppliers.markUsed(newSuppliers.get(supplierId));
    }
  }
  await suppliers.createUsedRecords();
}

// An undo reverts the changed fields with the same command.
export const planContracts = Object.assign(planRows, {
  update: updateContract,
});

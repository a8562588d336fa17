import { callOffBags } from "@drumside/domain/buying/callOff.js";
import { createContract } from "@drumside/domain/buying/contract.js";
import { receiveCallOff } from "@drumside/domain/buying/receiveCallOff.js";
import { createSupplier } from "@drumside/domain/buying/supplier.js";

const BUYER = { role: "warehouse", daysAgo: 72 };

const SUPPLIERS = [
  {
    name: "Nordkai Green Coffee",
    email: "calloff@nordkai.example",
    phone: "+49 40 555 0142",
    leadTimeDays: 10,
  },
  { name: "Altura Trading", email: "desk@altura.example", leadTimeDays: 21 },
];

/** A delivery without `kg` is still on its way. Days count back from today. */
const CONTRACTS = [
  {
    code: "NK-2041",
    coffee: "Ethiopia, Shakiso natural",
    lotCode: "ETH-0142",
    supplierIndex: 0,
    terms: { bagCount: 16, bagWeightKg: "30", costPerKg: "10.60" },
    drawByDaysAgo: -170,
    deliveries: [
      { bagCount: 4, daysAgo: 54, kg: "119.4", freight: "38" },
      { bagCount: 4, daysAgo: 19, kg: "120.2", freight: "38" },
    ],
  },
  {
    code: "NK-2058",
    coffee: "Colombia, Pitalito washed",
    lotCode: "COL-0218",
    supplierIndex: 0,
    terms: { bagCount: 6, bagWeightKg: "70", costPerKg: "8.40" },
    drawByDaysAgo: -24,
    deliveries: [{ bagCount: 2, daysAgo: -2 }],
  },
  {
    code: "AT-0773",
    coffee: "Guatemala, Huehuetenango new crop",
    supplierIndex: 1,
    terms: {
      bagCount: 8,
      bagWeightKg: "69",
      costPerKg: "8.00",
      priceBasis: "bag",
    },
    availableDaysAgo: -75,
    drawByDaysAgo: -300,
    deliveries: [],
  },
];

function addDelivery(script, contract, { bagCount, daysAgo, kg, freight }) {
  const { id } = script.addStep(
    { ...BUYER, daysAgo: daysAgo + SUPPLIERS[0].leadTimeDays },
    callOffBags,
    { contractId: contract.id, bagCount },
  );
  if (!kg) return;
  script.addStep({ ...BUYER, daysAgo }, receiveCallOff, { id, kg, freight });
}

/** A contract that is half drawn, one with a delivery on its way, and a new crop. */
export function addBuying(script, { lots }) {
  const suppliers = SUPPLIERS.map((fields) =>
    script.addStep({ ...BUYER, daysAgo: 300 }, createSupplier, fields),
  );
  for (const { code, coffee, terms, ...plan } of CONTRACTS) {
    const contract = script.addStep(BUYER, createContract, {
      code,
      coffee,
      ...terms,
      supplierId: suppliers[plan.supplierIndex].id,
      lotId: lots.find((lot) => lot.code === plan.lotCode)?.id,
      availableFrom: script.getDate(plan.availableDaysAgo ?? BUYER.daysAgo),
      drawBy: script.getDate(plan.drawByDaysAgo),
    });
    for (const delivery of plan.deliveries) {
      addDelivery(script, contract, delivery);
    }
  }
}

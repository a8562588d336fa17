import assert from "node:assert/strict";
import { test } from "node:test";
import { callOffBags } from "@drumside/domain/buying/callOff.js";
import { receiveCallOff } from "@drumside/domain/buying/receiveCallOff.js";
import { parseTypedPrice } from "@drumside/domain/costing/typedPrice.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { correctCost } from "@drumside/domain/inventory/correctCost.js";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import { convertToKg } from "@drumside/domain/values/weight.js";
import fc from "fast-check";
import { calculateLotHistory } from "../../support/calculateCosts.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { createReportRoastery } from "../../support/reportRoastery.js";
import { getSharedServer } from "../../support/sharedServer.js";

// Amounts and prices are typed in `unit`, and events sync in the order in which
// they were generated, which is not that of their times.

const KG_PER_UNIT = { kg: 1, lb: 0.45359237 };
const OPENING = { amount: 900, price: 7.5 };
const DAY_COUNT = 12;
const HOUR_MS = 3_600_000;
const START_MS = Date.UTC(2025, 2, 1);
const SALE_PRICE = 30;

const eventArbitrary = fc.record({
  hour: fc.nat(DAY_COUNT * 24 - 1),
  type: fc.constantFrom(
    "receipt",
    "receipt",
    "roast",
    "roast",
    "loss",
    "count",
  ),
  booking: fc.constantFrom("adjustment", "callOff", "mistyped"),
  amount: fc.integer({ min: 1000, max: 3000 }).map((value) => value / 100),
  price: fc.integer({ min: 300, max: 1500 }).map((cents) => cents / 100),
  freight: fc.nat(40),
});

const historyArbitrary = fc.uniqueArray(eventArbitrary, {
  selector: ({ hour }) => hour,
  minLength: 12,
  maxLength: 18,
});

const getAmount = ({ type, amount }) =>
  type === "count" ? OPENING.amount + amount : amount;

const toCostPerKg = (price, priceBasis) =>
  parseTypedPrice({ price, priceBasis });

async function sendReceipt(
  roastery,
  { lotId, kg, costPerKg, freight, at, booking },
) {
  if (booking === "callOff") {
    const contract = await roastery.addContract({ lotId, costPerKg });
    const callOff = { contractId: contract.id, bagCount: 1 };
    const { id } = await roastery.saveRecord(callOffBags, callOff);
    return roastery.runCommand(receiveCallOff, { id, kg, freight, at });
  }
  const receipt = { lotId, reason: "receipt", at };
  if (booking === "adjustment") {
    const fields = { ...receipt, deltaKg: kg, costPerKg, freight };
    return roastery.runCommand(adjustStock, fields);
  }
  const mistyped = { ...receipt, deltaKg: "77", costPerKg: "99" };
  const { id: eventId } = await roastery.saveRecord(adjustStock, mistyped);
  const correction = { lotId, eventId, kg, costPerKg, freight };
  return roastery.runCommand(correctCost, correction);
}

/** Each roast yields 4 kg of a coffee of its own, which is sold half an hour later. */
async function sendRoast(roastery, { lotId, kg, at }) {
  const { id: productId } = await roastery.addCoffee([{ id: lotId }]);
  const inputs = [{ lotId, kg }];
  await roastery.addRoast({ productId, inputs, roastedKg: "4", at });
  await roastery.addConfirmedOrder({
    lines: [{ productId, qty: 3, unitPrice: SALE_PRICE }],
    fulfillment: "shipped",
    at: new Date(Date.parse(at) + HOUR_MS / 2).toISOString(),
  });
}

const SENDERS = {
  receipt: sendReceipt,
  roast: sendRoast,
  loss: (roastery, { lotId, kg, at }) =>
    roastery.runCommand(adjustStock, {
      lotId,
      deltaKg: `-${kg}`,
      reason: "loss",
      at,
    }),
  count: (roastery, { lotId, kg, at }) =>
    roastery.runCommand(countStock, { lotId, countedKg: kg, at }),
};

/** Resolves to the id of a new lot that has `events`. */
async function sendHistory(roastery, unit, events) {
  const { id: lotId } = await roastery.addLot({
    arrivedAt: "2025-01-10",
    onHandKg: convertToKg(OPENING.amount, unit),
    costPerKg: toCostPerKg(OPENING.price, unit),
  });
  for (const event of events) {
    await SENDERS[event.type](roastery, {
      ...event,
      lotId,
      kg: convertToKg(getAmount(event), unit),
      costPerKg: toCostPerKg(event.price, unit),
      at: new Date(START_MS + event.hour * HOUR_MS).toISOString(),
    });
  }
  return lotId;
}

function calculateHistory(unit, events) {
  const kgPerUnit = KG_PER_UNIT[unit];
  return calculateLotHistory(
    { kg: OPENING.amount * kgPerUnit, costPerKg: OPENING.price / kgPerUnit },
    events.map((event) => ({
      time: event.hour,
      type: event.type,
      kg: getAmount(event) * kgPerUnit,
      value: event.amount * event.price + event.freight,
    })),
  );
}

const sumBy = (items, field) =>
  items.reduce((sum, item) => sum + item[field], 0);

function assertClose(actual, expected, tolerance) {
  const message = `${actual} is not within ${tolerance} of ${expected}`;
  assert.ok(Math.abs(Number(actual) - expected) <= tolerance, message);
}

function getPeriod(firstDay, lastDay) {
  const getDate = (day) =>
    new Date(START_MS + day * 24 * HOUR_MS).toISOString().slice(0, 10);
  return { from: getDate(firstDay), to: getDate(lastDay) };
}

const server = await getSharedServer();

async function createScenario(unit, seed) {
  const roastery = await createReportRoastery(server, "UTC");
  const [events] = fc.sample(fc.noBias(historyArbitrary), { seed, numRuns: 1 });
  const lotId = await sendHistory(roastery, unit, events);
  const history = calculateHistory(unit, events);

  return { unit, seed, roastery, lotId, history };
}

const scenarios = await Promise.all(
  Object.keys(KG_PER_UNIT).map(createScenario),
);

for (const { unit, seed, roastery, lotId, history } of scenarios) {
  test(`a lot's cost in ${unit} is the moving average, in any order of arrival`, () => {
    const property = fc.asyncProperty(historyArbitrary, async (events) => {
      const memory = createMemoryRoastery({ weightUnit: unit });
      const id = await sendHistory(memory, unit, events);
      const { costPerKg } = calculateHistory(unit, events).at(-1);
      assertClose(memory.records.get("lots", id).costPerKg, costPerKg, 1e-9);
    });
    return fc.assert(property, { seed, numRuns: 8 });
  });

  /** Calls `checkPeriod(period, {earlier, within})` with the steps of random periods. */
  const checkRandomPeriods = (checkPeriod) =>
    fc.assert(
      fc.asyncProperty(fc.nat(DAY_COUNT), fc.nat(DAY_COUNT), (first, length) =>
        checkPeriod(getPeriod(first, first + length), {
          earlier: history.filter(({ time }) => time < first * 24),
          within: history.filter(
            ({ time }) =>
              time >= first * 24 && time < (first + length + 1) * 24,
          ),
        }),
      ),
      { seed, numRuns: 12 },
    );

  test(`opening value plus purchases in ${unit} is closing value plus use`, () =>
    checkRandomPeriods(async (period, { earlier, within }) => {
      const { rows } = await roastery.fetchReport("green-stock", period);
      const row = rows.find((other) => other.lotId === lotId);
      const opening =
        earlier.at(-1)?.stockValue ?? OPENING.amount * OPENING.price;
      const [purchased, used] = [
        sumBy(within, "purchased"),
        sumBy(within, "used"),
      ];
      assertClose(row.openingValue, opening, 0.0051);
      assertClose(row.receivedValue, purchased, 0.0051);
      assertClose(row.closingValue, opening + purchased - used, 0.0051);
      assertClose(row.usedValue, used, 0.0151);
    }));

  test(`the cost of sales, losses and count differences in ${unit} is that of their green`, () =>
    checkRandomPeriods(async (period, { within }) => {
      const { totals } = await roastery.fetchReport(
        "margin-by-product",
        period,
      );
      const roasts = within.filter(({ type }) => type === "roast");
      const losses = within.filter(({ type }) =>
        ["loss", "count"].includes(type),
      );
      const cost = (sumBy(roasts, "used") * 3) / 4 + sumBy(losses, "used");
      assertClose(totals.sales, roasts.length * 3 * SALE_PRICE, 0);
      assertClose(totals.cost, cost, 0.0051 * (within.length + history.length));
    }));
}

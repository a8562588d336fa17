import assert from "node:assert/strict";
import { test } from "node:test";
import { createRandom } from "../../simulation/createRandom.js";
import { calculateShelf, readShelf } from "../../support/calculateShelf.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { generateHistory, resolveHistory } from "./support/generateHistory.js";

const SEED_COUNT = Number(process.env.SHELF_SEED_COUNT ?? 25);
const FACT_COUNT = 30;
const ORDER_COUNT = 6;
const SHUFFLE_COUNT = 3;

// These depend on the order of arrival by design, and change nothing.
const HARMLESS_REFUSALS = [
  "batch_voided",
  "batch_in_blend",
  "order_not_packed",
];

async function addOrder(roastery, coffees, random) {
  const linesByCoffeeId = {};
  const lines = Array.from({ length: random.drawInteger(1, 3) }, () => {
    const { id, bags } = random.pickItem(coffees);
    const bag = random.pickItem([null, ...bags]);
    const qty = random.drawInteger(1, 5);
    (linesByCoffeeId[id] ??= []).push({ kg: qty * (bag?.unitKg ?? 1), bag });
    return {
      productId: bag?.productId ?? id,
      grind: bag?.grind,
      qty,
      unitPrice: "1",
    };
  });
  const at = "2025-02-01T00:00:00Z";
  const { id } = await roastery.addConfirmedOrder({
    lines,
    at,
    fulfillment: "picking",
  });
  return { id, linesByCoffeeId };
}

async function addCoffee(roastery, lot) {
  const { id } = await roastery.addCoffee([lot]);
  const pack = await roastery.addProduct({ coffeeId: id, unit: "bag500g" });
  const bag = { productId: pack.id, unitKg: "0.500" };
  return { id, bags: [null, "Espresso"].map((grind) => ({ ...bag, grind })) };
}

async function setUpRoastery(random) {
  const roastery = createMemoryRoastery();
  const lot = await roastery.addLot({ onHandKg: "9000" });
  const coffees = [
    await addCoffee(roastery, lot),
    await addCoffee(roastery, lot),
  ];
  const orders = [];
  while (orders.length < ORDER_COUNT) {
    orders.push(await addOrder(roastery, coffees, random));
  }
  return {
    roastery,
    lotId: lot.id,
    coffees,
    orders,
  };
}

/** A random order of arrival in which each fact follows those that it needs. */
function shuffleFacts(facts, random) {
  const arrived = new Set();
  while (arrived.size < facts.length) {
    const isReady = (fact) =>
      !arrived.has(fact) &&
      (fact.needs ?? []).every((other) => arrived.has(other));
    arrived.add(random.pickItem(facts.filter(isReady)));
  }
  return [...arrived];
}

/** Resolves to the facts that `roastery` accepts. */
async function sendFacts(roastery, facts) {
  const accepted = new Set();
  for (const fact of facts) {
    // A device holds back what builds on a refused change.
    if (fact.needs?.some((other) => !accepted.has(other))) continue;
    const fields = {
      ...fact.fields,
      ...fact.getLateFields?.(roastery.records),
    };
    const [{ status, body }] = await roastery.runChanges([
      { command: fact.command, fields },
    ]);
    if (status === 200) accepted.add(fact);
    else assert.ok(HARMLESS_REFUSALS.includes(body.code), body.message);
  }
  return accepted;
}

for (let seed = 1; seed <= SEED_COUNT; seed++) {
  test(`history ${seed} gives the calculated shelf in every order of arrival`, async () => {
    const random = createRandom(seed);
    const { roastery, ...catalog } = await setUpRoastery(random);
    const facts = generateHistory(random, catalog, FACT_COUNT);
    const shuffles = Array.from({ length: SHUFFLE_COUNT }, () =>
      shuffleFacts(facts, random),
    );

    for (const arrivals of [facts, ...shuffles]) {
      const copy = roastery.createCopy();
      const accepted = await sendFacts(copy, arrivals);

      const { batches, events } = resolveHistory(
        facts.filter((fact) => accepted.has(fact)),
      );
      assert.deepEqual(
        readShelf(
          copy.records.list("roastedStock"),
          copy.records.list("orders"),
        ),
        calculateShelf(batches, events),
      );
    }
  });
}

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { getShelfPeriod } from "@drumside/domain/trace/recipients.js";
import { createRandom } from "../../simulation/createRandom.js";
import { calculateShelf, readShelf } from "../../support/calculateShelf.js";
import { setUpInvoicing } from "../../support/invoicing.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import { generateHistory, resolveHistory } from "./support/generateHistory.js";

// `npm run test:release` runs more seeds.
const SEED_COUNT = Number(process.env.SHELF_SEED_COUNT ?? 10);
const FACT_COUNT = 36;
const ORDER_COUNT = 6;
const SHUFFLE_COUNT = 3;

// These depend on the order of arrival by design, and change nothing.
const HARMLESS_REFUSALS = [
  "batch_voided",
  "batch_in_blend",
  "coffee_not_packed",
  "order_not_packed",
];

async function addOrder(roastery, coffees, random) {
  const linesByCoffeeId = {};
  const lines = Array.from({ length: random.drawInteger(1, 3) }, () => {
    const { id, bags } = random.pickItem(coffees);
    const bag = random.pickItem([null, ...bags]);
    const qty = random.drawInteger(1, 5);
    const line = { lineId: randomUUID(), kg: qty * (bag?.unitKg ?? 1), bag };
    (linesByCoffeeId[id] ??= []).push(line);
    return {
      id: line.lineId,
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
  await setUpInvoicing(roastery);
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
    unlinkedId: (await roastery.addProduct()).id,
    coffees,
    orders,
  };
}

/** A random order of arrival in which each fact follows those that it needs. */
function shuffleFacts(facts, random) {
  const waiting = new Set(facts);
  const isReady = ({ needs }) => !needs.some((need) => waiting.has(need));
  return facts.map(() => {
    const fact = random.pickItem([...waiting].filter(isReady));
    waiting.delete(fact);
    return fact;
  });
}

const readStoredShelf = ({ records }) =>
  readShelf(records.list("roastedStock"), records.list("orders"));

/** Resolves to the facts that `roastery` accepts. */
async function sendFacts(roastery, facts, acceptedBefore = []) {
  const accepted = new Set(acceptedBefore);
  for (const fact of facts) {
    // A device holds back what builds on a refused change.
    if (fact.needs.some((other) => !accepted.has(other))) continue;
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
      assert.deepEqual(readStoredShelf(copy), calculateShelf(batches, events));
    }
  });
}

/** The `{batchId, at}` of each batch that the calculation has in stock at a packing. */
const listStockAtPackings = ({ batches, events }) =>
  events.flatMap(({ type, at }, index) => {
    if (type !== "pack") return [];
    const shelf = calculateShelf(batches, events.slice(0, index));
    return Object.entries(shelf.batches)
      .filter(
        ([, { units, bagUnits }]) =>
          units > 0n || Object.keys(bagUnits).length > 0,
      )
      .filter(
        ([batchId]) => batches.find(({ id }) => id === batchId).stockedAt <= at,
      )
      .map(([batchId]) => ({ batchId, at }));
  });

test("a batch's period in a recall covers every packing while it was in stock", async () => {
  let checkCount = 0;
  for (let seed = 1; seed <= SEED_COUNT; seed++) {
    const random = createRandom(seed);
    const { roastery, ...catalog } = await setUpRoastery(random);
    const facts = generateHistory(random, catalog, FACT_COUNT);
    const accepted = await sendFacts(roastery, shuffleFacts(facts, random));

    const history = resolveHistory(facts.filter((fact) => accepted.has(fact)));
    for (const { batchId, at } of listStockAtPackings(history)) {
      const batch = roastery.records.get("roastedStock", batchId);
      const { from, to } = getShelfPeriod(batch);
      assert.ok(from <= at && at <= to, `seed ${seed} misses ${at}`);
      checkCount++;
    }
  }
  assert.notEqual(checkCount, 0);
});

/** Sends most of the earlier `facts`, and keeps only their result, as 1.0.0 did. */
async function sendBeforeCutover(roastery, facts, random) {
  const sent = facts
    .slice(0, FACT_COUNT / 2)
    .filter(() => random.drawBoolean(0.85));
  const accepted = await sendFacts(roastery, sent);
  for (const { id } of roastery.records.list("movements")) {
    roastery.records.remove("movements", id);
  }
  return accepted;
}

/** A copy of `roastery` for each of `sequences`, with the facts that all of them accept. */
async function sendInEachOrder(roastery, sequences, stored) {
  const copies = sequences.map(() => roastery.createCopy());
  const acceptedSets = await Promise.all(
    sequences.map((facts, index) => sendFacts(copies[index], facts, stored)),
  );
  const isAccepted = (fact) => acceptedSets.every((set) => set.has(fact));
  if (sequences[0].every(isAccepted)) return copies;
  const remaining = sequences.map((facts) => facts.filter(isAccepted));
  return sendInEachOrder(roastery, remaining, stored);
}

for (let seed = 1; seed <= SEED_COUNT / 2; seed++) {
  test(`history ${seed} gives one shelf in every order of arrival after a cutover`, async () => {
    const random = createRandom(seed);
    const { roastery, ...catalog } = await setUpRoastery(random);
    const facts = generateHistory(random, catalog, FACT_COUNT);
    const stored = await sendBeforeCutover(roastery, facts, random);
    const queued = facts.filter((fact) => !stored.has(fact));

    const [ordered, shuffled] = await sendInEachOrder(
      roastery,
      [queued, shuffleFacts(queued, random)],
      stored,
    );

    assert.deepEqual(readStoredShelf(shuffled), readStoredShelf(ordered));
  });
}

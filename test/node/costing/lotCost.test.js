import assert from "node:assert/strict";
import { test } from "node:test";
import { compareCosts } from "@drumside/domain/costing/compareCosts.js";
import { createCostLookup } from "@drumside/domain/costing/lotCost.js";
import {
  getTypedPrice,
  parseTypedPrice,
} from "@drumside/domain/costing/typedPrice.js";
import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { correctCost } from "@drumside/domain/inventory/correctCost.js";
import { correctOpeningStock } from "@drumside/domain/inventory/correctOpeningStock.js";
import { updateLot } from "@drumside/domain/inventory/lot.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

const getTime = (day) => `2025-03-${day}T09:00:00.000Z`;

const roundCost = (costPerKg) => costPerKg && Number(costPerKg).toFixed(4);

/** 35 kg at 9.80, unless `fields` say otherwise. */
async function createCostedLot(fields) {
  const roastery = createMemoryRoastery();
  const { id: lotId } = await roastery.addLot({
    arrivedAt: "2025-01-10",
    onHandKg: "35",
    costPerKg: "9.80",
    ...fields,
  });
  const getLot = () => roastery.records.get("lots", lotId);
  const run = (command, input) =>
    roastery.saveRecord(command, { lotId, ...input });
  return {
    getLot,
    run,
    getCost: () => roundCost(getLot().costPerKg),
    getCostOn: (day) => roundCost(createCostLookup(getLot())(getTime(day))),
    receive: (deltaKg, costPerKg, day, input) =>
      run(adjustStock, {
        deltaKg,
        reason: "receipt",
        costPerKg,
        at: getTime(day),
        ...input,
      }),
    use: (kg, day) =>
      run(adjustStock, { deltaKg: -kg, reason: "roast", at: getTime(day) }),
    revalue: (costPerKg, day) =>
      run(updateLot, { id: lotId, costPerKg, at: getTime(day) }),
  };
}

test("35 kg at 9.80 and 120 kg at 10.60 cost 10.4194, from the receipt on", async () => {
  const lot = await createCostedLot();
  await lot.receive("120", "10.60", 15);
  assert.deepEqual(
    [lot.getCostOn(14), lot.getCostOn(15), lot.getCost()],
    ["9.8000", "10.4194", "10.4194"],
  );
});

test("freight is shared over the weight of its delivery", async () => {
  const lot = await createCostedLot({ onHandKg: "0", costPerKg: null });
  await lot.receive("120", "10", 15, { freight: "60" });
  assert.equal(lot.getLot().costPerKg, "10.50");
});

test("a use that syncs after a later receipt enters that receipt's average", async () => {
  const lot = await createCostedLot({ onHandKg: "55" });
  await lot.receive("120", "10.60", 15);
  await lot.use(20, 12);
  assert.equal(lot.getCost(), "10.4194");
});

test("a corrected opening stock enters later averages", async () => {
  const lot = await createCostedLot({ onHandKg: "350" });
  await lot.receive("120", "10.60", 15);
  await lot.run(correctOpeningStock, { openingKg: "35" });
  assert.equal(lot.getCost(), "10.4194");
});

test("two receipts of one instant are both averaged", async () => {
  const lot = await createCostedLot({ onHandKg: "10", costPerKg: "6" });
  await lot.receive("10", "9", 15);
  await lot.receive("10", "12", 15);
  assert.equal(lot.getCost(), "9.0000");
});

test("a receipt without a price leaves the cost as it is", async () => {
  const lot = await createCostedLot();
  await lot.receive("120", null, 15);
  assert.equal(lot.getLot().costPerKg, "9.80");
});

test("stock without a cost is not averaged in as free", async () => {
  const lot = await createCostedLot({ costPerKg: null });
  await lot.receive("120", "10.60", 15);
  assert.equal(lot.getCost(), null);
});

test("adding the missing opening cost gives the average", async () => {
  const lot = await createCostedLot({ costPerKg: null });
  await lot.receive("120", "10.60", 15);
  await lot.run(correctCost, { costPerKg: "9.80" });
  assert.equal(lot.getCost(), "10.4194");
});

test("an edited cost holds from the edit on", async () => {
  const lot = await createCostedLot();
  await lot.revalue("10.80", 15);
  assert.deepEqual([lot.getCostOn(14), lot.getCost()], ["9.8000", "10.8000"]);
});

test("the first cost that a lot is given covers its past", async () => {
  const lot = await createCostedLot({ costPerKg: null });
  await lot.revalue("11", 20);
  await lot.revalue("10", 15);
  assert.deepEqual([lot.getCostOn(10), lot.getCost()], ["10.0000", "11.0000"]);
});

test("a corrected price and weight read as if typed right", async () => {
  const lot = await createCostedLot();
  const { id } = await lot.receive("1200", "106", 15);
  await lot.run(correctCost, { eventId: id, costPerKg: "10.60", kg: "120" });
  assert.deepEqual(
    [lot.getCostOn(15), lot.getLot().onHandKg],
    ["10.4194", "155.000"],
  );
});

test("a price can be added to a receipt after the green was used", async () => {
  const lot = await createCostedLot();
  const { id } = await lot.receive("120", null, 15);
  await lot.use(100, 16);
  await lot.run(correctCost, { eventId: id, costPerKg: "10.60" });
  assert.equal(lot.getCostOn(15), "10.4194");
});

test("of two corrections, the later one wins whichever syncs first", async () => {
  const lot = await createCostedLot();
  await lot.run(correctCost, { costPerKg: "8", at: getTime(20) });
  await lot.run(correctCost, { costPerKg: "7", at: getTime(19) });
  assert.equal(lot.getCost(), "8.0000");
});

test("a correction says what it changes, and from when", async () => {
  const lot = await createCostedLot();
  const { id } = await lot.receive("120", "1.06", 15);
  const previous = lot.getLot();
  await lot.run(correctCost, { eventId: id, costPerKg: "10.60" });
  const { value, from } = compareCosts(previous, lot.getLot());
  assert.deepEqual([value, from], [["470.20", "1615.00"], getTime(15)]);
});

test("only a receipt that adds stock takes a price", async () => {
  const lot = await createCostedLot();
  await assert.rejects(lot.receive("-5", "10", 15), /Only a receipt that adds/);
});

test("freight without a price is refused", async () => {
  const lot = await createCostedLot();
  await assert.rejects(
    lot.receive("5", null, 15, { freight: "20" }),
    /Enter the price/,
  );
});

for (const [priceBasis, price, expectedCost] of [
  ["kg", "7.50", "7.5000"],
  ["lb", "2.375", "5.2360"],
  ["bag", "500.00", "7.2464"],
]) {
  test(`a price per ${priceBasis} is stored per kg and shown as typed`, () => {
    const basis = { priceBasis, bagWeightKg: "69" };
    const costPerKg = parseTypedPrice({ price, ...basis });
    assert.deepEqual(
      [roundCost(costPerKg), getTypedPrice({ costPerKg, ...basis })],
      [expectedCost, price],
    );
  });
}

test("a price per bag needs the bag's weight", () => {
  assert.throws(
    () => parseTypedPrice({ price: "5", priceBasis: "bag", bagWeightKg: null }),
    /Enter the bag weight/,
  );
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { countStock } from "@drumside/domain/inventory/countStock.js";
import {
  acceptUntraced,
  stateBatches,
} from "@drumside/domain/orders/batchCommands.js";
import { createProductionOrder } from "@drumside/domain/planning/productionOrder.js";
import {
  startRoast,
  undoRoastStart,
} from "@drumside/domain/planning/stateCommands.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import { listReviewItems } from "@drumside/domain/roasting/reviewItems.js";
import {
  getAnswerBounds,
  listAnswers,
} from "@drumside/domain/roasting/roastQuestion.js";
import {
  countBatch,
  releaseBatch,
} from "@drumside/domain/shelf/shelfCommands.js";
import { buildLotTrace } from "@drumside/domain/trace/lotTrace.js";
import { readLotTrace } from "../../support/memoryServer/traces.js";
import {
  createRoastingScenario,
  getMarchTime,
  ROAST_DATE,
} from "../../support/roastingScenario.js";

const getTime = (time) => getMarchTime(30, time);

const listItems = ({ records, id }) =>
  listReviewItems(records, records.get("roasteries", id));

const listItemTypes = (scenario) => listItems(scenario).map(({ type }) => type);

const listRecipients = ({ records }, lot) =>
  buildLotTrace(readLotTrace(records, lot.id))
    .customers.map(({ customer, certainty }) => [customer.name, certainty])
    .sort();

async function shipOrder(scenario, name, qty, time) {
  const { id: customerId } = await scenario.addCustomer({ name });
  const at = getTime(time);
  return scenario.addOrder(qty, { customerId, fulfillment: "shipped", at });
}

const planLoad = ({ saveRecord, coffee }) =>
  saveRecord(createProductionOrder, {
    productId: coffee.id,
    targetKg: "10.2",
    roastDate: ROAST_DATE,
    at: getTime("06:00"),
  });

async function recordLoad(scenario, { id, inputs }, time, fields) {
  const { roastedStock } = await scenario.runCommand(completeRoast, {
    id,
    inputs,
    roastedKg: "10.2",
    at: getTime(time),
    ...fields,
  });
  return roastedStock[0];
}

/** Gives the open question about a roast its answer at `index`. */
function answerQuestion(scenario, index) {
  const { batch, events } = listItems(scenario).find(
    ({ type }) => type === "roastTime",
  );
  return scenario.runCommand(correctRoast, {
    id: batch.id,
    ...getAnswerBounds(batch, events, listAnswers(events)[index]),
  });
}

/** Types 1.02 kg for 10.2, roasts another lot, ships twice, and corrects the typo. */
async function createCorrectedTypo() {
  const scenario = await createRoastingScenario();
  const otherLot = await scenario.addLot();
  const first = await scenario.recordRoast("12", "1.02", {
    at: getTime("08:00"),
  });
  const second = await scenario.recordRoast("12", "10.2", {
    inputs: [{ lotId: otherLot.id, kg: "12" }],
    at: getTime("09:00"),
  });
  const order = await shipOrder(scenario, "Café A", 5, "10:00");
  await shipOrder(scenario, "Café B", 5, "11:00");
  await scenario.runCommand(correctRoast, { id: first.id, roastedKg: "10.2" });
  return { scenario, otherLot, order, batches: [first, second] };
}

test("a corrected roast leaves the shelf as if it had been typed right", async () => {
  const { scenario, batches } = await createCorrectedTypo();
  assert.deepEqual(batches.map(scenario.getShelfKg), ["0.200", "10.200"]);
});

test("a recall of a corrected roast's lot reaches both cafés", async () => {
  const { scenario } = await createCorrectedTypo();
  assert.deepEqual(listRecipients(scenario, scenario.lot), [
    ["Café A", "assumed"],
    ["Café B", "assumed"],
  ]);
});

test("a stated batch is received, and another on the shelf may have been", async () => {
  const { scenario, otherLot, order, batches } = await createCorrectedTypo();
  await scenario.runCommand(stateBatches, {
    id: order.id,
    productId: scenario.coffee.id,
    batches: [{ batchId: batches[1].id }],
  });
  assert.deepEqual(listRecipients(scenario, otherLot), [
    ["Café A", "stated"],
    ["Café B", "possible"],
  ]);
});

/** Ships 4 kg from an empty shelf, then starts and records 10 kg. */
async function createUntracedOrder() {
  const scenario = await createRoastingScenario();
  const order = await shipOrder(scenario, "Café A", 4, "08:00");
  const load = await planLoad(scenario);
  await scenario.runCommand(startRoast, { id: load.id, at: getTime("09:00") });
  const batch = await recordLoad(scenario, load, "09:20", { roastedKg: "10" });
  return { scenario, order, batch };
}

test("a roast that started after an order shipped keeps its whole weight", async () => {
  const { scenario, order, batch } = await createUntracedOrder();
  assert.equal(scenario.getShelfKg(batch), "10.000");
  assert.deepEqual(scenario.listAllocations(order), [[null, "4.000"]]);
});

const START_SEQUENCES = {
  "is undone and repeated": [
    [startRoast, "07:00"],
    [undoRoastStart, "07:01"],
    [startRoast, "09:00"],
  ],
  "is undone on two phones, one of them late": [
    [startRoast, "07:00"],
    [undoRoastStart, "07:01"],
    [startRoast, "09:00"],
    [undoRoastStart, "07:02"],
  ],
};

for (const [name, changes] of Object.entries(START_SEQUENCES)) {
  test(`a roast whose start ${name} has the time of its real start`, async () => {
    const scenario = await createRoastingScenario();
    const load = await planLoad(scenario);
    for (const [command, time] of changes) {
      await scenario.runCommand(command, { id: load.id, at: getTime(time) });
    }
    const { roastedAt } = await recordLoad(scenario, load, "09:20");
    assert.equal(Date.parse(roastedAt), Date.parse(getTime("09:00")));
  });
}

test("the plan adds nothing for an order that has shipped untraced", async () => {
  const scenario = await createRoastingScenario();
  await shipOrder(scenario, "Café A", 4, "08:00");
  await scenario.addOrder(10);
  assert.equal(scenario.getPlan()[0].shortKg, "10.000");
});

test("untraced weight needs a look until it is accepted", async () => {
  const { scenario, order } = await createUntracedOrder();
  assert.deepEqual(listItemTypes(scenario), ["untraced"]);
  await scenario.runCommand(acceptUntraced, { id: order.id });
  assert.deepEqual(listItemTypes(scenario), []);
});

for (const [roastedKg, untracedKg, expectedTypes] of [
  ["9.955", "0.045", []],
  ["9.9", "0.100", ["untraced"]],
]) {
  test(`packing 10 kg from ${roastedKg} kg leaves ${expectedTypes.length} to settle`, async () => {
    const scenario = await createRoastingScenario();
    await recordLoad(scenario, await planLoad(scenario), "07:00", {
      roastedKg,
    });
    const order = await shipOrder(scenario, "Café A", 10, "08:00");
    assert.deepEqual(scenario.listAllocations(order).at(-1), [
      null,
      untracedKg,
    ]);
    assert.deepEqual(listItemTypes(scenario), expectedTypes);
  });
}

test("a product that was never roasted here needs no look", async () => {
  const scenario = await createRoastingScenario();
  await scenario.addConfirmedOrder({ fulfillment: "shipped" });
  assert.deepEqual(listItemTypes(scenario), []);
});

for (const [answer, index, expectedKg, expectedTypes] of [
  ["yes", 0, "0.200", []],
  ["no", 1, "10.200", ["untraced"]],
]) {
  test(`"${answer}" about an order that shipped before an unstarted roast was recorded leaves ${expectedKg} kg`, async () => {
    const scenario = await createRoastingScenario();
    const load = await planLoad(scenario);
    await shipOrder(scenario, "Café A", 10, "10:05");
    const batch = await recordLoad(scenario, load, "16:00");
    await answerQuestion(scenario, index);
    assert.equal(scenario.getShelfKg(batch), expectedKg);
    assert.deepEqual(listItemTypes(scenario), expectedTypes);
  });
}

test("a packing from stale stock before an unstarted roast was recorded raises the question", async () => {
  const scenario = await createRoastingScenario();
  await scenario.addOpeningBatch("8", 1);
  await shipOrder(scenario, "Café A", 5, "10:05");
  await recordLoad(scenario, await planLoad(scenario), "16:00");
  assert.deepEqual(listItemTypes(scenario), ["roastTime"]);
});

test("a packing that emptied the stale batch also raises the question", async () => {
  const scenario = await createRoastingScenario();
  await scenario.addOpeningBatch("5", 1);
  await shipOrder(scenario, "Café A", 5, "10:05");
  await recordLoad(scenario, await planLoad(scenario), "16:00");
  assert.deepEqual(listItemTypes(scenario), ["roastTime"]);
});

test("a count that syncs after an unstarted roast leaves 88 kg once it is answered", async () => {
  const scenario = await createRoastingScenario();
  await recordLoad(scenario, await planLoad(scenario), "10:15");
  await scenario.runCommand(countStock, {
    lotId: scenario.lot.id,
    countedKg: "88",
    at: getTime("10:05"),
  });
  await answerQuestion(scenario, 0);
  assert.equal(scenario.getGreenKg(), "88.000");
});

test("a batch that gave more than it held needs a look until it is weighed", async () => {
  const scenario = await createRoastingScenario();
  const batch = await scenario.addOpeningBatch("3", 29);
  const order = await shipOrder(scenario, "Café A", 5, "10:00");
  await scenario.runCommand(stateBatches, {
    id: order.id,
    productId: scenario.coffee.id,
    batches: [{ batchId: batch.id }],
  });
  assert.deepEqual(
    listItems(scenario).map(({ type, kg }) => [type, kg]),
    [["difference", "2.000"]],
  );
  await scenario.runCommand(countBatch, { id: batch.id, kg: "0" });
  assert.deepEqual(listItemTypes(scenario), []);
});

async function recordOutcome(outcome) {
  const scenario = await createRoastingScenario();
  const load = await planLoad(scenario);
  const batch = await recordLoad(scenario, load, "09:00", { outcome });
  return { scenario, batch };
}

test("a rejected load uses its green", async () => {
  const { scenario } = await recordOutcome("reject");
  assert.equal(scenario.getGreenKg(), "88.000");
});

test("a rejected load is planned again", async () => {
  const { scenario } = await recordOutcome("reject");
  const loads = scenario.records.findBy("productionOrders", "state", "planned");
  assert.deepEqual(
    loads.map(({ targetKg }) => targetKg),
    ["10.200"],
  );
});

for (const outcome of ["reject", "hold"]) {
  test(`a load with the outcome "${outcome}" fills no order`, async () => {
    const { scenario } = await recordOutcome(outcome);
    const order = await shipOrder(scenario, "Café A", 5, "10:00");
    assert.deepEqual(scenario.listAllocations(order), [[null, "5.000"]]);
  });
}

test("a released batch fills the next order", async () => {
  const { scenario, batch } = await recordOutcome("hold");
  await scenario.runCommand(releaseBatch, {
    id: batch.id,
    at: getTime("09:30"),
  });
  const order = await shipOrder(scenario, "Café A", 5, "10:00");
  assert.deepEqual(scenario.listAllocations(order), [[batch.id, "5.000"]]);
});

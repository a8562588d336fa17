import { randomUUID } from "node:crypto";
import {
  bagBatch,
  countBags,
  openBags,
  writeOffBags,
} from "@drumside/domain/bagging/bagCommands.js";
import {
  correctBlend,
  createBlend,
} from "@drumside/domain/blending/blendCommands.js";
import { stateBatches } from "@drumside/domain/orders/batchCommands.js";
import {
  advanceOrder,
  undoAdvance,
} from "@drumside/domain/orders/fulfillmentCommands.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import { voidBatch } from "@drumside/domain/roasting/voidBatch.js";
import { correctShelfChange } from "@drumside/domain/shelf/correctShelfChange.js";
import {
  correctOpeningBatch,
  createOpeningBatch,
} from "@drumside/domain/shelf/openingBatch.js";
import {
  countBatch,
  holdBatch,
  releaseBatch,
  writeOffBatch,
} from "@drumside/domain/shelf/shelfCommands.js";
import { deriveId } from "@drumside/domain/values/ids.js";
import { generateCredit } from "./generateCredit.js";

// A fact is `{command, fields, needs, record}`. It can arrive once the facts that it
// `needs` have, and any `record(model)` adds what it states to the expected model.

const HOUR_MS = 3_600_000;
const START_MS = Date.parse("2025-03-01T00:00:00Z");
const FRESHNESS_MS = 21 * 24 * HOUR_MS;

const formatTime = (timeMs) => new Date(timeMs).toISOString();
const formatDate = (timeMs) => formatTime(timeMs).slice(0, 10);

function addBatch(world, id, coffeeId, fact) {
  world.batches.push({
    id,
    coffeeId,
    fact,
    isRoast: fact.command === completeRoast,
  });
  return fact;
}

/** A time up to 3 days ago that no other fact has. */
const drawPastTime = ({ random, nowMs }) =>
  nowMs - random.drawInteger(0, 72) * HOUR_MS - 500;

const drawMixTime = (world) =>
  world.random.pickItem([undefined, formatTime(drawPastTime(world))]);

function drawStatements({ random, batches, drawKg }, order, coffeeIds) {
  const lines = Object.values(order.linesByCoffeeId).flat();
  const stated = random
    .shuffleItems(
      batches.filter(({ coffeeId }) => coffeeIds.includes(coffeeId)),
    )
    .slice(0, random.drawInteger(0, 2));
  const statements = stated.map(({ id }) => ({
    batchId: id,
    lineId: random.pickItem([undefined, random.pickItem(lines).lineId]),
    kg: random.pickItem([undefined, drawKg(3)]),
  }));
  const listOwn = (coffeeId) =>
    statements.filter((_, index) => stated[index].coffeeId === coffeeId);
  return { statements, listOwn, needs: stated.map(({ fact }) => fact) };
}

function createBatchFact(command, type, maxKg) {
  return function generateFact(world) {
    const batch = world.random.pickItem(world.batches);
    if (!batch) return undefined;
    const { at } = world;
    const kg = maxKg && world.drawKg(maxKg);
    const fact = {
      command,
      fields: { id: batch.id, kg },
      needs: [batch.fact],
      record: (model) =>
        model.events.push({ type, at, batchId: batch.id, kg, fact }),
    };
    if (kg) world.weighings.push({ batch, fact });
    return fact;
  };
}

function createReturnFact(command) {
  return function generateFact(world) {
    const order = world.random.pickItem(
      world.orders.filter(({ pack, invoice }) => pack && !invoice),
    );
    if (!order) return undefined;
    const { at } = world;
    const { pack } = order;
    const fact = {
      command,
      fields: { id: order.id, undoOf: pack.fields.clientId },
      needs: [pack],
      record(model) {
        for (const coffeeId of Object.keys(order.linesByCoffeeId)) {
          model.events.push({
            type: "return",
            at,
            orderId: order.id,
            coffeeId,
          });
        }
      },
    };
    Object.assign(order, {
      pack: null,
      lastReturn: fact,
      isCancelled: command === cancelOrder,
    });
    return fact;
  };
}

function createBagFact(command, type) {
  return function generateFact({ random, batches, coffees, weighings, at }) {
    const batch = random.pickItem(batches);
    if (!batch) return undefined;
    const { bags } = coffees.find(({ id }) => id === batch.coffeeId);
    const [bag, qty] = [random.pickItem(bags), random.drawInteger(1, 6)];
    const event = { type, at, batchId: batch.id, bag, kg: qty * bag.unitKg };
    const fact = {
      command,
      fields: { id: batch.id, productId: bag.productId, grind: bag.grind, qty },
      needs: [batch.fact],
      record: (model) => model.events.push({ ...event, fact }),
    };
    weighings.push({ batch, fact });
    return fact;
  };
}

/** Parts among `batches`, which are older than their blend, so that none contains it. */
function drawParts({ random, drawKg }, batches) {
  const parts = random.shuffleItems(batches).slice(0, 2);
  return {
    inputs: parts.map(({ id }) => ({ batchId: id, kg: drawKg(4) })),
    needs: parts.map(({ fact }) => fact),
  };
}

const FACT_GENERATORS = {
  blend(world) {
    const { inputs, needs } = drawParts(world, world.batches);
    if (inputs.length === 0) return undefined;
    const [id, coffeeId] = [
      randomUUID(),
      world.random.pickItem(world.coffeeIds),
    ];
    const mixedAt = drawMixTime(world);
    const stockedAt = mixedAt ?? world.at;
    return addBatch(world, id, coffeeId, {
      command: createBlend,
      fields: { id, productId: coffeeId, inputs, mixedAt },
      needs,
      isBlend: true,
      record: (model) =>
        model.batches.set(id, { id, coffeeId, stockedAt, inputs }),
    });
  },

  blendCorrection(world) {
    const { batches, random } = world;
    const blend = random.pickItem(batches.filter(({ fact }) => fact.isBlend));
    if (!blend) return undefined;
    const { inputs, needs } = drawParts(
      world,
      batches.slice(0, batches.indexOf(blend)),
    );
    const mixedAt = drawMixTime(world);
    return {
      command: correctBlend,
      fields: { id: blend.id, inputs, mixedAt },
      needs: [blend.fact, ...needs],
      record: (model) =>
        Object.assign(
          model.batches.get(blend.id),
          { inputs },
          mixedAt && { stockedAt: mixedAt },
        ),
    };
  },

  bag: createBagFact(bagBatch, "bag"),
  bagOpening: createBagFact(openBags, "unbag"),
  bagCount: createBagFact(countBags, "count"),
  bagWriteOff: createBagFact(writeOffBags, "writeOff"),

  roast(world) {
    const { random, lotId } = world;
    const [id, coffeeId] = [randomUUID(), random.pickItem(world.coffeeIds)];
    const outcome = random.pickItem(["good", "good", "good", "hold", "reject"]);
    const [roastedKg, timeMs] = [world.drawKg(10), drawPastTime(world)];
    const roastedAt = formatTime(timeMs);
    const batch = { id: deriveId(id, "batch"), coffeeId, roastedKg, outcome };
    return addBatch(world, batch.id, coffeeId, {
      command: completeRoast,
      fields: {
        id,
        productId: coffeeId,
        inputs: [{ lotId, kg: "12" }],
        roastedKg,
        roastedAt,
        outcome,
      },
      record: (model) =>
        model.batches.set(batch.id, {
          ...batch,
          isRejected: outcome === "reject",
          hasOwnHold: outcome === "hold",
          stockedAt: roastedAt,
          roastDate: formatDate(timeMs),
        }),
    });
  },

  opening(world) {
    const { random, at, nowMs } = world;
    const [id, coffeeId] = [randomUUID(), random.pickItem(world.coffeeIds)];
    const roastDate = formatDate(
      nowMs - random.drawInteger(0, 2) * FRESHNESS_MS,
    );
    const roastedKg = world.drawKg(6);
    return addBatch(world, id, coffeeId, {
      command: createOpeningBatch,
      fields: { id, productId: coffeeId, roastedKg, roastDate },
      record: (model) =>
        model.batches.set(id, {
          id,
          coffeeId,
          roastedKg,
          roastDate,
          stockedAt: at,
        }),
    });
  },

  pack(world) {
    const order = world.random.pickItem(
      world.orders.filter(({ pack, isCancelled }) => !pack && !isCancelled),
    );
    if (!order) return undefined;
    const { at, nowMs } = world;
    const { statements, listOwn, needs } = drawStatements(
      world,
      order,
      Object.keys(order.linesByCoffeeId),
    );
    const fact = {
      command: advanceOrder,
      fields: { id: order.id, from: "picking", batches: statements },
      needs: [...needs, order.lastReturn].filter(Boolean),
      record(model) {
        for (const [coffeeId, lines] of Object.entries(order.linesByCoffeeId)) {
          const freshFrom = formatDate(nowMs - FRESHNESS_MS);
          const pack = {
            at,
            orderId: order.id,
            coffeeId,
            coffeeIds: [coffeeId],
            lines,
            freshFrom,
            fact,
          };
          model.events.push({
            type: "pack",
            ...pack,
            statements: listOwn(coffeeId),
          });
        }
      },
    };
    order.pack = fact;
    return fact;
  },

  statement(world) {
    const order = world.random.pickItem(
      world.orders.filter(({ pack }) => pack),
    );
    if (!order) return undefined;
    const { pack } = order;
    const productId = world.random.pickItem(Object.keys(order.linesByCoffeeId));
    const { statements, needs } = drawStatements(world, order, [productId]);
    return {
      command: stateBatches,
      fields: { id: order.id, productId, batches: statements },
      needs: [pack, ...needs],
      record(model) {
        const isPack = ({ fact, coffeeId }) =>
          fact === pack && coffeeId === productId;
        model.events.find(isPack).statements = statements;
      },
    };
  },

  batchCorrection(world) {
    const { random } = world;
    const batch = random.pickItem(
      world.batches.filter(({ fact }) => !fact.isBlend),
    );
    if (!batch) return undefined;
    const timeMs = drawPastTime(world) - random.pickItem([0, FRESHNESS_MS]);
    const roastDate = formatDate(timeMs);
    const roastFields = [
      { roastDate, roastedAt: formatTime(timeMs) },
      { isRejected: random.drawBoolean() },
    ];
    const fields = random.pickItem([
      { roastedKg: world.drawKg(10) },
      ...(batch.isRoast ? roastFields : [{ roastDate }]),
    ]);
    return {
      command: batch.isRoast ? correctRoast : correctOpeningBatch,
      fields: { id: batch.id, ...fields },
      needs: [batch.fact],
      record(model) {
        const stored = model.batches.get(batch.id);
        Object.assign(stored, fields, {
          stockedAt: fields.roastedAt ?? stored.stockedAt,
        });
      },
    };
  },

  weighingCorrection(world) {
    const { batch, fact } = world.random.pickItem(world.weighings) ?? {};
    if (!batch) return undefined;
    const kg = world.random.pickItem([
      null,
      world.random.drawInteger(0, 12) / 2,
    ]);
    return {
      command: correctShelfChange,
      fields: { id: batch.id, kg },
      needs: [fact],
      // The movement's id is known once its change has been answered.
      getLateFields: (records) => ({
        movementId:
          records
            .get("roastedStock", batch.id)
            .history.find(({ at }) => at === fact.fields.at)?.movementId ??
          randomUUID(),
      }),
      record(model) {
        model.events.find((event) => event.fact === fact).kg = kg;
      },
    };
  },

  void(world) {
    const batch = world.random.pickItem(world.batches);
    return (
      batch && {
        command: voidBatch,
        fields: { id: batch.id },
        needs: [batch.fact],
        record: (model) => model.voidedIds.add(batch.id),
      }
    );
  },

  count: createBatchFact(countBatch, "count", 8),
  writeOff: createBatchFact(writeOffBatch, "writeOff", 4),
  hold: createBatchFact(holdBatch, "hold"),
  release: createBatchFact(releaseBatch, "release"),
  undo: createReturnFact(undoAdvance),
  cancellation: createReturnFact(cancelOrder),
  credit: generateCredit,
};

const WEIGHTED_NAMES = [
  ...Object.keys(FACT_GENERATORS),
  "roast",
  "roast",
  "pack",
  "pack",
  "pack",
  "batchCorrection",
  "bag",
  "bag",
  "credit",
];

/** Stocks the product `productId`, and then makes it a pack size of that batch's coffee. */
function generateLink(world, productId) {
  const opening = FACT_GENERATORS.opening(world);
  const coffeeId = opening.fields.productId;
  opening.fields.productId = productId;
  const fields = { id: productId, coffeeId };
  return [opening, { command: updateProduct, fields, needs: [opening] }];
}

/**
 * At least `factCount` facts in order of time. `orders` are `{id, linesByCoffeeId}`,
 * all being picked, and `unlinkedId` is a product that no order has.
 */
export function generateHistory(random, catalog, factCount) {
  const { lotId, coffees, orders, unlinkedId } = catalog;
  const world = {
    random,
    lotId,
    coffees,
    coffeeIds: coffees.map(({ id }) => id),
    orders: orders.map((order) => ({ ...order })),
    batches: [],
    weighings: [],
    nowMs: START_MS,
    drawKg: (maxKg) => (random.drawInteger(1, maxKg * 10) / 10).toFixed(1),
  };
  const facts = [];

  function addFacts(generateFacts, needs = []) {
    world.nowMs += random.drawInteger(1, 60) * HOUR_MS + 1000;
    world.at = formatTime(world.nowMs);
    for (const fact of [generateFacts(world) ?? []].flat()) {
      Object.assign(fact.fields, { at: world.at, clientId: randomUUID() });
      fact.needs = [...needs, ...(fact.needs ?? [])];
      facts.push(fact);
    }
  }

  addFacts(() => generateLink(world, unlinkedId));
  const link = facts.at(-1);
  while (facts.length < factCount) {
    addFacts(FACT_GENERATORS[random.pickItem(WEIGHTED_NAMES)], [link]);
  }
  return facts;
}

/** Gives a blend its weight and date, and returns what it takes from its parts. */
function resolveBlend(batch, model) {
  if (!batch.inputs) return [];
  const { inputs, stockedAt: at } = batch;
  batch.roastedKg = inputs
    .reduce((sum, { kg }) => sum + Number(kg), 0)
    .toFixed(1);
  batch.partIds = inputs.map(({ batchId }) => batchId);
  [batch.roastDate] = inputs
    .map(({ batchId }) => model.batches.get(batchId).roastDate)
    .sort();
  return inputs.map((input) => ({ ...input, type: "mix", at }));
}

/** The batches and events, for `calculateShelf`, that `facts` in order of time describe. */
export function resolveHistory(facts) {
  const model = { batches: new Map(), events: [], voidedIds: new Set() };
  for (const fact of facts) fact.record?.(model);
  const batches = [...model.batches.values()].filter(
    ({ id }) => !model.voidedIds.has(id),
  );
  const mixes = batches.flatMap((batch) => resolveBlend(batch, model));
  const entries = batches.map(({ id, stockedAt, roastedKg, isRejected }) => ({
    type: "entry",
    at: stockedAt,
    batchId: id,
    kg: isRejected ? "0" : roastedKg,
  }));
  const events = [...entries, ...mixes, ...model.events]
    .filter(({ kg }) => kg !== null)
    .sort((left, right) => Date.parse(left.at) - Date.parse(right.at));
  return { batches, events };
}

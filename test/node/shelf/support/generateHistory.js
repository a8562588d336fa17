import { randomUUID } from "node:crypto";
import { stateBatches } from "@drumside/domain/orders/batchCommands.js";
import {
  advanceOrder,
  undoAdvance,
} from "@drumside/domain/orders/fulfillmentCommands.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import { voidBatch } from "@drumside/domain/roasting/voidBatch.js";
import {
  correctOpeningBatch,
  createOpeningBatch,
} from "@drumside/domain/shelf/openingBatch.js";
import {
  correctShelfChange,
  countBatch,
  holdBatch,
  releaseBatch,
  writeOffBatch,
} from "@drumside/domain/shelf/shelfCommands.js";
import { deriveId } from "@drumside/domain/values/ids.js";

// A fact is `{command, fields, needs, record}`. It can arrive once the facts that it
// `needs` have, and `record(model)` adds what it states to the expected model.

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

function drawStatements({ random, batches, drawKg }, coffeeIds) {
  const stated = random
    .shuffleItems(
      batches.filter(({ coffeeId }) => coffeeIds.includes(coffeeId)),
    )
    .slice(0, random.drawInteger(0, 2));
  const statements = stated.map(({ id }) => ({
    batchId: id,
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
      world.orders.filter(({ pack }) => pack),
    );
    if (!order) return undefined;
    const { at } = world;
    const { pack } = order;
    const fact = {
      command,
      fields: { id: order.id, undoOf: pack.fields.clientId },
      needs: [pack],
      record(model) {
        for (const coffeeId of Object.keys(order.kgByCoffeeId)) {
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

const FACT_GENERATORS = {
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
      Object.keys(order.kgByCoffeeId),
    );
    const fact = {
      command: advanceOrder,
      fields: { id: order.id, from: "picking", batches: statements },
      needs: [...needs, order.lastReturn].filter(Boolean),
      record(model) {
        for (const [coffeeId, kg] of Object.entries(order.kgByCoffeeId)) {
          const freshFrom = formatDate(nowMs - FRESHNESS_MS);
          const pack = {
            at,
            orderId: order.id,
            coffeeId,
            coffeeIds: [coffeeId],
            kg,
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
    const productId = world.random.pickItem(Object.keys(order.kgByCoffeeId));
    const { statements, needs } = drawStatements(world, [productId]);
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
    const batch = random.pickItem(world.batches);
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
    const kg = world.random.pickItem([null, world.drawKg(6)]);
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
};

const WEIGHTED_NAMES = [
  ...Object.keys(FACT_GENERATORS),
  "roast",
  "roast",
  "pack",
  "pack",
  "pack",
  "batchCorrection",
];

/** `factCount` facts in order of time. `orders` are `{id, kgByCoffeeId}`, all being picked. */
export function generateHistory(
  random,
  { lotId, coffeeIds, orders },
  factCount,
) {
  const world = {
    random,
    lotId,
    coffeeIds,
    orders: orders.map((order) => ({ ...order })),
    batches: [],
    weighings: [],
    nowMs: START_MS,
    drawKg: (maxKg) => (random.drawInteger(1, maxKg * 10) / 10).toFixed(1),
  };
  const facts = [];
  while (facts.length < factCount) {
    world.nowMs += random.drawInteger(1, 60) * HOUR_MS + 1000;
    world.at = formatTime(world.nowMs);
    const fact = FACT_GENERATORS[random.pickItem(WEIGHTED_NAMES)](world);
    if (!fact) continue;
    Object.assign(fact.fields, { at: world.at, clientId: randomUUID() });
    facts.push(fact);
  }
  return facts;
}

/** The batches and events, for `calculateShelf`, that `facts` in order of time describe. */
export function resolveHistory(facts) {
  const model = { batches: new Map(), events: [], voidedIds: new Set() };
  for (const fact of facts) fact.record(model);
  const batches = [...model.batches.values()].filter(
    ({ id }) => !model.voidedIds.has(id),
  );
  const entries = batches.map(
    ({ id, stockedAt, roastedKg, isRejected, outcome }) => ({
      type: "entry",
      at: stockedAt,
      batchId: id,
      kg: isRejected ? "0" : roastedKg,
      isHeld: outcome === "hold",
    }),
  );
  const events = [...entries, ...model.events]
    .filter(({ kg }) => kg !== null)
    .sort((left, right) => Date.parse(left.at) - Date.parse(right.at));
  return { batches, events };
}

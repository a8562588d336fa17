import assert from "node:assert/strict";
import { test } from "node:test";
import { stateBatches } from "@drumside/domain/orders/batchCommands.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { cancelOrder } from "@drumside/domain/orders/statusCommands.js";
import { STORED_KINDS } from "@drumside/domain/records/kinds.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import { voidBatch } from "@drumside/domain/roasting/voidBatch.js";
import {
  countBatch,
  writeOffBatch,
} from "@drumside/domain/shelf/shelfCommands.js";
import { listDeliveries } from "@drumside/domain/trace/recipients.js";
import { selectRecords } from "../../../server/records/selectRecords.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";
import {
  readFixture,
  startServerOnDump,
} from "../../support/storedReleases.js";

const { user, records: stored } = JSON.parse(
  await readFixture("1.0.0", "expected.json"),
);

const findByNumber = (list, number) =>
  list.find((record) => record.number === number);

// SO-1001 drew all 10.901 kg of B-0003, and its other 19.099 kg are untraced.
const batch = findByNumber(stored.roastedStock, "B-0003");
const order = findByNumber(stored.orders, "SO-1001");
// It is confirmed, for 30 kg of the same coffee.
const nextOrder = findByNumber(stored.orders, "SO-1008");

// 1.0.0 stored its last change within that second.
const getEarlierTime = (ms) => `2027-01-09T20:24:13.${ms}Z`;
const getLaterTime = (second) => `2027-01-09T20:25:${second}.000Z`;

const createChange = (command, id, at, fields) => ({
  command,
  fields: { id, at, ...fields },
});
const correctWeight = (roastedKg) =>
  createChange(correctRoast, batch.id, getLaterTime(10), { roastedKg });
const cancellation = createChange(cancelOrder, order.id, getLaterTime(20));
const voiding = createChange(voidBatch, batch.id, getLaterTime(30));

const listPermutations = (items) =>
  items.length === 0
    ? [[]]
    : items.flatMap((item) =>
        listPermutations(items.filter((other) => other !== item)).map(
          (rest) => [item, ...rest],
        ),
      );

/** The migrated database's records in memory, so that each order of arrival has a copy. */
async function loadRoastery(context, extraSql) {
  const { db, tables } = (await startServerOnDump(context, "1.0.0", extraSql))
    .database;
  const roastery = createMemoryRoastery();
  for (const kind of STORED_KINDS) {
    for (const record of await selectRecords(
      db,
      tables[kind],
      user.roasteryId,
    )) {
      roastery.records.put(kind, record);
    }
  }
  return roastery;
}

function readShelf({ records }) {
  const { onHandKg, differenceKg } = records.get("roastedStock", batch.id);
  const listAllocations = ({ id }) =>
    records
      .get("orders", id)
      .allocations.map(
        ({ batchId, kg }) => `${batchId ? "B-0003" : "untraced"} ${kg}`,
      );
  return {
    onHandKg,
    differenceKg,
    first: listAllocations(order),
    next: listAllocations(nextOrder),
  };
}

const STORED_SHELF = {
  onHandKg: "0.000",
  differenceKg: "0.000",
  first: ["B-0003 10.901", "untraced 19.099"],
  next: [],
};

const CASES = {
  "gains what a correction adds, and fills no more of its order": {
    changes: [correctWeight("12")],
    expected: { onHandKg: "1.099" },
  },
  "shows a difference when corrected below its order": {
    changes: [correctWeight("10")],
    expected: { differenceKg: "0.901" },
  },
  "leaves its order untraced when voided": {
    changes: [voiding],
    expected: { first: ["untraced 30.000"] },
  },
  "holds its corrected weight when its order is cancelled": {
    changes: [correctWeight("12"), cancellation],
    expected: { onHandKg: "12.000", first: [] },
  },
  "gets nothing back once it is voided": {
    changes: [cancellation, voiding],
    expected: { first: [] },
  },
  "gives its order the weight that is stated": {
    changes: [
      correctWeight("12"),
      createChange(stateBatches, order.id, getLaterTime(15), {
        productId: batch.productId,
        batches: [{ batchId: batch.id, kg: "11.5" }],
      }),
    ],
    expected: {
      onHandKg: "0.500",
      first: ["B-0003 11.500", "untraced 18.500"],
    },
  },
  "takes queued changes before those that follow the cutover": {
    changes: [
      createChange(countBatch, batch.id, getEarlierTime(950), { kg: "2" }),
      createChange(writeOffBatch, batch.id, getEarlierTime(960), { kg: "0.5" }),
      correctWeight("12"),
      cancellation,
    ],
    expected: { onHandKg: "12.401", first: [] },
  },
  "fills no packing from before its corrected time": {
    changes: [
      createChange(advanceOrder, nextOrder.id, getLaterTime(25), {
        from: "picking",
      }),
      cancellation,
      createChange(correctRoast, batch.id, getLaterTime(40), {
        roastedAt: getLaterTime(35),
      }),
    ],
    expected: { onHandKg: "10.901", first: [], next: ["untraced 30.000"] },
  },
  "fills a packing from a queued weighing, and not from a later return": {
    changes: [
      createChange(countBatch, batch.id, getEarlierTime(950), { kg: "2" }),
      createChange(advanceOrder, nextOrder.id, getLaterTime(15), {
        from: "picking",
      }),
      cancellation,
    ],
    expected: {
      onHandKg: "10.901",
      first: [],
      next: ["B-0003 2.000", "untraced 28.000"],
    },
  },
};

test("a batch that release 1.0.0 stored", async (context) => {
  const roastery = await loadRoastery(context);
  await roastery.runCommand(advanceOrder, {
    id: nextOrder.id,
    at: getEarlierTime(900),
  });

  await context.test("keeps its orders", () => {
    const deliveries = listDeliveries(roastery.records, batch);
    assert.deepEqual(
      deliveries.map(({ order: { id, packedAt }, kg }) => ({
        orderId: id,
        kg,
        packedAt,
      })),
      batch.draws,
    );
  });

  for (const [name, { changes, expected }] of Object.entries(CASES)) {
    await context.test(`${name}, in every order of arrival`, async () => {
      for (const arrivals of listPermutations(changes)) {
        const copy = roastery.createCopy();
        for (const { command, fields } of arrivals) {
          await copy.runCommand(command, fields);
        }
        assert.deepEqual(readShelf(copy), { ...STORED_SHELF, ...expected });
      }
    });
  }
});

test("a queued weighing allows for what 1.0.0 packed, wrote off and returned after it", async (context) => {
  const key = `'${user.roasteryId}', '${batch.id}'`;
  const roastery = await loadRoastery(
    context,
    `update public.batch_draws set packed_at = '${getLaterTime(30)}';
    insert into public.batch_events (roastery_id, batch_id, position, event, kg, packed_at, at) values
      (${key}, 2, 'writtenOff', 0.25, null, '${getLaterTime(15)}'),
      (${key}, 3, 'writtenOff', 0.5, null, '${getLaterTime(35)}'),
      (${key}, 4, 'returned', 2, '${getLaterTime(10)}', '${getLaterTime(40)}'),
      (${key}, 5, 'returned', 4, '${getLaterTime(25)}', '${getLaterTime(45)}')`,
  );

  await roastery.runCommand(countBatch, {
    id: batch.id,
    kg: "12",
    at: getLaterTime(20),
  });

  // 12 - 10.901 - 0.5 + 2
  assert.equal(readShelf(roastery).onHandKg, "2.599");
});

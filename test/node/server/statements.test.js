import assert from "node:assert/strict";
import { test } from "node:test";
import { createLot } from "@drumside/domain/inventory/lot.js";
import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import fc from "fast-check";
import { sql } from "kysely";
import { runLockedCommit } from "../../../server/changes/runLockedCommit.js";
import { createBatchedSelect } from "../../../server/database/batchedStatements.js";
import { openDatabase } from "../../../server/database/openDatabase.js";
import {
  MAX_PREPARED_LIST_LENGTH,
  MAX_PREPARED_STATEMENTS,
} from "../../../server/database/preparedStatements.js";
import { startServerForFile } from "../../support/startServerForFile.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await startServerForFile();

/** Runs `queries` in sequence on a new connection, and counts what it prepared. */
async function countPreparedStatements(queries, context) {
  const { db, preparedDb, close } = await openDatabase(server.database.url);
  context.after(close);
  for (const query of queries) await query.execute(preparedDb);
  const { rows } = await sql`select from pg_prepared_statements`.execute(db);
  return rows.length;
}

test("a repeated statement is prepared once", async (context) => {
  const queries = [1, 2, 3].map((value) => sql`select ${value}::integer`);
  assert.equal(await countPreparedStatements(queries, context), 1);
});

test("a connection keeps a limited number of prepared statements", async (context) => {
  const queries = Array.from(
    { length: MAX_PREPARED_STATEMENTS + 1 },
    (_, index) => sql`select ${sql.lit(index)}`,
  );
  assert.equal(
    await countPreparedStatements(queries, context),
    MAX_PREPARED_STATEMENTS,
  );
});

test("a statement with a long list is not prepared", async (context) => {
  const keys = Array(MAX_PREPARED_LIST_LENGTH + 1).fill(1);
  const queries = [sql`select ${keys}::integer[]`];
  assert.equal(await countPreparedStatements(queries, context), 0);
});

test("each query of a batch gets its own rows", async () => {
  const selectRows = createBatchedSelect(server.database.db);
  const results = await Promise.all(
    [2, 0, 1].map((count) =>
      selectRows(sql`select generate_series(1, ${count}::integer) as value`),
    ),
  );
  assert.deepEqual(results, [[{ value: 1 }, { value: 2 }], [], [{ value: 1 }]]);
});

test("an order is stored as answered when its lines grow and shrink", async () => {
  const roastery = await createTestRoastery(server);
  let order = await roastery.addDraft();
  const [{ productId }] = order.lines;
  const quantityLists = fc.array(fc.integer({ min: 1, max: 9 }), {
    maxLength: 5,
  });

  await fc.assert(
    fc.asyncProperty(quantityLists, async (quantities) => {
      order = await roastery.saveRecord(updateOrder, {
        id: order.id,
        baseVersion: order.version,
        lines: quantities.map((qty) => ({ productId, qty, unitPrice: "1" })),
      });
      assert.deepEqual(await roastery.getRecord("orders", order.id), order);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test("a record that a bulk write replaces unread loses its earlier child rows", async () => {
  const roastery = await createTestRoastery(server);
  const order = { ...(await roastery.addDraft()), lines: [] };

  await runLockedCommit(
    server.database,
    { roasteryId: roastery.id },
    (commit) => commit.applyDelta({ records: { orders: [order] } }),
  );

  assert.deepEqual((await roastery.getRecord("orders", order.id)).lines, []);
});

test("a command cannot overwrite a record that it has not read", async () => {
  const roastery = await createTestRoastery(server);
  const lot = await roastery.addLot();
  const blindCommand = {
    ...createLot,
    read: async () => {},
    apply: () => ({ records: { lots: [{ ...lot, origin: "Elsewhere" }] } }),
  };

  await assert.rejects(roastery.runCommand(blindCommand, lot), {
    constraint: "lots_pkey",
  });
});

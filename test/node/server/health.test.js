import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { createWriteProbe } from "../../../server/database/createWriteProbe.js";
import { createTestClient, sendInParallel } from "../../support/httpClient.js";
import { startServerForFile } from "../../support/startServerForFile.js";

// One connection, so that a session setting holds for every request.
const server = await startServerForFile({ DATABASE_POOL_SIZE: "1" });
const { db } = server.database;

const setReadOnly = (isReadOnly) =>
  sql`select set_config('default_transaction_read_only', ${String(isReadOnly)}, false)`.execute(
    db,
  );

const getHealthStatus = async () =>
  (await createTestClient(server.url).get("/health")).status;

test("/health answers 503 for as long as the database reads but cannot write", async () => {
  await setReadOnly(true);
  assert.equal(await getHealthStatus(), 503);

  await setReadOnly(false);
  assert.equal(await getHealthStatus(), 200);
});

test("checks that arrive together share one write", async () => {
  let queryCount = 0;
  const assertWritable = createWriteProbe(
    db.withPlugin({
      transformQuery({ node }) {
        queryCount += 1;
        return node;
      },
      transformResult: ({ result }) => result,
    }),
  );

  await sendInParallel(20, assertWritable);

  assert.equal(queryCount, 1);
});

import { sql } from "kysely";
import { deleteAllSessions } from "../auth/sessions.js";
import { markAllUsersUnconfirmed } from "../auth/unconfirmedUsers.js";
import { connectClient, openDatabase } from "../database/openDatabase.js";
import { lockNumberings } from "../invoicing/lockNumberings.js";
import { SetupError } from "../SetupError.js";
import { loadBackup } from "./loadBackup.js";

export const DEFAULT_RESERVED_NUMBER_COUNT = 1000;

// Exists from before the backup is loaded until its team has been locked out.
const MARKER_TABLE = "unfinished_restore";

async function runQuery(databaseUrl, text) {
  const client = await connectClient(databaseUrl);
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

async function listTableNames(databaseUrl) {
  const rows = await runQuery(
    databaseUrl,
    "select tablename from pg_tables where schemaname = current_schema()",
  );
  return rows.map(({ tablename }) => tablename);
}

async function assertEmptyDatabase(databaseUrl) {
  const tableNames = await listTableNames(databaseUrl);
  if (tableNames.some((name) => name !== MARKER_TABLE)) {
    throw new SetupError(
      "The database at DATABASE_URL is not empty, and was left as it is. Create an empty one, or run restore without a file if this one already holds the backup.",
    );
  }
}

async function assertHoldsBackup(databaseUrl) {
  if (!(await listTableNames(databaseUrl)).includes("roasteries")) {
    throw new SetupError(
      "The database at DATABASE_URL holds no backup of Drumside. Give restore a file that pg_dump wrote.",
    );
  }
}

function reserveNumbers(db, count) {
  const raise = (name) =>
    sql`coalesce((numbers ->> ${name})::bigint, 0) + ${count}`;
  return sql`
    update change_counters set numbers = numbers
      || jsonb_build_object('orders', ${raise("orders")}, 'batches', ${raise("batches")})
  `.execute(db);
}

/**
 * Loads `filePath`, if given, into the empty database. Then migrates it, ends
 * every sign-in, locks every user out until confirmed, and skips the next
 * `reservedNumberCount` order and batch numbers of each roastery. Invoice numbers
 * may have no gap, so they wait for an admin instead.
 */
export async function restoreDatabase(
  databaseUrl,
  { filePath, reservedNumberCount = DEFAULT_RESERVED_NUMBER_COUNT } = {},
) {
  await (filePath ? assertEmptyDatabase : assertHoldsBackup)(databaseUrl);
  await runQuery(databaseUrl, `create table if not exists ${MARKER_TABLE} ()`);
  if (filePath) {
    await loadBackup(databaseUrl, filePath);
    await assertHoldsBackup(databaseUrl);
  }

  const database = await openDatabase(databaseUrl);
  try {
    await database.db.transaction().execute(async (db) => {
      await markAllUsersUnconfirmed(db);
      await deleteAllSessions(db);
      await reserveNumbers(db, reservedNumberCount);
      await lockNumberings(db);
      await db.schema.dropTable(MARKER_TABLE).execute();
    });
  } finally {
    await database.close();
  }
}

/** A server on a half-restored database would let deactivated users sign in. */
export async function assertNoUnfinishedRestore(databaseUrl) {
  if ((await listTableNames(databaseUrl)).includes(MARKER_TABLE)) {
    throw new SetupError(
      "A restore of this database has not finished. Run npm run admin -- restore again.",
    );
  }
}

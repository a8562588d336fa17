import { userInfo } from "node:os";
import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { describeRecordTables } from "../records/recordTables.js";
import { SetupError } from "../SetupError.js";
import { migrateDatabase } from "./migrate.js";

const CONNECTION_TIMEOUT_MS = 5000;

// pg falls back on $USER, which a service manager may leave unset.
pg.defaults.user ??= userInfo().username;
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

export function createClient(databaseUrl) {
  return new pg.Client(getConnectionOptions(databaseUrl));
}

function getConnectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation costs more than it saves on the sync queries.
    options: "-c jit=off",
  };
}

/** Connects a client, or throws a SetupError that says what to do. */
export async function connectClient(databaseUrl) {
  const client = createClient(databaseUrl);
  try {
    await client.connect();
    return client;
  } catch (error) {
    const address = `${client.host}:${client.port}`;
    throw new SetupError(
      error.syscall || error instanceof AggregateError
        ? `No PostgreSQL answers at ${address}. Start it, or set DATABASE_URL.`
        : `PostgreSQL at ${address} refused the connection (${error.message}). Check DATABASE_URL.`,
    );
  }
}

/** Connects and migrates. `tables` describes the table of each record kind. */
export async function openDatabase(url) {
  const probe = await connectClient(url);
  await probe.end();

  const pool = new pg.Pool(getConnectionOptions(url));
  // A dropped connection rejects its query; the duplicate event needs no action.
  const ignoreError = () => {};
  pool.on("error", ignoreError);
  pool.on("connect", (client) => client.on("error", ignoreError));

  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  await migrateDatabase(db);
  const tables = await describeRecordTables(db);
  return { url, pool, db, tables, close: () => db.destroy() };
}

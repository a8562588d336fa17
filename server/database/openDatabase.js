import { Socket } from "node:net";
import { userInfo } from "node:os";
import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { describeRecordTables } from "../records/recordTables.js";
import { SetupError } from "../SetupError.js";
import { migrateDatabase } from "./migrate.js";
import { PreparingClient } from "./preparedStatements.js";

export const LOCK_TIMEOUT_MS = 3000;
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
// For imports and the admin command, which no phone is waiting on.
const BULK_TIMEOUT_SECONDS = 300;

// pg falls back on $USER, which a service manager may leave unset.
pg.defaults.user ??= userInfo().username;
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

export function createClient(databaseUrl) {
  try {
    return new pg.Client(getConnectionOptions(databaseUrl));
  } catch (error) {
    throw new SetupError(
      `DATABASE_URL cannot be used (${error.message}). Percent-encode any symbols in its password.`,
    );
  }
}

function getConnectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // JIT compilation costs more than it saves on the sync queries.
    options: "-c jit=off",
  };
}

/** Makes both ends give up on a connection that is silent for `timeoutMs`. */
function getTimeoutOptions(timeoutMs) {
  return {
    // pg's own query_timeout would return the hung connection to the pool.
    stream() {
      const socket = new Socket();
      return socket.setTimeout(timeoutMs, () => socket.destroy());
    },
    // As long as the socket allows: a new connection has no prepared statements.
    idleTimeoutMillis: 0.8 * timeoutMs,
    statement_timeout: timeoutMs,
    lock_timeout: LOCK_TIMEOUT_MS,
    // Frees a roastery's lock if the process that holds it is cut off.
    idle_in_transaction_session_timeout: timeoutMs,
  };
}

function describeConnectionError({ host, port, password }, error) {
  const address = `${host}:${port}`;
  if (error.syscall || error instanceof AggregateError) {
    return `No PostgreSQL answers at ${address}. Start it, or set DATABASE_URL.`;
  }
  if (!password && error.message.includes("password")) {
    return `PostgreSQL at ${address} asks for a password. Start DATABASE_URL with postgres://USER:PASSWORD@${address}`;
  }
  return `PostgreSQL at ${address} refused the connection (${error.message}). Check DATABASE_URL.`;
}

/** Connects a client, or throws a SetupError that says what to do. */
export async function connectClient(databaseUrl) {
  const client = createClient(databaseUrl);
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new SetupError(describeConnectionError(client, error));
  }
}

async function assertUtf8Database(databaseUrl) {
  const client = await connectClient(databaseUrl);
  const { rows } = await client.query("show server_encoding");
  await client.end();
  const encoding = rows[0].server_encoding;
  if (encoding !== "UTF8") {
    throw new SetupError(
      `The database's encoding is ${encoding}. Create it with: createdb --encoding UTF8 --template template0`,
    );
  }
}

function openPool(databaseUrl, options) {
  const pool = new pg.Pool({
    Client: PreparingClient,
    ...getConnectionOptions(databaseUrl),
    ...options,
  });
  // A dropped connection rejects its query; the duplicate event needs no action.
  const ignoreError = () => {};
  pool.on("error", ignoreError);
  pool.on("connect", (client) => client.on("error", ignoreError));

  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { pool, db, close: () => pool.end() };
}

/**
 * Connects and migrates. `tables` describes the table of each record kind.
 * Migrations are exempt from `timeoutSeconds`.
 */
export async function openDatabase(
  url,
  { timeoutSeconds = BULK_TIMEOUT_SECONDS, poolSize } = {},
) {
  await assertUtf8Database(url);
  const setup = openPool(url);
  const tables = await migrateDatabase(setup.db)
    .then(() => describeRecordTables(setup.db))
    .finally(setup.close);
  const options = {
    ...getTimeoutOptions(timeoutSeconds * 1000),
    max: poolSize,
  };
  return { url, tables, ...openPool(url, options) };
}

export function openServerDatabase(settings) {
  return openDatabase(settings.DATABASE_URL, {
    timeoutSeconds: settings.DATABASE_TIMEOUT_SECONDS,
    poolSize: settings.DATABASE_POOL_SIZE,
  });
}

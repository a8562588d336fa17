import { Socket } from "node:net";
import { userInfo } from "node:os";
import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { describeRecordTables } from "../records/recordTables.js";
import { DEFAULT_POOL_SIZE } from "../settings.js";
import { SetupError } from "../SetupError.js";
import { createFairQueue } from "./createFairQueue.js";
import { migrateDatabase } from "./migrate.js";
import { createPreparingPool } from "./preparedStatements.js";

export const LOCK_TIMEOUT_MS = 3000;
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
// For imports and the admin command, which no phone is waiting on.
const BULK_TIMEOUT_SECONDS = 300;

// A margin report runs three queries at once.
const WORKER_POOL_SIZE = 3;
const HEAVY_POOL_SHARE = 1 / 3;
// The wait is below the app's 60 s timeout for files and pages.
const HEAVY_READ_LIMITS = { concurrency: 2, maxWaitMs: 45_000 };

const WORKER_IDLE_TIMEOUT_MS = 5000;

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

function createQueryBuilder(pool) {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

function openPool(databaseUrl, options) {
  const pool = new pg.Pool({
    ...getConnectionOptions(databaseUrl),
    ...options,
  });
  // A dropped connection rejects its query; the duplicate event needs no action.
  const ignoreError = () => {};
  pool.on("error", ignoreError);
  pool.on("connect", (client) => client.on("error", ignoreError));

  return {
    pool,
    db: createQueryBuilder(pool),
    preparedDb: createQueryBuilder(createPreparingPool(pool)),
  };
}

/** The connections of a thread that runs heavy reads, open only while it has work. */
export function openWorkerPool(url, timeoutMs) {
  const options = getTimeoutOptions(timeoutMs);
  return openPool(url, {
    ...options,
    max: WORKER_POOL_SIZE,
    idleTimeoutMillis: Math.min(
      options.idleTimeoutMillis,
      WORKER_IDLE_TIMEOUT_MS,
    ),
  });
}

/**
 * Connects and migrates. Migrations are exempt from `timeoutSeconds`. Resolves to:
 *
 * - `tables`: the description of each record kind's table
 * - `db`, and `preparedDb` for frequent queries whose best plan suits any values
 * - `runHeavyRead(roasteryId, task)`: queues `task(database)`, whose connections
 *   are apart from those that writes need
 */
export async function openDatabase(
  url,
  { timeoutSeconds = BULK_TIMEOUT_SECONDS, poolSize = DEFAULT_POOL_SIZE } = {},
) {
  await assertUtf8Database(url);
  const setup = openPool(url);
  const tables = await migrateDatabase(setup.db)
    .then(() => describeRecordTables(setup.db))
    .finally(() => setup.pool.end());

  const timeoutMs = timeoutSeconds * 1000;
  const heavyPoolSize = Math.max(1, Math.floor(poolSize * HEAVY_POOL_SHARE));
  const regular = openPool(url, {
    ...getTimeoutOptions(timeoutMs),
    max: Math.max(1, poolSize - heavyPoolSize),
  });
  const heavy = openPool(url, {
    ...getTimeoutOptions(timeoutMs),
    max: heavyPoolSize,
    // pg counts the wait for a busy connection toward this timeout.
    connectionTimeoutMillis: timeoutMs,
  });
  const runInTurn = createFairQueue(HEAVY_READ_LIMITS);
  return {
    url,
    tables,
    timeoutMs,
    ...regular,
    runHeavyRead: (roasteryId, task) =>
      runInTurn(roasteryId, () => task({ url, tables, ...heavy })),
    close: () => Promise.all([regular.pool.end(), heavy.pool.end()]),
  };
}

export function openServerDatabase(settings) {
  return openDatabase(settings.DATABASE_URL, {
    timeoutSeconds: settings.DATABASE_TIMEOUT_SECONDS,
    poolSize: settings.DATABASE_POOL_SIZE,
  });
}

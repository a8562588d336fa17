import { connectClient } from "../../server/database/openDatabase.js";
import { SetupError } from "../../server/SetupError.js";

const LOCAL_POSTGRES_URL = "postgres://localhost:5432";
const INSUFFICIENT_PRIVILEGE_STATE = "42501";

const getServerUrl = () =>
  new URL(process.env.DATABASE_URL || LOCAL_POSTGRES_URL);

export function getDevDatabaseName() {
  return getServerUrl().pathname.slice(1) || "drumside_dev";
}

/** The URL of database `name` on the server at DATABASE_URL, or on localhost. */
export function getDatabaseUrl(name) {
  const url = getServerUrl();
  url.pathname = name;
  return url.href;
}

async function withMaintenanceClient(task) {
  const client = await connectClient(getDatabaseUrl("postgres"));
  try {
    await task(client);
  } catch (error) {
    if (error.code !== INSUFFICIENT_PRIVILEGE_STATE) throw error;
    throw new SetupError(
      `The PostgreSQL role ${client.user} may not manage databases. Grant it CREATEDB, or set DATABASE_URL.`,
    );
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, and returns its URL. */
export async function ensureDatabase(name, template = "template0") {
  await withMaintenanceClient(async (client) => {
    const { rowCount } = await client.query(
      "select from pg_database where datname = $1",
      [name],
    );
    if (rowCount > 0) return;
    const identifier = client.escapeIdentifier(name);
    await client.query(
      `create database ${identifier} template ${client.escapeIdentifier(template)} encoding 'UTF8'`,
    );
  });
  return getDatabaseUrl(name);
}

export function dropDatabase(name) {
  return withMaintenanceClient(async (client) => {
    // `with (force)` fails for an ordinary role while autovacuum is connected.
    await client.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = $1 and usename = current_user`,
      [name],
    );
    await client.query(
      `drop database if exists ${client.escapeIdentifier(name)}`,
    );
  });
}

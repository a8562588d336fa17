import { sql } from "kysely";

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;

async function deleteExpiredRows(db) {
  const statements = [
    db.deleteFrom("signInCodes").where("expiresAt", "<=", sql`now()`),
    db.deleteFrom("sessions").where("expiresAt", "<=", sql`now()`),
    db.deleteFrom("sessionTokens").where("refreshExpiresAt", "<=", sql`now()`),
    db.deleteFrom("rateLimits").where("expire", "<=", Date.now()),
  ];
  for (const statement of statements) await statement.execute();
}

/** Deletes expired codes, sessions, tokens and counts at start and periodically. */
export function addExpiredRowCleanup(app, db) {
  const runCleanup = () =>
    deleteExpiredRows(db).catch((error) =>
      app.log.warn({ err: error }, "Cleanup of expired rows failed"),
    );
  const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);
  app.addHook("onReady", runCleanup);
  app.addHook("onClose", async () => clearInterval(timer));
}

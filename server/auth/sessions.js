import { randomUUID } from "node:crypto";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { sql } from "kysely";
import { executeSql } from "../database/executeSql.js";
import { buildNotification } from "../database/notifications.js";
import { withDeadline } from "../database/withDeadline.js";
import { createToken, hashSecret } from "./secrets.js";
import { createStatusKey } from "./statusKeys.js";

const TOKEN_EXPIRY = sql`now() + interval '1 hour'`;
const SESSION_EXPIRY = sql`now() + interval '60 days'`;

export function createUnauthorizedRefusal() {
  return new Refusal("unauthorized", "Your session has ended. Sign in again.", {
    status: 401,
  });
}

async function issueTokens(db, { sessionId, ...account }, generation) {
  const tokens = { token: createToken(), refreshToken: createToken() };
  await db
    .insertInto("sessionTokens")
    .values({
      sessionId,
      generation,
      tokenHash: hashSecret(tokens.token),
      refreshTokenHash: hashSecret(tokens.refreshToken),
      expiresAt: TOKEN_EXPIRY,
      refreshExpiresAt: SESSION_EXPIRY,
    })
    .execute();
  return { ...tokens, statusKey: await createStatusKey(db, account) };
}

const FROM_ACTIVE_TOKENS = sql`
  from session_tokens
  join sessions on sessions.id = session_id
  join users on users.roastery_id = sessions.roastery_id and users.id = user_id
  where sessions.expires_at > now() and users.is_active
`;

export async function createSession(db, user) {
  const sessionId = randomUUID();
  const account = { roasteryId: user.roasteryId, userId: user.id };
  await db
    .insertInto("sessions")
    .values({ id: sessionId, ...account, expiresAt: SESSION_EXPIRY })
    .execute();
  return issueTokens(db, { sessionId, ...account }, 1);
}

// The subselect hides the list's length, so that PostgreSQL keeps one plan.
export function findSessions(db, tokenHashes) {
  const query = sql`
    select token_hash, session_id, sessions.roastery_id, user_id, role
    ${FROM_ACTIVE_TOKENS}
      and token_hash = any(array(select unnest(${tokenHashes}::text[]))) and session_tokens.expires_at > now()
  `;
  return executeSql(db, query);
}

/** Returns the token's session, or null if it is unknown, expired or revoked. */
export async function findSession(db, token) {
  const [session] = await withDeadline(findSessions(db, [hashSecret(token)]));
  return session ?? null;
}

/**
 * Rotates the tokens. A refresh token stays valid until its successor is used,
 * so a refresh whose response was lost can be repeated.
 */
export function refreshSession(database, refreshToken) {
  return database.transaction().execute(async (db) => {
    const { rows } = await sql`
      select session_id, generation, sessions.roastery_id, user_id
      ${FROM_ACTIVE_TOKENS}
        and refresh_token_hash = ${hashSecret(refreshToken)} and refresh_expires_at > now()
      for update of sessions
    `.execute(db);
    const [current] = rows;
    if (!current) throw createUnauthorizedRefusal();

    const { sessionId, generation } = current;
    await db
      .deleteFrom("sessionTokens")
      .where("sessionId", "=", sessionId)
      .where("generation", "<", generation)
      .execute();
    await db
      .updateTable("sessions")
      .set({ expiresAt: SESSION_EXPIRY })
      .where("id", "=", sessionId)
      .execute();
    return issueTokens(db, current, generation + 1);
  });
}

/** Makes every process check the sockets of one roastery, or of all without an id. */
function notifySessionsEnded(db, roasteryId) {
  return sql`select ${buildNotification({ type: "sessionsEnded", roasteryId })}`.execute(
    db,
  );
}

export async function deleteSession(db, { sessionId, roasteryId }) {
  await db.deleteFrom("sessions").where("id", "=", sessionId).execute();
  await notifySessionsEnded(db, roasteryId);
}

export function buildUserSessionsDelete({ roasteryId, id }) {
  return sql`delete from sessions where roastery_id = ${roasteryId} and user_id = ${id}`;
}

/** Ends every sign-in in the database, and returns their count. */
export async function deleteAllSessions(db) {
  await db.deleteFrom("signInCodes").execute();
  const { numDeletedRows } = await db.deleteFrom("sessions").executeTakeFirst();
  await notifySessionsEnded(db);
  return Number(numDeletedRows);
}

/** A user id is unique only within its roastery. */
export const getUserKey = ({ roasteryId, userId }) => `${roasteryId}/${userId}`;

import { findSessions } from "../auth/sessions.js";

export async function revokeEndedSessions(db, subscribers) {
  const tokenHashes = subscribers.map(({ session }) => session.tokenHash);
  const sessions = await findSessions(db, tokenHashes);
  const validHashes = new Set(sessions.map(({ tokenHash }) => tokenHash));
  for (const subscriber of subscribers) {
    if (!validHashes.has(subscriber.session.tokenHash)) subscriber.revoke();
  }
}

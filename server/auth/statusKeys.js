import { createHmac } from "node:crypto";
import { hashSecret } from "./secrets.js";

// A status key lets a device ask about its own user once the session has ended.
// It is signed and not stored, because a deactivation or a restore deletes sessions.

export async function createStatusKey(db, { roasteryId, userId }) {
  const { secret } = await db
    .selectFrom("statusSecret")
    .select("secret")
    .executeTakeFirstOrThrow();
  return createHmac("sha256", secret)
    .update(`${roasteryId}/${userId}`)
    .digest("base64url");
}

/** Compares hashes, so that the time it takes reveals nothing of the key. */
export async function hasValidStatusKey(db, { statusKey = "", ...account }) {
  const expectedKey = await createStatusKey(db, account);
  return hashSecret(statusKey) === hashSecret(expectedKey);
}

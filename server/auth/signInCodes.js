import { randomInt } from "node:crypto";
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from "@drumside/domain/team/signIn.js";
import { sql } from "kysely";
import { hashSecret } from "./secrets.js";

const MAX_ATTEMPT_COUNT = 5;

const hashCode = (email, code) => hashSecret(`${email}:${code}`);

/** Stores a new random code for `email`, replacing any earlier one. */
export async function issueSignInCode(db, email) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    "0",
  );
  const row = {
    codeHash: hashCode(email, code),
    attemptCount: 0,
    expiresAt: sql`now() + make_interval(mins => ${SIGN_IN_CODE_LIFETIME_MINUTES})`,
  };
  await db
    .insertInto("signInCodes")
    .values({ email, ...row })
    .onConflict((conflict) => conflict.column("email").doUpdateSet(row))
    .execute();
  return code;
}

/**
 * Counts an attempt and, if the code matches, expires it. It is one statement,
 * so parallel requests can neither exceed the limit nor use a code twice.
 */
export async function consumeSignInCode(db, email, code) {
  const codeHash = hashCode(email, code);
  const { rows } = await sql`
    update sign_in_codes
    set attempt_count = attempt_count + 1,
      expires_at = case when code_hash = ${codeHash} then '-infinity' else expires_at end
    where email = ${email} and expires_at > now()
      and attempt_count < ${MAX_ATTEMPT_COUNT}
    returning code_hash = ${codeHash} as is_match
  `.execute(db);
  return rows[0]?.isMatch ?? false;
}

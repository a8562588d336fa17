import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  codeRequestSchema,
  codeVerificationSchema,
  tokenRefreshSchema,
} from "@drumside/domain/team/signIn.js";
import { createSharedLimit } from "../auth/rateLimits.js";
import {
  createSession,
  deleteSession,
  refreshSession,
} from "../auth/sessions.js";
import { consumeSignInCode, issueSignInCode } from "../auth/signInCodes.js";
import { PUBLIC_ROUTE } from "../http/authentication.js";
import { buildSignInMessage } from "../mail/messages.js";
import { createRecordSource } from "../records/createRecordSource.js";

/** Prefers the active account, as an address can have left other roasteries. */
function findAccount(db, email) {
  return db
    .selectFrom("users")
    .select(["id", "roasteryId", "isActive"])
    .where("email", "=", email)
    .orderBy("isActive", "desc")
    .executeTakeFirst();
}

export async function registerAuthRoutes(app, { database, mailer, eventHub }) {
  const { db, pool } = database;
  const codesPerEmail = createSharedLimit(pool, "codes-email", 5);
  // A whole team can share one IP address.
  const codesPerIp = createSharedLimit(pool, "codes-ip", 300);
  const guessesPerIp = createSharedLimit(pool, "guesses-ip", 600);

  async function assertMailAvailable(log) {
    try {
      await mailer.verifyConnection();
    } catch (error) {
      log.error({ err: error }, "SMTP server is unavailable");
      const message =
        "We cannot send e-mail right now. Try again in a few minutes.";
      throw new Refusal("mail_unavailable", message, { status: 503 });
    }
  }

  // Known and unknown addresses take the same steps before the response, so
  // neither its content nor its timing reveals an account.
  app.post("/auth/otp", PUBLIC_ROUTE, async (request, reply) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await codesPerIp.consume(request.ip);
    await assertMailAvailable(request.log);
    await codesPerEmail.consume(email);
    const code = await issueSignInCode(db, email);
    const account = await findAccount(db, email);
    await reply.code(202).send({});
    if (!account) return;
    await mailer
      .sendMessage(buildSignInMessage(email, code))
      .catch((error) =>
        request.log.error({ err: error }, "Sign-in code delivery failed"),
      );
  });

  app.post("/auth/verify", PUBLIC_ROUTE, async (request) => {
    const { email, code } = parseInput(codeVerificationSchema, request.body);
    await guessesPerIp.consume(request.ip);
    if (!(await consumeSignInCode(db, email, code))) {
      const message =
        "That code is wrong or has expired. Check it, or ask for a new one.";
      throw new Refusal("invalid_code", message);
    }
    await codesPerEmail.reset(email);
    const account = await findAccount(db, email);
    if (!account?.isActive) return { user: null, roastery: null };

    const source = createRecordSource(database, account.roasteryId);
    const [user] = await source.load("users", [account.id]);
    const [roastery] = await source.load("roasteries", [account.roasteryId]);
    return { ...(await createSession(db, user)), user, roastery };
  });

  app.post("/auth/refresh", PUBLIC_ROUTE, (request) => {
    const { refreshToken } = parseInput(tokenRefreshSchema, request.body);
    return refreshSession(db, refreshToken);
  });

  app.post("/auth/logout", async ({ session }) => {
    await deleteSession(db, session.sessionId);
    await eventHub.notifySessionEnded(session.roasteryId);
    return {};
  });
}

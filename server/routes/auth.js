import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  accountStatusRequestSchema,
  codeRequestSchema,
  codeVerificationSchema,
  tokenRefreshSchema,
} from "@drumside/domain/team/signIn.js";
import { z } from "zod";
import { createCodeDelivery } from "../auth/codeDelivery.js";
import { listAccounts } from "../auth/listAccounts.js";
import {
  createSession,
  deleteSession,
  refreshSession,
} from "../auth/sessions.js";
import { consumeSignInCode, issueSignInCode } from "../auth/signInCodes.js";
import { createSignInLimits } from "../auth/signInLimits.js";
import { hasValidStatusKey } from "../auth/statusKeys.js";
import { assertUserConfirmed } from "../auth/unconfirmedUsers.js";
import { hasUnknownCursor } from "../changes/cursorCheck.js";
import { createBatchedSelect } from "../database/batchedStatements.js";
import { withDeadline } from "../database/withDeadline.js";
import {
  emptySchema,
  signInSchema,
  tokensSchema,
} from "../openApi/responseSchemas.js";
import { createRecordSource } from "../records/createRecordSource.js";

const OTP_CONFIG = {
  summary: "Send a sign-in code by e-mail",
  isPublic: true,
  body: codeRequestSchema,
  status: 202,
};
const VERIFY_CONFIG = {
  summary: "Exchange a sign-in code for tokens",
  isPublic: true,
  body: codeVerificationSchema,
  response: signInSchema,
};
const REFRESH_CONFIG = {
  summary: "Exchange a refresh token for new tokens",
  isPublic: true,
  body: tokenRefreshSchema,
  response: tokensSchema,
};
const STATUS_CONFIG = {
  summary: "Tell a device what to keep of a user whose session has ended",
  isPublic: true,
  body: accountStatusRequestSchema,
  response: z.object({
    isDeactivated: z
      .boolean()
      .describe("Always false without the user's statusKey"),
    isDatabaseRestored: z
      .boolean()
      .describe("A restore has removed the cursor's commit"),
  }),
};
const LOGOUT_CONFIG = { summary: "End this sign-in", response: emptySchema };

/** The mailed code is used up, so the choice is sent back with a new one. */
async function offerRoasteryChoice(db, email, accounts) {
  const roasteries = accounts.map(
    ({ roasteryId, roasteryName, invitedAt }) => ({
      id: roasteryId,
      name: roasteryName,
      invitedAt,
    }),
  );
  const choice = { code: await issueSignInCode(db, email), roasteries };
  return { user: null, roastery: null, choice };
}

/** An active user, an unknown one and a wrong `statusKey` get the same response. */
async function readAccountStatus(db, account) {
  const { roasteryId, userId, cursor } = account;
  const isOwnDevice = await hasValidStatusKey(db, account);
  const user = await db
    .selectFrom("users")
    .select("isActive")
    .where("roasteryId", "=", roasteryId)
    .where("id", "=", userId)
    .executeTakeFirst();
  const selectRows = createBatchedSelect(db);
  return {
    isDeactivated: isOwnDevice && user?.isActive === false,
    isDatabaseRestored: await hasUnknownCursor(selectRows, roasteryId, [
      { cursor },
    ]),
  };
}

export async function registerAuthRoutes(app, { database, mailer }) {
  const { db, pool } = database;
  const { codesPerEmail, codesPerIp, guessesPerIp } = createSignInLimits(pool);
  const codeDelivery = createCodeDelivery(mailer, app.log);
  app.addHook("onClose", codeDelivery.waitForDeliveries);

  // Known and unknown addresses take the same steps before the response, so
  // neither its content nor its timing reveals an account.
  app.post("/auth/otp", { config: OTP_CONFIG }, async (request, reply) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await codesPerIp.consume(request.ip);
    await codeDelivery.assertAvailable();
    await codesPerEmail.consume(email);
    const code = await issueSignInCode(db, email);
    const accounts = await listAccounts(db, email);
    await reply.code(202).send({});
    if (accounts.length > 0) codeDelivery.startDelivery(email, code);
    return reply;
  });

  app.post("/auth/verify", { config: VERIFY_CONFIG }, async (request) => {
    const { email, code, roasteryId, canChooseRoastery } = parseInput(
      codeVerificationSchema,
      request.body,
    );
    await guessesPerIp.consume(request.ip);
    if (!(await consumeSignInCode(db, email, code))) {
      const message =
        "That code is wrong or has expired. Check it, or ask for a new one.";
      throw new Refusal("invalid_code", message, { fields: { code: message } });
    }
    // A completed sign-in counts toward no limit, whatever the size of the team.
    await Promise.all([
      codesPerEmail.reset(email),
      codesPerIp.refund(request.ip),
      guessesPerIp.refund(request.ip),
    ]);
    const accounts = (await listAccounts(db, email))
      .filter(({ isActive }) => isActive)
      .filter((account) => !roasteryId || account.roasteryId === roasteryId);
    if (accounts.length > 1 && canChooseRoastery) {
      return offerRoasteryChoice(db, email, accounts);
    }
    const [account] = accounts;
    if (!account) return { user: null, roastery: null };
    await assertUserConfirmed(db, account);

    const source = createRecordSource(database, account.roasteryId);
    const [user] = await source.load("users", [account.id]);
    const [roastery] = await source.load("roasteries", [account.roasteryId]);
    return { ...(await createSession(db, user)), user, roastery };
  });

  app.post("/auth/refresh", { config: REFRESH_CONFIG }, (request) => {
    const { refreshToken } = parseInput(tokenRefreshSchema, request.body);
    return withDeadline(refreshSession(db, refreshToken));
  });

  app.post("/auth/status", { config: STATUS_CONFIG }, (request) => {
    const account = parseInput(accountStatusRequestSchema, request.body);
    return withDeadline(readAccountStatus(db, account));
  });

  app.post("/auth/logout", { config: LOGOUT_CONFIG }, async ({ session }) => {
    await deleteSession(db, session);
    return {};
  });
}

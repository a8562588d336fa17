import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { inviteUser } from "@drumside/domain/team/inviteUser.js";
import { z } from "zod";
import { createSharedLimit } from "../auth/rateLimits.js";
import { confirmUser } from "../auth/unconfirmedUsers.js";
import { buildInvitationMessage } from "../mail/messages.js";
import { createRecordSource } from "../records/createRecordSource.js";

export const MAX_INVITATIONS_PER_WINDOW = 30;

const ROUTE_CONFIG = {
  summary: "Add or reactivate a team member, and e-mail an invitation",
  body: inviteUser.input,
  response: z.object({ user: z.looseObject({}), isMailSent: z.boolean() }),
  isAdminOnly: true,
};

export async function registerInvitationRoute(
  app,
  { settings, database, writer, mailer },
) {
  const invitationsPerRoastery = createSharedLimit(
    database.pool,
    "invitations",
    MAX_INVITATIONS_PER_WINDOW,
  );

  app.post("/invitations", { config: ROUTE_CONFIG }, async (request, reply) => {
    const { session } = request;
    const source = createRecordSource(database, session.roasteryId);
    const [inviter] = await source.load("users", [session.userId]);
    const [roastery] = await source.load("roasteries", [session.roasteryId]);
    const fields = parseInput(inviteUser.input, request.body);
    await invitationsPerRoastery.consume(roastery.id);

    const [{ status, body }] = await writer.runChanges(session, [
      { command: inviteUser, fields },
    ]);
    if (status !== 200) return reply.code(status).send(body);

    const [user] = body.records.users;
    await confirmUser(database.db, user);
    // Not the Host header: the caller could point the link at another site.
    const appUrl = settings.PUBLIC_URL;
    try {
      await mailer.sendMessage(
        buildInvitationMessage({ user, inviter, roastery, appUrl }),
      );
      return { user, isMailSent: true };
    } catch (error) {
      // The account is committed, and signing in does not need this message.
      request.log.error({ err: error }, "Invitation delivery failed");
      return { user, isMailSent: false };
    }
  });
}

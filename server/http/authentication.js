import { assertAdmin } from "@drumside/domain/team/user.js";
import { createProcessLimit } from "../auth/rateLimits.js";
import {
  createUnauthorizedRefusal,
  findSession,
  getUserKey,
} from "../auth/sessions.js";

const parseBearerToken = ({ headers }) =>
  headers.authorization?.match(/^Bearer (.+)$/i)?.[1];

/**
 * Every route needs a token and gets `request.session`, unless its config has
 * `isPublic`. Requests are counted per user, or per IP address without one.
 */
export function addAuthentication(app, { database, settings }) {
  const requestLimit = createProcessLimit(settings.MAX_REQUESTS_PER_MINUTE);

  app.decorateRequest("session", null);
  app.addHook("onRequest", async (request) => {
    const { isPublic, isAdminOnly } = request.routeOptions.config;
    const token = !isPublic && parseBearerToken(request);
    const session = token
      ? await findSession(database.preparedDb, token)
      : null;
    await requestLimit.consume(session ? getUserKey(session) : request.ip);
    if (isPublic) return;
    if (!session) throw createUnauthorizedRefusal();
    if (isAdminOnly) assertAdmin(session);
    request.session = session;
  });
}

import { authenticateToken } from "../auth/sessions.js";

export const PUBLIC_ROUTE = { config: { isPublic: true } };

/** Every route needs a token and gets `request.session`, unless it is public. */
export function addAuthentication(app, db) {
  app.decorateRequest("session", null);
  app.addHook("onRequest", async (request) => {
    if (request.routeOptions.config.isPublic) return;
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    request.session = await authenticateToken(db, token);
  });
}

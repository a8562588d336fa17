import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { translateDatabaseError } from "../database/databaseErrors.js";

export function createNotFoundRefusal() {
  return new Refusal("not_found", "There is nothing at this address", {
    status: 404,
  });
}

export function createUnreadableRefusal() {
  return new Refusal("unreadable", "The request could not be read", {
    status: 400,
  });
}

/** Turns any error into a Refusal, and logs those that are the server's fault. */
export function translateError(error, log) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    return new Refusal("too_large", "The request is too large", {
      status: 413,
    });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return createUnreadableRefusal();
  }
  const refusal =
    translateDatabaseError(error) ??
    new Refusal("internal_error", "Something went wrong on the server", {
      status: 500,
    });
  if (refusal.status >= 500) log.error({ err: error }, refusal.code);
  return refusal;
}

export function sendError(error, request, reply) {
  const { status, body } = translateError(error, request.log).toResponse();
  if (body.retryAfterSeconds) {
    reply.header("retry-after", body.retryAfterSeconds);
  }
  return reply.code(status).send(body);
}

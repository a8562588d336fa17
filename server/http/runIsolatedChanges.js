import { translateError } from "./errors.js";

// These statuses concern the whole request and not one of its changes.
const REQUEST_STATUSES = [401, 503];

export const getClientId = (fields) =>
  typeof fields?.clientId === "string" ? fields.clientId : undefined;

/** Runs changes as one commit; if it fails, isolates the one that caused it. */
export async function runIsolatedChanges(writer, request, changes) {
  try {
    return await writer.runChanges(request.session, changes);
  } catch (error) {
    const refusal = translateError(error, request.log);
    if (REQUEST_STATUSES.includes(refusal.status) || changes.length === 0) {
      throw refusal;
    }
    if (changes.length > 1) {
      const middle = Math.ceil(changes.length / 2);
      return [
        ...(await runIsolatedChanges(
          writer,
          request,
          changes.slice(0, middle),
        )),
        ...(await runIsolatedChanges(writer, request, changes.slice(middle))),
      ];
    }
    return [refusal.toResponse(getClientId(changes[0].fields))];
  }
}

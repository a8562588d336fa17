import { isFinalStatus } from "@drumside/domain/changes/protocol.js";
import { translateError } from "./errors.js";

// These statuses concern the whole request and not one of its changes.
const REQUEST_STATUSES = [401, 503];

export const getClientId = (fields) =>
  typeof fields?.clientId === "string" ? fields.clientId : undefined;

/** A change that only stores `refusal` as its receipt, for replays to find. */
function createRefusedChange({ command, fields }, refusal) {
  function apply() {
    throw refusal;
  }
  return { command: { ...command, read: async () => {}, apply }, fields };
}

/** Runs changes in one transaction; if it fails, isolates the one that caused it. */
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
    const [change] = changes;
    return isFinalStatus(refusal.status)
      ? writer.runChanges(request.session, [
          createRefusedChange(change, refusal),
        ])
      : [refusal.toResponse(getClientId(change.fields))];
  }
}

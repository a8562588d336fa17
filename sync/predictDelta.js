import { getCommand } from "@drumside/domain/changes/commands.js";
import { applyLedger } from "@drumside/domain/shelf/ledger/applyLedger.js";

/** Runs a change's command as the device predicts it. Throws its Refusal. */
export function predictDelta(change, records, { roasteryId, userId }) {
  const context = {
    records,
    input: change.payload,
    actor: records.get("users", userId),
    roastery: records.get("roasteries", roasteryId),
    at: change.queuedAt,
    now: change.queuedAt,
    clientId: change.clientId,
    takeNumber: () => null,
    isPrediction: true,
  };
  return applyLedger(getCommand(change.command).apply(context), context);
}

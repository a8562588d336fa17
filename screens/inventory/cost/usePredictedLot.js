import { getCurrentTime } from "@drumside/domain/changes/getCurrentTime.js";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { useState } from "react";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useServices } from "../../../hooks/useServices.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";

/** The lot as `command` would leave it, or null while it would refuse `getFields()`. */
export function usePredictedLot(command, getFields) {
  const records = useRecordSet();
  const roastery = useRoastery();
  const { createId } = useServices();
  const [{ clientId, now }] = useState(() => ({
    clientId: createId(),
    now: new Date().toISOString(),
  }));
  try {
    const input = parseInput(command.input, { id: clientId, ...getFields() });
    const at = getCurrentTime(command, { records, input, now });
    const context = { records, input, roastery, at, now, clientId, actor: {} };
    return command.apply(context).records.lots?.[0] ?? null;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return null;
  }
}

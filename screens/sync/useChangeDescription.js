import { getCommand } from "@drumside/domain/changes/commands.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useNamedRecords } from "./useNamedRecords.js";

/** Returns `change => text` in the user's words. */
export function useChangeDescription() {
  const format = useFormat();
  const records = useNamedRecords();
  return ({ command, payload }) =>
    getCommand(command).describe({ input: payload, records, format });
}

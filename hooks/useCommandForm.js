import { useState } from "react";
import { useAppForm } from "./useAppForm.js";
import { useServices } from "./useServices.js";
import { useEngine } from "./useWorkspace.js";

/**
 * A form that saves one change, however often it is submitted.
 *
 * - `toFields(values, base)`: the command's input, if it differs from the values
 * - `base`: the JSON value that the edit starts from; only its first value counts
 * - `failedChange`: a failed change that this form corrects and sends again
 * - `save(fields, {clientId, base})`: replaces the call to the sync engine
 */
export function useCommandForm({
  command,
  toFields = (values) => values,
  base: initialBase,
  failedChange,
  save,
  ...formOptions
}) {
  const engine = useEngine();
  const { createId } = useServices();
  const [{ clientId, base }] = useState(() => ({
    clientId: createId(),
    base: initialBase,
  }));

  function saveChange(values) {
    const fields = toFields(values, base);
    if (save) return save(fields, { clientId, base });
    return failedChange
      ? engine.resendChange(failedChange.clientId, fields, { base })
      : engine.submitChange(command, fields, { clientId, base });
  }

  return useAppForm({ ...formOptions, save: saveChange });
}

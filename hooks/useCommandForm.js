import { useState } from "react";
import { useAppForm } from "./useAppForm.js";
import { useRecoveredDraft } from "./useFormDraft.js";
import { useServices } from "./useServices.js";
import { useEngine } from "./useWorkspace.js";

/**
 * A form that saves one change, however often it is submitted or restored.
 *
 * - `toFields(values, base)`: the command's input, if it differs from the values
 * - `base`: the JSON value that the edit starts from. Only its first value counts,
 *   and a restored form keeps it
 * - `isEdit`: a restored form without a `base` takes its untouched fields from
 *   the current `defaultValues`, so that it does not undo a teammate's edit
 * - `failedChange`: a failed change that this form corrects and sends again
 * - `save(fields, {clientId, base})`: replaces the call to the sync engine
 */
export function useCommandForm({
  command,
  toFields = (values) => values,
  base: initialBase,
  isEdit = command.op === "update",
  failedChange,
  save,
  ...formOptions
}) {
  const engine = useEngine();
  const { createId } = useServices();
  const recoveredDraft = useRecoveredDraft(command.name);
  const [{ clientId, base }] = useState(() => ({
    clientId: recoveredDraft?.clientId ?? createId(),
    base: recoveredDraft ? recoveredDraft.base : initialBase,
  }));

  function saveChange(values) {
    const fields = toFields(values, base);
    if (save) return save(fields, { clientId, base });
    return failedChange
      ? engine.resendChange(failedChange.clientId, fields, { base })
      : engine.submitChange(command, fields, { clientId, base });
  }

  return useAppForm({
    ...formOptions,
    save: saveChange,
    refreshesDefaults: isEdit && !base,
    changeFields: {
      commandName: command.name,
      clientId,
      base,
      failedClientId: failedChange?.clientId,
    },
  });
}

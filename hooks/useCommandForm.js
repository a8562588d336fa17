import { useState } from "react";
import { useAppForm } from "./useAppForm.js";
import { useServices } from "./useServices.js";
import { useEngine } from "./useWorkspace.js";

/**
 * A form that saves one change, however often it is submitted.
 *
 * - `toFields(values)`: the command's input, if it differs from the values
 * - `base`: the versioned record as it was when the form opened
 * - `failedChange`: a failed change that this form corrects and sends again
 */
export function useCommandForm({
  command,
  toFields = (values) => values,
  base,
  failedChange,
  ...formOptions
}) {
  const engine = useEngine();
  const { createId } = useServices();
  const [clientId] = useState(createId);

  function save(values) {
    const fields = toFields(values);
    return failedChange
      ? engine.resendChange(failedChange.clientId, fields)
      : engine.submitChange(command, fields, { clientId, base });
  }

  return useAppForm({ ...formOptions, save });
}

import { deriveId } from "@drumside/domain/values/ids.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useEngine } from "../../hooks/useWorkspace.js";

/**
 * A form that submits `command` for each of `orderIds`, or corrects `failedChange`.
 * `onSaved` gets the new changes.
 */
export function useStopForm({ orderIds, ...formOptions }) {
  const engine = useEngine();
  const { command, failedChange } = formOptions;

  async function saveOrders(fields, { clientId }) {
    if (failedChange) {
      await engine.resendChange(failedChange.clientId, fields);
      return [];
    }
    const changes = [];
    for (const id of orderIds) {
      const options = { clientId: deriveId(clientId, id) };
      changes.push(
        await engine.submitChange(command, { ...fields, id }, options),
      );
    }
    return changes;
  }

  return useCommandForm({ ...formOptions, save: saveOrders });
}

import {
  createOrder,
  updateOrder,
} from "@drumside/domain/orders/draftCommands.js";
import { mergeOrder } from "@drumside/domain/orders/mergeOrder.js";
import { pickEditableFields } from "@drumside/domain/orders/orderEdits.js";
import { useRef, useState } from "react";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { pickChangedFields } from "../../../utils/pickChangedFields.js";
import { collectFailedEdits } from "../OrderConflict/collectFailedEdits.js";

/** Both people's edits. A clash takes the user's side, unless `theirKeys` has it. */
function mergeFailedEdits({ versions }, theirKeys) {
  const choices = mergeOrder(versions).clashes.map(({ key }) => [
    key,
    theirKeys.includes(key) ? "theirs" : "mine",
  ]);
  return mergeOrder(versions, Object.fromEntries(choices)).merged;
}

/** The form of a new draft (no `order`), an edit, or a failed change of either. */
export function useOrderForm({
  order,
  failedChange,
  theirKeys = [],
  initialFields,
  onSaved,
}) {
  const engine = useEngine();
  const [failedEdits] = useState(
    () =>
      order && failedChange && collectFailedEdits(engine, order, failedChange),
  );
  const isConfirmedRef = useRef(false);
  const newFields = failedChange?.payload ?? initialFields;

  function toFields(values, base) {
    if (!base) {
      // The form has applied the delivery charge, and the user may have removed it.
      return {
        ...newFields,
        ...values,
        hasFinalLines: true,
        isConfirmed: isConfirmedRef.current,
      };
    }
    const changes = pickChangedFields(pickEditableFields(base), values);
    return { id: base.id, ...changes };
  }

  function replaceFailedEdits(fields, { base }) {
    const { firstEdit, absorbedIds } = failedEdits;
    const options = { base, absorbedIds };
    return engine.replaceChange(
      firstEdit.clientId,
      updateOrder,
      fields,
      options,
    );
  }

  const form = useCommandForm({
    command: order ? updateOrder : createOrder,
    defaultValues: failedEdits
      ? mergeFailedEdits(failedEdits, theirKeys)
      : pickEditableFields(order ?? newFields),
    toFields,
    base: order,
    failedChange,
    save: failedEdits && replaceFailedEdits,
    onSaved,
  });

  async function submitConfirmed() {
    isConfirmedRef.current = true;
    await form.submit();
    isConfirmedRef.current = false;
  }

  return { ...form, submitConfirmed };
}

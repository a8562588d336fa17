import {
  createOrder,
  updateOrder,
} from "@drumside/domain/orders/draftCommands.js";
import { useState } from "react";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { pickChangedFields } from "../../../utils/pickChangedFields.js";

function toFormValues({
  customerId = null,
  dueDate = null,
  note = null,
  lines = [],
}) {
  return {
    customerId,
    dueDate,
    note,
    lines: lines.map(({ id, productId, qty, unitPrice, grind }) => ({
      id,
      productId,
      qty,
      unitPrice,
      grind,
    })),
  };
}

/** The form of a new draft (no `order`), an edit, or a failed change of either. */
export function useOrderForm({ order, failedChange, initialFields, onSaved }) {
  // Conflicts are detected against the version that the editor opened with.
  const [base] = useState(order);
  const defaultValues = toFormValues({
    ...initialFields,
    ...base,
    ...failedChange?.payload,
  });
  const { replacesOrderId } = failedChange?.payload ?? initialFields;

  function toFields(values) {
    if (!base) return { ...values, replacesOrderId };
    const fields = pickChangedFields(defaultValues, values);
    return { id: base.id, baseVersion: base.version, ...fields };
  }

  return useCommandForm({
    command: base ? updateOrder : createOrder,
    defaultValues,
    toFields,
    base,
    failedChange,
    onSaved,
  });
}

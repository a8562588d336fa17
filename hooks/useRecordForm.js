import { useState } from "react";
import { pickChangedFields } from "../utils/pickChangedFields.js";
import { useCommandForm } from "./useCommandForm.js";

const keepValues = (values) => values;

/**
 * The form of a new record (no `record`), an edit, or a failed change of either.
 * `mustSave` also submits an untouched edit. `definition` holds:
 *
 * - `create`, `update`: the commands
 * - `emptyFields`: every field of the form, with its value on a new record
 * - `toValues(fields)`, `toFields(values, openedFields)`: if their shapes differ
 * - `keepsOpenedFields`: a restored edit keeps the `openedFields` that it began with
 * - `Fields`: the component with the inputs; it gets `record`
 */
export function useRecordForm(
  definition,
  { record, failedChange, initialFields, mustSave, onSaved },
) {
  const { toValues = keepValues, toFields = keepValues } = definition;
  // Kept from the first render, so a teammate's later edit is not sent back as ours.
  const [openedFields] = useState(() => {
    const source = { ...(record ?? initialFields), ...failedChange?.payload };
    return Object.fromEntries(
      Object.entries(definition.emptyFields).map(([field, emptyValue]) => [
        field,
        source[field] ?? emptyValue,
      ]),
    );
  });

  const form = useCommandForm({
    command: record ? definition.update : definition.create,
    defaultValues: toValues(openedFields),
    base: record && definition.keepsOpenedFields ? openedFields : undefined,
    toFields: (values, base = openedFields) =>
      record
        ? { id: record.id, ...pickChangedFields(base, toFields(values, base)) }
        : toFields(values, base),
    failedChange,
    onSaved: (change) => onSaved(change?.payload.id),
  });

  const isUnchanged = record && !failedChange && !mustSave && !form.isDirty;
  return isUnchanged ? { ...form, submit: () => onSaved(record.id) } : form;
}

import {
  completeGroups,
  flattenGroups,
  nestGroups,
} from "@drumside/domain/records/fieldGroups.js";
import { useState } from "react";
import { pickChangedFields } from "../utils/pickChangedFields.js";
import { withSubmitCheck } from "../utils/withSubmitCheck.js";
import { useCommandForm } from "./useCommandForm.js";

const keepValues = (values) => values;

const useNoSubmitCheck = () => () => true;

/**
 * The form of a new record (no `record`), an edit, or a failed change of either.
 * `mustSave` also submits an untouched edit. `definition` holds:
 *
 * - `create`, `update`: the commands
 * - `emptyFields`: every field of the form, with its value on a new record
 * - `toValues(fields)`, `toFields(values, openedFields)`: if their shapes differ
 * - `keepsOpenedFields`: a restored edit keeps the `openedFields` that it began with
 * - `useSubmitCheck()`: returns `confirmValues(values, record)`, which can stop a save
 * - `Fields`: the component with the inputs; it gets `record`
 */
export function useRecordForm(
  definition,
  { record, failedChange, initialFields, mustSave, onSaved },
) {
  const {
    toValues = keepValues,
    toFields = keepValues,
    useSubmitCheck = useNoSubmitCheck,
  } = definition;
  const confirmValues = useSubmitCheck();
  const { groups } = definition.update;
  const failedFields = failedChange?.payload ?? {};
  // Kept from the first render, so a teammate's later edit is not sent back as ours.
  const [openedFields] = useState(() => {
    const source = {
      ...(record ?? initialFields),
      ...completeGroups(failedFields, record, groups),
    };
    return Object.fromEntries(
      Object.entries(definition.emptyFields).map(([field, emptyValue]) => [
        field,
        source[field] ?? emptyValue,
      ]),
    );
  });

  function pickEdits(base, fields) {
    const flatten = (nestedFields) => flattenGroups(nestedFields, groups);
    // A resend replaces a failed change's whole group.
    return nestGroups({
      ...flatten(failedFields),
      ...pickChangedFields(flatten(base), flatten(fields)),
    });
  }

  const form = useCommandForm({
    command: record ? definition.update : definition.create,
    defaultValues: toValues(openedFields),
    base: record && definition.keepsOpenedFields ? openedFields : undefined,
    toFields: (values, base = openedFields) =>
      record
        ? { id: record.id, ...pickEdits(base, toFields(values, base)) }
        : toFields(values, base),
    failedChange,
    onSaved: (change) => onSaved(change?.payload.id),
  });

  const isUnchanged = record && !failedChange && !mustSave && !form.isDirty;
  return isUnchanged
    ? { ...form, submit: () => onSaved(record.id) }
    : withSubmitCheck(form, (values) => confirmValues(values, record));
}

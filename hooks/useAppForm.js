import { useCallback, useEffect, useRef, useState } from "react";
import { get, useForm } from "react-hook-form";
import { useErrorMessage } from "./useErrorMessage.js";
import { useFormDraft, useRecoveredDraft } from "./useFormDraft.js";
import { useServices } from "./useServices.js";

/**
 * A react-hook-form whose rules live in the domain. `save(values)` may throw a
 * Refusal: its field messages appear beside their fields, others in FormFooter.
 * Unsaved input comes back after a restart or a new sign-in. useCommandForm sets:
 *
 * - `changeFields`: stored with that input
 * - `refreshesDefaults`: untouched fields then take the current `defaultValues`
 */
export function useAppForm({
  defaultValues: currentDefaults,
  save,
  onSaved,
  changeFields,
  refreshesDefaults,
}) {
  const recoveredDraft = useRecoveredDraft(changeFields?.commandName);
  const [defaultValues] = useState(() => ({
    ...currentDefaults,
    ...(!refreshesDefaults && recoveredDraft?.defaultValues),
  }));
  const form = useForm({
    defaultValues: { ...defaultValues, ...recoveredDraft?.changedValues },
  });
  const getErrorMessage = useErrorMessage();
  const activeSubmit = useRef(null);
  const isSavedRef = useRef(false);
  const removeDraft = useFormDraft(form, {
    recoveredDraft,
    defaultValues,
    changeFields,
    isSavedRef,
  });
  const { isDirty } = form.formState;
  const hasUnsavedChanges = useCallback(
    () => isDirty && !isSavedRef.current,
    [isDirty],
  );

  const { addUnloadGuard } = useServices();
  useEffect(
    () => addUnloadGuard?.(hasUnsavedChanges),
    [addUnloadGuard, hasUnsavedChanges],
  );

  // react-hook-form clears a field's error on an edit, but not the form's.
  const { subscribe, clearErrors } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, errors }) {
          if (type === "change" && errors.root) clearErrors("root");
        },
      }),
    [subscribe, clearErrors],
  );

  function showError(error, values) {
    const fieldErrors = Object.entries(
      error.details?.fields ?? error.body?.fields ?? {},
    ).filter(
      ([name]) =>
        get(values, name) !== undefined && !Array.isArray(get(values, name)),
    );
    fieldErrors.forEach(([name, message], index) => {
      form.setError(name, { message }, { shouldFocus: index === 0 });
    });
    if (fieldErrors.length === 0) {
      form.setError("root", { message: getErrorMessage(error) });
    }
  }

  async function saveValues(values) {
    try {
      const result = await save(values);
      isSavedRef.current = true;
      removeDraft();
      onSaved?.(result);
    } catch (error) {
      showError(error, values);
    }
  }

  function submit() {
    activeSubmit.current ??= form
      .handleSubmit(saveValues)()
      .finally(() => {
        activeSubmit.current = null;
      });
    return activeSubmit.current;
  }

  return {
    ...form,
    isDirty,
    submit,
    hasUnsavedChanges,
  };
}

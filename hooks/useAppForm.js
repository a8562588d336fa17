import { useCallback, useEffect, useRef } from "react";
import { get, useForm } from "react-hook-form";
import { useErrorMessage } from "./useErrorMessage.js";
import { useServices } from "./useServices.js";

/**
 * A react-hook-form whose rules live in the domain. `save(values)` may throw a
 * Refusal: its field messages appear beside their fields, others in FormFooter.
 */
export function useAppForm({ defaultValues, save, onSaved }) {
  const form = useForm({ defaultValues });
  const getErrorMessage = useErrorMessage();
  const activeSubmit = useRef(null);
  const isSaved = useRef(false);
  const { isDirty } = form.formState;
  const hasUnsavedChanges = useCallback(
    () => isDirty && !isSaved.current,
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
      isSaved.current = true;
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

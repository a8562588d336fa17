import { createContext, use, useEffect, useEffectEvent, useState } from "react";
import { showToast } from "../store/toastStore.js";
import { pickChangedFields } from "../utils/pickChangedFields.js";

/** The stored draft of the surrounding screen or sheet. Null at Sign-in. */
export const DraftScopeContext = createContext(null);

/** The draft that this form left in an earlier launch or session, if any. */
export function useRecoveredDraft(commandName) {
  const scope = use(DraftScopeContext);
  const [draft] = useState(() => scope?.findRecovered(commandName));
  return draft;
}

/**
 * Stores each change to `form`, and returns the function that removes the draft.
 * `form` must have started with the values of `recoveredDraft`, if there is one.
 */
export function useFormDraft(
  { subscribe, resetDefaultValues },
  { recoveredDraft, defaultValues, changeFields, isSavedRef },
) {
  const scope = use(DraftScopeContext);
  // Without a command, a sheet only returns a choice to its opener.
  const isEnabled = Boolean(scope && (scope.canReopen || changeFields));

  const finishRestore = useEffectEvent(() => {
    scope.markRestored();
    // The restored values then count as unsaved changes.
    resetDefaultValues(defaultValues);
    showToast("Your unsaved changes are back");
  });
  useEffect(() => {
    if (recoveredDraft) finishRestore();
  }, [recoveredDraft]);

  const storeValues = useEffectEvent((values) => {
    if (isSavedRef.current) return;
    // The form mutates `values` in place.
    const changedValues = structuredClone(
      pickChangedFields(defaultValues, values),
    );
    if (Object.keys(changedValues).length === 0) scope.removeDraft();
    else scope.saveDraft({ ...changeFields, defaultValues, changedValues });
  });
  useEffect(() => {
    if (!isEnabled) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => storeValues(values),
    });
  }, [isEnabled, subscribe]);

  return () => scope?.removeDraft();
}

import { useEffect, useEffectEvent } from "react";
import { showToast } from "../../../store/toastStore.js";
import { useCuppingDraft } from "./useCuppingDraft.js";

/** Restores the stored table into `form`, and then stores each change to it. */
export function useDraftPersistence(
  { reset, subscribe },
  { isEnabled, onRestored },
) {
  const { isLoaded, draft, storeDraft } = useCuppingDraft();

  const restoreDraft = useEffectEvent(() => {
    if (!draft) return;
    reset(draft, { keepDefaultValues: true });
    showToast("Your unsaved scores are back");
    onRestored(draft);
  });
  const storeValues = useEffectEvent(({ values }) =>
    // The form mutates `values` in place.
    storeDraft(values.samples.length > 0 ? structuredClone(values) : null),
  );

  useEffect(() => {
    if (!isEnabled || !isLoaded) return undefined;
    restoreDraft();
    return subscribe({
      formState: { values: true },
      callback: (state) => storeValues(state),
    });
  }, [isEnabled, isLoaded, subscribe]);
}

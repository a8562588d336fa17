import { useDeviceValue } from "../../../hooks/useDeviceValue.js";
import { useErrorMessage } from "../../../hooks/useErrorMessage.js";
import { showToast } from "../../../store/toastStore.js";

/** The form values of the cupping table in progress, or null. */
export function useCuppingDraft() {
  const getErrorMessage = useErrorMessage();
  const [draft, updateDraft] = useDeviceValue("cuppingDraft", null);
  return {
    isLoaded: draft !== undefined,
    draft,
    storeDraft: (values) =>
      updateDraft(() => values).catch((error) =>
        showToast(getErrorMessage(error)),
      ),
  };
}

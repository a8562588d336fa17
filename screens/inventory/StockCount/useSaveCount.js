import { countStock } from "@drumside/domain/inventory/countStock.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useState } from "react";
import { useErrorMessage } from "../../../hooks/useErrorMessage.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import { useCountDraft } from "./useCountDraft.js";

/**
 * Queues each entry of the draft. A refused entry stays in the draft, with its
 * message in `errorsByClientId`; `onSaved` runs only if there is none.
 */
export function useSaveCount(onSaved) {
  const engine = useEngine();
  const getErrorMessage = useErrorMessage();
  const { entries, removeEntries } = useCountDraft();
  const [errorsByClientId, setErrorsByClientId] = useState({});

  async function saveCount() {
    const savedLotIds = [];
    const errors = {};
    for (const { lotId, countedKg, at, clientId } of entries) {
      try {
        // The stored clientId makes a repeat after a kill the same change.
        const options = { clientId, at };
        await engine.submitChange(countStock, { lotId, countedKg }, options);
        savedLotIds.push(lotId);
      } catch (error) {
        errors[clientId] = getErrorMessage(error);
      }
    }
    setErrorsByClientId(errors);
    if (savedLotIds.length === 0) return;
    await removeEntries(savedLotIds);
    showToast(`Count saved for ${formatCount(savedLotIds.length, "lot")}`);
    if (savedLotIds.length === entries.length) onSaved();
  }

  return { saveCount, errorsByClientId };
}

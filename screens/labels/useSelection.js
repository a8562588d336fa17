import { createContext, useMemo } from "react";
import { useDeviceValue } from "../../hooks/useDeviceValue.js";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";
import { showErrorToast } from "../../store/toastStore.js";

const NO_IDS = [];

/** Holds the result of `useSelection`. */
export const SelectionContext = createContext(null);

/** The selected ids of `kind`. Each kind's selection is stored on the device. */
export function useSelection(kind) {
  const getErrorMessage = useErrorMessage();
  const [storedIds, updateIds] = useDeviceValue(
    `labelSelection:${kind}`,
    NO_IDS,
  );
  const selectedIds = useMemo(() => new Set(storedIds), [storedIds]);

  function setSelected(ids, isSelected) {
    const changedIds = new Set(ids);
    updateIds((current) => [
      ...current.filter((id) => !changedIds.has(id)),
      ...(isSelected ? ids : []),
    ]).catch((error) => showErrorToast(getErrorMessage(error)));
  }

  return { selectedIds, setSelected };
}

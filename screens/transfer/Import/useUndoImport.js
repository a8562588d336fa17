import { useQueryClient } from "@tanstack/react-query";
import { useSheet } from "../../../hooks/useSheet.js";
import { useApi } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import UndoSheet from "./UndoSheet.js";

export const HISTORY_QUERY_KEY = ["imports"];

/** Returns `undoImport(id)`, which shows what would stay, and resolves to whether it was undone. */
export function useUndoImport() {
  const api = useApi();
  const openSheet = useSheet();
  const queryClient = useQueryClient();
  return async function undoImport(id) {
    const preview = await api.undoImport(id, { isDryRun: true });
    if (!(await openSheet(UndoSheet, { preview }))) return false;
    const { keptCount } = await api.undoImport(id, { isDryRun: false });
    showToast(
      keptCount > 0
        ? `Import undone, apart from ${keptCount} in use`
        : "Import undone",
    );
    await queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
    return true;
  };
}

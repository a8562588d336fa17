import { useCallback } from "react";
import ConfirmSheet from "../components/sheet/ConfirmSheet.js";
import { useSheet } from "./useSheet.js";

export const DISCARD_PROMPT = {
  icon: "trash-outline",
  title: "Discard your changes?",
  message: "What you entered here has not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

/** Returns `askConfirmation(prompt)`, which resolves to a boolean. */
export function useConfirm() {
  const openSheet = useSheet();
  return useCallback(
    async (prompt) => (await openSheet(ConfirmSheet, prompt)) === true,
    [openSheet],
  );
}

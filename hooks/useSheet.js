import { createContext, use } from "react";

export const SheetContext = createContext(null);

/** True for the screens that a sheet covers, and false inside the sheet. */
export const IsSheetOpenContext = createContext(false);

/**
 * Returns `openSheet(Component, props)`. The component also gets
 * `onClose(result)`, and the returned promise resolves to that result.
 */
export function useSheet() {
  return use(SheetContext);
}

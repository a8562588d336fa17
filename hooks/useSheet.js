import { createContext, use } from "react";

export const SheetContext = createContext(null);

/**
 * Returns `openSheet(Component, props)`. The component also gets
 * `onClose(result)`, and the returned promise resolves to that result.
 */
export function useSheet() {
  return use(SheetContext);
}

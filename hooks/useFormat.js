import { createContext, use } from "react";

export const FormatContext = createContext(null);

/** The roastery's `today`, and formatters for money, weights and dates. */
export function useFormat() {
  return use(FormatContext);
}

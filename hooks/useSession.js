import { createContext, use } from "react";
import { useStore } from "zustand";

export const SessionContext = createContext(null);

export function useSession(selector) {
  return useStore(use(SessionContext), selector);
}

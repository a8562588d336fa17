import { createContext, use } from "react";
import { useStore } from "zustand";
import {
  selectCurrentUser,
  selectIsOffline,
  selectRoastery,
} from "../store/selectors.js";

export const WorkspaceContext = createContext(null);

export function useWorkspace(selector) {
  return useStore(use(WorkspaceContext), selector);
}

export const useEngine = () => useWorkspace((state) => state.engine);

export const useApi = () => useWorkspace((state) => state.api);

export const useRoastery = () => useWorkspace(selectRoastery);

export const useCurrentUser = () => useWorkspace(selectCurrentUser);

export const useIsOffline = () => useWorkspace(selectIsOffline);

/** The queued or failed change with this clientId, if there is one. */
export function useOpenChange(clientId) {
  return useWorkspace(({ openChanges }) =>
    openChanges.find((change) => change.clientId === clientId),
  );
}

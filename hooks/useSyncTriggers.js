import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "./useServices.js";
import { useEngine } from "./useWorkspace.js";

/** Syncs when the network changes and when the app returns to the foreground. */
export function useSyncTriggers() {
  const engine = useEngine();
  const { subscribeToNetwork } = useServices();

  useEffect(
    () => subscribeToNetwork(engine.reconnect),
    [engine, subscribeToNetwork],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") engine.reconnect();
    });
    return () => subscription.remove();
  }, [engine]);
}

import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";

const RETRY_INTERVAL_MS = 30_000;

/** Repeats the cleanup of ended sessions whenever the server may be in reach. */
export default function EndedSessionCleanup() {
  const { subscribeToNetwork } = useServices();
  const isRestored = useSession((state) => state.isRestored);
  const isDue = useSession((state) => state.isCleanupDue);
  const cleanUp = useSession((state) => state.cleanUpEndedSessions);

  useEffect(() => {
    if (!isDue) return undefined;
    const timer = setInterval(cleanUp, RETRY_INTERVAL_MS);
    const unsubscribe = subscribeToNetwork(cleanUp);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isDue, cleanUp, subscribeToNetwork]);

  useEffect(() => {
    if (!isRestored) return undefined;
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") cleanUp();
    });
    return () => subscription.remove();
  }, [isRestored, cleanUp]);

  return null;
}

import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

/** Asks for the camera. `permission` is null until the user has answered. */
export function useCameraAccess() {
  const [permission, requestPermission, refreshPermission] =
    useCameraPermissions({ request: true });

  // The user may return from Settings with the permission changed.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return { permission, requestPermission };
}

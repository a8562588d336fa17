import { useFocusEffect } from "@react-navigation/native";
import { useCameraPermissions } from "expo-camera";
import { useCallback } from "react";
import { AppState } from "react-native";

/** Requests the camera. It is neither granted nor denied until the user answers. */
export function useCameraAccess() {
  const [permission, requestPermission, refreshPermission] =
    useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;

  // The user may have granted it since, in Settings or on another screen.
  useFocusEffect(
    useCallback(() => {
      if (!isDenied) return undefined;
      refreshPermission();
      const subscription = AppState.addEventListener("change", (appState) => {
        if (appState === "active") refreshPermission();
      });
      return () => subscription.remove();
    }, [isDenied, refreshPermission]),
  );

  return {
    isGranted: permission?.granted === true,
    isDenied,
    canAskAgain: permission?.canAskAgain,
    requestPermission,
  };
}

import { useState } from "react";
import { useServices } from "../../hooks/useServices.js";
import { useBarcodeDecoder } from "./useBarcodeDecoder.js";
import { useCameraAccess } from "./useCameraAccess.js";

/** `problem` holds the props of a CameraNotice, if the camera cannot scan. */
export function useCameraStatus() {
  const { openSettings } = useServices();
  const access = useCameraAccess();
  const decoder = useBarcodeDecoder();
  const [hasMountError, setHasMountError] = useState(false);

  function findProblem() {
    if (access.isDenied) {
      return {
        title: "Camera access is off",
        message:
          "Drumside needs the camera to read labels, and saves no pictures. Allow it in settings, or type the code below.",
        onOpenSettings: openSettings,
        onRetry: access.canAskAgain ? access.requestPermission : undefined,
      };
    }
    if (hasMountError) {
      return {
        title: "The camera did not start",
        message:
          "Another app may be using it. Close that app, or type the code below.",
        onRetry: () => setHasMountError(false),
      };
    }
    if (decoder.isError) {
      return {
        title: "The scanner did not load",
        message:
          "This browser needs a connection to fetch it. Until then, type the code below.",
        onRetry: decoder.retryLoad,
      };
    }
    return null;
  }

  return {
    problem: findProblem(),
    isReady: access.isGranted && decoder.isReady,
    handleMountError: () => setHasMountError(true),
  };
}

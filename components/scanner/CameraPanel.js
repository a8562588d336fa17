import { useState } from "react";
import { useServices } from "../../hooks/useServices.js";
import CameraNotice from "./CameraNotice.js";
import { useBarcodeDecoder } from "./useBarcodeDecoder.js";
import Viewfinder from "./Viewfinder.js";

/** The viewfinder, or the reason why the camera cannot scan. */
export default function CameraPanel({ access, isActive, onStart, onRead }) {
  const { openSettings } = useServices();
  const decoder = useBarcodeDecoder();
  const [hasMountError, setHasMountError] = useState(false);

  if (access.isDenied) {
    return (
      <CameraNotice
        title="Camera access is off"
        message="Drumside needs the camera to read labels, and saves no pictures. Allow it in settings, or type the code below."
        onOpenSettings={openSettings}
        onRetry={access.canAskAgain ? access.requestPermission : undefined}
      />
    );
  }
  if (hasMountError) {
    return (
      <CameraNotice
        title="The camera did not start"
        message="Another app may be using it. Close that app, or type the code below."
        onRetry={() => setHasMountError(false)}
      />
    );
  }
  if (decoder.isError) {
    return (
      <CameraNotice
        title="The scanner did not load"
        message="This browser needs a connection to fetch it. Until then, type the code below."
        onRetry={decoder.retryLoad}
      />
    );
  }
  return (
    <Viewfinder
      isActive={isActive}
      isReady={access.isGranted && decoder.isReady}
      onCameraReady={onStart}
      onBarcodeScanned={onRead}
      onMountError={() => setHasMountError(true)}
    />
  );
}

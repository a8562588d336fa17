import { isEan } from "@drumside/domain/codes/ean.js";
import { RepeatFilter } from "@drumside/domain/codes/RepeatFilter.js";
import { useNavigation } from "@react-navigation/native";
import { impactAsync } from "expo-haptics";
import { use, useEffect, useRef, useState } from "react";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";
import { IsSheetOpenContext } from "../../hooks/useSheet.js";
import { showErrorToast } from "../../store/toastStore.js";

// On a bag's label the QR code says more than the EAN, so it gets time to be read first.
const EAN_DELAY_MS = 300;

/** Turns camera frames and typed codes into one `onScan(text)` call at a time. */
export function useScanHandlers(onScan) {
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isSheetOpen = use(IsSheetOpenContext);
  const [repeatFilter] = useState(() => new RepeatFilter());
  const [isBusy, setIsBusy] = useState(false);
  // In a browser, expo-camera keeps its first callback, so handlers read refs.
  const isBusyRef = useRef(false);
  const isCoveredRef = useRef(false);
  const onScanRef = useRef(onScan);
  const eanTimerRef = useRef(null);
  useEffect(() => () => clearTimeout(eanTimerRef.current), []);
  useEffect(() => {
    isCoveredRef.current = isSheetOpen;
    onScanRef.current = onScan;
  });

  /** Resolves to whether `onScan` accepted `text`. */
  async function submitCode(text) {
    if (isBusyRef.current) return false;
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      return (await onScanRef.current(text)) !== false;
    } catch (error) {
      showErrorToast(getErrorMessage(error));
      return false;
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  function submitCameraRead(text) {
    if (!navigation.isFocused()) return;
    if (repeatFilter.checkRepeat(text, Date.now())) return;
    if (isBusyRef.current || isCoveredRef.current) return;
    repeatFilter.markScanned(text, Date.now());
    impactAsync();
    submitCode(text);
  }

  function handleCameraRead({ data: text }) {
    if (!text?.trim()) return;
    if (!isEan(text)) return submitCameraRead(text);
    eanTimerRef.current ??= setTimeout(() => {
      eanTimerRef.current = null;
      submitCameraRead(text);
    }, EAN_DELAY_MS);
  }

  return {
    isBusy,
    submitCode,
    handleCameraRead,
    handleCameraStart: () => repeatFilter.restartWindow(Date.now()),
  };
}

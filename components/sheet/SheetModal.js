import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useState } from "react";
import { Modal, Platform } from "react-native";
import DoubleTapGuard from "../DoubleTapGuard.js";
import { CanOpenKeyboardContext } from "../form/useInputFocus.js";

/** The browser's Back or a link can change the screen under an open sheet. */
function useScreenChange(onChange) {
  // There is no navigator before the first sync.
  const navigation = use(NavigationContainerRefContext);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const getRouteKey = () => navigation?.getCurrentRoute()?.key;
    const initialKey = getRouteKey();
    return navigation?.addListener("state", () => {
      if (getRouteKey() !== initialKey) handleChange();
    });
  }, [navigation]);
}

/** Escape and the platform's Back dismiss the sheet of `topSlot`. */
export default function SheetModal({ topSlot, children }) {
  // Android ignores a keyboard request from a dialog that is not shown yet.
  const [canOpenKeyboard, setCanOpenKeyboard] = useState(
    Platform.OS !== "android",
  );
  const dismissTopSheet = () => topSlot?.dismissRef.current();

  useScreenChange(dismissTopSheet);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-labelledby={topSlot?.titleId}
      onShow={() => setCanOpenKeyboard(true)}
      onRequestClose={dismissTopSheet}
    >
      <CanOpenKeyboardContext value={canOpenKeyboard}>
        {children}
      </CanOpenKeyboardContext>
      <DoubleTapGuard />
    </Modal>
  );
}

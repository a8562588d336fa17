import { useEffect, useState } from "react";
import { Modal, Platform } from "react-native";
import { useServices } from "../../hooks/useServices.js";
import { CanOpenKeyboardContext } from "../form/useInputFocus.js";

/** Escape and the platform's Back dismiss the sheet of `topSlot`. */
export default function SheetModal({ topSlot, children }) {
  const { addBackListener } = useServices();
  // Android ignores a keyboard request from a dialog that is not shown yet.
  const [canOpenKeyboard, setCanOpenKeyboard] = useState(
    Platform.OS !== "android",
  );
  const dismissTopSheet = () => topSlot?.dismissRef.current();

  useEffect(() => addBackListener?.(dismissTopSheet));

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
    </Modal>
  );
}

import { createContext, use, useEffect, useState } from "react";
import { Platform } from "react-native";

/** False inside a Modal whose window cannot open the keyboard yet. */
export const CanOpenKeyboardContext = createContext(true);

/** The TextInput props that make `autoFocus` behave alike on every platform. */
export function useInputFocus(
  inputRef,
  { autoFocus, selectTextOnFocus, value },
) {
  const canOpenKeyboard = use(CanOpenKeyboardContext);
  const [isFocusDeferred] = useState(autoFocus && !canOpenKeyboard);

  useEffect(() => {
    if (isFocusDeferred && canOpenKeyboard) inputRef.current.focus();
  }, [inputRef, isFocusDeferred, canOpenKeyboard]);

  // iOS applies selectTextOnFocus only in `focus()`, so typing would append.
  const needsSelection = Platform.OS === "ios" && selectTextOnFocus;
  const selectText = () => inputRef.current.setSelection(0, value.length);

  return {
    autoFocus: autoFocus && !isFocusDeferred,
    ...(needsSelection && { onFocus: selectText }),
  };
}

import { createContext, use, useEffect, useState } from "react";
import { Platform } from "react-native";

/** False inside a Modal whose window cannot open the keyboard yet. */
export const CanOpenKeyboardContext = createContext(true);

/** The TextInput props that make `autoFocus` and `selectTextOnFocus` behave alike everywhere. */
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
  // Android also applies it at the next layout, which can follow the first digit.
  const needsSelection = Platform.OS !== "web" && selectTextOnFocus;
  const selectText = () => inputRef.current.setSelection(0, value.length);

  return {
    autoFocus: autoFocus && !isFocusDeferred,
    ...(needsSelection && { selectTextOnFocus: false, onFocus: selectText }),
  };
}

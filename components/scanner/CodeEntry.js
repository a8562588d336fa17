import { useFocusEffect } from "@react-navigation/native";
import { use, useCallback, useRef, useState } from "react";
import { IsSheetOpenContext } from "../../hooks/useSheet.js";
import { presets } from "../../theme/index.js";
import Button from "../Button.js";
import Input from "../form/Input.js";
import Row from "../Row.js";

/**
 * A handheld scanner is a keyboard that types a code and Enter, so the field
 * takes the focus. The on-screen keyboard stays closed until it is touched.
 */
export default function CodeEntry({
  placeholder,
  submitLabel,
  isBusy,
  onSubmit,
}) {
  const isSheetOpen = use(IsSheetOpenContext);
  const inputRef = useRef(null);
  const [{ text, selection }, setEntry] = useState({ text: "" });
  const [inputMode, setInputMode] = useState("none");

  useFocusEffect(
    useCallback(() => {
      if (isSheetOpen) return undefined;
      const input = inputRef.current;
      input.focus();
      return () => {
        input.blur();
        setInputMode("none");
      };
    }, [isSheetOpen]),
  );

  function refocusWithKeyboard() {
    // React Native ignores `focus()` on the focused field.
    inputRef.current.blur();
    setInputMode("text");
    // Android runs a command before the props of the same frame.
    setTimeout(() => inputRef.current?.focus());
  }

  async function submitText(submittedText) {
    if (submittedText.trim() === "") {
      refocusWithKeyboard();
      return;
    }
    // Selected text can be corrected, and the next handheld scan replaces it.
    const selection = { start: 0, end: submittedText.length };
    const submitted = { text: submittedText, selection };
    setEntry(submitted);
    if (await onSubmit(submittedText)) {
      setEntry((entry) => (entry === submitted ? { text: "" } : entry));
    }
  }

  function openKeyboard() {
    setInputMode("text");
    setEntry({ text });
  }

  return (
    <Row>
      <Input
        ref={inputRef}
        label="Code"
        placeholder={placeholder}
        value={text}
        selection={selection}
        inputMode={inputMode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        blurOnSubmit={false}
        onTouchStart={openKeyboard}
        onChangeText={(nextText) => setEntry({ text: nextText })}
        onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
        style={presets.fill}
      />
      <Button
        label={submitLabel}
        isBusy={isBusy}
        onPress={() => submitText(text)}
      />
    </Row>
  );
}

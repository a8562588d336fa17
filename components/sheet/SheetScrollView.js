import { useRef } from "react";
import { Platform, ScrollView, TextInput } from "react-native";
import { presets, spacing } from "../../theme/index.js";
import Column from "../Column.js";

/** Keeps the focused input in view when the keyboard shrinks the sheet. */
export default function SheetScrollView({ children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  function revealFocusedInput({ nativeEvent: { layout } }) {
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (left, top, width, height) => {
      const y = top + height + spacing.gap - layout.height;
      if (y > 0) scrollRef.current.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      // Android and browsers scroll to it by themselves.
      onLayout={Platform.select({ ios: revealFocusedInput })}
    >
      <Column ref={contentRef} style={presets.column}>
        {children}
      </Column>
    </ScrollView>
  );
}

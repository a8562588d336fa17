import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { presets, sizes, spacing } from "../../theme/index.js";
import Column from "../Column.js";

/** Scrolling content of readable width that keeps the focused field in view. */
export default function ScrollColumn({ footerHeight = 0, style, children }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + sizes.control}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <Column style={[presets.column, styles.content, style]}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.page },
});

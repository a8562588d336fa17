import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../../theme/index.js";
import Column from "../Column.js";

/** Rises with the keyboard, because the iOS number pad has no key to close it. */
export default function StickyFooter({ style, onHeightChange, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={styles.background}
    >
      <Column gap={10} style={[style, styles.content]}>
        {children}
      </Column>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.page },
  content: { paddingTop: spacing.small, paddingBottom: spacing.card },
});

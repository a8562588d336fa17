import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { colors, presets, radii, sizes, spacing } from "../../theme/index.js";
import AppText from "../AppText.js";
import Row from "../Row.js";
import ToastAction from "./ToastAction.js";

export default function Toast({ toast, hasUndoShortcut }) {
  const { message, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <Row role="alert" gap={0} isWrapping style={styles.toast}>
      <AppText
        variant="secondary"
        color={colors.onPrimary}
        style={[presets.grow, styles.message]}
      >
        {message}
      </AppText>
      {action && (
        <ToastAction toast={toast} hasUndoShortcut={hasUndoShortcut} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignContent: "center",
    justifyContent: "flex-end",
    minHeight: sizes.control,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceInverse,
  },
  message: {
    // With less room than this, the action wraps under the message.
    flexBasis: 140,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
  },
});

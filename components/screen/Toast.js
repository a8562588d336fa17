import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useAction } from "../../hooks/useAction.js";
import { dismissToast } from "../../store/toastStore.js";
import { colors, radii, sizes, spacing } from "../../theme/index.js";
import AppText from "../AppText.js";
import Row from "../Row.js";
import Touchable from "../Touchable.js";

export default function Toast({ toast }) {
  const { message, action } = toast;
  const { runAction } = useAction(() => {
    dismissToast();
    return action.onPress();
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <Row role="alert" gap={0} style={styles.toast}>
      <AppText
        variant="secondary"
        color={colors.onPrimary}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="label" color={colors.accent}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    flex: 1,
    minHeight: sizes.control,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceInverse,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
  },
  action: {
    alignSelf: "stretch",
    justifyContent: "center",
    paddingHorizontal: spacing.card,
  },
});

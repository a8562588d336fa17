import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useAction } from "../../hooks/useAction.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useServices } from "../../hooks/useServices.js";
import { dismissToast, pauseDismissTimer } from "../../store/toastStore.js";
import { colors, radii, sizes, spacing } from "../../theme/index.js";
import AppText from "../AppText.js";
import Touchable from "../Touchable.js";

/** A toast's button. The toast stays open while it has the keyboard focus. */
export default function ToastAction({ toast, hasUndoShortcut }) {
  const { action } = toast;
  const { undoShortcut } = useServices();
  const isWide = useIsWide();
  const [isFocused, setIsFocused] = useState(false);
  const shortcut = hasUndoShortcut ? undoShortcut : undefined;
  const { runAction } = useAction(() => {
    dismissToast(toast);
    return action.onPress();
  });

  useEffect(
    () => (isFocused ? pauseDismissTimer(toast) : undefined),
    [isFocused, toast],
  );

  return (
    <Touchable
      aria-label={action.label}
      aria-keyshortcuts={shortcut?.keys}
      onPress={runAction}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.action, isFocused && styles.focused]}
    >
      <AppText variant="label" color={colors.accent}>
        {action.label}
      </AppText>
      {shortcut && isWide && (
        <AppText variant="caption" color={colors.onPrimary}>
          {shortcut.label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: spacing.small,
    minHeight: sizes.control,
    paddingHorizontal: spacing.card,
    borderRadius: radii.input,
  },
  focused: { backgroundColor: colors.primaryPressed },
});

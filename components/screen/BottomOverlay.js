import { useIsFocused } from "@react-navigation/native";
import { memo, use } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { IsSheetOpenContext } from "../../hooks/useSheet.js";
import { selectToasts, toastStore } from "../../store/toastStore.js";
import { colors, presets, radii, shadows, spacing } from "../../theme/index.js";
import Icon from "../Icon.js";
import Row from "../Row.js";
import Touchable from "../Touchable.js";
import ToastStack from "./ToastStack.js";

/** The toasts and the + button, side by side so that neither covers the other. */
function BottomOverlay({ addAction, bottom }) {
  const isFocused = useIsFocused();
  const isSheetOpen = use(IsSheetOpenContext);
  const hasToast = useStore(
    toastStore,
    (state) => selectToasts(state).length > 0,
  );
  return (
    <Row
      gap={spacing.gap}
      align="flex-end"
      style={[presets.column, styles.overlay, { bottom }]}
    >
      {isFocused && !isSheetOpen && hasToast && (
        <KeyboardStickyView style={styles.toastSlot}>
          <ToastStack />
        </KeyboardStickyView>
      )}
      {addAction && (
        <Touchable
          aria-label={addAction.label}
          onPress={addAction.onPress}
          style={styles.addButton}
        >
          <Icon name="add" size={28} color={colors.onPrimary} />
        </Touchable>
      )}
    </Row>
  );
}

export default memo(BottomOverlay);

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    // It is rendered before a list, so that the focus need not cross the rows.
    zIndex: 1,
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  toastSlot: { flex: 1 },
  addButton: {
    alignItems: "center",
    justifyContent: "center",
    width: 56,
    height: 56,
    borderRadius: radii.input,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
});

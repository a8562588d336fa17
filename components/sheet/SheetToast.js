import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { toastStore } from "../../store/toastStore.js";
import { presets, spacing } from "../../theme/index.js";
import Row from "../Row.js";
import Toast from "../screen/Toast.js";

/** Shows the toast while the sheets' Modal covers the screen's own. */
export default function SheetToast() {
  const insets = useSafeAreaInsets();
  const toast = useStore(toastStore, (state) => state.toast);
  if (!toast) return null;
  return (
    <Row
      style={[
        presets.column,
        styles.overlay,
        { top: insets.top + spacing.gap },
      ]}
    >
      <Toast toast={toast} />
    </Row>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute" },
});

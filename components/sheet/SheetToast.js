import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { presets, spacing } from "../../theme/index.js";
import ToastStack from "../screen/ToastStack.js";

/** Shows the toasts while the sheets' Modal covers the screen's own. */
export default function SheetToast() {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        presets.column,
        styles.overlay,
        { top: insets.top + spacing.gap },
      ]}
    >
      <ToastStack />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", pointerEvents: "box-none" },
});

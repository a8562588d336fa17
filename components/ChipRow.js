import { ScrollView, StyleSheet } from "react-native";
import { colors, spacing } from "../theme/index.js";
import RadioPills from "./RadioPills.js";

/** RadioPills in a row that scrolls across `inset`, the parent's padding. */
export default function ChipRow({ label, inset = spacing.page, ...pillProps }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, { marginHorizontal: -inset }]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: inset }]}
    >
      <RadioPills {...pillProps} style={styles.chip} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.small },
  chip: { paddingHorizontal: 14, borderColor: colors.surfaceBorder },
});

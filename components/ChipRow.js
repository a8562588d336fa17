import { ScrollView, StyleSheet } from "react-native";
import { colors, spacing } from "../theme/index.js";
import RadioPills from "./RadioPills.js";
import Row from "./Row.js";

/** RadioPills in a row that scrolls across `inset`, the parent's padding, or wraps. */
export default function ChipRow({
  label,
  inset = spacing.page,
  canWrap,
  ...pillProps
}) {
  const pills = <RadioPills {...pillProps} style={styles.chip} />;
  if (canWrap) {
    return (
      <Row isWrapping role="radiogroup" aria-label={label}>
        {pills}
      </Row>
    );
  }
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
      {pills}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.small },
  chip: { paddingHorizontal: 14, borderColor: colors.surfaceBorder },
});

import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../theme/index.js";
import AppText from "./AppText.js";
import Touchable from "./Touchable.js";

/**
 * A scrolling single choice. `options` are `{value, label, count}`. The chips
 * scroll across `inset`, the parent's padding.
 */
export default function ChipRow({
  label,
  options,
  value,
  inset = spacing.page,
  onChange,
}) {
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
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText
              variant="label"
              color={isSelected ? colors.onPrimary : colors.text}
            >
              {option.label}
            </AppText>
            {option.count !== undefined && (
              <View style={[styles.count, isSelected && styles.selectedCount]}>
                <AppText variant="captionStrong" color={colors.primaryPressed}>
                  {option.count.toLocaleString()}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.small },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  count: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceTint,
  },
  selectedCount: { backgroundColor: colors.surface },
});

import { memo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { colors, presets, radii, sizes } from "../theme/index.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

// A browser's radio group is one Tab stop; web/keyboard.js adds the arrow keys.
const SKIPPED_TAB_INDEX = Platform.select({ web: -1 });

const RadioPill = memo(function RadioPill({
  value,
  onChange,
  label,
  icon,
  count,
  isSelected,
  isQuiet,
  style,
  ...touchableProps
}) {
  const selectedColor = isQuiet ? colors.primaryPressed : colors.onPrimary;
  const color = isSelected ? selectedColor : colors.text;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onChange(value)}
      style={[
        styles.pill,
        style,
        isQuiet && styles.quiet,
        isSelected && (isQuiet ? styles.quietSelected : styles.selected),
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant="label"
        color={color}
        align="center"
        style={presets.shrink}
      >
        {label}
      </AppText>
      {count !== undefined && (
        <View style={[styles.count, isSelected && styles.selectedCount]}>
          <AppText variant="captionStrong" color={colors.primaryPressed}>
            {count.toLocaleString()}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});

/**
 * The pills of a radio group. `options` are `{value, label, icon, count}`.
 * `isQuiet` suits a choice that ranks below another on the same screen.
 */
export default function RadioPills({ options, value, onChange, ...pillProps }) {
  const selectedIndex = options.findIndex((option) => option.value === value);
  const tabStopIndex = Math.max(selectedIndex, 0);
  return options.map((option, index) => (
    <RadioPill
      key={option.value}
      value={option.value}
      label={option.label}
      icon={option.icon}
      count={option.count}
      isSelected={index === selectedIndex}
      tabIndex={index === tabStopIndex ? undefined : SKIPPED_TAB_INDEX}
      onChange={onChange}
      {...pillProps}
    />
  ));
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  quiet: { borderColor: colors.surface },
  quietSelected: {
    borderColor: colors.primary,
    backgroundColor: colors.surfaceTint,
  },
  count: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceTint,
  },
  selectedCount: { backgroundColor: colors.surface },
});

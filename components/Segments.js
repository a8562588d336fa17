import { StyleSheet } from "react-native";
import {
  colors,
  presets,
  radii,
  sizes,
  spacing,
  tones,
} from "../theme/index.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Row from "./Row.js";
import Touchable from "./Touchable.js";

/** Two to four pills that share the width. `options` are `{value, label, icon}`. */
export default function Segments({ label, options, value, onChange }) {
  return (
    <Row role="radiogroup" aria-label={label} align="stretch">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.onPrimary : colors.text;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <AppText
              variant="label"
              color={color}
              align="center"
              style={presets.shrink}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.tiny,
    borderWidth: 1,
    borderColor: tones.violet.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});

import { StyleSheet } from "react-native";
import { useAction } from "../hooks/useAction.js";
import {
  colors,
  presets,
  radii,
  shadows,
  sizes,
  spacing,
  tones,
} from "../theme/index.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import ProgressIcon from "./ProgressIcon.js";
import Touchable from "./Touchable.js";

const LABEL_COLORS = {
  primary: colors.onPrimary,
  secondary: colors.primaryPressed,
  danger: colors.danger,
  destructive: colors.onPrimary,
  text: colors.primary,
};

/** If `onPress` is async, shows progress and ignores presses until it settles. */
export default function Button({
  label,
  icon,
  variant = "primary",
  isCompact,
  isBusy,
  onPress,
  style,
  ...touchableProps
}) {
  const { runAction, isRunning } = useAction(onPress);
  const showsProgress = Boolean(isBusy || isRunning);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={showsProgress}
      onPress={runAction}
      style={[
        styles.button,
        variantStyles[variant],
        isCompact && styles.compact,
        style,
      ]}
      {...touchableProps}
    >
      {showsProgress && <ProgressIcon icon={icon} color={color} />}
      {!showsProgress && icon && <Icon name={icon} color={color} />}
      <AppText
        variant={isCompact ? "strong" : "button"}
        color={color}
        align="center"
        style={presets.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.small,
    minHeight: sizes.control,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.tiny,
    borderRadius: radii.round,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.card },
});

const outlined = { backgroundColor: colors.surface, borderWidth: 1 };

const variantStyles = StyleSheet.create({
  primary: { backgroundColor: colors.primary, boxShadow: shadows.raised },
  secondary: { ...outlined, borderColor: tones.violet.border },
  danger: { ...outlined, borderColor: colors.dangerBorder },
  destructive: { backgroundColor: colors.danger },
  text: {},
});

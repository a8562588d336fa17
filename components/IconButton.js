import { StyleSheet } from "react-native";
import { useAction } from "../hooks/useAction.js";
import { colors, radii, shadows, sizes } from "../theme/index.js";
import Icon from "./Icon.js";
import ProgressIcon from "./ProgressIcon.js";
import Touchable from "./Touchable.js";

export default function IconButton({
  icon,
  label,
  color = colors.text,
  isFlat,
  onPress,
  style,
  ...touchableProps
}) {
  const { runAction, isRunning } = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      onPress={runAction}
      style={[styles.button, !isFlat && styles.raised, style]}
      {...touchableProps}
    >
      {isRunning ? (
        <ProgressIcon icon={icon} color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
  },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.soft },
});

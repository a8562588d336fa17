import { Pressable, StyleSheet } from "react-native";
import { isSecondTap, recordTap } from "../store/tapStore.js";

/**
 * A Pressable that shows when it is pressed or disabled, and takes a double tap
 * as one. Set `isRepeatable` on a stepper or a key, where every tap counts.
 */
export default function Touchable({
  style,
  hoverStyle,
  disabled,
  isRepeatable,
  onPress,
  ...pressableProps
}) {
  function handlePress(event) {
    if (isSecondTap(event)) return;
    if (!isRepeatable) recordTap(event);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed, hovered }) => [
        style,
        hovered && hoverStyle,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
});

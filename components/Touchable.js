import { Pressable, StyleSheet } from "react-native";

/** A Pressable that shows when it is pressed or disabled. */
export default function Touchable({
  style,
  hoverStyle,
  disabled,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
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

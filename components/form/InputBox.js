import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, sizes, spacing } from "../../theme/index.js";
import Touchable from "../Touchable.js";

/** The outline of an input, which shows its focus. With `onPress` it is a button. */
export default function InputBox({
  isInvalid,
  accessory,
  style,
  children,
  ...containerProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.box,
        style,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
      {...containerProps}
    >
      {children}
      {accessory && (
        // A button that removes itself sends no blur, which would leave the ring on.
        <View onFocus={(event) => event.stopPropagation()}>{accessory}</View>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    minHeight: sizes.control,
    paddingHorizontal: spacing.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.primary, boxShadow: shadows.focus },
  invalid: { borderColor: colors.danger },
});

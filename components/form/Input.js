import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, MAX_FONT_SCALE, presets } from "../../theme/index.js";
import AppText from "../AppText.js";

export default function Input({
  label,
  suffix,
  accessory,
  isInvalid,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        presets.inputBox,
        isFocused && presets.inputBoxFocused,
        isInvalid && presets.inputBoxInvalid,
        style,
      ]}
    >
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[presets.inputText, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {Boolean(suffix) && <AppText variant="secondary">{suffix}</AppText>}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: "top" },
});

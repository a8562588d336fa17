import { createContext, use, useImperativeHandle, useRef } from "react";
import { Platform, StyleSheet, TextInput } from "react-native";
import { colors, MAX_FONT_SCALE, presets } from "../../theme/index.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import InputBox from "./InputBox.js";
import { useInputFocus } from "./useInputFocus.js";

/** What Enter runs in a browser. A phone's return key only closes its keyboard. */
export const EnterKeyContext = createContext(undefined);

export default function Input({
  ref,
  label,
  icon,
  suffix,
  accessory,
  isInvalid,
  style,
  textStyle,
  ...inputProps
}) {
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);
  const focusProps = useInputFocus(inputRef, inputProps);
  const enterKeyProps = Platform.select({
    web: { blurOnSubmit: false, onSubmitEditing: use(EnterKeyContext) },
  });
  return (
    <InputBox accessory={accessory} isInvalid={isInvalid} style={style}>
      {icon && <Icon name={icon} size={18} color={colors.textSecondary} />}
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        style={[
          presets.inputText,
          presets.noOutline,
          inputProps.multiline && styles.multiline,
          textStyle,
        ]}
        {...enterKeyProps}
        {...inputProps}
        {...focusProps}
      />
      {Boolean(suffix) && <AppText variant="secondary">{suffix}</AppText>}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: "top" },
});

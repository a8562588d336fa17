import { Picker } from "@react-native-picker/picker";
import { StyleSheet } from "react-native";
import { colors, fonts, presets, sizes, spacing } from "../../theme/index.js";
import Field from "./Field.js";
import InputBox from "./InputBox.js";

/** The platform's picker. `options` are `{value, label}`. */
export default function SelectField({ options, onSelected, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      {({ value, onChange }, isInvalid) => (
        <InputBox isInvalid={isInvalid} style={styles.box}>
          <Picker
            accessibilityLabel={fieldProps.label}
            mode="dropdown"
            selectedValue={String(value)}
            onValueChange={(_, index) => {
              onChange(options[index].value);
              onSelected?.(options[index].value);
            }}
            style={[styles.picker, presets.noOutline]}
            itemStyle={styles.wheel}
          >
            {options.map((option) => (
              <Picker.Item
                key={option.value}
                label={option.label}
                value={String(option.value)}
              />
            ))}
          </Picker>
        </InputBox>
      )}
    </Field>
  );
}

const pickerText = {
  fontFamily: fonts.regular,
  fontSize: 16,
  color: colors.text,
};

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.gap, overflow: "hidden" },
  picker: {
    ...pickerText,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    borderWidth: 0,
    backgroundColor: colors.input,
  },
  // iOS draws a wheel; this height shows three rows.
  wheel: { ...pickerText, height: 112 },
});

import { Picker } from "@react-native-picker/picker";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { colors, fonts, presets, sizes, spacing } from "../../theme/index.js";
import FieldFrame from "./FieldFrame.js";

/** The platform's picker. `options` are `{value, label}`. */
export default function SelectField({ name, label, hint, options, style }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error}
      style={style}
    >
      <View
        style={[
          presets.inputBox,
          styles.box,
          fieldState.invalid && presets.inputBoxInvalid,
        ]}
      >
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={String(field.value)}
          onValueChange={(_, index) => field.onChange(options[index].value)}
          style={styles.picker}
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
      </View>
    </FieldFrame>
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

import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import PickerField from "../../components/form/PickerField.js";
import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import { useRecordPicker } from "../../hooks/useRecordPicker.js";
import { presets, sizes } from "../../theme/index.js";

/** A lot's id, or null, which `placeholder` explains. */
export default function OptionalLotField({ name, label, ...fieldProps }) {
  const picker = useRecordPicker("lots");
  const { field } = useController({ name });
  return (
    <Row gap={0} align="flex-end">
      <PickerField
        name={name}
        label={label}
        picker={picker}
        style={presets.fill}
        {...fieldProps}
      />
      {field.value && (
        <IconButton
          isFlat
          icon="close"
          label={`${label}: remove the lot`}
          onPress={() => field.onChange(null)}
          style={styles.remove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Centers the button on the input.
  remove: { marginBottom: (sizes.control - sizes.touchTarget) / 2 },
});

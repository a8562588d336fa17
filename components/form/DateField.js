import { useController } from "react-hook-form";
import { View } from "react-native";
import { useFormat } from "../../hooks/useFormat.js";
import { useServices } from "../../hooks/useServices.js";
import { presets } from "../../theme/index.js";
import IconButton from "../IconButton.js";
import FieldFrame from "./FieldFrame.js";

/** The form's value is a YYYY-MM-DD string, or null. */
export default function DateField({
  name,
  label,
  hint,
  maxDate,
  isClearable,
  style,
}) {
  const { field, fieldState } = useController({ name });
  const { DateInput } = useServices();
  const { today } = useFormat();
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
          fieldState.invalid && presets.inputBoxInvalid,
        ]}
      >
        <DateInput
          label={label}
          value={field.value}
          today={today}
          maxDate={maxDate}
          onChange={field.onChange}
        />
        {isClearable && field.value !== null && (
          <IconButton
            isFlat
            icon="close"
            label="Remove the date"
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

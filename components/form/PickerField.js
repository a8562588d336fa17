import { useController } from "react-hook-form";
import { colors, presets } from "../../theme/index.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import Touchable from "../Touchable.js";
import FieldFrame from "./FieldFrame.js";

/** The form's value is an id. `picker` is `{pickItem(), getLabel(id)}`. */
export default function PickerField({
  name,
  label,
  hint,
  placeholder,
  picker,
  onPicked,
  style,
}) {
  const { field, fieldState } = useController({ name });
  const text = picker.getLabel(field.value);

  async function pickItem() {
    const item = await picker.pickItem();
    if (!item) return;
    field.onChange(item.id);
    onPicked?.(item);
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error}
      style={style}
    >
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={pickItem}
        style={[
          presets.inputBox,
          fieldState.invalid && presets.inputBoxInvalid,
        ]}
      >
        <AppText
          style={[presets.inputText, !text && { color: colors.textSecondary }]}
        >
          {text ?? placeholder}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
    </FieldFrame>
  );
}

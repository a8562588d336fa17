import { colors, presets } from "../../theme/index.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import Field from "./Field.js";
import InputBox from "./InputBox.js";

/** The form's value is an id. `picker` is `{pickItem(), getLabel(id)}`. */
export default function PickerField({
  placeholder,
  picker,
  onPicked,
  ...fieldProps
}) {
  async function pickItem(field) {
    const item = await picker.pickItem();
    if (!item) return;
    field.onChange(item.id);
    onPicked?.(item);
  }

  function renderButton(field, isInvalid) {
    const text = picker.getLabel(field.value);
    return (
      <InputBox
        ref={field.ref}
        aria-label={`${fieldProps.label}: ${text ?? placeholder}`}
        isInvalid={isInvalid}
        onPress={() => pickItem(field)}
      >
        <AppText
          style={[presets.inputText, !text && { color: colors.textSecondary }]}
        >
          {text ?? placeholder}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </InputBox>
    );
  }

  return <Field {...fieldProps}>{renderButton}</Field>;
}

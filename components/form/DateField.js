import { useFormat } from "../../hooks/useFormat.js";
import { useServices } from "../../hooks/useServices.js";
import IconButton from "../IconButton.js";
import Field from "./Field.js";
import InputBox from "./InputBox.js";

/** The form's value is a YYYY-MM-DD string, or null. */
export default function DateField({ maxDate, isClearable, ...fieldProps }) {
  const { DateInput } = useServices();
  const { today } = useFormat();

  function renderInput({ value, onChange }, isInvalid) {
    const clearButton = isClearable && value !== null && (
      <IconButton
        isFlat
        icon="close"
        label="Remove the date"
        onPress={() => onChange(null)}
      />
    );
    return (
      <InputBox isInvalid={isInvalid} accessory={clearButton}>
        <DateInput
          label={fieldProps.label}
          value={value}
          today={today}
          maxDate={maxDate}
          onChange={onChange}
        />
      </InputBox>
    );
  }

  return <Field {...fieldProps}>{renderInput}</Field>;
}

import { useController } from "react-hook-form";
import FieldFrame from "./FieldFrame.js";
import Input from "./Input.js";

export default function TextField({ name, label, hint, style, ...inputProps }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error}
      style={style}
    >
      <Input
        ref={field.ref}
        label={label}
        value={field.value ?? ""}
        onChangeText={field.onChange}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </FieldFrame>
  );
}

import Field from "./Field.js";
import Input from "./Input.js";

export default function TextField({ name, label, hint, style, ...inputProps }) {
  return (
    <Field name={name} label={label} hint={hint} style={style}>
      {(field, isInvalid) => (
        <Input
          ref={field.ref}
          label={label}
          value={field.value ?? ""}
          onChangeText={field.onChange}
          isInvalid={isInvalid}
          {...inputProps}
        />
      )}
    </Field>
  );
}

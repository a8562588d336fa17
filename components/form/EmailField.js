import TextField from "./TextField.js";

export default function EmailField(textFieldProps) {
  return (
    <TextField
      name="email"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}

import TextField from "./TextField.js";

export default function CodeTextField(textFieldProps) {
  return (
    <TextField
      autoCapitalize="characters"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}

import { isDecimal } from "@drumside/domain/values/decimal.js";
import {
  isAmbiguousNumber,
  parseTypedNumber,
} from "@drumside/domain/values/typedNumber.js";
import { useLocales } from "expo-localization";
import { useState } from "react";
import { useController } from "react-hook-form";
import FieldFrame from "./FieldFrame.js";
import Input from "./Input.js";

/**
 * The form's value is a decimal string, null when empty, or the typed text when
 * that is no number, so that the schema refuses it. `toStored` and `fromStored`
 * convert between the unit that is typed and the one that is stored, and
 * `convertMessage` restates an error in the typed unit.
 */
export default function NumberField({
  name,
  label,
  hint,
  suffix = "",
  toStored = String,
  fromStored = String,
  convertMessage = String,
  onChangeText,
  style,
  ...inputProps
}) {
  const { field, fieldState } = useController({ name });
  const [locale] = useLocales();
  const decimalSeparator = locale.decimalSeparator === "," ? "," : ".";
  const [typed, setTyped] = useState(null);

  const localizeNumber = (number) => number.replace(".", decimalSeparator);

  function getText() {
    if (typed && typed.value === field.value) return typed.text;
    return isDecimal(field.value)
      ? localizeNumber(fromStored(field.value))
      : (field.value ?? "");
  }

  function changeText(text) {
    const number = parseTypedNumber(text, decimalSeparator);
    const value = number === null ? text.trim() || null : toStored(number);
    setTyped({ text, value });
    field.onChange(value);
    onChangeText?.(text);
  }

  const text = getText();
  const reading =
    typed &&
    isAmbiguousNumber(text) &&
    `Read as ${localizeNumber(parseTypedNumber(text, decimalSeparator))} ${suffix}`;
  return (
    <FieldFrame
      label={label}
      hint={reading || hint}
      error={
        fieldState.error && {
          message: convertMessage(fieldState.error.message),
        }
      }
      style={style}
    >
      <Input
        ref={field.ref}
        label={label}
        suffix={suffix}
        value={text}
        onChangeText={changeText}
        isInvalid={fieldState.invalid}
        inputMode="decimal"
        maxLength={24}
        selectTextOnFocus
        {...inputProps}
      />
    </FieldFrame>
  );
}

import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { createTextSchema } from "@drumside/domain/values/schemas.js";
import { z } from "zod";
import AppText from "../../../components/AppText.js";
import DateField from "../../../components/form/DateField.js";
import FormSheet from "../../../components/form/FormSheet.js";
import TextField from "../../../components/form/TextField.js";
import { useAppForm } from "../../../hooks/useAppForm.js";
import { useFormat } from "../../../hooks/useFormat.js";

const answerSchema = z.object({ value: createTextSchema("Value") });

/** Closes with the typed text, or with a date if `input.isDate`. */
export default function TypedAnswerSheet({ message, input, onClose }) {
  const { today } = useFormat();
  const form = useAppForm({
    defaultValues: { value: input.isDate ? today : "" },
    save: (values) => parseInput(answerSchema, values).value,
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={input.label}
      submitLabel="Use it"
      onClose={onClose}
    >
      <AppText variant="secondary">{message}</AppText>
      {input.isDate ? (
        <DateField name="value" label="Date" />
      ) : (
        <TextField name="value" label="Value" autoFocus />
      )}
    </FormSheet>
  );
}

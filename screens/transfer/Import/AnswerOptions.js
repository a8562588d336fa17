import { View } from "react-native";
import Button from "../../../components/Button.js";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";
import { useSheet } from "../../../hooks/useSheet.js";
import ChoiceRow from "./ChoiceRow.js";
import TypedAnswerSheet from "./TypedAnswerSheet.js";

// The server reads the file, and may not have a record that is created here yet.
const PICKER_OPTIONS = { isEligible: () => true };

export const getAnswerLabel = ({ options, answer }) =>
  options.find(({ value }) => value === answer)?.label ?? answer;

/** A question's options, and its typed or picked answer. Calls `onAnswer(id, value)`. */
export default function AnswerOptions({ question, onAnswer }) {
  const { id, message, options, answer, input } = question;
  const openSheet = useSheet();
  const picker = useRecordPicker(input?.kind ?? "customers", PICKER_OPTIONS);
  const isListed =
    answer === undefined || options.some(({ value }) => value === answer);

  async function pickCode() {
    const record = await picker.pickItem();
    return record?.code ?? record?.sku ?? record?.name;
  }

  async function enterAnswer() {
    const value = await (input.kind
      ? pickCode()
      : openSheet(TypedAnswerSheet, { message, input }));
    if (value) onAnswer(input.id ?? id, value);
  }

  return (
    <>
      <View role="radiogroup" aria-label={message}>
        {[
          ...options,
          ...(isListed ? [] : [{ value: answer, label: answer }]),
        ].map(({ value, label }) => (
          <ChoiceRow
            key={value}
            role="radio"
            label={label}
            isChecked={value === answer}
            onPress={() => onAnswer(id, value)}
          />
        ))}
      </View>
      {input && (
        <Button
          label={input.label}
          variant="secondary"
          isCompact
          onPress={enterAnswer}
        />
      )}
    </>
  );
}

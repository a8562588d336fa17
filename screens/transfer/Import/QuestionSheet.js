import AppText from "../../../components/AppText.js";
import Sheet from "../../../components/sheet/Sheet.js";
import AnswerOptions from "./AnswerOptions.js";

/** Closes with the `[id, value]` of the answer. */
export default function QuestionSheet({ question, onClose }) {
  return (
    <Sheet title="Choose" onDismiss={onClose}>
      <AppText variant="strong">{question.message}</AppText>
      <AnswerOptions
        question={question}
        onAnswer={(...answer) => onClose(answer)}
      />
    </Sheet>
  );
}

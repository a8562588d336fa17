import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import { spacing } from "../../../theme/index.js";
import AnswerOptions from "./AnswerOptions.js";

export default function QuestionCard({ question, onAnswer }) {
  return (
    <Card gap={spacing.tiny}>
      <AppText variant="strong">{question.message}</AppText>
      <AnswerOptions question={question} onAnswer={onAnswer} />
    </Card>
  );
}

import { View } from "react-native";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import { spacing } from "../../../theme/index.js";
import ChoiceRow from "./ChoiceRow.js";

export default function QuestionCard({ question, answer, onAnswer }) {
  return (
    <Card gap={spacing.tiny}>
      <AppText variant="strong">{question.message}</AppText>
      <View role="radiogroup" aria-label={question.message}>
        {question.options.map(({ value, label }) => (
          <ChoiceRow
            key={value}
            role="radio"
            label={label}
            isChecked={value === answer}
            onPress={() => onAnswer(value)}
          />
        ))}
      </View>
    </Card>
  );
}

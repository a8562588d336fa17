import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import ListRow from "../../../components/ListRow.js";
import RowsCard from "../../../components/RowsCard.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { colors, tones } from "../../../theme/index.js";
import { getAnswerLabel } from "./AnswerOptions.js";
import QuestionSheet from "./QuestionSheet.js";

/** One question for the open ones of a group, with the options that they share. */
function buildGroupQuestion(questions) {
  const open = questions.filter(({ answer }) => answer === undefined);
  if (open.length < 2) return null;
  const isShared = ({ value }) =>
    open.every(({ options }) =>
      options.some((option) => option.value === value),
    );
  return {
    id: `${open[0].group}.all`,
    message: "What goes for all that have no answer yet?",
    options: open[0].options
      .filter(isShared)
      .map((option) =>
        option.value === "same"
          ? { ...option, label: "Yes, each of them" }
          : option,
      ),
  };
}

/** Questions as rows that show their answer. A row opens its options. */
export default function QuestionListCard({ title, questions, onAnswer }) {
  const openSheet = useSheet();
  const groupQuestion = buildGroupQuestion(questions);

  async function askQuestion(question) {
    const answer = await openSheet(QuestionSheet, { question });
    if (answer) onAnswer(...answer);
  }

  const renderRow = (question) => (
    <ListRow
      key={question.id}
      title={question.message}
      onPress={() => askQuestion(question)}
    >
      <AppText
        color={question.answer ? colors.primaryPressed : tones.amber.text}
      >
        {getAnswerLabel(question) ?? "Needs an answer"}
      </AppText>
    </ListRow>
  );
  return (
    <RowsCard title={title} items={questions} renderRow={renderRow}>
      {groupQuestion && (
        <Button
          label="Answer all at once"
          variant="secondary"
          isCompact
          onPress={() => askQuestion(groupQuestion)}
        />
      )}
    </RowsCard>
  );
}

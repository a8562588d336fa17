import { groupBy } from "@drumside/domain/values/collections.js";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import { presets } from "../../../theme/index.js";
import ColumnsCard from "./ColumnsCard.js";
import OutcomeList from "./OutcomeList.js";
import QuestionCard from "./QuestionCard.js";
import QuestionListCard from "./QuestionListCard.js";
import ReviewFooter from "./ReviewFooter.js";
import StepScreen from "./StepScreen.js";
import { useImportReview } from "./useImportReview.js";

const GROUP_TITLES = {
  customerId: "Customers",
  productId: "Products",
  lotId: "Lots",
  supplierId: "Suppliers",
  credit: "Credit notes",
  duplicate: "Possible duplicates",
  unit: "Pack sizes",
};

/** A group of several questions is one card. */
function renderQuestions(questions, onAnswer) {
  const groups = groupBy(questions, ({ group, id }) => group ?? id);
  return [...groups].map(([key, items]) =>
    items.length > 1 ? (
      <QuestionListCard
        key={key}
        title={GROUP_TITLES[key] ?? "Words in the file"}
        questions={items}
        onAnswer={onAnswer}
      />
    ) : (
      <QuestionCard key={key} question={items[0]} onAnswer={onAnswer} />
    ),
  );
}

export default function ReviewStep({ subject, file, onPickFile, onImported }) {
  const review = useImportReview(subject.kind, file, onImported);
  const { preview, questions, answerQuestion } = review;
  const { data: report, error } = preview;
  const isSaving = review.importing.isPending;
  const isComplete = Boolean(report?.counts);
  // A question stays in its place until the last one is answered.
  const isAsked = ({ answer, isTouched }) =>
    !isComplete && (answer === undefined || isTouched);
  return (
    <StepScreen
      // Remounting scrolls to the top when the rows replace the questions.
      key={String(isComplete)}
      subject={subject}
      step="Check"
      footer={<ReviewFooter subject={subject} review={review} />}
    >
      <Card>
        <Row>
          <AppText variant="strong" numberOfLines={2} style={presets.fill}>
            {file.name}
          </AppText>
          <Button
            label="Change"
            aria-label="Change file"
            variant="secondary"
            isCompact
            disabled={isSaving}
            onPress={onPickFile}
          />
        </Row>
      </Card>
      {error && <Notice tone="red" message={error.message} />}
      {renderQuestions(questions.filter(isAsked), answerQuestion)}
      {isComplete && <OutcomeList report={report} />}
      {report && !isSaving && (
        <>
          <QuestionListCard
            title="Choices"
            questions={questions.filter((question) => !isAsked(question))}
            onAnswer={answerQuestion}
          />
          {report.columns.length > 0 && (
            <ColumnsCard report={report} onMap={review.mapColumn} />
          )}
        </>
      )}
    </StepScreen>
  );
}

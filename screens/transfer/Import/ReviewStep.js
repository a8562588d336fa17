import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { presets } from "../../../theme/index.js";
import ColumnsCard from "./ColumnsCard.js";
import OutcomeList from "./OutcomeList.js";
import QuestionCard from "./QuestionCard.js";
import ReviewFooter from "./ReviewFooter.js";
import { useImportReview } from "./useImportReview.js";

export default function ReviewStep({
  title,
  subject,
  file,
  onPickFile,
  onImported,
}) {
  const review = useImportReview(subject.kind, file, onImported);
  const { data: report, error } = review.preview;
  const isSaving = review.importing.isPending;
  return (
    <StackScreen
      // Remounting scrolls to the top when the preview replaces the column list.
      key={report?.counts ? "preview" : "setup"}
      title={title}
      footer={<ReviewFooter subject={subject} review={review} />}
    >
      <Card>
        <Row>
          <AppText variant="strong" numberOfLines={2} style={presets.fill}>
            {file.name}
          </AppText>
          <Button
            label="Change file"
            variant="secondary"
            isCompact
            disabled={isSaving}
            onPress={onPickFile}
          />
        </Row>
      </Card>
      {error && <Notice tone="red" message={error.message} />}
      {report && !isSaving && (
        <>
          {report.questions.map((question) => (
            <QuestionCard
              key={question.id}
              question={question}
              answer={review.answers[question.id] ?? question.answer}
              onAnswer={(value) => review.answerQuestion(question.id, value)}
            />
          ))}
          {report.columns.length > 0 && (
            <ColumnsCard report={report} onMap={review.mapColumn} />
          )}
        </>
      )}
      {report?.counts && <OutcomeList report={report} />}
    </StackScreen>
  );
}

import Button from "../../../components/Button.js";
import EmptyState from "../../../components/EmptyState.js";
import Notice from "../../../components/Notice.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import OutcomeList from "./OutcomeList.js";

export default function ResultStep({ title, subject, report, onDone }) {
  return (
    <StackScreen
      title={title}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <EmptyState
        icon="checkmark-circle-outline"
        tone="green"
        title={`${subject.title} imported`}
        message={
          report.counts.refused > 0
            ? "Correct the skipped rows and import the same file again. Nothing is added twice."
            : "They are on their way to every device in your team."
        }
      />
      {subject.resultHint && <Notice message={subject.resultHint} />}
      <OutcomeList report={report} />
    </StackScreen>
  );
}

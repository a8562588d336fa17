import Button from "../../../components/Button.js";
import EmptyState from "../../../components/EmptyState.js";
import Notice from "../../../components/Notice.js";
import OutcomeList from "./OutcomeList.js";
import StepScreen from "./StepScreen.js";
import { useUndoImport } from "./useUndoImport.js";

export default function ResultStep({ subject, report, onDone }) {
  const undoImport = useUndoImport();

  async function undoAndLeave() {
    if (await undoImport(report.importId)) onDone();
  }

  return (
    <StepScreen
      subject={subject}
      step="Done"
      footer={
        <>
          <Button label="Done" onPress={onDone} />
          {Boolean(report.importId) && (
            <Button
              label="Undo this import"
              variant="text"
              isCompact
              onPress={undoAndLeave}
            />
          )}
        </>
      }
    >
      <EmptyState
        icon="checkmark-circle-outline"
        tone="green"
        title={`${subject.title} imported`}
        message={
          report.counts.refused > 0
            ? "Correct the refused rows and import the same file again. Nothing is added twice."
            : "They are on their way to every device in your team."
        }
      />
      {subject.resultHint && <Notice message={subject.resultHint} />}
      <OutcomeList report={report} />
    </StepScreen>
  );
}

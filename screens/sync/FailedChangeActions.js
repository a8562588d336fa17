import { useNavigation } from "@react-navigation/native";
import Button from "../../components/Button.js";
import Row from "../../components/Row.js";
import { useSheet } from "../../hooks/useSheet.js";
import { useEngine, useWorkspace } from "../../hooks/useWorkspace.js";
import { useHasAdminAccess } from "../backOffice/useHasAdminAccess.js";
import { ANSWER_BUTTONS } from "./answers/answerButtons.js";
import { findChangeEditor } from "./editors/changeEditors.js";
import { useDiscardChange } from "./useDiscardChange.js";

export default function FailedChangeActions({ change }) {
  const navigation = useNavigation();
  const engine = useEngine();
  const openSheet = useSheet();
  const discardChange = useDiscardChange();
  const isConflict = change.errorCode === "version_conflict";
  const AnswerButton = ANSWER_BUTTONS[change.errorCode];
  const canResend = useWorkspace(() => engine.canResend(change));
  const openEditor = findChangeEditor(change, useHasAdminAccess());

  function editChange() {
    openEditor({ change, navigation, openSheet });
  }

  return (
    <Row isWrapping>
      {AnswerButton && <AnswerButton change={change} />}
      {canResend && !isConflict && (
        <Button
          isCompact
          label="Retry"
          onPress={() => engine.resendChange(change.clientId)}
        />
      )}
      {!isConflict && openEditor && (
        <Button
          isCompact
          label="Edit"
          variant="secondary"
          onPress={editChange}
        />
      )}
      <Button
        isCompact
        label="Discard"
        variant="danger"
        onPress={() => discardChange(change)}
      />
    </Row>
  );
}

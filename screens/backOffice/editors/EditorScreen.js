import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import { useNavigation, useRoute } from "@react-navigation/native";
import Card from "../../../components/Card.js";
import FailureNotice from "../../../components/form/FailureNotice.js";
import FormScreen from "../../../components/form/FormScreen.js";
import RecordPills from "../../../components/RecordPills.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import { useRecordForm } from "../../../hooks/useRecordForm.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useOpenChange } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import ArchiveButton from "./ArchiveButton.js";

function Editor({
  definition,
  noun,
  title,
  summary,
  renderExtras,
  onCreated,
  ...formOptions
}) {
  const { record, failedChange } = formOptions;
  const navigation = useNavigation();

  function closeEditor(id) {
    showToast(`${noun[0].toUpperCase()}${noun.slice(1)} saved`);
    if (onCreated && !record) onCreated(id);
    else navigation.goBack();
  }

  const form = useRecordForm(definition, {
    ...formOptions,
    onSaved: closeEditor,
  });
  return (
    <FormScreen
      form={form}
      title={title ?? `${record ? "Edit" : "New"} ${noun}`}
      summary={summary}
      submitsOnEnter
      submitLabel={`Save ${noun}`}
    >
      <FailureNotice change={failedChange} />
      <Card>
        {record && <RecordPills record={record} />}
        <definition.Fields record={record} />
      </Card>
      {record && renderExtras?.(record)}
      {record && "isArchived" in record && !record.mergedIntoId && (
        <ArchiveButton
          command={definition.update}
          noun={noun}
          record={record}
        />
      )}
    </FormScreen>
  );
}

/**
 * Creates a record, edits the one with `recordId`, or corrects the failed change
 * in the route's `changeId`. useRecordForm describes `definition`.
 *
 * - `renderExtras(record)`: content under the fields of an existing record
 * - `onCreated(id)`: navigates in place of going back
 */
export default function EditorScreen({ recordId, ...editorProps }) {
  const kind = editorProps.definition.update.entity;
  const changeId = useRoute().params?.changeId;
  const record = useRecord(kind, recordId);
  const failedChange = useOpenChange(changeId);
  if (recordId && !record) {
    return <MissingRecordScreen noun={RECORD_NOUNS[kind]} />;
  }
  return (
    <Editor
      // A link can change the params of an editor that is already open.
      key={`${recordId} ${changeId}`}
      noun={RECORD_NOUNS[kind]}
      record={record}
      failedChange={failedChange}
      {...editorProps}
    />
  );
}

import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import EmptyState from "../../../components/EmptyState.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useDownload } from "../../../hooks/useDownload.js";
import ConnectionNotice from "../ConnectionNotice.js";

export default function FileStep({ title, subject, onPickFile }) {
  const downloadFile = useDownload();
  return (
    <StackScreen
      title={title}
      footer={
        <>
          <Button
            label="Choose file"
            icon="document-outline"
            onPress={onPickFile}
          />
          <Button
            label="Get the template"
            icon="download-outline"
            variant="secondary"
            onPress={() =>
              downloadFile((api) => api.fetchImportTemplate(subject.kind))
            }
          />
        </>
      }
    >
      <ConnectionNotice activity="Importing" />
      <Card>
        <EmptyState
          icon={subject.icon}
          title="Choose a CSV or Excel file"
          message={subject.importHint}
        />
      </Card>
      <AppText variant="secondary" align="center">
        Your own headers are fine. You see a preview before anything is saved.
      </AppText>
    </StackScreen>
  );
}

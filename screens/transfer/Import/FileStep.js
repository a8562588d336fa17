import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import EmptyState from "../../../components/EmptyState.js";
import { useDownload } from "../../../hooks/useDownload.js";
import ConnectionNotice from "../ConnectionNotice.js";
import StepScreen from "./StepScreen.js";

export default function FileStep({ subject, onPickFile }) {
  const downloadFile = useDownload();
  return (
    <StepScreen
      subject={subject}
      step="File"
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
        Your own headers are fine. You check how they are read before anything
        is saved.
      </AppText>
    </StepScreen>
  );
}

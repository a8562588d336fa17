import { useState } from "react";
import { TRANSFER_KINDS } from "../transferKinds.js";
import FileStep from "./FileStep.js";
import KindStep from "./KindStep.js";
import ResultStep from "./ResultStep.js";
import ReviewStep from "./ReviewStep.js";
import { useImportFile } from "./useImportFile.js";

const IMPORT_KINDS = TRANSFER_KINDS.filter(({ importHint }) => importHint);

export default function ImportScreen({ navigation, route }) {
  const subject = IMPORT_KINDS.find(({ kind }) => kind === route.params?.kind);
  const { file, pickFile } = useImportFile();
  const [result, setResult] = useState(null);

  async function repeatImport(kind) {
    if (await pickFile()) navigation.setParams({ kind });
  }

  if (!subject) {
    return (
      <KindStep
        items={IMPORT_KINDS}
        onChoose={(kind) => navigation.push("Import", { kind })}
        onRepeat={repeatImport}
      />
    );
  }
  if (result) {
    return (
      <ResultStep
        subject={subject}
        report={result}
        onDone={navigation.goBack}
      />
    );
  }
  if (!file) return <FileStep subject={subject} onPickFile={pickFile} />;
  return (
    <ReviewStep
      key={file.id}
      subject={subject}
      file={file}
      onPickFile={pickFile}
      onImported={setResult}
    />
  );
}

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

  if (!subject) {
    return (
      <KindStep
        items={IMPORT_KINDS}
        onChoose={(kind) => navigation.push("Import", { kind })}
      />
    );
  }
  const stepProps = { title: `Import ${subject.title.toLowerCase()}`, subject };
  if (result) {
    return (
      <ResultStep {...stepProps} report={result} onDone={navigation.goBack} />
    );
  }
  if (!file) return <FileStep {...stepProps} onPickFile={pickFile} />;
  return (
    <ReviewStep
      key={file.id}
      {...stepProps}
      file={file}
      onPickFile={pickFile}
      onImported={setResult}
    />
  );
}

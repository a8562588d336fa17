import { useFormat } from "../../../hooks/useFormat.js";
import LotLinkCard from "../../quality/LotLinkCard.js";
import { ANALYSIS_FORM } from "./analysisForm.js";
import EditorScreen from "./EditorScreen.js";

export default function AnalysisEditorScreen({ route }) {
  const { today } = useFormat();
  return (
    <EditorScreen
      definition={ANALYSIS_FORM}
      recordId={route.params?.analysisId}
      initialFields={{ date: today }}
      renderExtras={({ lotId }) => <LotLinkCard lotId={lotId} />}
    />
  );
}

import { listAnalysisFlags } from "@drumside/domain/quality/analysis.js";
import Pill from "../../components/Pill.js";
import RecordPills from "../../components/RecordPills.js";
import { ANALYSIS_FLAGS } from "./analysisLabels.js";

export default function AnalysisPills({ record }) {
  return (
    <RecordPills record={record}>
      {listAnalysisFlags(record).map((flag) => (
        <Pill key={flag} {...ANALYSIS_FLAGS[flag]} />
      ))}
    </RecordPills>
  );
}

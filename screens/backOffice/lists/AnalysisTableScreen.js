import { defineColumn } from "../../../components/table/columns.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import {
  formatMeasurement,
  MEASUREMENT_LABELS,
} from "../../quality/analysisLabels.js";
import AnalysisPills from "../../quality/AnalysisPills.js";
import ListScreen from "./ListScreen.js";
import { defineQualityColumns } from "./qualityColumns.js";

function createLayout({ format, lots }) {
  const { lotColumn, dateColumn } = defineQualityColumns({ format, lots });
  const measurementColumns = Object.entries(MEASUREMENT_LABELS).map(
    ([field, label]) =>
      defineColumn(label, (analysis) => analysis[field], {
        isNumeric: field !== "screenSize",
        isRightAligned: true,
        formatValue: (_, analysis) =>
          formatMeasurement(analysis, field, format),
      }),
  );
  return {
    columns: [lotColumn, dateColumn, ...measurementColumns],
    describeCard: (analysis) => ({
      title: lotColumn.getText(analysis),
      value: formatMeasurement(analysis, "moisturePct", format),
      subtitle: joinDetails(
        format.formatDate(analysis.date),
        formatMeasurement(analysis, "densityGL", format),
        analysis.screenSize && `Screen ${analysis.screenSize}`,
      ),
    }),
  };
}

export default function AnalysisTableScreen() {
  return (
    <ListScreen
      kind="analyses"
      title="Analyses"
      icon="flask-outline"
      searchPlaceholder="Lot or date"
      createLayout={createLayout}
      Pills={AnalysisPills}
      addLabel="New analysis"
      recordRouteName="AnalysisEditor"
      idParam="analysisId"
    />
  );
}

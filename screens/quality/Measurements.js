import DetailList from "../../components/DetailList.js";
import { useFormat } from "../../hooks/useFormat.js";
import { formatMeasurement, MEASUREMENT_LABELS } from "./analysisLabels.js";
import AnalysisPills from "./AnalysisPills.js";

export default function Measurements({ analysis }) {
  const format = useFormat();
  const details = Object.entries(MEASUREMENT_LABELS).map(([field, label]) => [
    label,
    formatMeasurement(analysis, field, format),
  ]);
  return (
    <>
      <DetailList details={Object.fromEntries(details)} />
      <AnalysisPills record={analysis} />
    </>
  );
}

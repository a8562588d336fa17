import {
  CUPPING_FORMS,
  listFormFields,
  listProfileFields,
  SCORING_LABELS,
} from "@drumside/domain/quality/cuppingForms.js";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import DetailList from "../../components/DetailList.js";
import RecordPills from "../../components/RecordPills.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { colors, presets } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";
import RadarChart from "./RadarChart.js";

const MIN_AXIS_COUNT = 3;

function ProfileChart({ cupping }) {
  const axes = listProfileFields(cupping.form)
    .filter((field) => cupping[field] !== null)
    .map((field) => ({
      label: SCORING_LABELS[field],
      value: Number(cupping[field]),
    }));
  if (axes.length < MIN_AXIS_COUNT) return null;
  const { min, max } = CUPPING_FORMS[cupping.form].scales.overall;
  return (
    <RadarChart
      label="Radar chart of the scores"
      axes={axes}
      min={min}
      max={max}
    />
  );
}

export default function ScoreCard({ cupping }) {
  const { formatDate, formatNumber } = useFormat();
  const scoreEntries = listFormFields(cupping.form)
    .filter((field) => cupping[field] !== null)
    .map((field) => [SCORING_LABELS[field], formatNumber(cupping[field])]);
  return (
    <Card>
      <Row>
        <Column gap={2} style={presets.fill}>
          <AppText variant="overline">
            {joinDetails(
              CUPPING_FORMS[cupping.form].label,
              formatDate(cupping.date),
            )}
          </AppText>
          <AppText variant="cardTitle">{cupping.cupper}</AppText>
        </Column>
        <AppText variant="hero" color={colors.primary}>
          {formatNumber(cupping.score)}
        </AppText>
      </Row>
      <RecordPills record={cupping} />
      {cupping.notes && <AppText selectable>{cupping.notes}</AppText>}
      <ProfileChart cupping={cupping} />
      {scoreEntries.length > 0 && (
        <DetailList details={Object.fromEntries(scoreEntries)} />
      )}
    </Card>
  );
}

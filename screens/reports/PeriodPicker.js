import { formatPeriod } from "@drumside/domain/reports/formatPeriod.js";
import {
  findCalendarUnit,
  getAdjacentPeriod,
  getCalendarPeriod,
} from "@drumside/domain/reports/period.js";
import { StyleSheet } from "react-native";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import Segments from "../../components/Segments.js";
import Touchable from "../../components/Touchable.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useSheet } from "../../hooks/useSheet.js";
import { colors, sizes, spacing } from "../../theme/index.js";
import CustomPeriodSheet from "./CustomPeriodSheet.js";

const UNIT_OPTIONS = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "quarter", label: "Quarter" },
  { value: "year", label: "Year" },
];

export default function PeriodPicker({ period, onChange }) {
  const { today } = useFormat();
  const openSheet = useSheet();
  const isPast = period.to < today;
  const title = formatPeriod(period);

  async function chooseDates() {
    const customPeriod = await openSheet(CustomPeriodSheet, { period });
    if (customPeriod) onChange(customPeriod);
  }

  return (
    <Card gap={spacing.small} style={styles.card}>
      <Segments
        label="Period"
        options={UNIT_OPTIONS}
        value={findCalendarUnit(period)}
        onChange={(unit) =>
          onChange(getCalendarPeriod(unit, isPast ? period.to : today))
        }
      />
      <Row gap={0}>
        <IconButton
          isFlat
          icon="chevron-back"
          label="Previous period"
          onPress={() => onChange(getAdjacentPeriod(period, -1))}
        />
        <Touchable onPress={chooseDates} style={styles.dates}>
          <AppText variant="cardTitle" align="center">
            {title}
          </AppText>
          <AppText variant="pill" color={colors.primaryPressed}>
            Choose dates
          </AppText>
        </Touchable>
        <IconButton
          isFlat
          icon="chevron-forward"
          label="Next period"
          disabled={!isPast}
          onPress={() => onChange(getAdjacentPeriod(period, 1))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.tiny },
  dates: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
  },
});

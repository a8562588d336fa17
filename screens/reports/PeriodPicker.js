import { formatPeriod } from "@drumside/domain/reports/formatPeriod.js";
import {
  findCalendarUnit,
  getAdjacentPeriod,
  getCalendarPeriod,
} from "@drumside/domain/reports/period.js";
import { StyleSheet } from "react-native";
import Card from "../../components/Card.js";
import DateStepper from "../../components/DateStepper.js";
import Segments from "../../components/Segments.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useSheet } from "../../hooks/useSheet.js";
import { spacing } from "../../theme/index.js";
import CustomPeriodSheet from "./CustomPeriodSheet.js";

const UNIT_OPTIONS = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "quarter", label: "Quarter" },
  { value: "year", label: "Year" },
];

export default function PeriodPicker({ period, onChange }) {
  const { today, datePatterns } = useFormat();
  const openSheet = useSheet();
  const isPast = period.to < today;

  async function chooseDates() {
    const customPeriod = await openSheet(CustomPeriodSheet, { period });
    if (customPeriod) onChange(customPeriod);
  }

  return (
    <Card style={styles.card}>
      <Segments
        isQuiet
        label="Period"
        options={UNIT_OPTIONS}
        value={findCalendarUnit(period)}
        onChange={(unit) =>
          onChange(getCalendarPeriod(unit, isPast ? period.to : today))
        }
      />
      <DateStepper
        noun="period"
        title={formatPeriod(period, datePatterns)}
        chooseLabel="Choose dates"
        hasNext={isPast}
        onStep={(direction) => onChange(getAdjacentPeriod(period, direction))}
        onChoose={chooseDates}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gap },
});

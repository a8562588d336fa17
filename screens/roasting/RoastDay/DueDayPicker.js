import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { shiftDate, toLocalDate } from "@drumside/domain/values/dates.js";
import { format } from "date-fns/format";
import { StyleSheet } from "react-native";
import Card from "../../../components/Card.js";
import DateStepper from "../../../components/DateStepper.js";
import DateField from "../../../components/form/DateField.js";
import FormSheet from "../../../components/form/FormSheet.js";
import { useAppForm } from "../../../hooks/useAppForm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { spacing } from "../../../theme/index.js";
import { dueBySchema } from "./useDueBy.js";

function DueDaySheet({ dueBy, onClose }) {
  const form = useAppForm({
    defaultValues: { dueBy },
    save: (values) => parseInput(dueBySchema, values.dueBy),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="Choose a day"
      submitLabel="Show this day"
      onClose={onClose}
    >
      <DateField
        name="dueBy"
        label="Orders due by"
        hint="Late and undated orders always count."
      />
    </FormSheet>
  );
}

function formatDueDay(dueBy, today, datePatterns) {
  if (dueBy === today) return "Due today";
  if (dueBy === shiftDate(today, 1)) return "Due by tomorrow";
  return format(toLocalDate(dueBy), `'Due by' EEE ${datePatterns.withoutYear}`);
}

export default function DueDayPicker({ dueBy, onChange }) {
  const { today, datePatterns } = useFormat();
  const openSheet = useSheet();

  async function chooseDay() {
    const date = await openSheet(DueDaySheet, { dueBy });
    if (date) onChange(date);
  }

  return (
    <Card style={styles.card}>
      <DateStepper
        noun="day"
        title={formatDueDay(dueBy, today, datePatterns)}
        chooseLabel="Choose a day"
        hasPrevious={dueBy > today}
        onStep={(direction) => onChange(shiftDate(dueBy, direction))}
        onChoose={chooseDay}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.tiny },
});

import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { periodSchema } from "@drumside/domain/reports/period.js";
import { formatTimeZone } from "@drumside/domain/team/timeZones.js";
import DateField from "../../components/form/DateField.js";
import FormSheet from "../../components/form/FormSheet.js";
import { useAppForm } from "../../hooks/useAppForm.js";
import { useRoastery } from "../../hooks/useWorkspace.js";

/** Closes with the chosen period. */
export default function CustomPeriodSheet({ period, onClose }) {
  const { timeZone } = useRoastery();
  const form = useAppForm({
    defaultValues: period,
    save: (values) => parseInput(periodSchema, values),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="Choose dates"
      submitLabel="Show report"
      onClose={onClose}
    >
      <DateField name="from" label="First day" />
      <DateField
        name="to"
        label="Last day"
        hint={`Both days count, in ${formatTimeZone(timeZone)} time.`}
      />
    </FormSheet>
  );
}

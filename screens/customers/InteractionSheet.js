import { getOccurredAt } from "@drumside/domain/customers/interactionTime.js";
import { logInteraction } from "@drumside/domain/customers/logInteraction.js";
import { MAX_NOTE_LENGTH } from "@drumside/domain/limits.js";
import { getZonedDate, shiftDate } from "@drumside/domain/values/dates.js";
import { useWatch } from "react-hook-form";
import DateField from "../../components/form/DateField.js";
import FormSheet from "../../components/form/FormSheet.js";
import SelectField from "../../components/form/SelectField.js";
import TextField from "../../components/form/TextField.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useEngine, useRoastery } from "../../hooks/useWorkspace.js";
import { statuses } from "../../theme/index.js";
import { listOptions } from "../../utils/listOptions.js";

/** Has no `maxLength`, which would silently truncate pasted text. */
function NoteField() {
  const { formatNumber } = useFormat();
  const { length } = useWatch({ name: "note" }).trim();
  return (
    <TextField
      name="note"
      label="Note"
      placeholder="What was said or agreed?"
      hint={`${formatNumber(length)} of ${formatNumber(MAX_NOTE_LENGTH)} characters`}
      multiline
    />
  );
}

export default function InteractionSheet({
  customerId,
  failedChange,
  onClose,
}) {
  const { getServerTime } = useEngine();
  const roastery = useRoastery();
  const { today } = useFormat();
  const {
    type = "call",
    note = "",
    occurredAt = getServerTime(),
  } = failedChange?.payload ?? {};
  const form = useCommandForm({
    command: logInteraction,
    defaultValues: { type, note, date: getZonedDate(occurredAt, roastery) },
    toFields: ({ date, ...values }) => ({
      ...values,
      customerId,
      occurredAt: getOccurredAt(date, { now: getServerTime(), roastery }),
    }),
    failedChange,
    onSaved: onClose,
  });
  // A device east of the roastery can be one day ahead of it.
  const maxDate = shiftDate(today, 1);

  return (
    <FormSheet
      form={form}
      title="Log interaction"
      submitLabel="Save interaction"
      onClose={onClose}
    >
      <SelectField
        name="type"
        label="Type"
        options={listOptions(statuses.interaction)}
      />
      <NoteField />
      <DateField name="date" label="Date" maxDate={maxDate} />
    </FormSheet>
  );
}

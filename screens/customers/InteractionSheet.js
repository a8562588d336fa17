import { updateInteraction } from "@drumside/domain/customers/correctInteraction.js";
import { getOccurredAt } from "@drumside/domain/customers/interactionTime.js";
import { logInteraction } from "@drumside/domain/customers/logInteraction.js";
import { MAX_NOTE_LENGTH } from "@drumside/domain/limits.js";
import { getLatestAllowedDate } from "@drumside/domain/values/assertNotFutureDate.js";
import { getZonedDate } from "@drumside/domain/values/dates.js";
import { useWatch } from "react-hook-form";
import DateField from "../../components/form/DateField.js";
import FailureNotice from "../../components/form/FailureNotice.js";
import FormSheet from "../../components/form/FormSheet.js";
import SelectField from "../../components/form/SelectField.js";
import TextField from "../../components/form/TextField.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { useEngine, useRoastery } from "../../hooks/useWorkspace.js";
import { statuses } from "../../theme/index.js";
import { listOptions } from "../../utils/listOptions.js";
import { pickChangedFields } from "../../utils/pickChangedFields.js";
import ComplainantField from "../roasting/complaints/ComplainantField.js";
import RemoveInteractionButton from "./RemoveInteractionButton.js";

/** Has no `maxLength`, which would silently truncate pasted text. */
function NoteField({ placeholder }) {
  const { formatNumber } = useFormat();
  const { length } = useWatch({ name: "note" }).trim();
  return (
    <TextField
      name="note"
      label="Note"
      placeholder={placeholder}
      hint={`${formatNumber(length)} of ${formatNumber(MAX_NOTE_LENGTH)} characters`}
      multiline
    />
  );
}

/**
 * Logs an interaction with `customerId`, or corrects the one with `interactionId`.
 * With a `batchId` it logs a complaint, whose customer can still be chosen.
 */
export default function InteractionSheet({
  customerId,
  interactionId,
  failedChange,
  batchId = failedChange?.payload.batchId,
  onClose,
}) {
  const { getServerTime } = useEngine();
  const roastery = useRoastery();
  const { today } = useFormat();
  const interaction = useRecord("interactions", interactionId);

  const toValues = ({
    type = "call",
    note = "",
    occurredAt = getServerTime(),
  }) => ({
    type,
    note,
    date: getZonedDate(occurredAt, roastery),
    ...(batchId && { customerId, batchId }),
  });

  /** A correction holds only what differs from `openedValues`. */
  function toFields(values, openedValues) {
    const { date, ...fields } = pickChangedFields(openedValues ?? {}, values);
    if (date !== undefined) {
      fields.occurredAt = getOccurredAt(date, {
        now: getServerTime(),
        roastery,
      });
    }
    return interactionId
      ? { id: interactionId, ...fields }
      : { customerId, ...fields };
  }

  const defaultValues = toValues({ ...interaction, ...failedChange?.payload });
  const form = useCommandForm({
    command: interactionId ? updateInteraction : logInteraction,
    defaultValues,
    base: interactionId && defaultValues,
    toFields,
    failedChange,
    onSaved: onClose,
  });

  const noun = batchId || interaction?.batchId ? "complaint" : "interaction";
  return (
    <FormSheet
      form={form}
      title={`${interactionId ? "Correct" : "Log"} ${noun}`}
      submitLabel={`Save ${noun}`}
      onClose={onClose}
    >
      <FailureNotice change={failedChange} />
      {batchId && <ComplainantField batchId={batchId} />}
      <SelectField
        name="type"
        label="Type"
        options={listOptions(statuses.interaction)}
      />
      <NoteField
        placeholder={
          batchId
            ? "What was wrong with the coffee?"
            : "What was said or agreed?"
        }
      />
      <DateField
        name="date"
        label="Date"
        maxDate={getLatestAllowedDate(today)}
      />
      {interaction && !failedChange && (
        <RemoveInteractionButton
          interactionId={interactionId}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
}

import { failDelivery } from "@drumside/domain/delivery/commands.js";
import FailureNotice from "../../components/form/FailureNotice.js";
import FormSheet from "../../components/form/FormSheet.js";
import TextField from "../../components/form/TextField.js";
import SuggestionChips from "./SuggestionChips.js";
import { useStopForm } from "./useStopForm.js";

const USUAL_REASONS = ["Closed", "Refused", "No access", "Out of time"];

export default function UndeliveredSheet({
  failedChange,
  orderIds = [failedChange.payload.id],
  onClose,
}) {
  const form = useStopForm({
    command: failDelivery,
    orderIds,
    failedChange,
    defaultValues: { reason: failedChange?.payload.reason ?? "" },
    onSaved: () => onClose(),
  });
  return (
    <FormSheet
      form={form}
      title="Couldn't deliver"
      submitLabel="Take it back"
      onClose={onClose}
    >
      <FailureNotice change={failedChange} />
      <SuggestionChips
        name="reason"
        label="Usual reasons"
        suggestions={USUAL_REASONS}
      />
      <TextField
        name="reason"
        label="Reason"
        hint="The order goes back to packed, and stays on this round."
      />
    </FormSheet>
  );
}

import { findUntouchedFollowUp } from "@drumside/domain/orders/followUp.js";
import { pickEditableFields } from "@drumside/domain/orders/orderEdits.js";
import {
  canCancelOrders,
  isAtStep,
} from "@drumside/domain/orders/orderState.js";
import {
  findCurrentVersion,
  hasWaitingChange,
} from "@drumside/domain/orders/orderVersions.js";
import { findReplacementConflict } from "@drumside/domain/orders/replacement.js";
import { reviseConfirmedOrder } from "@drumside/domain/orders/reviseCommand.js";
import { useNavigation } from "@react-navigation/native";
import Card from "../../../components/Card.js";
import FormScreen from "../../../components/form/FormScreen.js";
import Notice from "../../../components/Notice.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useCurrentUser, useEngine } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import { pickChangedFields } from "../../../utils/pickChangedFields.js";
import CustomerField from "./CustomerField.js";
import DeliveryFields from "./DeliveryFields.js";
import LineList from "./LineList.js";
import RunningTotal from "./RunningTotal.js";

function listWarnings(records, original, canApply) {
  const conflict = findReplacementConflict(records, original);
  if (conflict) return [conflict];
  const current = findCurrentVersion(records, original);
  const followUp = findUntouchedFollowUp(records, current);
  return [
    !canApply &&
      "New lines wait as a draft until admin or sales confirms them.",
    hasWaitingChange(records, current) &&
      "Another change to this order is already waiting.",
    isAtStep(current, "packed") &&
      "This order is packed. With new lines it goes back to picking.",
    followUp &&
      `Its follow-up, ${followUp.number ?? "not numbered yet"}, is then cancelled.`,
  ].filter(Boolean);
}

/** What the queued change made of `original`, in the user's words. */
function describeOutcome(records, original, { createdIds }) {
  const created = createdIds.map((id) => records.get("orders", id));
  if (created.some((order) => order?.status === "draft")) {
    return "Your change waits for admin or sales";
  }
  const current = findCurrentVersion(records, original);
  if (!created.includes(current)) return "Order saved";
  const message = current.number
    ? `Changed. It is now ${current.number}`
    : "Order changed";
  const wasPacked =
    records.get("orders", current.replacesOrderId).fulfillment === "packed";
  return wasPacked ? `${message}, and back at picking` : message;
}

/** Changes the confirmed order `original`, or corrects a failed change to it. */
export default function ChangeEditor({ original, failedChange }) {
  const navigation = useNavigation();
  const engine = useEngine();
  const canApply = canCancelOrders(useCurrentUser());
  const warnings = listWarnings(useRecordSet(), original, canApply);
  // Delivery was settled with the first order, or in the web shop.
  const canChargeDelivery = !original.followsOrderId && !original.isPaid;

  function saveChange(fields, { clientId }) {
    return failedChange
      ? engine.replaceChange(
          failedChange.clientId,
          reviseConfirmedOrder,
          fields,
        )
      : engine.submitChange(reviseConfirmedOrder, fields, { clientId });
  }

  function closeEditor(change) {
    if (change.state === "failed") {
      navigation.replace("OrderConflict", { changeId: change.clientId });
      return;
    }
    navigation.goBack();
    const records = engine.getRecords();
    showToast(
      describeOutcome(records, records.get("orders", original.id), change),
    );
  }

  const form = useCommandForm({
    command: reviseConfirmedOrder,
    defaultValues: pickEditableFields({
      ...original,
      ...failedChange?.payload,
    }),
    base: pickEditableFields(original),
    toFields: (values, base) => ({
      id: original.id,
      ...pickChangedFields(base, values),
    }),
    failedChange,
    save: saveChange,
    onSaved: closeEditor,
  });

  return (
    <FormScreen
      form={form}
      title={`Change ${original.number ?? "order"}`}
      summary={<RunningTotal />}
      submitLabel="Save"
    >
      {warnings.length > 0 && (
        <Notice tone="amber" message={warnings.join(" ")} />
      )}
      <LineList canChargeDelivery={canChargeDelivery} />
      <Card>
        <CustomerField />
        <DeliveryFields />
      </Card>
    </FormScreen>
  );
}

import { listRecipientNames } from "@drumside/domain/delivery/attempts.js";
import { deliverOrder } from "@drumside/domain/delivery/commands.js";
import { undoAdvance } from "@drumside/domain/orders/fulfillmentCommands.js";
import { useState } from "react";
import AppText from "../../components/AppText.js";
import FailureNotice from "../../components/form/FailureNotice.js";
import FormSheet from "../../components/form/FormSheet.js";
import TextField from "../../components/form/TextField.js";
import { useRecord, useRecordSet } from "../../hooks/useRecords.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";
import { describeContents } from "./describeContents.js";
import SignatureFooter from "./SignatureFooter.js";
import SuggestionChips from "./SuggestionChips.js";
import { useStopForm } from "./useStopForm.js";

const SUGGESTION_COUNT = 5;

function SignedContents({ orderIds }) {
  const records = useRecordSet();
  const contents = orderIds
    .flatMap((id) => records.get("orders", id) ?? [])
    .flatMap((order) => describeContents(records, order));
  return <AppText variant="secondary">{contents.join("\n")}</AppText>;
}

export default function DeliveredSheet({
  failedChange,
  orderIds = [failedChange.payload.id],
  onClose,
}) {
  const engine = useEngine();
  const order = useRecord("orders", orderIds[0]);
  const customer = useRecord("customers", order?.customerId);
  const [names] = useState(() =>
    order && !order.shipToName
      ? listRecipientNames(engine.getRecords(), order.customerId)
      : [],
  );
  const [wasDelivered] = useState(order?.fulfillment === "delivered");
  const title = order?.shipToName ?? customer?.name ?? "Delivered";

  function closeSheet(changes) {
    onClose();
    if (wasDelivered || changes.length === 0) return;
    showToast(`Delivered to ${title}`, {
      kind: "undo",
      label: "Undo",
      onPress: () =>
        engine.submitChanges(
          undoAdvance,
          changes.map(({ clientId, payload }) => ({
            id: payload.id,
            undoOf: clientId,
          })),
        ),
    });
  }

  const form = useStopForm({
    command: deliverOrder,
    orderIds,
    failedChange,
    defaultValues: {
      recipientName: failedChange?.payload.recipientName ?? names[0] ?? "",
      signature: failedChange?.payload.signature ?? null,
    },
    onSaved: closeSheet,
  });

  return (
    <FormSheet
      form={form}
      title={title}
      footer={<SignatureFooter form={form} />}
      onClose={onClose}
    >
      <FailureNotice change={failedChange} />
      <TextField
        name="recipientName"
        label="Received by"
        placeholder="Their name"
        hint={names.length > 0 && "Last time's name. Change it if needed."}
        autoCapitalize="words"
        selectTextOnFocus
      />
      {names.length > 1 && (
        <SuggestionChips
          name="recipientName"
          label="Earlier names"
          suggestions={names.slice(0, SUGGESTION_COUNT)}
        />
      )}
      <SignedContents orderIds={orderIds} />
    </FormSheet>
  );
}

import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { useWatch } from "react-hook-form";
import FormSheet from "../../../components/form/FormSheet.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useRecord } from "../../../hooks/useRecords.js";
import BatchFields from "./BatchFields.js";
import { usePredictedDraws } from "./usePredictedDraws.js";

/** Packs an order that is being picked, and closes with the queued change. */
export default function PackingSheet({ orderId, onClose }) {
  const order = useRecord("orders", orderId);
  const form = useCommandForm({
    command: advanceOrder,
    defaultValues: { id: orderId, from: "picking", batches: [] },
    onSaved: onClose,
  });
  const fields = useWatch({ control: form.control });
  const draws = usePredictedDraws(advanceOrder, fields);
  return (
    <FormSheet
      form={form}
      title={`Pack ${order?.number ?? "the order"}`}
      submitLabel="Mark as packed"
      onClose={onClose}
    >
      <BatchFields orderId={orderId} draws={draws} />
    </FormSheet>
  );
}

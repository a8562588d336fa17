import { isDeliveryCharge } from "@drumside/domain/orders/deliveryCharge.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { useWatch } from "react-hook-form";
import FormSheet from "../../../components/form/FormSheet.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useRecord } from "../../../hooks/useRecords.js";
import BatchFields from "./BatchFields.js";
import PackedLines from "./PackedLines.js";
import { usePredictedDraws } from "./usePredictedDraws.js";

/** Packs an order that is being picked, and closes with the queued change. */
export default function PackingSheet({ orderId, onClose }) {
  const order = useRecord("orders", orderId);
  const form = useCommandForm({
    command: advanceOrder,
    defaultValues: {
      id: orderId,
      from: "picking",
      batches: [],
      packed: (order?.lines ?? [])
        .filter((line) => !isDeliveryCharge(line))
        .map(({ id, qty }) => ({ lineId: id, qty, remainder: "follow" })),
    },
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
      {order && <PackedLines order={order} />}
      <BatchFields orderId={orderId} draws={draws} />
    </FormSheet>
  );
}

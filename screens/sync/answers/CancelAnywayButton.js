import { describeOrder } from "@drumside/domain/orders/orderIdentity.js";
import { findCurrentVersion } from "@drumside/domain/orders/orderVersions.js";
import {
  cancelOrder,
  getCancelFields,
} from "@drumside/domain/orders/statusCommands.js";
import Button from "../../../components/Button.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";

/** Answers the cancellation of an order that has since moved on or been replaced. */
export default function CancelAnywayButton({ change }) {
  const engine = useEngine();
  const records = useRecordSet();
  const named = records.get("orders", change.payload.id);
  const order = named && findCurrentVersion(records, named);
  const isCancellation = change.command === cancelOrder.name;
  if (!isCancellation || !order || order.status === "cancelled") return null;

  const cancelCurrentOrder = () =>
    engine.replaceChange(change.clientId, cancelOrder, getCancelFields(order));

  return (
    <Button
      isCompact
      label={
        order.id === change.payload.id
          ? "Cancel it anyway"
          : `Cancel ${describeOrder(records, order.id)}`
      }
      onPress={cancelCurrentOrder}
    />
  );
}

import { stateBatches } from "@drumside/domain/orders/batchCommands.js";
import { sumKgBy } from "@drumside/domain/values/kg.js";
import { useWatch } from "react-hook-form";
import FailureNotice from "../../../components/form/FailureNotice.js";
import FormSheet from "../../../components/form/FormSheet.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import BatchFields from "./BatchFields.js";
import { usePredictedDraws } from "./usePredictedDraws.js";

/** Says which batches filled a packed order's weight of the coffee `productId`. */
export default function StateBatchesSheet({
  orderId,
  productId,
  failedChange,
  onClose,
}) {
  const engine = useEngine();
  const { number, allocations = [] } = useRecord("orders", orderId) ?? {};
  const stated = allocations.filter(
    (item) => item.isStated && item.productId === productId,
  );
  const form = useCommandForm({
    command: stateBatches,
    defaultValues: {
      id: orderId,
      productId,
      batches: sumKgBy(stated, "batchId"),
      ...failedChange?.payload,
    },
    isEdit: true,
    failedChange,
    // An edited statement is about the order as it is packed now, so it takes a new time.
    save:
      failedChange &&
      ((values) =>
        engine.replaceChange(failedChange.clientId, stateBatches, values)),
    onSaved: onClose,
  });
  const fields = useWatch({ control: form.control });
  const draws = usePredictedDraws(stateBatches, fields).filter(
    ({ product }) => product.id === fields.productId,
  );
  return (
    <FormSheet
      form={form}
      title={`Batches of ${number ?? "the order"}`}
      submitLabel="Save batches"
      onClose={onClose}
    >
      <FailureNotice change={failedChange} />
      <BatchFields orderId={orderId} draws={draws} />
    </FormSheet>
  );
}

import { isDeliveryCharge } from "@drumside/domain/orders/deliveryCharge.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import { listScanStatements } from "@drumside/domain/packing/bagScans.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import AppText from "../../../components/AppText.js";
import FailureNotice from "../../../components/form/FailureNotice.js";
import FormSheet from "../../../components/form/FormSheet.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useRecord } from "../../../hooks/useRecords.js";
import BagScanner from "./BagScanner.js";
import BatchFields from "./BatchFields.js";
import PackedLines from "./PackedLines.js";
import ScanBagsButton from "./ScanBagsButton.js";
import { useLinePredictor } from "./useLinePredictor.js";
import { usePredictedDraws } from "./usePredictedDraws.js";

/** Each line in full, unless the payload of a failed packing says otherwise. */
function listPackedLines(order, { packed = [], remainder = "follow" } = {}) {
  return (order?.lines ?? [])
    .filter((line) => !isDeliveryCharge(line))
    .map(({ id, qty }) => ({
      lineId: id,
      qty,
      remainder,
      ...packed.find(({ lineId }) => lineId === id),
    }));
}

/** Packs an order that is being picked, and closes with the queued change. */
export default function PackingSheet({
  orderId,
  startsScanning,
  failedChange,
  onClose,
}) {
  const order = useRecord("orders", orderId);
  const predictLines = useLinePredictor(order);

  function listScanned({ scans, ...fields }) {
    if (scans.length === 0) return [];
    return listScanStatements(predictLines(fields), scans);
  }

  function toFields({ scans, ...fields }) {
    const scanned = listScanned({ ...fields, scans });
    return { ...fields, batches: [...scanned, ...fields.batches] };
  }

  const form = useCommandForm({
    command: advanceOrder,
    defaultValues: {
      id: orderId,
      from: "picking",
      batches: failedChange?.payload.batches ?? [],
      scans: [],
      packed: listPackedLines(order, failedChange?.payload),
    },
    toFields,
    failedChange,
    onSaved: onClose,
  });
  const values = useWatch({ control: form.control });
  const draws = usePredictedDraws(advanceOrder, toFields(values));
  const [isScanning, setIsScanning] = useState(
    startsScanning || values.scans.length > 0,
  );
  return (
    <FormSheet
      form={form}
      title={`Pack ${order?.number ?? "the order"}`}
      submitLabel="Mark as packed"
      onClose={onClose}
    >
      <FailureNotice change={failedChange} />
      {isScanning ? (
        <BagScanner lines={predictLines(values)} />
      ) : (
        <ScanBagsButton order={order} onPress={() => setIsScanning(true)} />
      )}
      {isScanning && <AppText variant="overline">If a line is short</AppText>}
      {order && <PackedLines order={order} />}
      <BatchFields
        orderId={orderId}
        draws={draws}
        scanned={listScanned(values)}
      />
    </FormSheet>
  );
}

import { correctCost } from "@drumside/domain/inventory/correctCost.js";
import { confirmSeparateReceipt } from "@drumside/domain/today/confirmSeparateEntry.js";
import { findReceivedCallOff } from "@drumside/domain/today/repeatedEntries.js";
import Button from "../../components/Button.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";
import RepeatedEntrySheet from "./RepeatedEntrySheet.js";

export default function RepeatedReceiptSheet({ onClose, ...receipts }) {
  const engine = useEngine();
  const records = useRecordSet();
  const { formatWeight, formatPricePerWeight } = useFormat();
  const { code } = records.get("lots", receipts.entry.lotId);

  async function voidReceipt({ id, lotId }) {
    await engine.submitChange(correctCost, { lotId, eventId: id, kg: "0" });
    onClose();
    showToast("Receipt voided");
  }

  function describeReceipt(receipt) {
    const { deltaKg, costPerKg, userId } = receipt;
    const weight = formatWeight(deltaKg);
    if (findReceivedCallOff(records, receipt)) {
      return { title: `${weight} from a contract`, userId };
    }
    return {
      title: costPerKg
        ? `${weight} at ${formatPricePerWeight(costPerKg)}`
        : weight,
      userId,
      accessory: (
        <Button
          label="Void"
          aria-label={`Void the receipt of ${records.get("users", userId)?.name}`}
          variant="danger"
          isCompact
          onPress={() => voidReceipt(receipt)}
        />
      ),
    };
  }

  return (
    <RepeatedEntrySheet
      {...receipts}
      title="Received twice?"
      message={`Two people logged the same weight into ${code}. If it came once, void one receipt.`}
      command={confirmSeparateReceipt}
      describeEntry={describeReceipt}
      onClose={onClose}
    />
  );
}

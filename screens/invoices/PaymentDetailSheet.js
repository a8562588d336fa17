import { getPaymentTitle } from "@drumside/domain/invoicing/accountEntries.js";
import { describeInvoice } from "@drumside/domain/invoicing/kinds.js";
import { reversePayment } from "@drumside/domain/invoicing/payments.js";
import { Big } from "@drumside/domain/values/decimal.js";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import DetailList from "../../components/DetailList.js";
import Sheet from "../../components/sheet/Sheet.js";
import { useFormat } from "../../hooks/useFormat.js";
import {
  useRecord,
  useRecordSet,
  useUserName,
} from "../../hooks/useRecords.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";
import { statuses } from "../../theme/index.js";

export default function PaymentDetailSheet({ paymentId, onClose }) {
  const engine = useEngine();
  const records = useRecordSet();
  const { formatMoney, formatDate, formatTimestamp } = useFormat();
  const payment = useRecord("payments", paymentId);
  const userName = useUserName(payment?.userId);
  // A pending payment leaves the records if the server refuses it.
  if (!payment) {
    return <Sheet title="This payment was not saved" onDismiss={onClose} />;
  }
  const { amount, date, method, note, allocations, reversedAt } = payment;
  const title = getPaymentTitle(payment);
  const allocationEntries = allocations.map((allocation) => [
    `On ${describeInvoice(records, allocation.invoiceId)}`,
    formatMoney(allocation.amount),
  ]);

  async function reverse() {
    await engine.submitChange(reversePayment, { id: paymentId });
    onClose();
    showToast("Voided");
  }

  return (
    <Sheet
      title={title}
      icon="cash-outline"
      tone="green"
      onDismiss={onClose}
      footer={
        !reversedAt && (
          <Button label="Void it" variant="danger" onPress={reverse} />
        )
      }
    >
      <DetailList
        details={{
          Amount: formatMoney(Big(amount).abs()),
          Date: formatDate(date),
          "Paid by": statuses.paymentMethod[method]?.label,
          Note: note,
          ...Object.fromEntries(allocationEntries),
          "Recorded by": userName,
          Voided: reversedAt && formatTimestamp(reversedAt),
        }}
      />
      {!reversedAt && (
        <AppText variant="secondary">
          If this is wrong, void it and record the right one. It stays in the
          list, and no longer counts.
        </AppText>
      )}
    </Sheet>
  );
}

import { getInvoiceEmail } from "@drumside/domain/invoicing/billingFields.js";
import { hasFailedMail } from "@drumside/domain/invoicing/documentMail.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useState } from "react";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useApi, useEngine } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";

// A mail server that is down would fail every one, each after a timeout.
const MAX_FAILURES_IN_A_ROW = 3;

const isUnsent = (invoice) => !invoice.mail || hasFailedMail(invoice);

/** Mails those of the open `invoices` that have not reached their customer. */
export default function UnsentInvoicesCard({ invoices }) {
  const api = useApi();
  const engine = useEngine();
  const records = useRecordSet();
  const askConfirmation = useConfirm();
  const [isSending, setIsSending] = useState(false);
  const unsent = invoices
    .filter(
      (invoice) =>
        invoice.number && isPositive(invoice.balance) && isUnsent(invoice),
    )
    .filter(({ customerId }) =>
      getInvoiceEmail(records.get("customers", customerId)),
    )
    .sort((left, right) => hasFailedMail(left) - hasFailedMail(right));
  if (unsent.length === 0) return null;
  const countText = formatCount(unsent.length, "invoice");
  const failedCount = unsent.filter(hasFailedMail).length;

  async function mailInvoices() {
    let sentCount = 0;
    let failureCount = 0;
    for (const { id } of unsent) {
      // A teammate can be sending them too.
      if (!isUnsent(engine.getRecords().get("invoices", id))) continue;
      const { error } = await api.mailDocument("invoices", id);
      failureCount = error ? failureCount + 1 : 0;
      if (!error) sentCount += 1;
      if (failureCount === MAX_FAILURES_IN_A_ROW) break;
    }
    showToast(`${sentCount} of ${countText} e-mailed`);
  }

  async function confirmAndMail() {
    const isConfirmed = await askConfirmation({
      icon: "mail-outline",
      title: `E-mail ${countText}?`,
      message:
        "Each goes to its customer. Keep the app open until they are sent.",
      confirmLabel: "Send them",
      isDestructive: false,
    });
    if (!isConfirmed) return;
    setIsSending(true);
    await mailInvoices().finally(() => setIsSending(false));
  }

  return (
    <Card>
      <AppText>
        {isSending
          ? `Sending. ${countText} to go.`
          : `${countText} not e-mailed yet.`}
        {failedCount > 0 && ` ${failedCount} failed.`}
      </AppText>
      <Button
        label={`E-mail ${countText}`}
        icon="mail-outline"
        variant="secondary"
        isCompact
        onPress={confirmAndMail}
      />
    </Card>
  );
}

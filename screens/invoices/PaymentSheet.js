import {
  negateAmount,
  subtractAmounts,
  sumAmounts,
} from "@drumside/domain/invoicing/amounts.js";
import {
  compareOldestFirst,
  isInvoiceOpen,
} from "@drumside/domain/invoicing/balances.js";
import {
  payInvoice,
  payInvoices,
  refundInvoice,
} from "@drumside/domain/invoicing/payments.js";
import { getLatestAllowedDate } from "@drumside/domain/values/assertNotFutureDate.js";
import { Big, isDecimal, isPositive } from "@drumside/domain/values/decimal.js";
import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import DateField from "../../components/form/DateField.js";
import FailureNotice from "../../components/form/FailureNotice.js";
import FormSheet from "../../components/form/FormSheet.js";
import NumberField from "../../components/form/NumberField.js";
import SegmentField from "../../components/form/SegmentField.js";
import TextField from "../../components/form/TextField.js";
import Notice from "../../components/Notice.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useEngine, useRoastery } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";
import { statuses } from "../../theme/index.js";
import { listOptions } from "../../utils/listOptions.js";
import InvoiceChoices from "./InvoiceChoices.js";

/** The invoices that the sheet offers, from the oldest. */
function listInvoices(records, { invoiceId, customerId, failedChange }) {
  const chosenIds = failedChange?.payload.invoiceIds ?? [];
  const invoices = invoiceId
    ? records.findBy("invoices", "id", invoiceId)
    : records
        .findBy("invoices", "customerId", customerId)
        .filter(
          (invoice) => isInvoiceOpen(invoice) || chosenIds.includes(invoice.id),
        );
  return invoices.sort(compareOldestFirst);
}

function RemainderNotice({ invoices }) {
  const { formatMoney } = useFormat();
  const [amount, invoiceIds] = useWatch({ name: ["amount", "invoiceIds"] });
  if (!isDecimal(amount)) return null;
  const chosen = invoices.filter(({ id }) => invoiceIds.includes(id));
  const remainder = subtractAmounts(sumAmounts(chosen, "balance"), amount);
  if (Big(remainder).lt(0)) {
    const message = `That is ${formatMoney(negateAmount(remainder))} more than is owed. It is kept as the customer's credit.`;
    return <Notice tone="amber" message={message} />;
  }
  return (
    isPositive(remainder) && (
      <Notice message={`${formatMoney(remainder)} is still owed after this.`} />
    )
  );
}

/** A payment or a refund on `invoiceId`, or a payment across the invoices of `customerId`. */
export default function PaymentSheet({
  invoiceId,
  customerId,
  commandName,
  failedChange,
  onClose,
}) {
  const engine = useEngine();
  const { currency } = useRoastery();
  const { today } = useFormat();
  const [invoices] = useState(() =>
    listInvoices(engine.getRecords(), { invoiceId, customerId, failedChange }),
  );
  const isRefund = commandName === refundInvoice.name;
  const invoiceCommand = isRefund ? refundInvoice : payInvoice;
  const noun = isRefund ? "refund" : "payment";
  const balance = sumAmounts(invoices, "balance");
  const fullAmount = isRefund ? negateAmount(balance) : balance;

  const seenInvoicesRef = useRef(invoices);

  function toFields(values) {
    const chosen = seenInvoicesRef.current.filter(({ id }) =>
      values.invoiceIds.includes(id),
    );
    // A refusal tells the user of a teammate's payment, so the next try has seen it.
    const records = engine.getRecords();
    seenInvoicesRef.current = invoices.map(
      (invoice) => records.get("invoices", invoice.id) ?? invoice,
    );
    const seenPaidTotal = sumAmounts(chosen, "paidTotal");
    return { ...values, invoiceId, customerId, seenPaidTotal };
  }

  const form = useCommandForm({
    command: invoiceId ? invoiceCommand : payInvoices,
    defaultValues: {
      amount: Big(fullAmount).lt(0) ? "0" : fullAmount,
      date: today,
      method: null,
      note: "",
      invoiceIds: invoices.map(({ id }) => id),
      ...failedChange?.payload,
    },
    toFields,
    failedChange,
    onSaved() {
      onClose();
      showToast(isRefund ? "Refund saved" : "Payment saved");
    },
  });

  return (
    <FormSheet
      form={form}
      title={`Record a ${noun}`}
      submitLabel={`Save ${noun}`}
      onClose={onClose}
    >
      <FailureNotice change={failedChange} />
      <NumberField name="amount" label="Amount" suffix={currency} />
      {!isRefund && <RemainderNotice invoices={invoices} />}
      <SegmentField
        name="method"
        label="Paid by"
        options={listOptions(statuses.paymentMethod)}
        canWrap
      />
      <DateField
        name="date"
        label="Date"
        maxDate={getLatestAllowedDate(today)}
      />
      {invoices.length > 1 && <InvoiceChoices invoices={invoices} />}
      <TextField name="note" label="Note" placeholder="Optional" />
    </FormSheet>
  );
}

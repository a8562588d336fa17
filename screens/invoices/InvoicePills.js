import { getInvoiceState } from "@drumside/domain/invoicing/balances.js";
import { hasFailedMail } from "@drumside/domain/invoicing/documentMail.js";
import Pill from "../../components/Pill.js";
import RecordPills from "../../components/RecordPills.js";
import { useFormat } from "../../hooks/useFormat.js";
import { statuses } from "../../theme/index.js";

export default function InvoicePills({ record: invoice, style }) {
  const { today } = useFormat();
  return (
    <RecordPills record={invoice} style={style}>
      <Pill {...statuses.invoice[getInvoiceState(invoice, today)]} />
      {hasFailedMail(invoice) && <Pill {...statuses.record.mailFailed} />}
    </RecordPills>
  );
}

import { ACCOUNTING_FORMATS } from "@drumside/domain/invoicing/accountingExport.js";
import { formatPeriod } from "@drumside/domain/reports/formatPeriod.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import DownloadButton from "../../../components/DownloadButton.js";
import ListRow from "../../../components/ListRow.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { joinDetails } from "../../../utils/joinDetails.js";

/** Such as "12 invoices and 1 credit note", for exports or planned files. */
export function describeFiles(files) {
  return Object.entries({ invoiceIds: "invoice", creditNoteIds: "credit note" })
    .map(([field, noun]) => [
      files.flatMap((file) => file[field] ?? []).length,
      noun,
    ])
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun))
    .join(" and ");
}

export default function ExportRow({ accountingExport }) {
  const { datePatterns, formatTimestamp } = useFormat();
  const { id, format, fromDate, toDate, creditNoteIds, createdAt } =
    accountingExport;
  const { label, importsCreditNotes } = ACCOUNTING_FORMATS[format];
  const title = describeFiles([accountingExport]);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        label,
        formatPeriod({ from: fromDate, to: toDate }, datePatterns),
        `made ${formatTimestamp(createdAt)}`,
        creditNoteIds.length > 0 &&
          !importsCreditNotes &&
          "enter these by hand",
      )}
      accessory={
        <DownloadButton
          label={`Download ${title}`}
          fetchFile={(api) => api.fetchAccountingFile(id)}
        />
      }
    />
  );
}

import {
  listAddressLines,
  listPoNumbers,
} from "@drumside/domain/invoicing/documentText.js";
import DetailList from "../../../components/DetailList.js";
import { useFormat } from "../../../hooks/useFormat.js";
import DocumentLines from "../DocumentLines.js";

export default function InvoicePreview({ draft }) {
  const { formatCalendarDate } = useFormat();
  const { buyer, seller, dueDate } = draft;
  return (
    <>
      <DetailList
        details={{
          To: [buyer.legalName, ...listAddressLines(buyer, seller)].join("\n"),
          "Tax number": buyer.taxId,
          PO: listPoNumbers(draft).join(", "),
          Due: formatCalendarDate(dueDate),
        }}
      />
      <DocumentLines document={draft} />
    </>
  );
}

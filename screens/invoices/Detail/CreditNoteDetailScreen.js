import { getDocumentTitle } from "@drumside/domain/invoicing/kinds.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import DetailList from "../../../components/DetailList.js";
import FigureStrip from "../../../components/FigureStrip.js";
import RecordPills from "../../../components/RecordPills.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import DocumentLines from "../DocumentLines.js";
import DocumentLinksCard from "./DocumentLinksCard.js";
import SendCard from "./SendCard.js";

export default function CreditNoteDetailScreen({ navigation, route }) {
  const { formatMoney, formatCalendarDate } = useFormat();
  const creditNote = useRecord("creditNotes", route.params.creditNoteId);
  const firstOrder = useRecord("orders", creditNote?.orders[0].id);
  if (!creditNote) return <MissingRecordScreen noun="credit note" />;
  const { buyer, grossTotal, date, note, orders, returnsToShelf, billsAgain } =
    creditNote;

  function invoiceAgain() {
    if (orders.length > 1) navigation.navigate("InvoiceRun");
    else navigation.navigate("InvoiceOrder", { orderId: firstOrder.id });
  }

  return (
    <StackScreen
      title={getDocumentTitle(creditNote)}
      footer={
        billsAgain &&
        firstOrder?.invoiceId === null && (
          <Button label="Invoice again" onPress={invoiceAgain} />
        )
      }
    >
      <Card title={buyer.legalName}>
        <FigureStrip
          figures={{
            Credited: formatMoney(grossTotal),
            Date: formatCalendarDate(date),
          }}
        />
        <DetailList
          details={{
            Reason: note,
            Coffee: returnsToShelf && "Back on the shelf",
          }}
        />
        <RecordPills record={creditNote} />
      </Card>
      <SendCard kind="creditNotes" document={creditNote} />
      <Card title="Lines">
        <DocumentLines document={creditNote} />
      </Card>
      <DocumentLinksCard document={creditNote} />
    </StackScreen>
  );
}

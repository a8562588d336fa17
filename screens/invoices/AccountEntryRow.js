import { negateAmount } from "@drumside/domain/invoicing/amounts.js";
import { hasFailedMail } from "@drumside/domain/invoicing/documentMail.js";
import { Big } from "@drumside/domain/values/decimal.js";
import { useNavigation } from "@react-navigation/native";
import ListRow from "../../components/ListRow.js";
import Pill from "../../components/Pill.js";
import RecordPills from "../../components/RecordPills.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useIsNarrow } from "../../hooks/useIsNarrow.js";
import { useSheet } from "../../hooks/useSheet.js";
import { statuses } from "../../theme/index.js";
import { getDetailRoute } from "../../utils/detailRoutes.js";
import { joinDetails } from "../../utils/joinDetails.js";
import InvoicePills from "./InvoicePills.js";
import PaymentDetailSheet from "./PaymentDetailSheet.js";

const TILES_BY_KIND = {
  invoices: { icon: "document-text-outline", tone: "violet" },
  creditNotes: { icon: "arrow-undo-outline", tone: "sky" },
  payments: { icon: "cash-outline", tone: "green" },
};

/** One result of `listAccountEntries`, with its signed amount. */
export default function AccountEntryRow({ entry }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const openSheet = useSheet();
  const { formatMoney, formatDate } = useFormat();
  const { id, kind, record, title, date, amount } = entry;

  function openEntry() {
    if (kind === "payments") openSheet(PaymentDetailSheet, { paymentId: id });
    else navigation.navigate(getDetailRoute(kind, id));
  }

  return (
    <ListRow
      {...(!isNarrow && TILES_BY_KIND[kind])}
      title={title}
      subtitle={joinDetails(
        formatDate(date),
        statuses.paymentMethod[record.method]?.label,
      )}
      value={
        Big(amount).lt(0)
          ? `−${formatMoney(negateAmount(amount))}`
          : formatMoney(amount)
      }
      onPress={openEntry}
    >
      {kind === "invoices" ? (
        <InvoicePills record={record} />
      ) : (
        <RecordPills record={record}>
          {Boolean(record.reversedAt) && <Pill {...statuses.record.reversed} />}
          {hasFailedMail(record) && <Pill {...statuses.record.mailFailed} />}
        </RecordPills>
      )}
    </ListRow>
  );
}

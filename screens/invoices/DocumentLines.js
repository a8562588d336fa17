import {
  describeExemption,
  formatLineQuantity,
  listShownTaxes,
} from "@drumside/domain/invoicing/documentText.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import AppText from "../../components/AppText.js";
import ListRow from "../../components/ListRow.js";
import PagedList from "../../components/PagedList.js";
import { useFormat } from "../../hooks/useFormat.js";
import { joinDetails } from "../../utils/joinDetails.js";
import DocumentTotals from "./DocumentTotals.js";

/** The lines and totals of an invoice, a credit note, or the draft of one. */
export default function DocumentLines({ document }) {
  const { formatMoney, formatNumber } = useFormat();
  const { lines, orders, exemption } = document;
  const hasRates = listShownTaxes(document).length > 0;
  const describeLine = (line) =>
    joinDetails(
      orders.length > 1 && orders.find(({ id }) => id === line.orderId).number,
      `${formatLineQuantity(line)} × ${formatMoney(line.unitPrice)}`,
      isPositive(line.discountAmount) &&
        `less ${formatMoney(line.discountAmount)}`,
      hasRates && `${formatNumber(line.taxRatePct)}% tax`,
    );
  return (
    <>
      <PagedList
        items={lines}
        initialRowCount={20}
        renderRow={(line) => (
          <ListRow
            key={line.id ?? line.lineId}
            title={line.description}
            subtitle={describeLine(line)}
            value={formatMoney(line.netAmount)}
          />
        )}
      />
      <DocumentTotals document={document} />
      {exemption && (
        <AppText variant="secondary">{describeExemption(exemption)}</AppText>
      )}
    </>
  );
}

import { listShownTaxes } from "@drumside/domain/invoicing/documentText.js";
import DetailList from "../../components/DetailList.js";
import { useFormat } from "../../hooks/useFormat.js";
import TotalRow from "./TotalRow.js";

export default function DocumentTotals({ document }) {
  const { formatMoney, formatNumber } = useFormat();
  const taxEntries = listShownTaxes(document).map(({ ratePct, taxAmount }) => [
    `Tax ${formatNumber(ratePct)}%`,
    formatMoney(taxAmount),
  ]);
  return (
    <>
      <DetailList
        details={{
          "Before tax": taxEntries.length > 0 && formatMoney(document.netTotal),
          ...Object.fromEntries(taxEntries),
        }}
      />
      <TotalRow label="Total" amount={document.grossTotal} />
    </>
  );
}

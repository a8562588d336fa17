import DetailList from "../../components/DetailList.js";
import { useFormat } from "../../hooks/useFormat.js";

export default function StockValues({ totals }) {
  const { formatMoney } = useFormat();
  const formatValue = (value) => value && formatMoney(value);
  const isRevalued = Number(totals.revaluedValue) !== 0;
  return (
    <DetailList
      details={{
        "Opening value": formatValue(totals.openingValue),
        "Received value": formatValue(totals.receivedValue),
        Revalued: isRevalued && formatValue(totals.revaluedValue),
        "Used value": formatValue(totals.usedValue),
      }}
    />
  );
}

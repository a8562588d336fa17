import DetailList from "../../components/DetailList.js";
import { useFormat } from "../../hooks/useFormat.js";

export default function StockBalance({ balance }) {
  const { formatWeight, formatWeightDelta } = useFormat();
  const formatChange = (kg) =>
    Number(kg) === 0 ? formatWeight(0) : formatWeightDelta(kg);
  return (
    <DetailList
      details={{
        Opening: formatWeight(balance.openingKg),
        Received: formatChange(balance.receivedKg),
        Roasted: formatChange(balance.roastedKg),
        Other: formatChange(balance.otherKg),
        Closing: formatWeight(balance.closingKg),
      }}
    />
  );
}

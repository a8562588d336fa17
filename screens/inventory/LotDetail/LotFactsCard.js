import { isArrivalUnconfirmed } from "@drumside/domain/inventory/lot.js";
import Card from "../../../components/Card.js";
import DetailList from "../../../components/DetailList.js";
import { useFormat } from "../../../hooks/useFormat.js";

export default function LotFactsCard({ lot }) {
  const { formatDate, formatTimestampDate, formatWeight, today } = useFormat();
  const lastCountTime = lot.countTimes.at(-1);
  const hasArrived =
    lot.arrivedAt <= today && !isArrivalUnconfirmed(lot, today);
  return (
    <Card title="Details">
      <DetailList
        details={{
          Origin: lot.origin,
          Producer: lot.producer,
          Process: lot.process,
          Variety: lot.variety,
          "ICO mark": lot.icoMark,
          [hasArrived ? "Arrived" : "Arrival date"]: formatDate(lot.arrivedAt),
          "Opening stock": formatWeight(lot.openingKg),
          "Bag weight": lot.bagWeightKg && formatWeight(lot.bagWeightKg),
          "Last counted": lastCountTime && formatTimestampDate(lastCountTime),
        }}
      />
    </Card>
  );
}

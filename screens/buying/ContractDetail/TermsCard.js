import { getBagsKg } from "@drumside/domain/buying/contractBalance.js";
import { formatTypedPrice } from "@drumside/domain/costing/typedPrice.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Card from "../../../components/Card.js";
import DetailList from "../../../components/DetailList.js";
import { useFormat } from "../../../hooks/useFormat.js";

export default function TermsCard({ contract }) {
  const format = useFormat();
  const { formatCalendarDate, formatWeight } = format;
  const { bagCount, bagWeightKg, availableFrom, drawBy, drawnBagCount } =
    contract;
  return (
    <Card title="Terms">
      <DetailList
        details={{
          Bags: `${bagCount} × ${formatWeight(bagWeightKg)}`,
          Weight: formatWeight(getBagsKg(contract, bagCount)),
          Price: formatTypedPrice(contract, format) ?? "Not fixed yet",
          "Available from": availableFrom && formatCalendarDate(availableFrom),
          "Draw by": drawBy && formatCalendarDate(drawBy),
          "Drawn earlier":
            drawnBagCount > 0 && formatCount(drawnBagCount, "bag"),
          Note: contract.note,
        }}
      />
    </Card>
  );
}

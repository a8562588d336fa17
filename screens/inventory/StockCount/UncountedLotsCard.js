import { listUncountedLots } from "@drumside/domain/inventory/compareCounts.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import ListRow from "../../../components/ListRow.js";
import RowsCard from "../../../components/RowsCard.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecords } from "../../../hooks/useRecords.js";

export default function UncountedLotsCard({ comparisons, onCount }) {
  const { formatWeight, today } = useFormat();
  const lots = listUncountedLots(comparisons, useRecords("lots"), today);
  return (
    <RowsCard
      title={`${formatCount(lots.length, "lot")} not counted`}
      hint="Saving changes only the lots that you counted."
      items={lots}
      renderRow={(lot) => (
        <ListRow
          key={lot.id}
          title={lot.code}
          subtitle={`On the books ${formatWeight(lot.onHandKg)}`}
          onPress={() => onCount({ lot })}
        />
      )}
    />
  );
}

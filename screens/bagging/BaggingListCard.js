import { listMinimums } from "@drumside/domain/bagging/baggingList.js";
import { getProductLabel } from "@drumside/domain/products/product.js";
import {
  countWholeBags,
  createBag,
  getLooseKg,
} from "@drumside/domain/shelf/bags.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useMemo } from "react";
import AppText from "../../components/AppText.js";
import ListRow from "../../components/ListRow.js";
import RowsCard from "../../components/RowsCard.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useSheet } from "../../hooks/useSheet.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { spacing, tones } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";
import BagSheet from "./BagSheet.js";

function BaggingRow({ product, stockedQty, orderedQty, missingQty, batches }) {
  const openSheet = useSheet();

  function openBagSheet() {
    const [batch] = batches;
    const maxQty = countWholeBags(createBag(product, null), getLooseKg(batch));
    openSheet(BagSheet, {
      commandName: "bagBatch",
      batchId: batch.id,
      batchIds: batches.map(({ id }) => id),
      bag: { productId: product.id, qty: String(Math.min(missingQty, maxQty)) },
    });
  }

  return (
    <ListRow
      title={getProductLabel(product)}
      subtitle={joinDetails(
        `Keep ${product.minBagCount}`,
        `${stockedQty}\u00a0fresh`,
        orderedQty > 0 && `${orderedQty}\u00a0of\u00a0them ordered`,
      )}
      value={formatCount(missingQty, "bag")}
      onPress={batches.length > 0 ? openBagSheet : undefined}
    >
      {batches.length === 0 && (
        <AppText variant="secondary" color={tones.amber.text}>
          No fresh loose coffee yet
        </AppText>
      )}
    </ListRow>
  );
}

/** The `listMinimums` rows that are short of bags. */
export function useBaggingList(dueBy) {
  const { today: date } = useFormat();
  const records = useRecordSet();
  const roastery = useRoastery();
  return useMemo(
    () =>
      listMinimums(records, { dueBy: dueBy ?? date, date, roastery }).filter(
        ({ missingQty }) => missingQty > 0,
      ),
    [records, dueBy, date, roastery],
  );
}

export default function BaggingListCard({ rows }) {
  return (
    <RowsCard
      role="group"
      aria-label="To bag"
      title="To bag"
      gap={spacing.tiny}
      items={rows}
      renderRow={(row) => <BaggingRow key={row.product.id} {...row} />}
    />
  );
}

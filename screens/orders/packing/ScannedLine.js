import { getGrindLabel } from "@drumside/domain/orders/orderLines.js";
import { getProductLabel } from "@drumside/domain/products/product.js";
import { isFresh } from "@drumside/domain/shelf/batch.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import AppText from "../../../components/AppText.js";
import IconButton from "../../../components/IconButton.js";
import ListRow from "../../../components/ListRow.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";
import { tones } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";

function ScanSource({ batchId, count }) {
  const { today } = useFormat();
  const roastery = useRoastery();
  const batch = useRecord("roastedStock", batchId);
  if (!batch) {
    return <AppText variant="secondary">{`${count} by barcode`}</AppText>;
  }
  const isStale = !isFresh(batch, today, roastery);
  return (
    <AppText variant="secondary" color={isStale ? tones.amber.text : undefined}>
      {`${count} from ${batch.number}${isStale ? ", stale" : ""}`}
    </AppText>
  );
}

/** An order's line with its `scans`. `onRemove(scan)` takes the last one back. */
export default function ScannedLine({ line, scans, onRemove }) {
  const product = useRecord("products", line.productId);
  const label = getProductLabel(product);
  const isComplete = scans.length === line.qty;
  return (
    <ListRow
      icon={isComplete ? "checkmark-circle-outline" : "ellipse-outline"}
      tone={isComplete ? "green" : "slate"}
      title={label}
      subtitle={joinDetails(
        product.isCoffee && getGrindLabel(line),
        `${scans.length}\u00a0of\u00a0${line.qty}`,
      )}
      accessory={
        scans.length > 0 && (
          <IconButton
            isFlat
            icon="arrow-undo-outline"
            label={`Take back a bag of ${label}`}
            onPress={() => onRemove(scans.at(-1))}
          />
        )
      }
    >
      {[...groupBy(scans, ({ batchId }) => batchId)].map(([batchId, items]) => (
        <ScanSource key={batchId} batchId={batchId} count={items.length} />
      ))}
    </ListRow>
  );
}

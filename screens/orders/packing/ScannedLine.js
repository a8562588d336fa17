import { getGrindLabel } from "@drumside/domain/orders/orderLines.js";
import { getProductLabel } from "@drumside/domain/products/product.js";
import { isFresh, listBatchIds } from "@drumside/domain/shelf/batch.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import AppText from "../../../components/AppText.js";
import IconButton from "../../../components/IconButton.js";
import ListRow from "../../../components/ListRow.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord, useRecordSet } from "../../../hooks/useRecords.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";
import { tones } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";

function ScanSource({ scans }) {
  const { today } = useFormat();
  const roastery = useRoastery();
  const records = useRecordSet();
  const batches = scans[0].contents.flatMap(
    ({ batchId }) => records.get("roastedStock", batchId) ?? [],
  );
  if (batches.length === 0) {
    return (
      <AppText variant="secondary">{`${scans.length} by barcode`}</AppText>
    );
  }
  const isStale = batches.some((batch) => !isFresh(batch, today, roastery));
  const numbers = batches.map(({ number }) => number).join(" and ");
  return (
    <AppText variant="secondary" color={isStale ? tones.amber.text : undefined}>
      {`${scans.length} from ${numbers}${isStale ? ", stale" : ""}`}
    </AppText>
  );
}

const getSourceKey = ({ contents }) => listBatchIds(contents).join();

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
      {[...groupBy(scans, getSourceKey)].map(([key, items]) => (
        <ScanSource key={key} scans={items} />
      ))}
    </ListRow>
  );
}

import { countLabels } from "@drumside/domain/labels/bagLabels.js";
import { listOrderBags } from "@drumside/domain/packing/orderBags.js";
import { previewPacking } from "@drumside/domain/packing/pickList.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useState } from "react";
import Notice from "../../components/Notice.js";
import Segments from "../../components/Segments.js";
import { useRecord, useRecordSet } from "../../hooks/useRecords.js";
import { useEngine, useRoastery } from "../../hooks/useWorkspace.js";
import BagLabelPaperSheet from "./BagLabelPaperSheet.js";

/** One label for each bag of an order. Before packing, the batches are those to take. */
export default function OrderBagLabelsSheet({ orderId, onClose }) {
  const records = useRecordSet();
  const order = useRecord("orders", orderId);
  const options = { at: useEngine().getServerTime(), roastery: useRoastery() };
  const [includesReadyBags, setIncludesReadyBags] = useState(true);
  const items = listOrderBags(
    records,
    order.packedAt ? order : previewPacking(records, [order], options),
  );
  const allBags = items.filter(({ batchId }) => batchId);
  const filledBags = allBags
    .map((item) => ({ ...item, qty: item.qty - item.readyQty }))
    .filter(({ qty }) => qty > 0);
  const [allCount, filledCount] = [allBags, filledBags].map(countLabels);
  const untracedCount = countLabels(items) - allCount;
  return (
    <BagLabelPaperSheet
      bags={includesReadyBags ? allBags : filledBags}
      onClose={onClose}
    >
      {filledCount > 0 && filledCount < allCount && (
        <Segments
          label="Bags"
          options={[
            { value: true, label: `All ${allCount}` },
            { value: false, label: `${filledCount} to fill` },
          ]}
          value={includesReadyBags}
          onChange={setIncludesReadyBags}
        />
      )}
      {!order.packedAt && allCount > 0 && (
        <Notice message="Fill the bags from these batches, and scan them as you pack." />
      )}
      {untracedCount > 0 && (
        <Notice
          tone="amber"
          message={`No label for ${formatCount(untracedCount, "bag")} whose batch is not known.`}
        />
      )}
    </BagLabelPaperSheet>
  );
}

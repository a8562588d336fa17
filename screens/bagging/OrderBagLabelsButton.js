import { hasPacks } from "@drumside/domain/bagging/packs.js";
import { isAwaitingPacking } from "@drumside/domain/orders/orderState.js";
import Button from "../../components/Button.js";
import { useHasFeature } from "../../hooks/useFeatures.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useSheet } from "../../hooks/useSheet.js";
import OrderBagLabelsSheet from "./OrderBagLabelsSheet.js";

export default function OrderBagLabelsButton({ order }) {
  const records = useRecordSet();
  const openSheet = useSheet();
  const hasBags = useHasFeature("bags");
  const hasBatches = isAwaitingPacking(order) || order.allocations.length > 0;
  if (!hasBags || !hasBatches || !hasPacks(records, order)) return null;
  return (
    <Button
      label="Bag labels"
      icon="pricetags-outline"
      variant="secondary"
      isCompact
      onPress={() => {
        openSheet(OrderBagLabelsSheet, { orderId: order.id });
      }}
    />
  );
}

import { previewDraws } from "@drumside/domain/packing/pickList.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import DrawList from "../../roasting/DrawList.js";
import { useOrderActions } from "../useOrderActions.js";
import ScanBagsButton from "./ScanBagsButton.js";

/** The batches that an order which is being picked would take. */
export default function PackingCard({ order }) {
  const { packInSheet, scanBags } = useOrderActions(order);
  const draws = previewDraws(useRecordSet(), [order], {
    at: useEngine().getServerTime(),
    roastery: useRoastery(),
  });
  if (draws.length === 0) return null;
  return (
    <Card role="group" aria-label="Take from" title="Take from">
      <DrawList draws={draws} />
      <ScanBagsButton order={order} onPress={scanBags} />
      <Button
        label="Pack from other batches"
        variant="secondary"
        isCompact
        onPress={packInSheet}
      />
    </Card>
  );
}

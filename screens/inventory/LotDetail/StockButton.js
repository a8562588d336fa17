import {
  isArrivalUnconfirmed,
  isExpectedLot,
  updateLot,
} from "@drumside/domain/inventory/lot.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordsWhere } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import { presets } from "../../../theme/index.js";
import ReceiveSheet from "../../buying/ReceiveSheet.js";
import { useExpectedCallOffs } from "../../buying/useExpectedCallOffs.js";
import AdjustSheet from "../AdjustSheet.js";
import ArrivalSheet from "./ArrivalSheet.js";

/** An expected lot has no Adjust, because a receipt would double its stock. */
export default function StockButton({ lot }) {
  const engine = useEngine();
  const openSheet = useSheet();
  const { formatWeight, today } = useFormat();
  const contracts = useRecordsWhere("contracts", "lotId", lot.id);
  const [callOff] = useExpectedCallOffs(contracts);

  async function markArrived() {
    await engine.submitChange(updateLot, { id: lot.id, arrivedAt: today });
    showToast(`${lot.code} has ${formatWeight(lot.onHandKg)} on hand`);
  }

  function openAdjustSheet() {
    openSheet(AdjustSheet, { lotId: lot.id });
  }

  if (callOff) {
    return (
      <Row>
        <Button label="Adjust" variant="secondary" onPress={openAdjustSheet} />
        <Button
          label={`Receive ${formatCount(callOff.bagCount, "bag")}`}
          style={presets.fill}
          onPress={() => {
            openSheet(ReceiveSheet, { callOffId: callOff.id });
          }}
        />
      </Row>
    );
  }
  if (isArrivalUnconfirmed(lot, today)) {
    return (
      <Button
        label="Confirm arrival"
        icon="boat-outline"
        onPress={() => {
          openSheet(ArrivalSheet, { lotId: lot.id });
        }}
      />
    );
  }
  return isExpectedLot(lot, today) ? (
    <Button label="Mark as arrived" icon="checkmark" onPress={markArrived} />
  ) : (
    <Button label="Adjust" icon="swap-vertical" onPress={openAdjustSheet} />
  );
}

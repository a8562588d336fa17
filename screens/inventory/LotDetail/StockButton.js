import { isExpectedLot, updateLot } from "@drumside/domain/inventory/lot.js";
import Button from "../../../components/Button.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import AdjustSheet from "../AdjustSheet.js";

/** An expected lot has no Adjust, because a receipt would double its stock. */
export default function StockButton({ lot }) {
  const engine = useEngine();
  const openSheet = useSheet();
  const { formatWeight, today } = useFormat();

  async function markArrived() {
    await engine.submitChange(updateLot, { id: lot.id, arrivedAt: today });
    showToast(`${lot.code} has ${formatWeight(lot.onHandKg)} on hand`);
  }

  function openAdjustSheet() {
    openSheet(AdjustSheet, { lotId: lot.id });
  }

  return isExpectedLot(lot, today) ? (
    <Button label="Mark as arrived" icon="checkmark" onPress={markArrived} />
  ) : (
    <Button label="Adjust" icon="swap-vertical" onPress={openAdjustSheet} />
  );
}

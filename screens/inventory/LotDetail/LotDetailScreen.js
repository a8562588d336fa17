import Button from "../../../components/Button.js";
import QrCodeButton from "../../../components/QrCodeButton.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import LotQuality from "../../quality/LotQuality.js";
import FailedChanges from "../../sync/FailedChanges.js";
import AdjustSheet from "../AdjustSheet.js";
import AdjustmentLog from "./AdjustmentLog.js";
import LotFactsCard from "./LotFactsCard.js";
import LotLinksCard from "./LotLinksCard.js";
import LotUsageCard from "./LotUsageCard.js";
import StockCard from "./StockCard.js";

export default function LotDetailScreen({ route }) {
  const { lotId } = route.params;
  const openSheet = useSheet();
  const lot = useRecord("lots", lotId);
  if (!lot) return <MissingRecordScreen noun="lot" />;

  function openAdjustSheet() {
    openSheet(AdjustSheet, { lotId });
  }

  return (
    <StackScreen
      title={lot.code}
      headerAction={<QrCodeButton type="lot" record={lot} title={lot.code} />}
      footer={
        <Button label="Adjust" icon="swap-vertical" onPress={openAdjustSheet} />
      }
    >
      <FailedChanges recordId={lotId} />
      <StockCard lot={lot} />
      <LotFactsCard lot={lot} />
      <LotQuality lotId={lotId} />
      <LotUsageCard lotId={lotId} />
      <LotLinksCard lotId={lotId} />
      <AdjustmentLog lotId={lotId} />
    </StackScreen>
  );
}

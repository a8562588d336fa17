import DeferredContent from "../../../components/DeferredContent.js";
import QrCodeButton from "../../../components/QrCodeButton.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useRecord } from "../../../hooks/useRecords.js";
import LotSupplyCard from "../../buying/LotSupplyCard.js";
import LotQuality from "../../quality/LotQuality.js";
import FailedChanges from "../../sync/FailedChanges.js";
import CostCard from "../cost/CostCard.js";
import AdjustmentLog from "./AdjustmentLog.js";
import LotFactsCard from "./LotFactsCard.js";
import LotLinksCard from "./LotLinksCard.js";
import LotUsageCard from "./LotUsageCard.js";
import StockButton from "./StockButton.js";
import StockCard from "./StockCard.js";

export default function LotDetailScreen({ route }) {
  const { lotId } = route.params;
  const lot = useRecord("lots", lotId);
  if (!lot) return <MissingRecordScreen noun="lot" />;

  return (
    <StackScreen
      title={lot.code}
      headerAction={<QrCodeButton type="lot" record={lot} title={lot.code} />}
      footer={<StockButton lot={lot} />}
    >
      <FailedChanges recordId={lotId} />
      <StockCard lot={lot} />
      <LotSupplyCard lot={lot} />
      <LotFactsCard lot={lot} />
      <DeferredContent>
        <CostCard lot={lot} />
        <LotQuality lotId={lotId} />
        <LotUsageCard lotId={lotId} />
        <LotLinksCard lot={lot} />
        <AdjustmentLog lotId={lotId} />
      </DeferredContent>
    </StackScreen>
  );
}

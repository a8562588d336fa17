import { getOnHandKg } from "@drumside/domain/inventory/lot.js";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import AppText from "../../components/AppText.js";
import Pill from "../../components/Pill.js";
import ValueCard from "../../components/ValueCard.js";
import { useFormat } from "../../hooks/useFormat.js";
import { joinDetails } from "../../utils/joinDetails.js";
import LotPills from "./LotPills.js";
import { useSupplyEstimate } from "./useStockHistory.js";

function LotCard({ item: lot }) {
  const navigation = useNavigation();
  const { formatWeight, today } = useFormat();
  const supply = useSupplyEstimate(lot);
  return (
    <ValueCard
      title={lot.code}
      value={formatWeight(getOnHandKg(lot, today))}
      onPress={() => navigation.navigate("LotDetail", { lotId: lot.id })}
    >
      <AppText variant="secondary" numberOfLines={2}>
        {joinDetails(lot.origin, lot.producer, lot.process)}
      </AppText>
      <LotPills lot={lot}>
        {supply && (
          <Pill
            label={`${supply.label} ${supply.duration}`}
            tone="slate"
            icon="hourglass-outline"
          />
        )}
      </LotPills>
    </ValueCard>
  );
}

export default memo(LotCard);

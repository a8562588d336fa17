import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText.js";
import Row from "../../components/Row.js";
import ValueCard from "../../components/ValueCard.js";
import { useFormat } from "../../hooks/useFormat.js";
import { presets } from "../../theme/index.js";
import BagSummary from "../bagging/BagSummary.js";
import BatchPills from "../roasting/BatchPills.js";

function RoastedBatchCard({ item: batch }) {
  const navigation = useNavigation();
  const { formatCalendarDate, formatWeight } = useFormat();
  return (
    <ValueCard
      title={`Roasted ${formatCalendarDate(batch.roastDate)}`}
      value={formatWeight(batch.onHandKg)}
      onPress={() => navigation.navigate("BatchDetail", { batchId: batch.id })}
    >
      <BagSummary kg={batch.onHandKg} bags={batch.bags} />
      <Row>
        <View style={presets.fill}>
          <BatchPills batch={batch} />
        </View>
        <AppText variant="secondary">{getBatchTitle(batch)}</AppText>
      </Row>
    </ValueCard>
  );
}

export default memo(RoastedBatchCard);

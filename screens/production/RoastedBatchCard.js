import { getBatchTitle } from "@drumside/domain/production/batch.js";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText.js";
import RecordPills from "../../components/RecordPills.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { presets } from "../../theme/index.js";
import FreshnessPill from "../roasting/FreshnessPill.js";
import WeightCard from "./WeightCard.js";

function RoastedBatchCard({ item: batch }) {
  const navigation = useNavigation();
  const { formatCalendarDate } = useFormat();
  return (
    <WeightCard
      title={`Roasted ${formatCalendarDate(batch.roastDate)}`}
      kg={batch.onHandKg}
      onPress={() => navigation.navigate("BatchDetail", { batchId: batch.id })}
    >
      <Row>
        <View style={presets.fill}>
          <RecordPills record={batch}>
            <FreshnessPill batch={batch} />
          </RecordPills>
        </View>
        <AppText variant="secondary">{getBatchTitle(batch)}</AppText>
      </Row>
    </WeightCard>
  );
}

export default memo(RoastedBatchCard);

import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText.js";
import RecordPills from "../../components/RecordPills.js";
import Row from "../../components/Row.js";
import ValueCard from "../../components/ValueCard.js";
import { useFormat } from "../../hooks/useFormat.js";
import { presets } from "../../theme/index.js";
import FreshnessPill from "../roasting/FreshnessPill.js";

function RoastedBatchCard({ item: batch }) {
  const navigation = useNavigation();
  const { formatCalendarDate, formatWeight } = useFormat();
  return (
    <ValueCard
      title={`Roasted ${formatCalendarDate(batch.roastDate)}`}
      value={formatWeight(batch.onHandKg)}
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
    </ValueCard>
  );
}

export default memo(RoastedBatchCard);

import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { spacing } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";
import Measurements from "./Measurements.js";

function AnalysisCard({ item: analysis }) {
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { lotId, date } = analysis;
  const lot = useRecord("lots", lotId);
  return (
    <Card
      title={joinDetails(lot?.code, lot?.origin)}
      accessory={<AppText variant="secondary">{formatDate(date)}</AppText>}
      gap={spacing.small}
      onPress={() =>
        navigation.navigate("AnalysisEditor", { analysisId: analysis.id })
      }
    >
      <Measurements analysis={analysis} />
    </Card>
  );
}

export default memo(AnalysisCard);

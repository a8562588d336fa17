import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import IconButton from "../../components/IconButton.js";
import MenuRow from "../../components/MenuRow.js";
import { useFormat } from "../../hooks/useFormat.js";
import { colors } from "../../theme/index.js";
import CuppingRow from "./CuppingRow.js";
import Measurements from "./Measurements.js";
import { useAddAction } from "./useAddAction.js";
import { useQualityRecords } from "./useQualityRecords.js";

const PREVIEW_COUNT = 3;

function LatestRecordsCard({ title, kind, lotId, renderRecord }) {
  const navigation = useNavigation();
  const records = useQualityRecords(kind, lotId);
  const addAction = useAddAction(kind, lotId);
  return (
    <Card
      title={title}
      accessory={
        <IconButton
          {...addAction}
          isFlat
          icon="add"
          color={colors.primary}
          style={styles.add}
        />
      }
    >
      {records.length === 0 ? (
        <AppText variant="secondary">No {kind} yet.</AppText>
      ) : (
        <DividedList>
          {records.slice(0, PREVIEW_COUNT).map(renderRecord)}
        </DividedList>
      )}
      {records.length > PREVIEW_COUNT && (
        <Button
          label={`Show all ${records.length} ${kind}`}
          variant="text"
          isCompact
          onPress={() => navigation.navigate("Quality", { lotId, kind })}
        />
      )}
    </Card>
  );
}

/** The cupping and analysis cards of Lot detail. */
export default function LotQuality({ lotId }) {
  const { formatDate } = useFormat();
  return (
    <>
      <LatestRecordsCard
        title="Cuppings"
        kind="cuppings"
        lotId={lotId}
        renderRecord={(cupping) => (
          <CuppingRow
            key={cupping.id}
            cupping={cupping}
            title={formatDate(cupping.date)}
            subtitle={cupping.cupper}
          />
        )}
      />
      <LatestRecordsCard
        title="Physical analyses"
        kind="analyses"
        lotId={lotId}
        renderRecord={(analysis) => (
          <MenuRow
            key={analysis.id}
            title={formatDate(analysis.date)}
            routeName="AnalysisEditor"
            params={{ analysisId: analysis.id }}
          >
            <Measurements analysis={analysis} />
          </MenuRow>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  add: { margin: -10 },
});

import { MAX_SESSION_SAMPLES } from "@drumside/domain/quality/cuppingSession.js";
import { listSessionSamples } from "@drumside/domain/quality/groupSessions.js";
import Button from "../../components/Button.js";
import ChipRow from "../../components/ChipRow.js";
import MissingRecordScreen from "../../components/screen/MissingRecordScreen.js";
import StackScreen from "../../components/screen/StackScreen.js";
import { useRecord } from "../../hooks/useRecords.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import LotLinkCard from "./LotLinkCard.js";
import ScoreCard from "./ScoreCard.js";
import { useQualityRecords } from "./useQualityRecords.js";

function SampleChips({ cupping, onSelect }) {
  const lots = useWorkspace(({ tables }) => tables.lots);
  const samples = listSessionSamples(useQualityRecords("cuppings"), cupping);
  // An import can put thousands of samples on one date, too many for chips.
  if (samples.length < 2 || samples.length > MAX_SESSION_SAMPLES) return null;
  return (
    <ChipRow
      label="Samples at this table"
      options={samples.map(({ id, lotId, score }) => ({
        value: id,
        label: lots.byId.get(lotId)?.code,
        count: Number(score),
      }))}
      value={cupping.id}
      onChange={onSelect}
    />
  );
}

export default function CuppingDetailScreen({ navigation, route }) {
  const cupping = useRecord("cuppings", route.params.cuppingId);
  if (!cupping) return <MissingRecordScreen noun="cupping" />;
  return (
    <StackScreen
      title="Cupping"
      footer={
        <Button
          label="Edit"
          icon="create-outline"
          variant="secondary"
          onPress={() =>
            navigation.navigate("CuppingEditor", { cuppingId: cupping.id })
          }
        />
      }
    >
      <SampleChips
        cupping={cupping}
        onSelect={(cuppingId) => navigation.setParams({ cuppingId })}
      />
      <LotLinkCard lotId={cupping.lotId} />
      <ScoreCard cupping={cupping} />
    </StackScreen>
  );
}

import { ActivityIndicator } from "react-native";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import ProgressBar from "../../../components/ProgressBar.js";
import Row from "../../../components/Row.js";
import { useAnnouncement } from "../../../hooks/useAnnouncement.js";
import { useServerQuery } from "../../../hooks/useServerQuery.js";
import { colors } from "../../../theme/index.js";

const POLL_INTERVAL_MS = 700;

const STAGES = {
  waiting: { label: "Sending the file…", finishedStageCount: 0 },
  reading: { label: "Reading the rows…", finishedStageCount: 0 },
  checking: { label: "Checking the rows…", finishedStageCount: 1 },
  saving: { label: "Saving…", finishedStageCount: 2 },
};

export default function ImportProgress({ isSaving }) {
  const { data: progress = { stage: "waiting", fraction: 0 } } = useServerQuery(
    ["importProgress"],
    (api) => api.fetchImportProgress(),
    { refetchInterval: POLL_INTERVAL_MS, gcTime: 0 },
  );
  const { label, finishedStageCount } = STAGES[progress.stage];
  const stageCount = isSaving ? 3 : 2;
  useAnnouncement(label);
  return (
    <Card>
      <Row>
        <ActivityIndicator color={colors.primary} aria-hidden />
        <AppText variant="strong" aria-live="polite">
          {label}
        </AppText>
      </Row>
      <ProgressBar
        label="Import"
        fraction={(finishedStageCount + progress.fraction) / stageCount}
      />
    </Card>
  );
}

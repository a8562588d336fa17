import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useUserName } from "../../../hooks/useRecords.js";
import {
  colors,
  presets,
  radii,
  spacing,
  statuses,
} from "../../../theme/index.js";

const EVENT_LABELS = {
  created: "Created",
  edited: "Edited",
  replaced: "Replaced",
  revised: "Changed",
  reallocated: "Batches changed",
  credited: "Credit note taken off",
  signed: "Signed for",
  undelivered: "Couldn't deliver",
};

function getEventLabel({ event, fulfillment }) {
  const stepLabel = statuses.fulfillment[fulfillment].label;
  if (event === fulfillment) return stepLabel;
  if (event === "reverted") return `Back to ${stepLabel.toLowerCase()}`;
  return EVENT_LABELS[event] ?? statuses.order[event].label;
}

function HistoryEntry({ entry }) {
  const { formatTimestamp } = useFormat();
  const userName = useUserName(entry.userId);
  return (
    <Row accessible>
      <View style={styles.bullet} />
      <AppText variant="strong">{getEventLabel(entry)}</AppText>
      <AppText variant="secondary" align="right" style={presets.fill}>
        {userName}, {formatTimestamp(entry.at)}
      </AppText>
    </Row>
  );
}

export default function HistoryCard({ history }) {
  return (
    <Card title="History" gap={spacing.small}>
      {history
        .map((entry, index) => <HistoryEntry key={index} entry={entry} />)
        .reverse()}
    </Card>
  );
}

const styles = StyleSheet.create({
  bullet: {
    width: 7,
    height: 7,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});

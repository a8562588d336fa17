import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat.js";
import { useIsOffline, useWorkspace } from "../../hooks/useWorkspace.js";
import { presets, spacing, tones } from "../../theme/index.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import Row from "../Row.js";

/** Says when the records shown are not the server's, or not all of them. */
export default function OfflineBanner({ style }) {
  const { formatTimestamp } = useFormat();
  const isOffline = useIsOffline();
  const staleSince = useWorkspace(
    ({ status }) => status.error && status.lastSyncAt,
  );
  const lacksHistory = useWorkspace(({ status }) => status.lacksHistory);
  if (!staleSince && !lacksHistory) return null;

  const sentences = [
    staleSince && (isOffline ? "Offline" : "Cannot sync right now"),
    staleSince && `Last synced ${formatTimestamp(staleSince)}`,
    lacksHistory && "Records older than a week are still to come",
  ];
  return (
    <View role="status" style={[styles.banner, style]}>
      <Row style={presets.column}>
        <Icon
          name={staleSince ? "cloud-offline-outline" : "cloud-download-outline"}
          size={16}
          color={tones.amber.text}
        />
        <AppText variant="label" color={tones.amber.text} style={presets.fill}>
          {sentences.filter(Boolean).join(". ")}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.small, backgroundColor: tones.amber.fill },
});

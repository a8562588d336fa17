import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat.js";
import { useIsOffline, useWorkspace } from "../../hooks/useWorkspace.js";
import { presets, spacing, tones } from "../../theme/index.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import Row from "../Row.js";

export default function OfflineBanner({ style }) {
  const { formatTimestamp } = useFormat();
  const isOffline = useIsOffline();
  const staleSince = useWorkspace(
    ({ status }) => status.error && status.lastSyncAt,
  );
  if (!staleSince) return null;
  return (
    <View role="status" style={[styles.banner, style]}>
      <Row style={presets.column}>
        <Icon name="cloud-offline-outline" size={16} color={tones.amber.text} />
        <AppText variant="label" color={tones.amber.text} style={presets.fill}>
          {isOffline ? "Offline" : "Cannot sync right now"}. Last synced{" "}
          {formatTimestamp(staleSince)}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.small, backgroundColor: tones.amber.fill },
});

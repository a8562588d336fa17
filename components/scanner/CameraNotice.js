import { StyleSheet } from "react-native";
import { spacing } from "../../theme/index.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import Card from "../Card.js";
import IconTile from "../IconTile.js";
import Row from "../Row.js";

/** Shorter than an EmptyState, so the code field below it fits a small phone. */
export default function CameraNotice({
  title,
  message,
  onOpenSettings,
  onRetry,
}) {
  return (
    <Card gap={spacing.small} style={styles.card}>
      <IconTile icon="videocam-off-outline" tone="amber" />
      <AppText variant="cardTitle" role="heading" align="center">
        {title}
      </AppText>
      <AppText variant="secondary" align="center" style={styles.message}>
        {message}
      </AppText>
      <Row gap={0} isWrapping style={styles.actions}>
        {onOpenSettings && (
          <Button
            label="Open settings"
            variant="secondary"
            isCompact
            onPress={onOpenSettings}
          />
        )}
        {onRetry && (
          <Button
            label="Try again"
            variant="text"
            isCompact
            onPress={onRetry}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  message: { maxWidth: 340 },
  actions: { justifyContent: "center" },
});

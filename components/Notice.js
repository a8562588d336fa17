import { StyleSheet } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement.js";
import { presets, radii, spacing, tones } from "../theme/index.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Row from "./Row.js";

const DEFAULT_ICONS = { red: "alert-circle-outline", amber: "warning-outline" };

export default function Notice({
  message,
  tone = "violet",
  icon = DEFAULT_ICONS[tone],
}) {
  const { text, fill } = tones[tone];
  const isError = tone === "red";
  useAnnouncement(isError && message);
  return (
    <Row
      role={isError ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: fill }]}
    >
      {icon && <Icon name={icon} size={18} color={text} />}
      <AppText color={text} style={presets.fill}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.gap,
    paddingVertical: 10,
    borderRadius: radii.tile,
  },
});

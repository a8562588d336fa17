import { StyleSheet } from "react-native";
import { presets, radii, spacing, tones } from "../theme/index.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Row from "./Row.js";

const DEFAULT_ICONS = { red: "alert-circle-outline", amber: "warning-outline" };

// TalkBack speaks a live region, but not the role alone.
const ALERT_PROPS = { role: "alert", "aria-live": "assertive" };

export default function Notice({
  message,
  tone = "violet",
  icon = DEFAULT_ICONS[tone],
}) {
  const { text, fill } = tones[tone];
  return (
    <Row
      {...(tone === "red" && ALERT_PROPS)}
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

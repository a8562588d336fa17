import { StyleSheet } from "react-native";
import { presets, radii, spacing, tones } from "../theme/index.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Row from "./Row.js";

/** Usually spread from the theme: `<Pill {...statuses.order.draft} />`. */
export default function Pill({ label, tone, icon }) {
  const { text, fill, border } = tones[tone];
  return (
    <Row
      gap={5}
      style={[styles.pill, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={icon} size={14} color={text} />
      <AppText variant="pill" color={text} style={presets.shrink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});

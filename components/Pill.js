import { StyleSheet } from "react-native";
import {
  createStyleGetter,
  presets,
  radii,
  spacing,
  tones,
} from "../theme/index.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Row from "./Row.js";

const getToneStyle = createStyleGetter((tone) => ({
  backgroundColor: tones[tone].fill,
  borderColor: tones[tone].border,
}));

/** Usually spread from the theme: `<Pill {...statuses.order.draft} />`. */
export default function Pill({ label, tone, icon }) {
  const { text } = tones[tone];
  return (
    <Row gap={5} style={[styles.pill, getToneStyle(tone)]}>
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

import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../theme/index.js";
import AppText from "./AppText.js";
import Row from "./Row.js";

const DIVIDER_WIDTH = 1;

/** `figures` maps labels to texts. Empty ones are left out. */
export default function FigureStrip({ figures }) {
  const entries = Object.entries(figures).filter(([, text]) => text);
  return (
    <View style={styles.clip}>
      <Row align="stretch" isWrapping style={styles.figures}>
        {entries.map(([label, text]) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="secondary">{label}</AppText>
            <AppText variant="title" color={colors.primary}>
              {text}
            </AppText>
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden" },
  // Every figure has a leading divider; this clips the first one of each line.
  figures: { marginLeft: -(spacing.gap + DIVIDER_WIDTH) },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: spacing.gap,
    borderLeftWidth: DIVIDER_WIDTH,
    borderLeftColor: colors.surfaceBorder,
  },
});

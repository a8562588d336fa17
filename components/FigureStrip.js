import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../theme/index.js";
import AppText from "./AppText.js";
import Row from "./Row.js";

/** `figures` maps labels to texts. Empty ones are left out. */
export default function FigureStrip({ figures }) {
  const entries = Object.entries(figures).filter(([, text]) => text);
  return (
    <Row gap={spacing.gap} align="stretch" isWrapping>
      {entries.map(([label, text], index) => (
        <View
          key={label}
          accessible
          style={[styles.figure, index < entries.length - 1 && styles.divided]}
        >
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="title" color={colors.primary}>
            {text}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1 },
  divided: {
    paddingRight: spacing.small,
    borderRightWidth: 1,
    borderRightColor: colors.surfaceBorder,
  },
});

import { StyleSheet } from "react-native";
import AppText from "../../components/AppText.js";
import Column from "../../components/Column.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { colors, presets, spacing } from "../../theme/index.js";

/** A calculation. `rows` are `{label, kg, isTotal}`. */
export default function WeightTable({ rows }) {
  const { formatWeight } = useFormat();
  return (
    <Column gap={spacing.tiny}>
      {rows.map(({ label, kg, isTotal }, index) => (
        <Row key={index} accessible style={isTotal && styles.total}>
          <AppText
            variant={isTotal ? "strong" : "secondary"}
            style={presets.fill}
          >
            {label}
          </AppText>
          <AppText variant={isTotal ? "strong" : "body"}>
            {formatWeight(kg)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  total: {
    paddingTop: spacing.tiny,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceBorder,
  },
});

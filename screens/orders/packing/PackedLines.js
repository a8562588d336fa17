import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import Column from "../../../components/Column.js";
import { colors, spacing } from "../../../theme/index.js";
import PackedLine from "./PackedLine.js";

/** Edits the form's `packed`: how many of each line of `order` are in the box. */
export default function PackedLines({ order }) {
  const packed = useWatch({ name: "packed" });
  return (
    <Column gap={spacing.card} style={styles.lines}>
      {packed.map(({ lineId }, index) => (
        <PackedLine
          key={lineId}
          name={`packed.${index}`}
          order={order}
          line={order.lines.find(({ id }) => id === lineId)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  lines: {
    paddingBottom: spacing.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceBorder,
  },
});

import { StyleSheet, View } from "react-native";
import { createStyleGetter, getGapStyle, spacing } from "../theme/index.js";

const getAlignStyle = createStyleGetter((alignItems) => ({ alignItems }));

export default function Row({
  gap = spacing.small,
  align = "center",
  isWrapping,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        getGapStyle(gap),
        getAlignStyle(align),
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
});

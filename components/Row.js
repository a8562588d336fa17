import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/index.js";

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
        { gap, alignItems: align },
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

import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme/index.js";

/** The header and the rows share these, so that their columns line up. */
export const tableStyles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceBorder,
  },
  statusCell: { width: 140, paddingBottom: spacing.tiny },
});

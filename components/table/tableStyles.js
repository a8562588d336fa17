import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme/index.js";

/** The header and the rows share these, so that their columns line up. */
export const tableStyles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceBorder,
  },
  cells: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    minWidth: 0,
  },
  statusCell: { paddingBottom: spacing.tiny },
});

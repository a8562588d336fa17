import { StyleSheet, View } from "react-native";
import { colors, presets, sizes, spacing } from "../../theme/index.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import Touchable from "../Touchable.js";
import { tableStyles } from "./tableStyles.js";

function HeaderCell({ column, sort, onSort }) {
  const { title, flex, isRightAligned } = column;
  const isSorted = sort.column === column;
  const isAscending = isSorted && !sort.isDescending;
  const color = isSorted ? colors.primaryPressed : colors.text;
  return (
    <Touchable
      aria-label={`Sort by ${title}, ${isAscending ? "descending" : "ascending"}`}
      onPress={() => onSort({ column, isDescending: isAscending })}
      style={[styles.cell, isRightAligned && styles.rightAligned, { flex }]}
    >
      <AppText variant="label" color={color} style={presets.shrink}>
        {title}
      </AppText>
      {isSorted ? (
        <Icon
          name={isAscending ? "arrow-up" : "arrow-down"}
          size={14}
          color={color}
        />
      ) : (
        <Icon name="chevron-expand" size={14} color={colors.textSecondary} />
      )}
    </Touchable>
  );
}

export default function TableHeader({
  columns,
  pillsWidth,
  leadingCell,
  trailingCell,
  sort,
  onSort,
}) {
  return (
    <View style={[tableStyles.row, styles.header]}>
      {leadingCell && <View style={{ width: leadingCell.width }} />}
      <View style={tableStyles.cells}>
        {columns.map((column) => (
          <HeaderCell
            key={column.title}
            column={column}
            sort={sort}
            onSort={onSort}
          />
        ))}
        <View style={{ width: pillsWidth }} />
      </View>
      {trailingCell && <View style={{ width: trailingCell.width }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surfaceTint },
  cell: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.tiny,
    minHeight: sizes.touchTarget,
  },
  rightAligned: { flexDirection: "row-reverse" },
});

import { useMemo, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useServices } from "../../hooks/useServices.js";
import { colors, presets, radii, spacing } from "../../theme/index.js";
import { sortRows } from "./sortRows.js";
import TableHeader from "./TableHeader.js";
import TableRow from "./TableRow.js";
import { useTableSort } from "./useTableSort.js";

/**
 * A virtualized table that sorts by any of its `columns` (see columns.js).
 * `Pills` gets a row as `record` and fills the last cell, which is `pillsWidth` wide.
 * `leadingCell` and `trailingCell`, each `{Component, width}`, hold a row's own controls.
 */
export default function Table({
  rows,
  columns,
  Pills,
  pillsWidth = 140,
  leadingCell,
  trailingCell,
  empty,
  onRowPress,
}) {
  const { ListCell } = useServices();
  const listRef = useRef(null);
  const [sort, setSort] = useTableSort(columns);
  const { column, isDescending } = sort;
  const sortedRows = useMemo(
    () => (column ? sortRows(rows, column, isDescending) : rows),
    [rows, column, isDescending],
  );

  const layout = { columns, pillsWidth, leadingCell, trailingCell };

  function changeSort(nextSort) {
    setSort(nextSort);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View style={[presets.column, presets.wideColumn, styles.frame]}>
      <FlatList
        ref={listRef}
        data={sortedRows}
        renderItem={({ item }) => (
          <TableRow {...layout} row={item} Pills={Pills} onPress={onRowPress} />
        )}
        CellRendererComponent={ListCell}
        ListHeaderComponent={
          <TableHeader {...layout} sort={sort} onSort={changeSort} />
        }
        stickyHeaderIndices={[0]}
        ListEmptyComponent={empty}
        initialNumToRender={20}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={styles.table}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, paddingBottom: spacing.page },
  table: {
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});

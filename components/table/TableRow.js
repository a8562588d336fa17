import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, sizes, spacing } from "../../theme/index.js";
import AppText from "../AppText.js";
import Touchable from "../Touchable.js";
import { tableStyles } from "./tableStyles.js";

function ControlCell({ cell: { Component, width }, row }) {
  return (
    <View style={{ width }}>
      <Component record={row} />
    </View>
  );
}

function TableRow({
  row,
  columns,
  Pills,
  pillsWidth,
  leadingCell,
  trailingCell,
  onPress,
}) {
  return (
    <View style={tableStyles.row}>
      {leadingCell && <ControlCell cell={leadingCell} row={row} />}
      <Touchable
        onPress={() => onPress(row)}
        style={[tableStyles.cells, styles.row]}
        hoverStyle={styles.hovered}
      >
        {columns.map(({ title, flex, isRightAligned, getText }, index) => (
          <AppText
            key={title}
            variant={index === 0 ? "strong" : "body"}
            align={isRightAligned ? "right" : undefined}
            numberOfLines={2}
            style={[styles.cell, { flex }]}
          >
            {getText(row)}
          </AppText>
        ))}
        <View style={[tableStyles.statusCell, { width: pillsWidth }]}>
          <Pills record={row} />
        </View>
      </Touchable>
      {trailingCell && <ControlCell cell={trailingCell} row={row} />}
    </View>
  );
}

export default memo(TableRow);

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingVertical: spacing.tiny },
  hovered: { backgroundColor: colors.page },
  // A browser would otherwise widen the cell to its longest word.
  cell: { minWidth: 0 },
});

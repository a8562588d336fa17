/**
 * A table column. `getValue(row)` returns the value to sort by, or null, and
 * `formatValue(value, row)` its text. `flex` is the column's share of the width.
 */
export function defineColumn(
  title,
  getValue,
  {
    flex = 1,
    isNumeric = false,
    isRightAligned = isNumeric,
    formatValue = String,
  } = {},
) {
  function getText(row) {
    const value = getValue(row);
    return value === null ? "" : formatValue(value, row);
  }
  return { title, flex, isNumeric, isRightAligned, getValue, getText };
}

export function defineNumberColumn(title, getValue, formatValue) {
  return defineColumn(title, getValue, {
    flex: 1.2,
    isNumeric: true,
    formatValue,
  });
}

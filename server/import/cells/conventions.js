// "Readings" map each convention under which a cell is valid to its value, as
// `{point: "1.25", comma: "1250"}` for "1.250".

function listExclusiveConventions(columns, getReadings) {
  const conventions = new Set();
  for (const cell of new Set(columns.flatMap(({ listCells }) => listCells()))) {
    const names = Object.keys(getReadings(cell));
    if (names.length === 1) conventions.add(names[0]);
  }
  return [...conventions];
}

/**
 * The conventions that some cell of `column` is valid under exclusively. If it
 * has no such cell, those of the file's `similarColumns`.
 */
export function findProvenConventions(column, similarColumns, getReadings) {
  const own = listExclusiveConventions([column], getReadings);
  return own.length > 0
    ? own
    : listExclusiveConventions(similarColumns, getReadings);
}

/**
 * Picks one of `readings`. Where they differ, a single proven convention decides,
 * and otherwise `askConvention()`. Without an answer the result is provisional.
 */
export function chooseReading(readings, { listProven, askConvention }) {
  const values = Object.values(readings);
  if (values.every((value) => value === values[0])) return values[0];
  const proven = listProven();
  const convention = proven.length === 1 ? proven[0] : askConvention();
  return readings[convention] ?? values[0];
}

/** Maps an object of record arrays by kind through `transform(record, kind)`. */
export function mapRecords(recordsByKind, transform) {
  return Object.fromEntries(
    Object.entries(recordsByKind).map(([kind, list]) => [
      kind,
      list.map((record) => transform(record, kind)),
    ]),
  );
}

const collator = new Intl.Collator(undefined, { numeric: true });

const compareNumbers = (left, right) => left - right;

/** A sorted copy of `rows`. Empty cells come last in both directions. */
export function sortRows(rows, { getValue, isNumeric }, isDescending) {
  const compareValues = isNumeric ? compareNumbers : collator.compare;
  const direction = isDescending ? -1 : 1;
  return rows
    .map((row) => ({ row, value: getValue(row) }))
    .sort(({ value: left }, { value: right }) =>
      left === null || right === null
        ? Number(left === null) - Number(right === null)
        : direction * compareValues(left, right),
    )
    .map(({ row }) => row);
}

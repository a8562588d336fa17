import { isDeepStrictEqual } from "node:util";

const findLine = ({ lines }, { id }) => lines.find((line) => line.id === id);

const hasProduct = ({ lines }, { productId }) =>
  lines.some((line) => line.productId === productId);

/** The quantities that a merge may leave for `baseLine`. Undefined means removed. */
function listAllowedQuantities(baseLine, sides) {
  const editedLines = sides
    .map((side) => findLine(side, baseLine))
    .filter((line) => !isDeepStrictEqual(line, baseLine));
  const quantities = editedLines.map((line) => line?.qty);
  if (quantities.includes(undefined)) return quantities;
  const newQuantities = quantities.filter((qty) => qty !== baseLine.qty);
  return newQuantities.length > 0 ? newQuantities : [baseLine.qty];
}

/**
 * Describes work of one side that `merged` lacks. `mine` is the last save, and
 * `base` what the first one started from.
 */
export function findMergeLoss({ base, mine, theirs }, merged) {
  const addedLine = [...mine.lines, ...theirs.lines].find(
    (line) => !findLine(base, line) && !hasProduct(merged, line),
  );
  const editedLine = base.lines.find(
    (line) =>
      !listAllowedQuantities(line, [mine, theirs]).includes(
        findLine(merged, line)?.qty,
      ),
  );
  const line = addedLine ?? editedLine;
  const versions =
    line && [base, mine, theirs, merged].map((order) => findLine(order, line));
  return (
    line && `base, mine, theirs and result are ${JSON.stringify(versions)}`
  );
}

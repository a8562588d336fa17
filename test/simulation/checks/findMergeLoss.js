const hasLine = ({ lines }, { id }) => lines.some((line) => line.id === id);

const hasProduct = ({ lines }, { productId }) =>
  lines.some((line) => line.productId === productId);

/**
 * Describes work of one side that `merged` lacks, although the other side did not
 * touch it. `mine` is the last save, and `base` what the first one started from.
 */
export function findMergeLoss({ base, mine, theirs }, merged) {
  const getQty = ({ lines }, id) => lines.find((line) => line.id === id)?.qty;
  const addedLine = [...mine.lines, ...theirs.lines].find(
    (line) => !hasLine(base, line) && !hasProduct(merged, line),
  );
  if (addedLine) return `the added line ${addedLine.id} is missing`;

  const editedLine = base.lines.find(({ id, qty }) => {
    const edits = [getQty(mine, id), getQty(theirs, id)].filter(
      (editedQty) => editedQty !== qty,
    );
    return !(edits.length > 0 ? edits : [qty]).includes(getQty(merged, id));
  });
  return editedLine && `the edit of line ${editedLine.id} is missing`;
}

import isDeepEqual from "fast-deep-equal";

// A three-way merge of results of pickEditableFields. A clash is `{key, field,
// mine, theirs}`, and has a `productId` if it is about a line.

const LINE_FIELDS = [
  "productId",
  "qty",
  "unitPrice",
  "discountAmount",
  "grind",
  "mark",
];

const findLine = ({ lines }, id) => lines.find((line) => line.id === id);

const isSameItem = (left, right) =>
  left.productId === right.productId && left.grind === right.grind;

/** Gives a line that both sides added the same id, so it is not ordered twice. */
function alignAddedLines({ base, mine, theirs }) {
  const isOnlyIn = (other) => (line) =>
    !findLine(base, line.id) && !findLine(other, line.id);
  const unmatched = new Set(theirs.lines.filter(isOnlyIn(mine)));
  const lines = mine.lines.map((line) => {
    const match =
      isOnlyIn(theirs)(line) &&
      [...unmatched].find((other) => isSameItem(line, other));
    unmatched.delete(match);
    return match ? { ...line, id: match.id } : line;
  });
  return { ...mine, lines };
}

/**
 * Returns `{merged, clashes}`. `choices` maps the key of a clash to "mine" or
 * "theirs", and one without a choice keeps theirs. Without a `base`, every
 * difference between the two sides is a clash, apart from added lines.
 */
export function mergeOrder(versions, choices = {}) {
  const { base = { lines: [] }, theirs } = versions;
  const mine = alignAddedLines({ ...versions, base });
  const clashes = [];

  function mergeValue(clash, baseValue) {
    if (isDeepEqual(clash.mine, clash.theirs)) return clash.theirs;
    if (isDeepEqual(clash.mine, baseValue)) return clash.theirs;
    if (isDeepEqual(clash.theirs, baseValue)) return clash.mine;
    clashes.push(clash);
    return clash[choices[clash.key] ?? "theirs"];
  }

  function mergeLine(id) {
    const [baseLine, myLine, theirLine] = [base, mine, theirs].map(
      (order) => findLine(order, id) ?? null,
    );
    const { productId } = myLine ?? theirLine;
    if (!myLine || !theirLine) {
      const sides = { mine: myLine, theirs: theirLine };
      return mergeValue(
        { key: id, field: "line", productId, ...sides },
        baseLine,
      );
    }
    const entries = LINE_FIELDS.map((field) => {
      const sides = { mine: myLine[field], theirs: theirLine[field] };
      const clash = { key: `${id}.${field}`, field, productId, ...sides };
      return [field, mergeValue(clash, baseLine?.[field])];
    });
    return { id, ...Object.fromEntries(entries) };
  }

  const lineIds = new Set([...theirs.lines, ...mine.lines].map(({ id }) => id));
  const merged = { lines: [...lineIds].map(mergeLine).filter(Boolean) };
  for (const field of Object.keys(theirs)) {
    if (field === "lines") continue;
    const sides = { mine: mine[field], theirs: theirs[field] };
    merged[field] = mergeValue({ key: field, field, ...sides }, base[field]);
  }
  return { merged, clashes };
}

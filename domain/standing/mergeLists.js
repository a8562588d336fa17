import isDeepEqual from "fast-deep-equal";
import { groupBy } from "../values/collections.js";
import { getLineKey } from "./standingDay.js";

// A standing order's lines and pauses merge item by item. `versions` holds the
// `{base, edited, stored}` lists. `recordEdit(key)` notes the time of an edit, or
// returns false if a later edit of that key has arrived already.

const LINE_FIELDS = ["qty", "grind"];

const mapVersions = ({ base, edited, stored }, mapList) => ({
  base: mapList(base),
  edited: mapList(edited),
  stored: mapList(stored),
});

/** A product's only line stays the same line when its grind changes. */
function getLineId(versions, line) {
  const { base, edited, stored } = mapVersions(versions, (lines) =>
    lines.filter(({ productId }) => productId === line.productId),
  );
  const isOnlyLine =
    base.length === 1
      ? edited.length <= 1 && stored.length <= 1
      : [...base, ...edited, ...stored].every(
          ({ grind }) => grind === line.grind,
        );
  return isOnlyLine ? line.productId : getLineKey(line);
}

export function mergeLines(versions, recordEdit) {
  const { base, edited, stored } = mapVersions(
    versions,
    (lines) => new Map(lines.map((line) => [getLineId(versions, line), line])),
  );
  const merged = new Map(stored);
  for (const [id, line] of new Map([...base, ...edited])) {
    // Removing a line is an edit of its `qty` to 0.
    const removedLine = { ...line, qty: 0 };
    const editedLine = edited.get(id) ?? removedLine;
    const mergedLine = { ...(stored.get(id) ?? removedLine) };
    for (const field of LINE_FIELDS) {
      const isEdited = editedLine[field] !== base.get(id)?.[field];
      if (isEdited && recordEdit(`line:${id}:${field}`)) {
        mergedLine[field] = editedLine[field];
      }
    }
    merged.set(id, mergedLine);
  }
  return [...merged.values()].filter(({ qty }) => qty > 0);
}

/** A pause is identified by its first day. */
export function mergePauses(versions, recordEdit) {
  const { base, edited, stored } = mapVersions(versions, (pauses) =>
    groupBy(pauses, ({ from }) => from),
  );
  const merged = new Map(stored);
  for (const from of new Set([...base.keys(), ...edited.keys()])) {
    const isEdited = !isDeepEqual(edited.get(from), base.get(from));
    if (isEdited && recordEdit(`pause:${from}`)) {
      merged.set(from, edited.get(from) ?? []);
    }
  }
  return [...merged.values()].flat();
}

import isDeepEqual from "fast-deep-equal";
import { pickLineFields } from "./orderLines.js";

/** The fields of an order that a user edits. */
export function pickEditableFields({
  customerId = null,
  lines = [],
  dueDate = null,
  note = null,
  poNumber = null,
  shipToName = null,
  shipToAddress = null,
}) {
  const deliveryFields = { dueDate, note, poNumber, shipToName, shipToAddress };
  return { customerId, lines: lines.map(pickLineFields), ...deliveryFields };
}

/** A line that is sent without its id or its discount takes the stored one. */
function completeLines(lines, storedLines) {
  const hasIds = lines.some(({ id }) => id);
  return lines.map((line, index) => {
    const stored = hasIds
      ? storedLines.find(({ id }) => id === line.id)
      : storedLines[index];
    const isSameLine = stored?.productId === line.productId;
    return pickLineFields({ ...(isSameLine && stored), ...line });
  });
}

/** Those of `editedFields` that differ from `order`. */
export function pickOrderChanges(order, editedFields) {
  const stored = pickEditableFields(order);
  const edited = { ...stored, ...editedFields };
  edited.lines = completeLines(edited.lines, stored.lines);
  return Object.fromEntries(
    Object.keys(stored)
      .filter((field) => !isDeepEqual(edited[field], stored[field]))
      .map((field) => [field, edited[field]]),
  );
}

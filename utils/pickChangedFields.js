import isDeepEqual from "fast-deep-equal";

/** A PATCH holds only these, so a teammate's edit to other fields survives. */
export function pickChangedFields(original, edited) {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => !isDeepEqual(value, original[field]),
    ),
  );
}

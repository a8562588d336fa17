/** Turns a group of the theme's statuses into options for a picker or chips. */
export function listOptions(statusGroup) {
  return Object.entries(statusGroup).map(([value, { label }]) => ({
    value,
    label,
  }));
}

import { getUnitLabel } from "@drumside/domain/products/units.js";
import { truncateText } from "../cells/cellText.js";

const MAX_DESCRIBED_FIELDS = 8;

/** Whether a field holds ids, which mean nothing to the user. */
const isLink = (field, value) => field.endsWith("Id") || Array.isArray(value);

function formatField(record, field, { fields, format }) {
  const value = record[field];
  const { type, formatter, suffix = "" } = fields[field];
  if (value === null) return "empty";
  if (typeof value === "boolean") return value ? "yes" : "no";
  if (type === "packSize") return getUnitLabel(value);
  return (format[formatter]?.(value) ?? truncateText(`${value}`)) + suffix;
}

/** Shows how a new record's cells were read: "Origin: Kenya · Stock: 60 kg". */
export function describeValues(record, plan) {
  const isShown = ([field, { isTitle }]) =>
    (record[field] || record[field] === 0) && !isTitle && !isLink(field);
  const describeField = ([field, { label }]) =>
    `${label}: ${formatField(record, field, plan)}`;
  const shown = Object.entries(plan.fields).filter(isShown);
  return shown.slice(0, MAX_DESCRIBED_FIELDS).map(describeField).join(" · ");
}

export function describeChanges(record, changes, plan) {
  const descriptions = Object.entries(changes).map(([field, value]) => {
    const { label } = plan.fields[field];
    if (isLink(field, value)) return `${label}: changed`;
    return `${label}: ${formatField(record, field, plan)} → ${formatField(changes, field, plan)}`;
  });
  return descriptions.join(" · ");
}

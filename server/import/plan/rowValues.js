import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { normalizeText, truncateText } from "../cells/cellText.js";

const MAX_DESCRIBED_FIELDS = 8;

/** Throws unless `values` has each of the required `fieldNames`. */
export function assertRequiredValues(
  fields,
  values,
  fieldNames = Object.keys(fields),
) {
  for (const field of fieldNames) {
    if (fields[field].isRequired && values[field] === undefined) {
      throw new Refusal("missing_value", `${fields[field].label} is required`);
    }
  }
}

/** The form in which a stored value is compared with an imported one. */
export function toComparable(value = null) {
  if (Array.isArray(value)) return JSON.stringify(value);
  return typeof value === "string" ? normalizeText(value) : value;
}

function formatValue({ fields, format }, field, value) {
  if (value === null) return "empty";
  if (typeof value === "boolean") return value ? "yes" : "no";
  const { formatter } = fields[field];
  return formatter ? format[formatter](value) : truncateText(String(value));
}

/** Shows how a new record's cells were read: "Origin: Kenya · Stock: 60 kg". */
export function describeValues(input, context) {
  const { fields } = context;
  return Object.keys(fields)
    .filter(
      (field) =>
        ![undefined, null, false].includes(input[field]) &&
        !fields[field].isTitle &&
        !field.endsWith("Id"),
    )
    .slice(0, MAX_DESCRIBED_FIELDS)
    .map(
      (field) =>
        `${fields[field].label}: ${formatValue(context, field, input[field])}`,
    )
    .join(" · ");
}

/** `changes` is a list of `[field, value]`. */
export function describeChanges(context, record, changes) {
  return changes
    .map(([field, value]) => {
      const before = formatValue(context, field, record[field]);
      const after = formatValue(context, field, value);
      return `${context.fields[field].label}: ${before} → ${after}`;
    })
    .join(" · ");
}

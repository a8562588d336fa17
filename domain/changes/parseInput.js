import { omitUndefined } from "../values/collections.js";
import { Refusal } from "./Refusal.js";

// Used only where a schema has no message of its own.
function describeIssue(issue) {
  const field = issue.path?.join(".") || "The request";
  return `${field} is ${issue.input === undefined ? "missing" : "not valid"}`;
}

/** Parses an object with `schema`, or throws a 422 Refusal naming each field. */
export function parseInput(schema, value) {
  const { data, error } = schema.safeParse(value, { error: describeIssue });
  if (error) {
    const fields = {};
    for (const issue of error.issues) {
      fields[issue.path.join(".")] ??= issue.message;
    }
    throw new Refusal("invalid_input", error.issues[0].message, { fields });
  }
  // JSON drops undefined properties; the device must see the same input.
  return omitUndefined(data);
}

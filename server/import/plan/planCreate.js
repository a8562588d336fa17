import { randomUUID } from "node:crypto";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { assertRequiredValues, describeValues } from "./rowValues.js";

/** The change that adds `row` with `command`, for `ImportPlan.runChanges`. */
export function planCreate(context, command, row, values = row.values) {
  assertRequiredValues(context.fields, values);
  const input = parseInput(command.input, { ...values, id: randomUUID() });
  return {
    row,
    command,
    input,
    describe: () => describeValues(context, input),
  };
}

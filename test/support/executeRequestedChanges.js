import { randomUUID } from "node:crypto";
import { executeChanges } from "@drumside/domain/changes/executeChanges.js";
import { parseChange } from "@drumside/domain/changes/parseChange.js";

/** Parses `{command, fields}` changes and runs them on an open Commit. */
export function executeRequestedChanges(commit, changes) {
  const context = { now: new Date().toISOString(), createId: randomUUID };
  return executeChanges(
    commit,
    changes.map((change) => parseChange(change, context)),
  );
}

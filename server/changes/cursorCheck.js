import { FAILED_DEPENDENCY_STATUS } from "@drumside/domain/changes/protocol.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { sql } from "kysely";
import { buildKeyLookup } from "../database/buildKeyLookup.js";
import { decodeCursor } from "../sync/cursor.js";

export const UNKNOWN_CURSOR_REFUSAL = new Refusal(
  "unknown_cursor",
  "The server's records were restored from a backup. Sync first.",
  { status: FAILED_DEPENDENCY_STATUS },
);

/**
 * Whether a change's `cursor` names a commit that a restore has removed. Such a
 * change waits, or it would overtake the changes that its device sends again.
 */
export async function hasUnknownCursor(selectRows, roasteryId, changes) {
  const cursors = [...new Set(changes.map(({ cursor }) => cursor))]
    .filter((text) => typeof text === "string")
    .map(decodeCursor);
  if (cursors.length === 0) return false;
  if (cursors.includes(null)) return true;
  const column = { name: "seq", dataType: "bigint" };
  const seqs = cursors.map(({ seq }) => seq);
  const commits = await selectRows(
    sql`select id from ${buildKeyLookup("commits", roasteryId, column, seqs)}`,
  );
  const commitIds = new Set(commits.map(({ id }) => id));
  return cursors.some(({ commitId }) => !commitIds.has(commitId));
}

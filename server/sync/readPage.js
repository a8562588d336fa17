import { SYNCED_KINDS } from "@drumside/domain/records/kinds.js";
import { sql } from "kysely";
import { selectApplied } from "../changes/receipts.js";
import { createBatchedSelect } from "../database/batchedStatements.js";
import { executeSql } from "../database/executeSql.js";
import { decodeCursor, encodeCursor } from "./cursor.js";
import { selectChangedRows } from "./selectChangedRows.js";

/** Also reports whether `cursor` names a commit, and the kinds changed since. */
async function selectHead(db, roasteryId, cursor) {
  const query = sql`
    select seq, commit_id,
      exists(
        select from commits
        where roastery_id = ${roasteryId}
          and seq = ${cursor?.seq} and id = ${cursor?.commitId}
      ) as is_cursor_known,
      array(
        select distinct unnest(kinds) from commits
        where roastery_id = ${roasteryId} and seq > ${cursor?.seq}
      ) as changed_kinds
    from change_counters where roastery_id = ${roasteryId}
  `;
  const [head] = await executeSql(db, query);
  return head;
}

async function selectRemoved(selectRows, { roasteryId, fromSeq, toSeq }) {
  const rows = await selectRows(sql`
    select kind, array_agg(id) as ids from tombstones
    where roastery_id = ${roasteryId} and seq > ${fromSeq} and seq <= ${toSeq}
    group by kind
  `);
  return Object.fromEntries(rows.map(({ kind, ids }) => [kind, ids]));
}

/** The range of commits to read: a snapshot, a new range, or an unfinished one. */
function chooseRange(cursor, head) {
  if (!head.isCursorKnown) {
    return { fromSeq: null, end: head, kinds: SYNCED_KINDS };
  }
  if (!cursor.range) {
    const kinds = SYNCED_KINDS.filter((kind) =>
      head.changedKinds.includes(kind),
    );
    return { fromSeq: cursor.seq, end: head, kinds };
  }
  const { fromSeq, positions } = cursor.range;
  const kinds = SYNCED_KINDS.filter((kind) => kind in positions);
  return { fromSeq, end: cursor, kinds, positions };
}

function joinRecordsJson(kindPages) {
  const members = kindPages.map(
    ({ kind, jsonTexts }) => `"${kind}":[${jsonTexts.join(",")}]`,
  );
  return `{${members.join(",")}}`;
}

// Outside a transaction, a record that changes between the queries leaves the
// range, so `more` stays true until it has been sent.
async function selectPage({ db, tables }, request, cursor) {
  const { roasteryId, userIds, since, pageSize } = request;
  const head = await selectHead(db, roasteryId, cursor);
  const { fromSeq, end, kinds, positions } = chooseRange(cursor, head);
  const query = { roasteryId, userIds, fromSeq, toSeq: end.seq, pageSize };
  const startsRange = !positions && fromSeq !== end.seq;

  const selectRows = createBatchedSelect(db);
  const [applied, removed, ...kindPages] = await Promise.all([
    startsRange ? selectApplied(selectRows, query) : [],
    startsRange ? selectRemoved(selectRows, query) : {},
    ...kinds.map((kind) =>
      selectChangedRows(db, tables[kind], {
        ...query,
        position: positions?.[kind],
      }),
    ),
  ]);

  const nextPositions = kindPages
    .filter(({ nextPosition }) => nextPosition)
    .map(({ kind, nextPosition }) => [kind, nextPosition]);
  const range =
    nextPositions.length > 0
      ? { fromSeq, positions: Object.fromEntries(nextPositions) }
      : undefined;
  const canHeadMove = kinds.length > 0 && !db.isTransaction;
  const latest = canHeadMove ? await selectHead(db, roasteryId, null) : head;

  return {
    since: since ?? null,
    cursor: encodeCursor({ seq: end.seq, commitId: end.commitId, range }),
    seq: end.seq,
    more: range !== undefined || latest.commitId !== end.commitId,
    reset: Boolean(since) && !head.isCursorKnown,
    recordsJson: joinRecordsJson(kindPages),
    removed,
    applied,
  };
}

/**
 * Reads the page of changes after the cursor `since`, with up to `pageSize`
 * records of each kind. `request` is `{roasteryId, userIds, since, pageSize}`.
 */
export function readPage(database, request) {
  const cursor = request.since ? decodeCursor(request.since) : null;
  // The pages of a large download are read on parallel connections.
  if (!cursor || cursor.range) return selectPage(database, request, cursor);
  // One database snapshot lets a pull end while writes keep arriving.
  return database.db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute((db) => selectPage({ ...database, db }, request, cursor));
}

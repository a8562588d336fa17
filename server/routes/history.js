import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { requireRecord } from "@drumside/domain/records/guards.js";
import {
  formatHistoryCursor,
  HISTORY_PAGE_SIZE,
  HISTORY_PARENTS,
  historyCursorSchema,
} from "@drumside/domain/records/historyPages.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import { idSchema } from "@drumside/domain/values/schemas.js";
import { sql } from "kysely";
import { z } from "zod";
import { createRecordSource } from "../records/createRecordSource.js";
import { selectRecords } from "../records/selectRecords.js";

const querySchema = z.object({
  // An empty `before` selects the first page, as an absent one does.
  before: z.preprocess(
    (text) => text || undefined,
    historyCursorSchema.optional(),
  ),
});

/** Sorts newest first, and selects one extra row to detect a next page. */
function buildPageCondition(parentField, parentId, before) {
  const isAfterCursor = before
    ? sql`record.created_at <= ${before.createdAt}
        and (record.created_at < ${before.createdAt} or record.id > ${before.id})`
    : sql`true`;
  return sql`${sql.ref(`record.${parentField}`)} = ${parentId} and ${isAfterCursor}
    order by record.created_at desc, record.id
    limit ${HISTORY_PAGE_SIZE + 1}`;
}

async function readHistoryPage(database, kind, { session, params, query }) {
  const { parentKind, parentField } = HISTORY_PARENTS[kind];
  const { before } = parseInput(querySchema, query);
  const parentId = idSchema.safeParse(params.id).data;
  const source = createRecordSource(database, session.roasteryId);
  await source.load(parentKind, [parentId]);
  requireRecord(source, parentKind, parentId);

  const rows = await selectRecords(
    database.db,
    database.tables[kind],
    session.roasteryId,
    buildPageCondition(parentField, parentId, before),
  );
  const page = rows.slice(0, HISTORY_PAGE_SIZE);
  const hasNextPage = rows.length > page.length;
  return {
    records: { [kind]: page },
    nextBefore: hasNextPage ? formatHistoryCursor(page.at(-1)) : null,
  };
}

export async function registerHistoryRoutes(app, { database }) {
  for (const [kind, { parentKind }] of Object.entries(HISTORY_PARENTS)) {
    const config = {
      summary: `Page through a ${RECORD_NOUNS[parentKind]}'s ${kind}, newest first`,
      params: z.object({ id: idSchema }),
      query: querySchema,
    };
    app.get(`/${parentKind}/:id/${kind}`, { config }, (request) =>
      readHistoryPage(database, kind, request),
    );
  }
}

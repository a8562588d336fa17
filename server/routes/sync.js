import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { idSchema } from "@drumside/domain/values/schemas.js";
import { z } from "zod";
import { SYNC_COMPRESSION } from "../http/compression.js";
import { createNotFoundRefusal } from "../http/errors.js";
import { pageSchema } from "../openApi/responseSchemas.js";
import { createPartReader } from "../snapshots/createPartReader.js";
import { readSnapshotPage } from "../snapshots/readSnapshotPage.js";
import { createPageSerializer } from "../sync/createPageSerializer.js";
import { decodeCursor } from "../sync/cursor.js";
import { readPage } from "../sync/readPage.js";

// Of each kind. A full page is about 4 MB.
const PAGE_SIZE = 500;
// The event loop assembles a first sync's first page, which has every kind.
const FIRST_PAGE_SIZE = 200;

const SYNC_CONFIG = {
  summary: "Get the records changed since a cursor, or all without one",
  query: z.object({
    since: z.string().optional().describe("The `cursor` of the previous page"),
    acceptsSnapshot: z
      .stringbool()
      .optional()
      .describe("Without `since`, the page may name a `snapshot` to download"),
  }),
  response: pageSchema,
};

const PART_CONFIG = {
  summary:
    "Get a part of a snapshot, always gzipped, in the app's own packed format",
  params: z.object({
    id: idSchema,
    position: z.coerce.number().int().min(0).max(1e6),
  }),
  response: z.object({ blocks: z.array(z.looseObject({ kind: z.string() })) }),
};

async function readFirstPage(database, request, acceptsSnapshot) {
  if (request.since) {
    return readPage({ ...database, db: database.preparedDb }, request);
  }
  const snapshotPage =
    acceptsSnapshot && (await readSnapshotPage(database, request));
  return (
    snapshotPage ||
    database.runHeavyRead(request.roasteryId, (heavy) =>
      readPage(heavy, { ...request, pageSize: FIRST_PAGE_SIZE }),
    )
  );
}

export async function registerSyncRoutes(app, { database, heavyReader }) {
  const readPart = createPartReader(database);

  app.get(
    "/sync",
    { config: SYNC_CONFIG, compress: SYNC_COMPRESSION },
    async ({ session, query }, reply) => {
      const { roasteryId, userId } = session;
      const { since, acceptsSnapshot } = parseInput(SYNC_CONFIG.query, query);
      const request = {
        roasteryId,
        userIds: [userId],
        since,
        pageSize: PAGE_SIZE,
      };
      // Only a download of several pages is worth a thread.
      if (since && decodeCursor(since)?.range) {
        const { content } = await heavyReader.runTask(
          reply.request,
          "readPageFile",
          request,
        );
        return reply.type("application/json").send(content);
      }
      const page = await readFirstPage(database, request, acceptsSnapshot);
      return reply
        .type("application/json")
        .send(createPageSerializer(page)(userId));
    },
  );

  app.get(
    "/snapshots/:id/parts/:position",
    { config: PART_CONFIG, compress: false },
    async ({ session: { roasteryId }, params }, reply) => {
      const { data: partKey } = PART_CONFIG.params.safeParse(params);
      const part = partKey && (await readPart({ ...partKey, roasteryId }));
      if (!part) throw createNotFoundRefusal();
      return reply
        .type("application/json")
        .header("content-encoding", "gzip")
        .send(part);
    },
  );
}

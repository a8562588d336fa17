import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { z } from "zod";
import { SYNC_COMPRESSION } from "../http/compression.js";
import { pageSchema } from "../openApi/responseSchemas.js";
import { createPageSerializer } from "../sync/createPageSerializer.js";
import { readPage } from "../sync/readPage.js";

const PAGE_SIZE = 5000;

const querySchema = z.object({
  since: z.string().optional().describe("The `cursor` of the previous page"),
});

const config = {
  summary: "Get the records changed since a cursor, or all without one",
  query: querySchema,
  response: pageSchema,
};

export async function registerSyncRoute(app, { database }) {
  const options = { config, compress: SYNC_COMPRESSION };
  app.get("/sync", options, async ({ session, query }, reply) => {
    const page = await readPage(database, {
      roasteryId: session.roasteryId,
      userIds: [session.userId],
      since: parseInput(querySchema, query).since,
      pageSize: PAGE_SIZE,
    });
    return reply
      .type("application/json")
      .send(createPageSerializer(page)(session.userId));
  });
}

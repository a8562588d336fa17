import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { z } from "zod";
import { readPage } from "../sync/readPage.js";
import { serializePage } from "../sync/serializePage.js";

const PAGE_SIZE = 5000;

const querySchema = z.object({ since: z.string().optional() });

export async function registerSyncRoute(app, { database }) {
  app.get("/sync", async ({ session, query }, reply) => {
    const page = await readPage(database, {
      roasteryId: session.roasteryId,
      userIds: [session.userId],
      since: parseInput(querySchema, query).since,
      pageSize: PAGE_SIZE,
    });
    return reply
      .type("application/json")
      .send(serializePage(page, session.userId));
  });
}

import { sql } from "kysely";
import { z } from "zod";
import { withDeadline } from "../database/withDeadline.js";

const config = {
  summary: "Check that the server reaches its database",
  isPublic: true,
  response: z.object({ status: z.literal("ok") }),
};

export async function registerHealthRoute(app, { database }) {
  app.get("/health", { config, logLevel: "warn" }, async () => {
    await withDeadline(sql`select 1`.execute(database.db));
    return { status: "ok" };
  });
}

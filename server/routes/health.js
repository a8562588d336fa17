import { sql } from "kysely";
import { z } from "zod";
import { createWriteProbe } from "../database/createWriteProbe.js";
import { withDeadline } from "../database/withDeadline.js";

const config = {
  summary: "Check that the server's database answers and can store a write",
  isPublic: true,
  response: z.object({ status: z.literal("ok") }),
};

export async function registerHealthRoute(app, { database: { db } }) {
  const assertWritable = createWriteProbe(db);

  app.get("/health", { config, logLevel: "warn" }, async () => {
    await withDeadline(sql`select 1`.execute(db).then(assertWritable));
    return { status: "ok" };
  });
}

import { sql } from "kysely";
import { PUBLIC_ROUTE } from "../http/authentication.js";

export async function registerHealthRoute(app, { database }) {
  app.get("/health", { ...PUBLIC_ROUTE, logLevel: "warn" }, async () => {
    await sql`select 1`.execute(database.db);
    return { status: "ok" };
  });
}

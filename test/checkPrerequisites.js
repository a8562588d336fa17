import { runProgram } from "../server/runProgram.js";
import { SetupError } from "../server/SetupError.js";
import { getLaunchOptions } from "./support/chromium.js";
import { findOnPath } from "./support/findOnPath.js";
import { createTestDatabase } from "./support/testServer.js";

// A missing prerequisite gives one line here, not a failure in every test.
await runProgram(async () => {
  getLaunchOptions();
  if (!["pg_dump", "pg_restore"].every(findOnPath)) {
    throw new SetupError("Put PostgreSQL's pg_dump and pg_restore on PATH.");
  }
  const database = await createTestDatabase();
  await database.drop();
});

import { runProgram } from "../server/runProgram.js";
import { getLaunchOptions } from "./support/chromium.js";
import { createTestDatabase } from "./support/testServer.js";

// A missing prerequisite gives one line here, not a failure in every test.
await runProgram(async () => {
  getLaunchOptions();
  const database = await createTestDatabase();
  await database.drop();
});

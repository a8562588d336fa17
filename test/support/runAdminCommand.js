import { mock } from "node:test";
import { createAdminProgram } from "../../server/admin/createAdminProgram.js";

/**
 * Runs a command of `npm run admin` in this process, which saves loading the
 * server's modules again. Resolves to what it logged.
 */
export async function runAdminCommand(databaseUrl, commandArguments) {
  const originalEnvironment = process.env;
  process.env = { ...originalEnvironment, DATABASE_URL: databaseUrl };
  const log = mock.method(console, "log", () => {});
  try {
    await createAdminProgram().parseAsync(commandArguments, { from: "user" });
    return log.mock.calls.map((call) => call.arguments[0]).join("\n");
  } finally {
    log.mock.restore();
    process.env = originalEnvironment;
  }
}

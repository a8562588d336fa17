import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { translateDatabaseError } from "./database/databaseErrors.js";
import { SetupError } from "./SetupError.js";

/** Runs an entry point. Expected failures print one line and no stack trace. */
export async function runProgram(main) {
  try {
    await main();
  } catch (error) {
    const isExpected = error instanceof SetupError || error instanceof Refusal;
    const failure = isExpected ? error : translateDatabaseError(error);
    if (!failure) throw error;
    console.error(failure.message);
    process.exit(1);
  }
}

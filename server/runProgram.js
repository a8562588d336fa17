import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { SetupError } from "./SetupError.js";

/** Runs an entry point. Expected failures print one line and no stack trace. */
export async function runProgram(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError || error instanceof Refusal)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

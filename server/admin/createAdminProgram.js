import { Command } from "commander";
import { addAccountCommands } from "./accountCommands.js";
import { addRestoreCommands } from "./restoreCommands.js";
import { addTransferCommands } from "./transferCommands.js";

export function createAdminProgram() {
  const program = new Command("npm run admin --").description(
    "Manage the roasteries in the database at DATABASE_URL.",
  );
  addAccountCommands(program);
  addRestoreCommands(program);
  addTransferCommands(program);
  return program;
}

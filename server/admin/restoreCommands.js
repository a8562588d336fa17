import { formatCount } from "@drumside/domain/values/formatCount.js";
import { InvalidArgumentError } from "commander";
import { confirmUser } from "../auth/unconfirmedUsers.js";
import { confirmTeam, listActiveUsers, requireActiveUser } from "./accounts.js";
import {
  DEFAULT_RESERVED_NUMBER_COUNT,
  restoreDatabase,
} from "./restoreDatabase.js";
import { readDatabaseUrl, withDatabase } from "./withDatabase.js";

function parseNumberCount(text) {
  if (!/^\d{1,6}$/.test(text)) {
    throw new InvalidArgumentError("Give a whole number from 0 to 999999.");
  }
  return Number(text);
}

async function printTeams({ db }) {
  const roasteries = await db
    .selectFrom("roasteries")
    .select(["id", "name"])
    .orderBy("name")
    .execute();
  for (const roastery of roasteries) {
    console.log(`${roastery.name} (${roastery.id})`);
    for (const user of await listActiveUsers(db, roastery.id)) {
      const state = user.isConfirmed ? "active " : "waiting";
      console.log(`  ${state}  ${user.email}  ${user.name}, ${user.role}`);
    }
  }
}

export function addRestoreCommands(program) {
  program
    .command("restore")
    .description("restore a backup; nobody signs in until they are confirmed")
    .argument("[file]", "a dump; omit it if the database holds the backup")
    .option(
      "--reserve-numbers <count>",
      "how many order and batch numbers to skip",
      parseNumberCount,
      DEFAULT_RESERVED_NUMBER_COUNT,
    )
    .action(async (filePath, { reserveNumbers }) => {
      await restoreDatabase(readDatabaseUrl(), {
        filePath,
        reservedNumberCount: reserveNumbers,
      });
      await withDatabase(printTeams)();
      console.log(`
Restored. Nobody can sign in until they are confirmed. Confirm everyone except
those who have left since the backup:
  npm run admin -- confirm-team --roastery ID [--except EMAIL...]
Or confirm one admin, who confirms the others on the Team screen:
  npm run admin -- confirm-user --email EMAIL

No invoice or credit note can be issued until an admin has confirmed the next
numbers in the app, under More > Invoices.`);
    });

  program
    .command("list-teams")
    .description("list each roastery's people, and who waits to be confirmed")
    .action(withDatabase(printTeams));

  program
    .command("confirm-team")
    .description("let a roastery's people sign in again after a restore")
    .requiredOption("--roastery <id>")
    .option("--except <emails...>", "people to deactivate instead", [])
    .action(
      withDatabase(async (database, { roastery, except }) => {
        const users = await confirmTeam(database, roastery, except);
        for (const email of except) console.log(`${email} has no access.`);
        for (const { email, role } of users) {
          console.log(`${email} can sign in as ${role}.`);
        }
        console.log(`Confirmed ${formatCount(users.length, "team member")}.`);
      }),
    );

  program
    .command("confirm-user")
    .description("let one person sign in again after a restore")
    .requiredOption("--email <email>")
    .option("--roastery <id>", "needed if they are in several")
    .action(
      withDatabase(async ({ db }, { email, roastery }) => {
        const user = await requireActiveUser(db, email, roastery);
        await confirmUser(db, user);
        console.log(`${user.email} can sign in as ${user.role}.`);
      }),
    );
}

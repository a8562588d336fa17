import { DEFAULT_ROASTERY_SETTINGS } from "@drumside/domain/team/roastery.js";
import { ROLES } from "@drumside/domain/team/user.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { deleteAllSessions } from "../auth/sessions.js";
import { addUser, createRoastery, deactivateUser } from "./accounts.js";
import { withDatabase } from "./withDatabase.js";

export function addAccountCommands(program) {
  const { lowStockKg, timeZone } = DEFAULT_ROASTERY_SETTINGS;

  program
    .command("create-roastery")
    .description("create a roastery with its first admin, and print its id")
    .requiredOption("--name <name>")
    .requiredOption("--currency <code>", "ISO 4217 code, such as EUR")
    .requiredOption("--admin-email <email>")
    .requiredOption("--admin-name <name>")
    .option("--low-stock-kg <kg>", "lots below this show as low", lowStockKg)
    .option("--time-zone <name>", "IANA name, such as Europe/Berlin", timeZone)
    .option("--id <id>", "its former id, if a restore has lost the roastery")
    .action(
      withDatabase(async (database, { adminEmail, adminName, ...settings }) => {
        const { roastery, admin } = await createRoastery(database, settings, {
          email: adminEmail,
          name: adminName,
        });
        console.log(`Created ${roastery.name}. ${admin.email} can sign in.`);
        console.log(roastery.id);
      }),
    );

  program
    .command("add-user")
    .description("add a person to a roastery")
    .requiredOption("--roastery <id>")
    .requiredOption("--email <email>")
    .requiredOption("--name <name>")
    .requiredOption("--role <role>", ROLES.join(", "))
    .action(
      withDatabase(async (database, { roastery, ...fields }) => {
        const user = await addUser(database, roastery, fields);
        console.log(`${user.email} can sign in as ${user.role}.`);
      }),
    );

  program
    .command("deactivate-user")
    .description("end a person's access at once")
    .requiredOption("--email <email>")
    .option("--roastery <id>", "needed if they are in several")
    .action(
      withDatabase(async (database, { email, roastery }) => {
        await deactivateUser(database, email, roastery);
        console.log(`${email} no longer has access.`);
      }),
    );

  program
    .command("sign-out-all")
    .description("end every sign-in; devices keep their unsent changes")
    .action(
      withDatabase(async ({ db }) => {
        const sessionCount = await deleteAllSessions(db);
        console.log(`Ended ${formatCount(sessionCount, "sign-in")}.`);
      }),
    );
}

import { openDatabase } from "../database/openDatabase.js";
import { readSettings, settingsSchema } from "../settings.js";

/** Wraps a command's action so that it receives the open, migrated database. */
export function withDatabase(action) {
  return async (...commandArguments) => {
    const schema = settingsSchema.pick({ DATABASE_URL: true });
    const database = await openDatabase(
      readSettings(process.env, schema).DATABASE_URL,
    );
    try {
      await action(database, ...commandArguments);
    } finally {
      await database.close();
    }
  };
}

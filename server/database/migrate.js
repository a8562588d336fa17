import { readdir, readFile } from "node:fs/promises";
import { Migrator, sql } from "kysely";
import { SetupError } from "../SetupError.js";

const MIGRATIONS_URL = new URL("migrations/", import.meta.url);

function createMigration(fileName) {
  return {
    async up(db) {
      const statements = await readFile(
        new URL(fileName, MIGRATIONS_URL),
        "utf8",
      );
      await sql.raw(statements).execute(db);
    },
  };
}

async function getMigrations() {
  const fileNames = await readdir(MIGRATIONS_URL);
  return Object.fromEntries(
    fileNames
      .filter((fileName) => fileName.endsWith(".sql"))
      .map((fileName) => [fileName, createMigration(fileName)]),
  );
}

/** Kysely holds a lock, so several processes can start at the same time. */
export async function migrateDatabase(db) {
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const isFromNewerRelease = /previously executed migration .* is missing/.test(
    error.message,
  );
  throw new SetupError(
    isFromNewerRelease
      ? "The database belongs to a newer Drumside. Run that release, or restore a backup."
      : `The database could not be migrated: ${error.message}`,
  );
}

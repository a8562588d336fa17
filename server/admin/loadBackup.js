import { execFile } from "node:child_process";
import { open } from "node:fs/promises";
import { promisify } from "node:util";
import { SetupError } from "../SetupError.js";

const ARCHIVE_SIGNATURE = "PGDMP";

/** Whether `filePath` has pg_dump's custom format, as opposed to plain SQL. */
async function isArchive(filePath) {
  const file = await open(filePath);
  try {
    const { buffer } = await file.read();
    return buffer.toString("latin1").startsWith(ARCHIVE_SIGNATURE);
  } finally {
    await file.close();
  }
}

async function runLoader(databaseUrl, filePath) {
  const [program, ...loaderArguments] = (await isArchive(filePath))
    ? ["pg_restore", "--no-owner", "--no-privileges", "--", filePath]
    : ["psql", "--no-psqlrc", "--set=ON_ERROR_STOP=1", `--file=${filePath}`];
  // Other users of the machine can read a process's arguments.
  const url = new URL(databaseUrl);
  const password = decodeURIComponent(url.password);
  url.password = "";
  await promisify(execFile)(
    program,
    ["--single-transaction", `--dbname=${url.href}`, ...loaderArguments],
    { env: { ...process.env, ...(password && { PGPASSWORD: password }) } },
  );
}

/** Loads the output of pg_dump into a database, in one transaction. */
export async function loadBackup(databaseUrl, filePath) {
  try {
    await runLoader(databaseUrl, filePath);
  } catch (error) {
    const reason = error.syscall?.startsWith("spawn")
      ? `${error.path} is not on the path`
      : error.stderr?.trim() || error.message;
    throw new SetupError(`${filePath} could not be restored: ${reason}`);
  }
}

import { createReadStream } from "node:fs";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { RECORD_KINDS } from "@drumside/domain/records/kinds.js";
import { MAX_IMPORT_BYTES } from "@drumside/domain/transfer/importLimits.js";
import { Argument, InvalidArgumentError } from "commander";
import { generateCsv } from "../export/generateCsv.js";
import { importOptionsSchema } from "../import/importOptions.js";
import { ImportRunner } from "../import/ImportRunner.js";
import { IMPORT_KINDS } from "../import/kinds/index.js";
import { SetupError } from "../SetupError.js";
import { assertRoasteryExists } from "./accounts.js";
import { printImportReport } from "./printImportReport.js";
import { withDatabase } from "./withDatabase.js";

function collectPair(text, pairs = []) {
  const match = text.match(/^(.+)=(.*)$/);
  if (!match) throw new InvalidArgumentError("Expected NAME=VALUE.");
  return [...pairs, [match[1], match[2]]];
}

/** Reads at most one byte past the limit, which is enough to refuse the file. */
async function readImportFile(filePath) {
  // npm runs a script in the project's root, and keeps the caller's directory here.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? "", filePath);
  try {
    return await buffer(
      createReadStream(absolutePath, { end: MAX_IMPORT_BYTES }),
    );
  } catch (error) {
    throw new SetupError(`Cannot read ${filePath}: ${error.message}`);
  }
}

async function importRecords(database, kind, filePath, flags) {
  await assertRoasteryExists(database.db, flags.roastery);
  const options = parseInput(importOptionsSchema, {
    isDryRun: flags.dryRun,
    skipsInvalid: flags.skipInvalid,
    mapping: flags.map?.map(([header, field]) => ({
      header,
      field: field || null,
    })),
    answers: Object.fromEntries(flags.answer ?? []),
  });
  const request = {
    ...options,
    kind,
    author: { roasteryId: flags.roastery.toLowerCase() },
    bytes: await readImportFile(filePath),
    maxListedRefusals: Infinity,
  };
  const runner = new ImportRunner(database.url);
  const report = await runner
    .runImport(request)
    .finally(() => runner.stopIdleProcess());
  printImportReport(report, options);
  if (["incomplete", "refused"].includes(report.status)) process.exitCode = 1;
}

async function exportRecords(database, kind, { roastery }) {
  await assertRoasteryExists(database.db, roastery);
  try {
    await pipeline(
      generateCsv(database, roastery.toLowerCase(), kind),
      process.stdout,
    );
  } catch (error) {
    // The reader has all that it needs, as with `| head`.
    if (error.code !== "EPIPE") throw error;
  }
}

export function addTransferCommands(program) {
  program
    .command("import")
    .description("import a CSV or .xlsx file: all of it, or nothing")
    .addArgument(new Argument("<kind>").choices(IMPORT_KINDS))
    .argument("<file>")
    .requiredOption("--roastery <id>")
    .option("--dry-run", "show what would happen, and save nothing")
    .option("--skip-invalid", "import the good rows of a file with bad ones")
    .option(
      "--map <header=field>",
      "read a column as a field; repeatable",
      collectPair,
    )
    .option(
      "--answer <question=value>",
      "settle an ambiguity; repeatable",
      collectPair,
    )
    .action(withDatabase(importRecords));

  program
    .command("export")
    .description("write every record of one kind to standard output as CSV")
    .addArgument(new Argument("<kind>").choices(RECORD_KINDS))
    .requiredOption("--roastery <id>")
    .action(withDatabase(exportRecords));
}

import { createReadStream } from "node:fs";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { RECORD_KINDS } from "@drumside/domain/records/kinds.js";
import { exportRangeSchema } from "@drumside/domain/transfer/exportRange.js";
import { MAX_IMPORT_BYTES } from "@drumside/domain/transfer/importLimits.js";
import { idSchema } from "@drumside/domain/values/schemas.js";
import { Argument, InvalidArgumentError } from "commander";
import { generateCsv } from "../export/generateCsv.js";
import { importOptionsSchema } from "../import/importOptions.js";
import { ImportRunner } from "../import/ImportRunner.js";
import { IMPORT_KINDS } from "../import/kinds/index.js";
import { selectImports } from "../import/undo/history.js";
import { undoImport } from "../import/undo/undoImport.js";
import { SetupError } from "../SetupError.js";
import { assertRoasteryExists } from "./accounts.js";
import { formatImportHelp } from "./importHelp.js";
import { printImportReport, printUndoReport } from "./printImportReport.js";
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
    fileName: path.basename(filePath),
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

async function undoRecords(database, givenId, flags) {
  await assertRoasteryExists(database.db, flags.roastery);
  const roasteryId = flags.roastery.toLowerCase();
  const imports = await selectImports(database.db, roasteryId);
  const importId = givenId ?? imports.find(({ isUndone }) => !isUndone)?.id;
  if (!idSchema.safeParse(importId).success) {
    throw new SetupError("There is no such import to undo.");
  }
  const request = { author: { roasteryId }, importId, isDryRun: flags.dryRun };
  printUndoReport(await undoImport(database, request), flags);
}

async function exportRecords(database, kind, { roastery, from, to }) {
  await assertRoasteryExists(database.db, roastery);
  const range = parseInput(exportRangeSchema, { from, to });
  try {
    await pipeline(
      generateCsv(database, roastery.toLowerCase(), kind, range),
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
    .description("import a CSV, .xlsx or .xls file: all of it, or nothing")
    .addArgument(
      new Argument("<kind>", "what the file holds").choices(IMPORT_KINDS),
    )
    .argument("<file>")
    .requiredOption("--roastery <id>")
    .option("--dry-run", "show what would happen, and save nothing")
    .option("--skip-invalid", "import the good rows of a file with bad ones")
    .option(
      "--map <header=field>",
      "read a column as a field, or leave it out with HEADER=; repeatable",
      collectPair,
    )
    .option(
      "--answer <question=value>",
      "answer a question about the file; repeatable",
      collectPair,
    )
    .addHelpText("after", formatImportHelp)
    .action(withDatabase(importRecords));

  program
    .command("undo-import")
    .description(
      "take back an import, except for records that have been used since",
    )
    .argument("[id]", "the id that the import printed; by default the latest")
    .requiredOption("--roastery <id>")
    .option("--dry-run", "show what would happen, and save nothing")
    .action(withDatabase(undoRecords));

  program
    .command("export")
    .description("write the records of one kind to standard output as CSV")
    .addArgument(new Argument("<kind>", "what to export").choices(RECORD_KINDS))
    .requiredOption("--roastery <id>")
    .option("--from <date>", "the first day, as YYYY-MM-DD")
    .option("--to <date>", "the last day, as YYYY-MM-DD")
    .action(withDatabase(exportRecords));
}

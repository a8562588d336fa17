import { formatNotice } from "@drumside/domain/transfer/formatNotice.js";

function formatRow(outcome, { rowNumber, title, detail }) {
  return `Row ${rowNumber}${title && ` (${title})`} ${outcome}: ${detail}`;
}

/** As a POSIX shell needs it, so that the option can be pasted. */
const quoteArgument = (text) =>
  /^[\w.:=-]+$/.test(text) ? text : `'${text.replaceAll("'", `'\\''`)}'`;

const formatAnswer = (id, value) =>
  `--answer ${quoteArgument(`${id}=${value}`)}`;

function formatQuestion({ id, message, options, input, field }, columns) {
  const isUnique = (header) =>
    columns.filter((column) => column.header === header).length === 1;
  const choices = options.map(({ value, label, header }) => [
    label,
    isUnique(header)
      ? `--map ${quoteArgument(`${header}=${field}`)}`
      : formatAnswer(id, value),
  ]);
  if (field) choices.push(["Another column", `--map HEADER=${field}`]);
  if (input) {
    choices.push([
      input.label,
      formatAnswer(input.id ?? id, input.kind ? "CODE" : "VALUE"),
    ]);
  }
  return [message, ...choices.map(([label, flag]) => `  ${label}: ${flag}`)];
}

function formatOpenQuestions({ questions, columns }) {
  const open = questions.filter(({ answer }) => answer === undefined);
  const groups = open.flatMap(({ group }) => group ?? []);
  const repeatedGroups = new Set(
    groups.filter((group, index) => groups.indexOf(group) < index),
  );
  return [
    ...open.flatMap((question) => formatQuestion(question, columns)),
    ...[...repeatedGroups].map(
      (group) =>
        `To give every “${group}:” question one answer: --answer ${group}.all=ANSWER`,
    ),
    "Nothing was imported.",
  ].join("\n");
}

function printReading({ columns, fields, questions }, { answers, isDryRun }) {
  for (const { header, samples, field } of isDryRun ? columns : []) {
    const label = fields.find((item) => item.field === field)?.label;
    if (label) {
      console.log(`“${header}” (${samples.join(", ")}) is read as ${label}`);
    }
  }
  const ignored = columns
    .filter(({ field }) => !field)
    .map(({ header }) => header);
  if (ignored.length > 0) {
    console.log(`Columns left out: ${ignored.join(", ")}`);
  }
  // Remembered, preset and default answers are not on the command line.
  for (const { id, message, options, answer, group } of questions) {
    if (answer === undefined || id in answers || group) continue;
    const { label } = options.find(({ value }) => value === answer);
    console.log(`${message} ${label} (${formatAnswer(id, answer)})`);
  }
}

/** Prints the report of `importFile`. Faults go to standard error. */
export function printImportReport(report, options) {
  const { status, counts, rows, notices, total, importId } = report;
  printReading(report, options);
  if (status === "incomplete") {
    return console.error(formatOpenQuestions(report));
  }

  for (const outcome of options.isDryRun
    ? ["added", "changed", "skipped"]
    : []) {
    for (const row of rows[outcome]) console.log(formatRow(outcome, row));
  }
  for (const row of rows.refused) console.error(formatRow("refused", row));
  for (const notice of notices) console.log(formatNotice(notice));
  if (total) console.log(`Together: ${total}`);
  if (importId) console.log(`To take it back: undo-import ${importId}`);

  const summary = Object.entries(counts)
    .filter(([outcome, count]) => outcome !== "skipped" || count > 0)
    .map(([outcome, count]) => `${count} ${outcome}`)
    .join(", ");
  if (status === "refused") {
    return console.error(
      `Nothing was imported. Correct the refused rows, or add --skip-invalid for ${summary}.`,
    );
  }
  return console.log(
    options.isDryRun
      ? `Dry run, nothing saved: ${summary}.`
      : `Imported: ${summary}.`,
  );
}

/** Prints the report of `undoImport`. */
export function printUndoReport(
  { removedCount, revertedCount, keptCount, kept },
  { dryRun },
) {
  for (const { title, reason } of kept) {
    console.log(`${title} stays: ${reason}`);
  }
  const summary = `${removedCount} removed, ${revertedCount} reverted, ${keptCount} kept`;
  console.log(
    dryRun ? `Dry run, nothing saved: ${summary}.` : `Undone: ${summary}.`,
  );
}

import { formatCount } from "@drumside/domain/values/formatCount.js";

function formatRow(outcome, { rowNumber, title, detail }) {
  return `Row ${rowNumber}${title && ` (${title})`} ${outcome}: ${detail}`;
}

function listOpenPoints({ fields, columns, missingFields, questions }) {
  const headers = columns.map(({ header }) => header).join(", ");
  const missing = fields
    .filter(({ field }) => missingFields.includes(field))
    .map(
      ({ field, label }) =>
        `No column was found for “${label}”. Add --map HEADER=${field} with one of: ${headers}`,
    );
  const unanswered = questions
    .filter(({ answer }) => answer === undefined)
    .flatMap(({ id, message, options }) => [
      message,
      ...options.map(
        ({ value, label }) => `  ${label}: --answer ${id}=${value}`,
      ),
    ]);
  return [...missing, ...unanswered];
}

/** Prints the report of `importFile`. Faults go to standard error. */
export function printImportReport(report, { isDryRun }) {
  const { status, columns, counts, rows, notices } = report;
  const ignored = columns
    .filter(({ field }) => !field)
    .map(({ header }) => header);
  if (ignored.length > 0) {
    console.log(`Columns left out: ${ignored.join(", ")}`);
  }
  if (status === "incomplete") {
    const lines = [...listOpenPoints(report), "Nothing was imported."];
    console.error(lines.join("\n"));
    return;
  }

  for (const outcome of isDryRun ? ["added", "changed"] : []) {
    for (const row of rows[outcome]) console.log(formatRow(outcome, row));
  }
  for (const row of rows.refused) console.error(formatRow("refused", row));
  for (const { message, rowCount } of notices) {
    console.log(`${formatCount(rowCount, "row")}: ${message}`);
  }

  const summary = Object.entries(counts)
    .map(([outcome, count]) => `${count} ${outcome}`)
    .join(", ");
  if (status === "refused") {
    console.error(
      `Nothing was imported. Correct the refused rows, or add --skip-invalid for ${summary}.`,
    );
    return;
  }
  console.log(
    isDryRun ? `Dry run, nothing saved: ${summary}.` : `Imported: ${summary}.`,
  );
}

import { Commit } from "@drumside/domain/changes/Commit.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { createRecordSource } from "../../records/createRecordSource.js";
import { truncateText } from "../cells/cellText.js";
import { compactRecord } from "./compactRecord.js";

const MAX_LISTED_ROWS = 1000;

const OUTCOMES = ["added", "changed", "unchanged", "refused"];

const mapOutcomes = (getValue) =>
  Object.fromEntries(OUTCOMES.map((outcome) => [outcome, getValue(outcome)]));

/** What an import would write, and the outcome of each row. It writes nothing. */
export class ImportPlan {
  records = [];
  counts = mapOutcomes(() => 0);
  #entries = mapOutcomes(() => []);
  #noticeCounts = new Map();

  /** `counter` is the roastery's `{seq, numbers}` before any record is read. */
  constructor(context, counter) {
    this.context = context;
    this.seq = counter.seq;
    this.numbers = { ...counter.numbers };
  }

  /** A source for one chunk of rows, so that loaded records can be collected. */
  createSource() {
    return createRecordSource(this.context.database, this.context.roastery.id);
  }

  /** `describe()` gives the row's detail, and runs only if the row is listed. */
  addOutcome(outcome, { rowNumber, title }, describe) {
    const { maxListedRefusals = MAX_LISTED_ROWS } = this.context;
    const limit = outcome === "refused" ? maxListedRefusals : MAX_LISTED_ROWS;
    this.counts[outcome] += 1;
    if (this.counts[outcome] > limit) return;
    this.#entries[outcome].push({
      rowNumber,
      title: truncateText(title),
      detail: describe?.(),
    });
  }

  /** Counts a row that `message` applies to. */
  addNotice(message) {
    this.#noticeCounts.set(message, (this.#noticeCounts.get(message) ?? 0) + 1);
  }

  /** Returns `check()`, or undefined if it throws a Refusal, which refuses `row`. */
  checkRow(row, check) {
    if (row.error) return this.addOutcome("refused", row, () => row.error);
    try {
      return check();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { rowNumber = row.rowNumber } = error.details;
      return this.addOutcome(
        "refused",
        { ...row, rowNumber },
        () => error.message,
      );
    }
  }

  /**
   * Runs `{row, command, input, describe}` changes on `source`, in memory. A row
   * is unchanged if `matchStored(record)` is true for its result.
   */
  async runChanges(source, changes, matchStored = () => false) {
    const { kind, roastery, actor, now } = this.context;
    await Promise.all([
      source.load("roasteries", [roastery.id]),
      ...changes.map(({ command, input }) => command.read(source, input)),
    ]);
    const commit = new Commit({
      records: source,
      roasteryId: roastery.id,
      actor,
      seq: this.seq,
      numbers: this.numbers,
      now,
    });
    for (const { row, command, input, describe } of changes) {
      this.checkRow(row, () => {
        const { records } = commit.applyCommand(command, { input, at: now });
        const [record] = records[kind];
        if (matchStored(record)) return this.addOutcome("unchanged", row);
        this.records.push(compactRecord(record));
        this.addOutcome(
          command.op === "create" ? "added" : "changed",
          row,
          describe,
        );
      });
    }
    this.numbers = commit.numbers;
  }

  hasAcceptedRows() {
    const { added, changed, unchanged } = this.counts;
    return added + changed + unchanged > 0;
  }

  getSummary() {
    return {
      counts: this.counts,
      rows: mapOutcomes((outcome) =>
        this.#entries[outcome].sort(
          (left, right) => left.rowNumber - right.rowNumber,
        ),
      ),
      notices: [...this.#noticeCounts].map(([message, rowCount]) => ({
        message,
        rowCount,
      })),
    };
  }
}

import { randomUUID } from "node:crypto";
import { Commit } from "@drumside/domain/changes/Commit.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { createRecordSource } from "../../records/createRecordSource.js";
import { truncateText } from "../cells/cellText.js";
import { SKIPPED_CODE } from "../Questions.js";

const MAX_LISTED_ROWS = 1000;

const OUTCOMES = ["added", "changed", "unchanged", "skipped", "refused"];

const mapOutcomes = (getValue) =>
  Object.fromEntries(OUTCOMES.map((outcome) => [outcome, getValue(outcome)]));

/**
 * A copy that takes less memory. V8 gives an object that was built by spreading
 * its own hidden class, while parsed objects share one.
 */
export const compactRecord = (record) => JSON.parse(JSON.stringify(record));

/** What an import would write, and the outcome of each row. It writes nothing. */
export class ImportPlan {
  counts = mapOutcomes(() => 0);
  /** For an undo: `added` ids by kind, and the `previous` fields of changed records. */
  journal = { added: {}, previous: [] };
  #records = {};
  #removed = {};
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

  listRecords(kind) {
    return [...(this.#records[kind]?.values() ?? [])];
  }

  putRecord(kind, record, isNew) {
    (this.#records[kind] ??= new Map()).set(record.id, record);
    if (isNew) (this.journal.added[kind] ??= []).push(record.id);
  }

  hasWrites() {
    return Object.keys(this.#records).length > 0;
  }

  /** Hands over the writes and forgets them, which lowers peak memory. */
  takeDelta() {
    const kinds = Object.keys(this.#records);
    const entries = kinds.map((kind) => [kind, this.listRecords(kind)]);
    this.#records = {};
    return { records: Object.fromEntries(entries), removed: this.#removed };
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

  /** Counts a row that `message` applies to. With a null `rowCount` it is about the file. */
  addNotice(message, rowCount = 1) {
    this.#noticeCounts.set(
      message,
      rowCount && (this.#noticeCounts.get(message) ?? 0) + rowCount,
    );
  }

  /** Returns `check()`, or undefined if it throws a Refusal, which rejects `row`. */
  checkRow(row, check) {
    try {
      return row.error ? this.#rejectRow(row, row.error) : check();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return this.#rejectRow(row, error);
    }
  }

  #rejectRow(row, { code, message, details }) {
    const rowNumber = details?.rowNumber ?? row.rowNumber;
    const outcome = code === SKIPPED_CODE ? "skipped" : "refused";
    this.lacksValues ||= code === "missing_value";
    this.addOutcome(outcome, { ...row, rowNumber }, () => message);
  }

  /**
   * Runs `{row, command, input, describe, previous}` changes on `source`, in memory.
   * One without a `row` has no outcome, and its Refusal refuses the file. A row
   * is unchanged if `matchStored(record)` is true for its result.
   */
  async runChanges(source, changes, matchStored = () => false) {
    const { roastery, actor, now } = this.context;
    await Promise.all([
      source.load("roasteries", [roastery.id]),
      ...changes.map(({ command, input }) =>
        command.read(source, input, { roastery, earliestAt: now }),
      ),
    ]);
    const { seq, numbers } = this;
    const commit = new Commit({
      records: source,
      roasteryId: roastery.id,
      actor,
      seq,
      numbers,
    });
    const matchedIds = new Set();
    for (const change of changes) {
      try {
        const { command, input } = change;
        const clientId = randomUUID();
        // The reads of a new record are loaded, and it has no earlier edit to follow.
        const delta =
          command.op === "create" && !command.getLatestTime
            ? commit.applyCommand(command, { input, clientId, at: now })
            : await commit.runCommand(command, { input, clientId, now });
        const [record] = delta.records[command.entity];
        if (matchStored(record)) {
          this.addOutcome("unchanged", change.row);
          matchedIds.add(record.id);
        } else {
          this.#addChange(change, record);
        }
      } catch (error) {
        if (!(error instanceof Refusal) || !change.row) throw error;
        this.#rejectRow(change.row, error);
      }
    }
    this.numbers = commit.numbers;
    // A command's own result lacks the kinds that do not sync, such as stock movements.
    const { records, removed } = source.toDelta();
    for (const [kind, ids] of Object.entries(removed)) {
      (this.#removed[kind] ??= []).push(...ids);
    }
    for (const [kind, list] of Object.entries(records)) {
      for (const record of list) {
        if (!matchedIds.has(record.id)) {
          this.putRecord(kind, compactRecord(record));
        }
      }
    }
  }

  #addChange({ row, command, describe, previous }, record) {
    const isNew = command.op === "create";
    if (isNew) (this.journal.added[command.entity] ??= []).push(record.id);
    if (previous) this.journal.previous.push(previous);
    if (row) {
      this.addOutcome(isNew ? "added" : "changed", row, () => describe(record));
    }
  }

  getSummary() {
    return {
      counts: this.counts,
      total: this.total,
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

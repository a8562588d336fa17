import { randomUUID } from "node:crypto";
import { Commit } from "@drumside/domain/changes/Commit.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import _ from "lodash";
import { createRecordSource } from "../../records/createRecordSource.js";
import { readRecords } from "../../records/readRecordPages.js";
import { truncateText } from "../cells/cellText.js";
import { catchRefusal, SKIPPED_CODE, throwRefusal } from "../refusals.js";

const MAX_LISTED_ROWS = 1000;

/** An import's context, what it would write, and the outcome of each row. It writes nothing. */
export class ImportPlan {
  counts = { added: 0, changed: 0, unchanged: 0, skipped: 0, refused: 0 };
  /** For an undo: `added` ids by kind, and the `previous` fields of changed records. */
  journal = { added: {}, previous: [] };
  writes = new RecordSet(new RecordSet());
  #entries = _.mapValues(this.counts, () => []);
  #notices = new Map();

  /** `seq` and `numbers` are the roastery's counters before any record is read. */
  constructor(context, { seq, numbers }) {
    Object.assign(this, context, { seq, numbers: { ...numbers } });
  }

  /** A source for one chunk of rows, so that loaded records can be collected. */
  createSource() {
    return createRecordSource(this.database, this.roastery.id);
  }

  /** Lets `source` find the planned records too, which costs an index over all of them. */
  showWrites(source) {
    source.base.base = this.writes;
  }

  readStored(kind) {
    return readRecords(this.database, this.roastery.id, kind);
  }

  /** Hands the writes to `commit` as one change. Its `applyDelta` would copy each record. */
  moveWrites(commit) {
    const delta = this.writes.toDelta();
    this.writes = null;
    const seq = ++commit.seq;
    for (const record of Object.values(delta.records).flat()) record.seq = seq;
    commit.records.applyDelta(delta);
  }

  /** `describe()` gives the row's detail, and runs only if the row is listed. */
  addOutcome(outcome, { rowNumber, title }, describe) {
    const limit =
      (outcome === "refused" && this.maxListedRefusals) || MAX_LISTED_ROWS;
    if (++this.counts[outcome] > limit) return;
    const [name, detail] = [truncateText(title), describe?.()];
    this.#entries[outcome].push({ rowNumber, title: name, detail });
  }

  /** Notes for the undo and the preview that `record` is new, or had the `previous` fields. */
  addWrite(kind, record, { row, previous, describe }) {
    if (previous) this.journal.previous.push(previous);
    else (this.journal.added[kind] ??= []).push(record.id);
    const outcome = previous ? "changed" : "added";
    if (row) this.addOutcome(outcome, row, () => describe(record, this));
  }

  /** Counts rows that `message` applies to. With a null `rowCount` it is about the file. */
  addNotice(message, rowCount = 1) {
    const total = (this.#notices.get(message)?.rowCount ?? 0) + rowCount;
    this.#notices.set(message, { message, rowCount: rowCount && total });
  }

  /** Throws unless `values` has each of `fieldNames`. */
  assertRequired(values, fieldNames = this.requiredFields) {
    const field = fieldNames.find((name) => values[name] === undefined);
    if (field) this.refuseMissing(field);
  }

  refuseMissing(field) {
    this.lacksValues = true;
    throwRefusal(`${this.fields[field].label} is required`);
  }

  /** The defined results of `check(row)`. A row with an `error`, or a Refusal, is rejected. */
  checkRows(rows, check) {
    return rows.flatMap((row) => {
      const reject = (error) => this.#rejectRow(row, error);
      if (row.error) return reject(row.error);
      return catchRefusal(() => check(row), reject) ?? [];
    });
  }

  #rejectRow(row, { code, message, details }) {
    const rowNumber = details?.rowNumber ?? row.rowNumber;
    const outcome = code === SKIPPED_CODE ? "skipped" : "refused";
    this.addOutcome(outcome, { rowNumber, title: row.title }, () => message);
    return [];
  }

  /**
   * Runs `{command, input, row, previous, describe}` changes on `source`, in memory.
   * One without a `row` has no outcome, and its Refusal refuses the file. A row
   * is unchanged if `matchStored(record)` is true for its result.
   */
  async runChanges(changes, source = this.createSource(), matchStored) {
    const { roastery, actor, now, seq, numbers } = this;
    await Promise.all([
      source.load("roasteries", [roastery.id]),
      ...changes.map(({ command, input }) =>
        command.read(source, input, { roastery, earliestAt: now }),
      ),
    ]);
    const state = { roasteryId: roastery.id, actor, seq, numbers };
    const commit = new Commit({ ...state, records: source });

    const matchedIds = new Set();
    for (const change of changes) {
      const { command, input, row } = change;
      const clientId = randomUUID();
      try {
        // The reads of a new record are loaded, and it has no earlier edit to follow.
        const { records } =
          command.op === "create"
            ? commit.applyCommand(command, { input, clientId, at: now })
            : await commit.runCommand(command, { input, clientId, now });
        const [record] = records[command.entity];
        if (matchStored?.(record)) {
          matchedIds.add(record.id);
          this.addOutcome("unchanged", row);
        } else {
          this.addWrite(command.entity, record, change);
        }
      } catch (error) {
        if (!(error instanceof Refusal) || !row) throw error;
        this.#rejectRow(row, error);
      }
    }
    this.numbers = commit.numbers;
    // A command's own result lacks the kinds that do not sync, such as stock movements.
    const delta = source.toDelta();
    _.remove(delta.records[this.kind], ({ id }) => matchedIds.has(id));
    this.writes.applyDelta(delta);
  }

  getSummary() {
    const sortEntries = (entries) => _.sortBy(entries, "rowNumber");
    const rows = _.mapValues(this.#entries, sortEntries);
    const notices = [...this.#notices.values()];
    return { counts: this.counts, total: this.total, rows, notices };
  }
}

import { SYNCED_KINDS } from "../records/kinds.js";
import { mapRecords } from "../records/mapRecords.js";
import { beginLedger } from "../shelf/ledger/applyLedger.js";
import { readLedger } from "../shelf/ledger/readLedger.js";
import { getEarlierTime } from "../values/dates.js";
import { getCurrentTime } from "./getCurrentTime.js";
import { pickUnusedCounts } from "./numbering.js";

const runAtOnce = (steps) => steps.forEach((runStep) => runStep());

/**
 * One atomic group of writes to a roastery, collected in memory.
 *
 * - `records`: a RecordSet overlay that also has `load` and `loadBy`
 * - `seq`, `numbers`: the change counter and the gapless number counters
 * - `runSteps(steps)`: calls each function in turn, and may pause between them
 * - `receipts`: stored responses by clientId
 */
export class Commit {
  constructor({
    records,
    roasteryId,
    actor,
    seq,
    numbers,
    runSteps = runAtOnce,
  }) {
    Object.assign(this, { records, roasteryId, actor, seq, numbers, runSteps });
    this.receipts = new Map();
    this.newReceipts = [];
  }

  /**
   * Loads a command's reads and applies it. `now` is the server's clock time,
   * `at` the author's if given, and `counts` name numbers to keep if still free.
   * The result has `loweredAt` if `at` was in the future.
   */
  async runCommand(command, { input, clientId, now, at, counts = {} }) {
    const { records } = this;
    const roastery = records.get("roasteries", this.roasteryId);
    const earliestAt = getEarlierTime(at ?? now, now);
    await command.read(records, input, { roastery, earliestAt });
    const currentTime = getCurrentTime(command, { records, input, now });
    const { context, numbers } = this.#createContext({
      input,
      clientId,
      now,
      at: getEarlierTime(at ?? currentTime, currentTime),
      counts: await pickUnusedCounts(records, counts),
    });
    const delta = command.apply(context);
    await readLedger(records, delta);
    const { steps, finish } = beginLedger(delta, context);
    await this.runSteps(steps);
    const result = this.#finishCommand(finish(), numbers);
    return at > context.at ? { ...result, loweredAt: context.at } : result;
  }

  /** Applies a command that moves no roasted stock, and whose reads are loaded. */
  applyCommand(command, { input, clientId, at }) {
    const change = { input, clientId, at, now: at };
    const { context, numbers } = this.#createContext(change);
    return this.#finishCommand(command.apply(context), numbers);
  }

  /** `numbers` is a copy of the counters, so a Refusal uses none up. */
  #createContext({ input, clientId, now, at, counts = {} }) {
    const { records, actor } = this;
    const numbers = { ...this.numbers };
    function takeNumber(counterName) {
      const lastCount = numbers[counterName] ?? 0;
      const count = counts[counterName] ?? lastCount + 1;
      numbers[counterName] = Math.max(lastCount, count);
      return count;
    }
    const roastery = records.get("roasteries", this.roasteryId);
    const context = {
      input,
      clientId,
      now,
      at,
      records,
      actor,
      roastery,
      takeNumber,
    };
    return { context, numbers };
  }

  #finishCommand(delta, numbers) {
    this.numbers = numbers;
    const { seq, records, removed } = this.applyDelta(delta);
    const syncedEntries = Object.entries(records).filter(([kind]) =>
      SYNCED_KINDS.includes(kind),
    );
    return { seq, records: Object.fromEntries(syncedEntries), removed };
  }

  /** Stamps the changed records with the next `seq` and stores them. */
  applyDelta({ records = {}, removed }) {
    const seq = ++this.seq;
    this.records.applyDelta({ removed });
    const stamped = mapRecords(records, (record, kind) => {
      const isUnchanged = this.records.includes(kind, record);
      if (isUnchanged) return record;
      // If a literal starts with a spread, V8 gives each new record its own hidden class.
      const changed = { id: record.id, ...record, seq };
      this.records.put(kind, changed);
      return changed;
    });
    return { seq, records: stamped, removed };
  }

  addReceipt(clientId, response) {
    this.receipts.set(clientId, response);
    this.newReceipts.push({ clientId, ...response });
  }
}

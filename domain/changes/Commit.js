import { mapRecords } from "../records/mapRecords.js";
import { getEarlierTime } from "../values/dates.js";
import { getCurrentTime } from "./getCurrentTime.js";
import { pickUnusedCounts } from "./numbering.js";

/**
 * One atomic group of writes to a roastery, collected in memory.
 *
 * - `records`: a RecordSet overlay that also has `load` and `loadBy`
 * - `seq`, `numbers`: the change counter and the gapless number counters
 * - `receipts`: stored responses by clientId
 */
export class Commit {
  constructor({ records, roasteryId, actor, seq, numbers }) {
    Object.assign(this, { records, roasteryId, actor, seq, numbers });
    this.receipts = new Map();
    this.newReceipts = [];
  }

  /**
   * Loads a command's reads and applies it. `now` is the server's clock time,
   * `at` the author's if given, and `counts` name numbers to keep if still free.
   */
  async runCommand(command, { input, clientId, now, at, counts = {} }) {
    const { records } = this;
    await command.read(records, input, {
      earliestAt: getEarlierTime(at ?? now, now),
      roastery: records.get("roasteries", this.roasteryId),
    });
    const currentTime = getCurrentTime(command, { records, input, now });
    return this.applyCommand(command, {
      input,
      clientId,
      at: getEarlierTime(at ?? currentTime, currentTime),
      now,
      counts: await pickUnusedCounts(records, counts),
    });
  }

  /** Applies a command whose reads are loaded. A Refusal changes nothing. */
  applyCommand(command, { input, clientId, at, now = at, counts = {} }) {
    const { records, actor } = this;
    const numbers = { ...this.numbers };
    const delta = command.apply({
      records,
      input,
      actor,
      roastery: records.get("roasteries", this.roasteryId),
      at,
      now,
      clientId,
      takeNumber(counterName) {
        const lastCount = numbers[counterName] ?? 0;
        const count = counts[counterName] ?? lastCount + 1;
        numbers[counterName] = Math.max(lastCount, count);
        return count;
      },
    });
    this.numbers = numbers;
    return this.applyDelta(delta);
  }

  /** Stamps the changed records with the next `seq` and stores them. */
  applyDelta({ records = {}, removed }) {
    const seq = ++this.seq;
    this.records.applyDelta({ removed });
    const stamped = mapRecords(records, (record, kind) => {
      const isUnchanged = this.records.includes(kind, record);
      if (isUnchanged) return record;
      const changed = { ...record, seq };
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

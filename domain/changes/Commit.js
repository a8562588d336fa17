import { mapRecords } from "../records/mapRecords.js";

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

  /** Applies a command whose reads are loaded. A Refusal changes nothing. */
  applyCommand(command, { input, clientId, at }) {
    const { records, actor } = this;
    const numbers = { ...this.numbers };
    const delta = command.apply({
      records,
      input,
      actor,
      roastery: records.get("roasteries", this.roasteryId),
      at,
      clientId,
      takeNumber(counterName) {
        numbers[counterName] = (numbers[counterName] ?? 0) + 1;
        return numbers[counterName];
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

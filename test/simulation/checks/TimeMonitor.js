import { randomUUID } from "node:crypto";
import { compareStrings } from "@drumside/domain/values/collections.js";

const STOCK_COMMAND_NAMES = ["adjustStock", "countStock"];

// A log entry is `{key, at}`. Its key names the record and the change that made it.
const getEntryKey = (id, clientId) => `${id} ${clientId}`;

const listAdjustmentEntries = (adjustments) =>
  adjustments.map(({ id, clientId, createdAt }) => ({
    key: getEntryKey(id, clientId),
    at: createdAt,
  }));

const listOrderEntries = ({ id, history }) =>
  history
    .filter(({ event }) => event !== "reallocated")
    .map(({ clientId, at }) => ({
      key: clientId && getEntryKey(id, clientId),
      at,
    }));

/** The latest log entry that `records` hold for the lot or order of a change. */
function findLatestEntry(records, { name }, { id, lotId }) {
  const lot = STOCK_COMMAND_NAMES.includes(name) && records.get("lots", lotId);
  const order = records.get("orders", id);
  const adjustments = lot ? records.findBy("adjustments", "lotId", lotId) : [];
  return [
    ...(lot ? lot.countTimes.map((at) => ({ at })) : []),
    ...listAdjustmentEntries(adjustments),
    ...(order ? listOrderEntries(order) : []),
  ]
    .sort((left, right) => compareStrings(left.at, right.at))
    .at(-1);
}

/** Checks that each change follows what its author saw, on the device and on the server. */
export class TimeMonitor {
  #violations;
  #observations = [];

  constructor(violations) {
    this.#violations = violations;
  }

  /**
   * `engine.submitChange`, checked. A pending entry has its device's time until
   * the server lowers it, which can happen while the change waits for storage.
   * So pending entries count as they stand when the change is written.
   */
  async submitChange({ engine, storage }, command, fields, options) {
    const clientId = randomUUID();
    const findEntry = (records) => findLatestEntry(records, command, fields);
    const seenEntries = [findEntry(engine.getRecords().base)];
    storage.onWrite = (pairs) => {
      if (!pairs.some(([, text]) => text?.includes(clientId))) return;
      storage.onWrite = null;
      seenEntries.push(findEntry(engine.getRecords()));
    };
    const change = await engine
      .submitChange(command, fields, { ...options, clientId })
      .finally(() => (storage.onWrite = null));

    const key = getEntryKey(change.payload.id, clientId);
    for (const seen of seenEntries.filter(Boolean)) {
      this.#compareTimes(command.name, change.queuedAt, seen.at);
      this.#observations.push({ name: command.name, key, seenKey: seen.key });
    }
    return change;
  }

  /** Repeats each comparison with the times that the server's `records` ended with. */
  checkServerTimes(records) {
    const entries = [
      ...listAdjustmentEntries(records.list("adjustments")),
      ...records.list("orders").flatMap(listOrderEntries),
    ];
    // A derived entry can take the time of a count, which a restore can make another.
    const submittedKeys = new Set(this.#observations.map(({ key }) => key));
    const timesByKey = new Map(entries.map(({ key, at }) => [key, at]));
    for (const { name, key, seenKey } of this.#observations) {
      if (!submittedKeys.has(seenKey) || !timesByKey.has(key)) continue;
      this.#compareTimes(
        `On the server, ${name}`,
        timesByKey.get(key),
        timesByKey.get(seenKey),
      );
    }
  }

  #compareTimes(label, time, seenTime) {
    if (time <= seenTime) {
      this.#violations.mistimed.push(
        `${label} is timed ${time}, after seeing ${seenTime}`,
      );
    }
  }
}

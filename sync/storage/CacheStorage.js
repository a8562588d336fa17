import { SYNCED_KINDS } from "@drumside/domain/records/kinds.js";
import {
  packRecords,
  unpackRecords,
} from "@drumside/domain/records/packRecords.js";
import { getActivityKey } from "@drumside/domain/records/retention.js";
import { END_OF_TIME, findLatestTime } from "@drumside/domain/values/dates.js";
import { encodeValue } from "./scopedStorage.js";

export const MANIFEST_KEY = "checkpoint";

// Android cannot read back a value over 2 MB; a character takes up to 3 bytes.
const MAX_VALUE_LENGTH = 400_000;
// Android reads through a 2 MB window, and runs the query again for each refill.
const VALUES_PER_READ = 5;

export const isBucketKey = (key) => key.startsWith("records:");

export function parseBucketKey(key) {
  const [, kind, number] = key.split(":");
  return { kind, number: Number(number) };
}

/** Returns `{records, text}` for each value that is needed to store `records`. */
function encodeRecords(records) {
  if (records.length === 0) return [];
  const text = encodeValue({ packed: packRecords(records) });
  if (text.length <= MAX_VALUE_LENGTH || records.length === 1) {
    return [{ records, text }];
  }
  const middle = Math.ceil(records.length / 2);
  return [records.slice(0, middle), records.slice(middle)].flatMap(
    encodeRecords,
  );
}

/**
 * The cache in storage: values of packed records, and a manifest with the
 * checkpoint and an entry, `{key, activityKey}`, for each value. A value is never
 * overwritten, so after a kill the manifest still describes one whole state.
 */
export class CacheStorage {
  #storage;
  #bucketKeys = new Set();
  #nextNumber = 0;
  #manifestText = null;

  constructor(storage) {
    this.#storage = storage;
  }

  /** Resolves to `{checkpoint, entries}`, or null without a manifest. */
  async readManifest(storedKeys) {
    this.#bucketKeys = new Set(storedKeys.filter(isBucketKey));
    for (const key of this.#bucketKeys) {
      const { number } = parseBucketKey(key);
      this.#nextNumber = Math.max(this.#nextNumber, number + 1);
    }
    if (!storedKeys.includes(MANIFEST_KEY)) return null;
    const [{ checkpoint, entries, bucketKeys }] =
      await this.#storage.readValues([MANIFEST_KEY]);
    if (entries) return { checkpoint, entries };
    // 1.0.0 overwrote its values, and could be killed before it listed a new one.
    const keys = [...new Set([...bucketKeys, ...this.#bucketKeys])];
    return {
      checkpoint,
      entries: keys.map((key) => ({ key, activityKey: END_OF_TIME })),
    };
  }

  /** Calls `onRecords(kind, entry, records)` for each entry. Rejects if one is damaged. */
  async readRecords(entries, onRecords) {
    for (let start = 0; start < entries.length; start += VALUES_PER_READ) {
      const chunk = entries.slice(start, start + VALUES_PER_READ);
      const values = await this.#storage.readValues(
        chunk.map(({ key }) => key),
      );
      chunk.forEach((entry, index) => {
        const { kind } = parseBucketKey(entry.key);
        // 1.0.0 stored plain `records`.
        const { packed, records = unpackRecords(packed) } = values[index];
        if (SYNCED_KINDS.includes(kind)) onRecords(kind, entry, records);
      });
    }
  }

  /** Resolves to the entries of the new values. */
  async writeRecords(kind, records) {
    const entries = [];
    for (const value of encodeRecords(records)) {
      const key = `records:${kind}:${this.#nextNumber++}`;
      this.#bucketKeys.add(key);
      await this.#storage.writeEntries([[key, value.text]]);
      const activityKey = findLatestTime(
        value.records.map((record) => getActivityKey(kind, record)),
      );
      entries.push({ key, activityKey });
    }
    return entries;
  }

  /** Also removes the values that `manifest` does not name. */
  async writeManifest(manifest) {
    const text = encodeValue(manifest);
    if (text === this.#manifestText) return;
    await this.#storage.writeEntries([[MANIFEST_KEY, text]]);
    this.#manifestText = text;
    await this.#removeValuesExcept(manifest.entries);
  }

  async clear() {
    this.#manifestText = null;
    await this.#storage.removeKeys([MANIFEST_KEY]);
    await this.#removeValuesExcept([]);
  }

  async #removeValuesExcept(entries) {
    const keptKeys = new Set(entries.map(({ key }) => key));
    await this.#storage.removeKeys(
      [...this.#bucketKeys].filter((key) => !keptKeys.has(key)),
    );
    this.#bucketKeys = keptKeys;
  }
}

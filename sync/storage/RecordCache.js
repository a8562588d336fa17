import {
  KINDS,
  SCHEMA_VERSION,
  SYNCED_KINDS,
} from "@drumside/domain/records/kinds.js";
import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import { BucketLayout, isBucketKey, parseBucketKey } from "./BucketLayout.js";
import { encodeValue } from "./scopedStorage.js";

const CHECKPOINT_KEY = "checkpoint";

const EMPTY_CHECKPOINT = {
  cursor: null,
  seq: -1,
  syncedAt: null,
  clockOffsetMs: 0,
  schemaVersion: SCHEMA_VERSION,
};

function upgradeRecord(kind, record, { schemaVersion }) {
  if (schemaVersion >= SCHEMA_VERSION) return record;
  return KINDS[kind].upgradeRecord?.(record) ?? record;
}

/**
 * The server's records as of one cursor. Changes apply to memory at once and
 * reach storage through `prepareFlush`.
 */
export class RecordCache {
  checkpoint = EMPTY_CHECKPOINT;
  #storage;
  #layouts;
  // Storage holds another generation's buckets until the next flush.
  #generation = 0;
  #storedGeneration = null;
  #storedCheckpointText = null;

  constructor(storage) {
    this.#storage = storage;
    this.clear();
  }

  /** A damaged cache loads as empty; the next pull then takes a snapshot. */
  async load(storedKeys) {
    const bucketKeys = storedKeys
      .filter(isBucketKey)
      .filter((key) => SYNCED_KINDS.includes(parseBucketKey(key).kind));
    const [stored, ...buckets] = await this.#storage
      .readValues([CHECKPOINT_KEY, ...bucketKeys])
      .catch(() => []);
    const availableKeys = new Set(bucketKeys);
    const isComplete = stored?.bucketKeys.every((key) =>
      availableKeys.has(key),
    );
    if (!isComplete || !buckets.every((bucket) => bucket?.records)) return;

    const { schemaVersion = 1, cursor } = stored.checkpoint;
    this.checkpoint = {
      ...stored.checkpoint,
      schemaVersion,
      // Its cursor has passed records and fields that it did not store.
      cursor: schemaVersion < SCHEMA_VERSION ? null : cursor,
    };
    this.#storedGeneration = this.#generation;
    bucketKeys.forEach((key, index) =>
      this.#restoreBucket(key, buckets[index]),
    );
  }

  clear() {
    this.records = new RecordSet();
    this.#layouts = Object.fromEntries(
      SYNCED_KINDS.map((kind) => [kind, new BucketLayout(kind)]),
    );
    this.#generation += 1;
  }

  /** Ignores kinds that a newer server knows and this app does not. */
  applyDelta({ records = {}, removed = {} }) {
    for (const kind of SYNCED_KINDS) {
      for (const id of removed[kind] ?? []) {
        this.records.remove(kind, id);
        this.#layouts[kind].markRemoved(id);
      }
      for (const record of records[kind] ?? []) {
        if (this.records.get(kind, record.id)?.seq >= record.seq) continue;
        this.records.put(kind, upgradeRecord(kind, record, this.checkpoint));
        this.#layouts[kind].markChanged(record.id);
      }
    }
  }

  /** Captures the current state and returns the steps that store it. */
  prepareFlush() {
    const storage = this.#storage;
    const generation = this.#generation;
    const { checkpoint } = this;
    const layouts = Object.values(this.#layouts);
    const writes = layouts.flatMap((layout) =>
      layout.prepareWrites(this.records, checkpoint.seq),
    );
    const bucketKeys = layouts.flatMap((layout) => layout.listKeys());

    async function writeBuckets(selectedWrites) {
      await storage.writeEntries(selectedWrites.map(({ entry }) => entry));
      for (const write of selectedWrites) write.markWritten();
    }

    return {
      removeStaleRecords: async () => {
        if (this.#storedGeneration === generation) return;
        this.#storedCheckpointText = null;
        await storage.removeKeys([CHECKPOINT_KEY]);
        await storage.removeKeys(
          (await storage.listKeys()).filter(isBucketKey),
        );
        this.#storedGeneration = generation;
      },
      async writeRecords() {
        await writeBuckets(writes.filter((write) => write.isSplitTarget));
        await writeBuckets(writes.filter((write) => !write.isSplitTarget));
      },
      writeCheckpoint: async () => {
        const text = encodeValue({ checkpoint, bucketKeys });
        if (text === this.#storedCheckpointText) return;
        await storage.writeEntries([[CHECKPOINT_KEY, text]]);
        this.#storedCheckpointText = text;
      },
    };
  }

  #restoreBucket(key, { seq, records }) {
    const { kind, index } = parseBucketKey(key);
    this.#layouts[kind].restoreBucket(
      index,
      records.map(({ id }) => id),
    );
    for (const record of records) {
      this.records.put(kind, upgradeRecord(kind, record, this.checkpoint));
    }
    // The app was killed before it wrote the cursor. No cursor covers this
    // bucket, so a restored database could not be detected: resync.
    if (seq > this.checkpoint.seq) {
      this.checkpoint = { ...this.checkpoint, cursor: null };
    }
  }
}

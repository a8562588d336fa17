import {
  KINDS,
  SCHEMA_VERSION,
  SYNCED_KINDS,
} from "@drumside/domain/records/kinds.js";
import { RecordSet } from "@drumside/domain/records/RecordSet.js";
import { BucketLayout } from "./BucketLayout.js";
import { CacheStorage } from "./CacheStorage.js";
import { planLoadStages } from "./planLoadStages.js";

const EMPTY_CHECKPOINT = {
  cursor: null,
  seq: -1,
  syncedAt: null,
  clockOffsetMs: 0,
  schemaVersion: SCHEMA_VERSION,
  // True until a first sync has also downloaded history.
  lacksHistory: false,
};

function upgradeRecord(kind, record, { schemaVersion }) {
  if (schemaVersion >= SCHEMA_VERSION) return record;
  return KINDS[kind].upgradeRecord?.(record) ?? record;
}

/** A cursor that has passed records which are not stored cannot be continued. */
function restoreCheckpoint(stored) {
  const checkpoint = { schemaVersion: 1, lacksHistory: false, ...stored };
  const isComplete =
    checkpoint.schemaVersion >= SCHEMA_VERSION && !checkpoint.lacksHistory;
  return isComplete ? checkpoint : { ...checkpoint, cursor: null };
}

/**
 * The server's records as of one cursor. Changes apply to memory at once and
 * reach storage through `prepareFlush`.
 */
export class RecordCache {
  checkpoint = EMPTY_CHECKPOINT;
  wasUnreadable = false;
  #storage;
  #layouts;
  #unloadedStages = [];
  // Storage holds another generation's buckets until the next flush.
  #generation = 0;
  #storedGeneration = null;

  constructor(storage) {
    this.#storage = new CacheStorage(storage);
    this.clear();
  }

  get hasUnloadedHistory() {
    return this.#unloadedStages.length > 0;
  }

  /** Loads the first stage. An unreadable cache loads as empty. */
  async load(storedKeys) {
    try {
      const manifest = await this.#storage.readManifest(storedKeys);
      if (!manifest) return;
      this.checkpoint = restoreCheckpoint(manifest.checkpoint);
      const [firstStage, ...stages] = planLoadStages(manifest);
      await this.#loadEntries(firstStage);
      this.#unloadedStages = stages.filter(({ length }) => length > 0);
      this.#storedGeneration = this.#generation;
    } catch {
      this.wasUnreadable = true;
      this.checkpoint = EMPTY_CHECKPOINT;
      this.clear();
    }
  }

  /** The cache must not be changed or flushed before its last stage is loaded. */
  async loadNextStage() {
    try {
      await this.#loadEntries(this.#unloadedStages[0]);
    } catch {
      this.wasUnreadable = true;
      this.checkpoint = {
        ...this.checkpoint,
        cursor: null,
        lacksHistory: true,
      };
    }
    this.#unloadedStages.shift();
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
        if (this.#putIfNewer(kind, record)) {
          this.#layouts[kind].markChanged(record.id);
        }
      }
    }
  }

  /** Captures the current state and returns the steps that store it. */
  prepareFlush() {
    const generation = this.#generation;
    const { checkpoint } = this;
    const buckets = Object.values(this.#layouts).flatMap(
      (layout) => layout.buckets,
    );
    for (const bucket of buckets.filter(({ isDirty }) => isDirty)) {
      bucket.isDirty = false;
      bucket.unwrittenRecords = [...bucket.ids].map((id) =>
        this.records.get(bucket.kind, id),
      );
    }

    return {
      removeStaleRecords: async () => {
        if (this.#storedGeneration === generation) return;
        await this.#storage.clear();
        this.#storedGeneration = generation;
      },
      writeCache: async () => {
        for (const bucket of buckets) {
          const { kind, unwrittenRecords } = bucket;
          if (!unwrittenRecords) continue;
          bucket.entries = await this.#storage.writeRecords(
            kind,
            unwrittenRecords,
          );
          bucket.unwrittenRecords = null;
        }
        const entries = buckets.flatMap((bucket) => bucket.entries);
        await this.#storage.writeManifest({ checkpoint, entries });
      },
    };
  }

  #putIfNewer(kind, record) {
    if (this.records.get(kind, record.id)?.seq >= record.seq) return false;
    this.records.put(kind, upgradeRecord(kind, record, this.checkpoint));
    return true;
  }

  #loadEntries(entries) {
    return this.#storage.readRecords(entries, (kind, entry, records) => {
      const ids = records.map(({ id }) => id);
      this.#layouts[kind].restoreBucket(entry, ids);
      for (const record of records) this.#putIfNewer(kind, record);
    });
  }
}

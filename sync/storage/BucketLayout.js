import { encodeValue } from "./scopedStorage.js";

const BUCKET_CAPACITY = 200;
// 200 packed orders exceed the length, and a split serializes them again.
const ORDER_BUCKET_CAPACITY = 100;
// Android cannot read back a value over 2 MB; a character takes up to 3 bytes.
const MAX_BUCKET_LENGTH = 400_000;

export const isBucketKey = (key) => key.startsWith("records:");

export function parseBucketKey(key) {
  const [, kind, index] = key.split(":");
  return { kind, index: Number(index) };
}

/** Assigns one kind's records to storage buckets and tracks the dirty ones. */
export class BucketLayout {
  #buckets = [];
  #bucketsById = new Map();
  #dirtyBuckets = new Set();
  #openBucket = null;
  #nextIndex = 0;

  constructor(kind) {
    this.kind = kind;
  }

  listKeys() {
    return this.#buckets.map(({ key }) => key);
  }

  /** Registers a stored bucket. An interrupted split can leave an id in two. */
  restoreBucket(index, ids) {
    const bucket = this.#addBucket(index);
    for (const id of ids) {
      if (this.#bucketsById.has(id)) this.#markDirty(bucket);
      else this.#assign(id, bucket);
    }
  }

  markChanged(id) {
    if (!this.#bucketsById.has(id)) this.#assign(id, this.#findOpenBucket());
    this.#markDirty(this.#bucketsById.get(id));
  }

  markRemoved(id) {
    const bucket = this.#bucketsById.get(id);
    if (!bucket) return;
    bucket.ids.delete(id);
    this.#bucketsById.delete(id);
    this.#markDirty(bucket);
  }

  /**
   * Serializes the dirty buckets as `{entry, isSplitTarget, markWritten}`.
   * Split targets must be written first, or their records are stored nowhere.
   */
  prepareWrites(records, seq) {
    const writes = [];
    // A Set also iterates over the buckets that a split adds to it.
    for (const bucket of this.#dirtyBuckets) {
      const text = this.#encodeWithinLimit(bucket, records, seq);
      const { revision } = bucket;
      writes.push({
        entry: [bucket.key, text],
        isSplitTarget: bucket.isSplitTarget,
        markWritten: () => {
          bucket.isSplitTarget = false;
          if (bucket.revision === revision) this.#dirtyBuckets.delete(bucket);
        },
      });
    }
    return writes;
  }

  #encodeWithinLimit(bucket, records, seq) {
    const ids = [...bucket.ids];
    const text = encodeValue({
      seq,
      records: ids.map((id) => records.get(this.kind, id)),
    });
    if (text.length <= MAX_BUCKET_LENGTH || ids.length === 1) return text;

    const target = this.#addBucket(this.#nextIndex);
    target.isSplitTarget = true;
    for (const id of ids.slice(ids.length / 2)) {
      bucket.ids.delete(id);
      this.#assign(id, target);
    }
    this.#markDirty(target);
    return this.#encodeWithinLimit(bucket, records, seq);
  }

  #markDirty(bucket) {
    bucket.revision += 1;
    this.#dirtyBuckets.add(bucket);
  }

  #findOpenBucket() {
    const capacity =
      this.kind === "orders" ? ORDER_BUCKET_CAPACITY : BUCKET_CAPACITY;
    const hasCapacity = (bucket) => bucket?.ids.size < capacity;
    if (!hasCapacity(this.#openBucket)) {
      this.#openBucket =
        this.#buckets.find(hasCapacity) ?? this.#addBucket(this.#nextIndex);
    }
    return this.#openBucket;
  }

  #addBucket(index) {
    const key = `records:${this.kind}:${index}`;
    const bucket = { key, ids: new Set(), revision: 0, isSplitTarget: false };
    this.#buckets.push(bucket);
    this.#nextIndex = Math.max(this.#nextIndex, index + 1);
    return bucket;
  }

  #assign(id, bucket) {
    bucket.ids.add(id);
    this.#bucketsById.set(id, bucket);
  }
}

const BUCKET_CAPACITY = 200;

/**
 * Assigns one kind's records to buckets, so that a change rewrites few of them.
 * A bucket's `entries` name its stored values, and its `unwrittenRecords` are what
 * a flush has captured and not yet stored.
 */
export class BucketLayout {
  buckets = [];
  #bucketsById = new Map();
  #openBucket = null;

  constructor(kind) {
    this.kind = kind;
  }

  /** Registers a stored bucket. A 1.0.0 cache can have an id in two. */
  restoreBucket(entry, ids) {
    const bucket = this.#addBucket([entry]);
    for (const id of ids) {
      if (this.#bucketsById.has(id)) bucket.isDirty = true;
      else this.#assign(id, bucket);
    }
  }

  markChanged(id) {
    const bucket =
      this.#bucketsById.get(id) ?? this.#assign(id, this.#findOpenBucket());
    bucket.isDirty = true;
  }

  markRemoved(id) {
    const bucket = this.#bucketsById.get(id);
    if (!bucket) return;
    bucket.ids.delete(id);
    bucket.isDirty = true;
    this.#bucketsById.delete(id);
  }

  #findOpenBucket() {
    const hasCapacity = (bucket) => bucket?.ids.size < BUCKET_CAPACITY;
    if (!hasCapacity(this.#openBucket)) {
      this.#openBucket = this.buckets.find(hasCapacity) ?? this.#addBucket([]);
    }
    return this.#openBucket;
  }

  #addBucket(entries) {
    const bucket = {
      kind: this.kind,
      ids: new Set(),
      isDirty: false,
      unwrittenRecords: null,
      entries,
    };
    this.buckets.push(bucket);
    return bucket;
  }

  #assign(id, bucket) {
    bucket.ids.add(id);
    this.#bucketsById.set(id, bucket);
    return bucket;
  }
}

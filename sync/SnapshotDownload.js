import { unpackRecords } from "@drumside/domain/records/packRecords.js";
import { groupBy } from "@drumside/domain/values/collections.js";

// The queue is sent between two requests for this many parts.
const PARTS_PER_STEP = 6;

/** Fetches the parts of a snapshot in order, and holds their records until they are taken. */
export class SnapshotDownload {
  recordCount = 0;
  #api;
  #snapshot;
  #position = 0;
  #blocks = [];
  #removedIds = new Set();

  /** `snapshot` is `{id, currentPartCount, partCount}`. */
  constructor(api, snapshot) {
    this.#api = api;
    this.#snapshot = snapshot;
  }

  get hasCurrentRecords() {
    return this.#position >= this.#snapshot.currentPartCount;
  }

  get isComplete() {
    return this.#position === this.#snapshot.partCount;
  }

  async fetchNextParts(signal) {
    const { id, currentPartCount, partCount } = this.#snapshot;
    const endPosition = this.hasCurrentRecords ? partCount : currentPartCount;
    const length = Math.min(PARTS_PER_STEP, endPosition - this.#position);
    const parts = await Promise.all(
      Array.from({ length }, (_, offset) =>
        this.#fetchBlocks(id, this.#position + offset, signal),
      ),
    );
    for (const block of parts.flat()) {
      this.#blocks.push(block);
      this.recordCount += block.records.length;
    }
    this.#position += length;
  }

  /** The snapshot is older than these pages, and must not bring back what they removed. */
  noteRemovals(pages) {
    const ids = pages.flatMap(({ removed }) => Object.values(removed).flat());
    for (const id of ids) this.#removedIds.add(id);
  }

  /** The records that were fetched since the last call, by kind. */
  takeRecords() {
    const blocksByKind = groupBy(this.#blocks.splice(0), ({ kind }) => kind);
    return Object.fromEntries(
      [...blocksByKind].map(([kind, blocks]) => [
        kind,
        blocks
          .flatMap(({ records }) => records)
          .filter(({ id }) => !this.#removedIds.has(id)),
      ]),
    );
  }

  async #fetchBlocks(id, position, signal) {
    const { blocks } = await this.#api.fetchSnapshotPart(id, position, signal);
    return blocks.map(({ kind, packed }) => ({
      kind,
      records: unpackRecords(packed),
    }));
  }
}

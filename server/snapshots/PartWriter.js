import { packRecords } from "@drumside/domain/records/packRecords.js";

// Parsing a part blocks a phone's screens, so it must stay short.
const PART_LENGTH = 1_000_000;

/** Collects records into `parts`, each a list of JSON texts of `{kind, packed}`. */
export class PartWriter {
  parts = [];
  #lastPartLength = Infinity;

  addRecords(kind, records) {
    if (records.length === 0) return;
    if (this.#lastPartLength >= PART_LENGTH) {
      this.parts.push([]);
      this.#lastPartLength = 0;
    }
    const text = JSON.stringify({ kind, packed: packRecords(records) });
    this.parts.at(-1).push(text);
    this.#lastPartLength += text.length;
  }
}

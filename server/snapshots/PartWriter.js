import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { packRecords } from "@drumside/domain/records/packRecords.js";

// Parsing a part blocks a phone's screens, so it must stay short.
const PART_LENGTH = 1_000_000;

/** Collects records into parts: gzipped JSON `{blocks: [{kind, packed}]}`. */
export class PartWriter {
  #parts = [];
  #blockTexts = [];
  #length = 0;

  async addRecords(kind, records) {
    if (records.length === 0) return;
    const text = JSON.stringify({ kind, packed: packRecords(records) });
    this.#blockTexts.push(text);
    this.#length += text.length;
    if (this.#length >= PART_LENGTH) await this.#closePart();
  }

  async listParts() {
    if (this.#blockTexts.length > 0) await this.#closePart();
    return this.#parts;
  }

  // Not Brotli: Android's HTTP client only decodes gzip.
  async #closePart() {
    const json = `{"blocks":[${this.#blockTexts.splice(0).join(",")}]}`;
    this.#length = 0;
    this.#parts.push(await promisify(gzip)(json));
  }
}

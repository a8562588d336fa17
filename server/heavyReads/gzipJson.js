import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { constants, createGzip } from "node:zlib";

const ITEMS_PER_PART = 500;
const PART_LENGTH = 64 * 1024;

function* generateTokens(value) {
  if (Array.isArray(value) && value.length > ITEMS_PER_PART) {
    for (let start = 0; start < value.length; start += ITEMS_PER_PART) {
      const json = JSON.stringify(value.slice(start, start + ITEMS_PER_PART));
      yield `${start === 0 ? "[" : ","}${json.slice(1, -1)}`;
    }
    yield "]";
  } else if (value?.constructor === Object) {
    const entries = Object.entries(value).filter(
      ([, item]) => item !== undefined,
    );
    yield "{";
    for (const [index, [key, item]] of entries.entries()) {
      yield `${index === 0 ? "" : ","}${JSON.stringify(key)}:`;
      yield* generateTokens(item);
    }
    yield "}";
  } else {
    yield JSON.stringify(value);
  }
}

/** The text of `JSON.stringify(value)`, in parts. */
function* generateParts(value) {
  let part = "";
  for (const token of generateTokens(value)) {
    part += token;
    if (part.length < PART_LENGTH) continue;
    yield part;
    part = "";
  }
  yield part;
}

/** Resolves to the gzipped JSON of `value`. Its text, ten times as large, is never held whole. */
export function gzipJson(value) {
  const gzip = createGzip({ level: constants.Z_BEST_SPEED });
  return pipeline(Readable.from(generateParts(value)), gzip, buffer);
}

import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants } from "node:zlib";

// A name with a content hash keeps the copy from going stale.
const COMPRESSIBLE_PATH = /[0-9a-f]{32}\.(js|ttf|wasm)$/;
// The top quality of 11 would add seconds to every build.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function precompressFile(filePath) {
  const bytes = await readFile(filePath);
  await writeFile(
    `${filePath}.br`,
    await promisify(brotliCompress)(bytes, BROTLI_OPTIONS),
  );
}

/** Writes a `.br` copy of each large file, so that no request has to compress it. */
export async function precompressFiles(directory) {
  const filePaths = await readdir(directory, { recursive: true });
  await Promise.all(
    filePaths
      .filter((filePath) => COMPRESSIBLE_PATH.test(filePath))
      .map((filePath) => precompressFile(path.join(directory, filePath))),
  );
}

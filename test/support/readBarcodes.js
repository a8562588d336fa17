import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

const require = createRequire(import.meta.url);

// Without `wasmBinary`, the library downloads its decoder.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve("zxing-wasm/reader/zxing_reader.wasm"),
    ),
  },
});

/** Resolves to the sorted texts of a PNG's "QRCode", "Code128" or "EAN13" symbols. */
export async function readBarcodeTexts(pngBytes, format) {
  const results = await readBarcodes(pngBytes, { formats: [format] });
  return results.map(({ text }) => text).sort();
}

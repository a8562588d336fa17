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

/** Resolves to the sorted texts of a canvas's "QRCode", "Code128" or "EAN13" symbols. */
export async function readBarcodeTexts(canvas, format) {
  const imageData = canvas
    .getContext("2d")
    .getImageData(0, 0, canvas.width, canvas.height);
  const results = await readBarcodes(imageData, { formats: [format] });
  return results.map(({ text }) => text).sort();
}

import { Asset } from "expo-asset";
import decoderAsset from "zxing-wasm/reader/zxing_reader.wasm";

/**
 * Installs and returns the global BarcodeDetector, without which expo-camera
 * fetches its decoder from a CDN. zxing-wasm must be the exact version that
 * barcode-detector depends on.
 */
export async function loadBarcodeDecoder() {
  const { BarcodeDetector, prepareZXingModule } =
    await import("barcode-detector");
  // A new `locateFile` function also evicts a failed load from the library's cache.
  await prepareZXingModule({
    overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri },
    fireImmediately: true,
  });
  globalThis.BarcodeDetector = BarcodeDetector;
  return BarcodeDetector;
}

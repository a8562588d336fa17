const { getDefaultConfig } = require("expo/metro-config");

/** Expo's defaults, with the barcode decoder's WebAssembly as an asset. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("wasm");
  return config;
};

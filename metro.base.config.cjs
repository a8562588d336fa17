const { getDefaultConfig } = require("expo/metro-config");

/** The Metro configuration that the phone's and the browser's entry points share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Babel then transforms the imports, which `lazyImports` in babel.config.cjs needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false },
  });
  // The browser's barcode decoder.
  config.resolver.assetExts.push("wasm");
  return config;
};

const babelJest = require("babel-jest");

// Outside production, the platforms' output differs only in the inlined EXPO_OS.
const sharedResults = new Map();

/** Expo's Babel preset, run only on the modules that the tests use, and once each. */
exports.createTransformer = ({ platform }) => {
  const transformer = babelJest.createTransformer({
    presets: [["babel-preset-expo", { lazyImports: () => true }]],
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
  });
  return {
    getCacheKey: transformer.getCacheKey,
    process(source, filePath, options) {
      const key = [
        source.includes("EXPO_OS") && platform,
        filePath,
        source,
      ].join();
      if (!sharedResults.has(key)) {
        sharedResults.set(key, transformer.process(source, filePath, options));
      }
      return sharedResults.get(key);
    },
  };
};

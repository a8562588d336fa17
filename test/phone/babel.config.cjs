module.exports = {
  // A module is transformed only once a test uses it.
  presets: [["babel-preset-expo", { lazyImports: () => true }]],
};

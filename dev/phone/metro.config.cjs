const path = require("node:path");
const createMetroConfig = require("../../metro.base.config.cjs");

module.exports = {
  ...createMetroConfig(__dirname),
  watchFolders: [path.resolve(__dirname, "../..")],
};

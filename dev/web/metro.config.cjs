const createMetroConfig = require("../../web/metro.base.config.cjs");

module.exports = createMetroConfig(__dirname);

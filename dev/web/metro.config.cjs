const createMetroConfig = require("../../metro.base.config.cjs");

module.exports = createMetroConfig(__dirname);

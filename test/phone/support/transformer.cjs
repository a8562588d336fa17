const swcJest = require("@swc/jest");
const babelJest = require("babel-jest");

const PARSERS = {
  js: { syntax: "ecmascript", jsx: true },
  flow: { syntax: "flow", jsx: true, all: true, enums: true, components: true },
  ts: { syntax: "typescript" },
  tsx: { syntax: "typescript", tsx: true },
};

const BABEL_PATHS = [
  // It reads a const before its declaration, which only Expo's output allows.
  "@react-native-picker/picker",
  // jest.spyOn cannot replace an export of SWC's output.
  "@react-native-community/datetimepicker",
  "ReactNative/AppRegistry",
];

const WORKLET_IMPORT = /from "react-native-(reanimated|worklets)"/;

function createSwcTransformer(parser, platform) {
  return swcJest.createTransformer({
    swcrc: false,
    jsc: {
      parser,
      transform: {
        react: { runtime: "automatic" },
        // React Native's classes declare fields only to give them a type.
        useDefineForClassFields: false,
        optimizer: {
          simplify: false,
          globals: { vars: { "process.env.EXPO_OS": `"${platform}"` } },
        },
      },
    },
    // Only the modules that the tests use are loaded.
    module: { lazy: { patterns: [".*"] } },
  });
}

function needsBabel(source, filePath) {
  return filePath.includes("node_modules")
    ? BABEL_PATHS.some((babelPath) => filePath.includes(babelPath))
    : WORKLET_IMPORT.test(source);
}

function getTransformerName(source, filePath) {
  if (needsBabel(source, filePath)) return "babel";
  if (filePath.endsWith(".ts")) return "ts";
  if (filePath.endsWith(".tsx")) return "tsx";
  return source.includes("@flow") ? "flow" : "js";
}

/**
 * SWC, which is far faster, except where a file needs Expo's Babel preset.
 * That preset compiles the whole app in `npm run test:release`.
 */
exports.createTransformer = ({ platform }) => {
  const transformers = {
    babel: babelJest.createTransformer({
      presets: ["babel-preset-expo"],
      caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
    }),
  };
  for (const [name, parser] of Object.entries(PARSERS)) {
    transformers[name] = createSwcTransformer(parser, platform);
  }
  const getTransformer = (source, filePath) =>
    transformers[getTransformerName(source, filePath)];
  return {
    getCacheKey: (source, filePath, options) =>
      getTransformer(source, filePath).getCacheKey(source, filePath, options),
    process: (source, filePath, options) =>
      getTransformer(source, filePath).process(source, filePath, options),
  };
};

import js from "@eslint/js";
import importPlugin, { createNodeResolver } from "eslint-plugin-import-x";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import reactNative from "eslint-plugin-react-native";
import globals from "globals";

const UI_SUPPORT = ["theme", "utils", "domain"];

/** The directories that each directory may import from, besides itself. */
const ALLOWED_IMPORTS = {
  navigation: ["screens", "components", "hooks", "store", ...UI_SUPPORT],
  screens: ["components", "hooks", "store", ...UI_SUPPORT],
  components: ["hooks", "store", ...UI_SUPPORT],
  hooks: ["components", "store", ...UI_SUPPORT],
  services: ["components", "hooks", "api", ...UI_SUPPORT],
  store: ["sync", "utils", "domain"],
  sync: ["api", "domain"],
  api: ["domain"],
  theme: ["assets"],
  utils: ["domain"],
  server: ["domain"],
  domain: [],
};

const SHELF_CALLERS = [
  "bagging",
  "blending",
  "orders",
  "packing",
  "planning",
  "roasting",
  "trace",
];

const importZones = [
  // Orders move stock through the shelf, so the shelf knows none of its callers.
  {
    target: "domain/shelf",
    from: SHELF_CALLERS.map((name) => `domain/${name}`),
  },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: directory,
    from: ".",
    except: [directory, "node_modules", ...allowed],
  })),
  {
    target: ["index.js", "App.js", "web", "scripts"],
    from: ["dev", "test", "bench"],
  },
  { target: ["index.js", "App.js", "web"], from: "server" },
];

const MISSING_IN_HERMES = [
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "StyleSheet", property: "absoluteFillObject" },
  ...[
    "RelativeTimeFormat",
    "PluralRules",
    "ListFormat",
    "Segmenter",
    "DisplayNames",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property })),
  ...[
    "toSorted",
    "intersection",
    "difference",
    "isSubsetOf",
    "isSupersetOf",
    "isDisjointFrom",
  ].map((property) => ({ property })),
].map((entry) => ({ ...entry, message: "It does not exist on a phone." }));

const GLOBALS_MISSING_ON_PHONES = [
  "BroadcastChannel",
  "crypto",
  "localStorage",
  "navigator",
  "sessionStorage",
  "WebAssembly",
];

const UNSUPPORTED_SYNTAX = [
  {
    selector:
      "CallExpression[callee.property.name=/^(map|filter|some|every|find|reduce|flatMap|forEach|take|drop|toArray)$/][callee.object.arguments.length=0][callee.object.callee.property.name=/^(keys|values|entries)$/]",
    message: "Hermes has no iterator helpers. Spread into an array first.",
  },
  {
    selector: "Property[key.name=/^(signDisplay|notation)$/]",
    message: "Intl.NumberFormat lacks this option on iOS.",
  },
  {
    selector: "ImportSpecifier[imported.name=/^(TZDate|TZDateMini|tzOffset)$/]",
    message: "Hermes lacks the Intl option that it needs. Use getZonedParts.",
  },
];

const NODE_FILES = [
  "{server,scripts,bench,test,plugins}/**",
  "dev/{server,demo,scripts}/**",
  "**/*.config.{js,cjs}",
];

export default [
  { ignores: ["**/{dist,.expo,android,ios}/", "test-results/"] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { import: importPlugin, react },
    settings: {
      react: { version: "detect" },
      "import-x/resolver-next": [createNodeResolver()],
    },
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "prefer-const": "error",
      "object-shorthand": "error",
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "import/no-duplicates": "error",
      "import/no-extraneous-dependencies": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", ["external", "internal"], "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "react/jsx-uses-vars": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-key": "error",
    },
  },
  { ignores: ["test/**"], rules: { "max-lines": ["error", 220] } },
  {
    ignores: NODE_FILES,
    languageOptions: { globals: globals["shared-node-browser"] },
    plugins: { "react-hooks": reactHooks, "react-native": reactNative },
    rules: {
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-syntax": ["error", ...UNSUPPORTED_SYNTAX],
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-native/no-raw-text": ["error", { skip: ["AppText", "SvgText"] }],
      "react-native/no-color-literals": "error",
    },
  },
  {
    files: [
      "{api,components,domain,hooks,navigation,screens,services,store,sync,utils}/**",
    ],
    rules: { "no-restricted-globals": ["error", ...GLOBALS_MISSING_ON_PHONES] },
  },
  {
    files: ["{screens,components,hooks,navigation}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        "axios",
        "@react-native-async-storage/async-storage",
        "expo-secure-store",
      ],
    },
  },
  {
    files: ["{domain,sync,api,store}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(node:|@?react|@?expo)",
              message: "This code runs on a phone and in Node.",
            },
          ],
        },
      ],
    },
  },
  {
    // These entry points have a package.json, but use the root's dependencies.
    files: ["web/**", "dev/{web,phone}/**"],
    rules: {
      "import/no-extraneous-dependencies": [
        "error",
        { packageDir: import.meta.dirname },
      ],
    },
  },
  {
    // Metro provides `require`, which runs a screen's modules on first use.
    files: ["navigation/routes/**"],
    languageOptions: { globals: { require: "readonly" } },
  },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  { files: ["test/phone/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["web/**", "dev/web/**", "test/browser/**"],
    languageOptions: { globals: globals.browser },
  },
];

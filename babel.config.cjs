// With `lazyImports`, a module runs when one of its exports is first used, so
// start runs only what the first screen needs. `expo` installs globals.
const lazyImports = (specifier) => specifier !== "expo";

const PACKAGE_BUT_ZOD = /node_modules[\\/](?!zod[\\/])/;
const REANIMATED = /node_modules[\\/]react-native-reanimated[\\/]/;

module.exports = {
  presets: [["babel-preset-expo", { web: { lazyImports } }]],
  overrides: [
    {
      // On a phone, packages keep their order of imports, because native modules
      // register themselves as a side effect. zod has none, and imports every locale.
      exclude: (filename = "") => PACKAGE_BUT_ZOD.test(filename),
      presets: [["babel-preset-expo", { lazyImports }]],
    },
    {
      // A browser has no UI thread, so Reanimated's own functions need no
      // serialized copy of their source there.
      include: (filename = "") => REANIMATED.test(filename),
      presets: [
        [
          "babel-preset-expo",
          { web: { lazyImports, worklets: false, reanimated: false } },
        ],
      ],
    },
  ],
};

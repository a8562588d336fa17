// React Native's and Expo's packages, and those that ship only ES modules.
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "uuid",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/phone"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/phone/support/setUp.js"],
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          configFile: "./test/phone/babel.config.cjs",
          caller: {
            name: "metro",
            bundler: "jest",
            engine: "hermes",
            platform,
          },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    ],
  };
}

export default {
  projects: ["ios", "android"].map(createProject),
  // One for each platform; the default is one fewer than the cores.
  maxWorkers: 2,
  // The first render transforms most of React Native.
  testTimeout: 120_000,
};

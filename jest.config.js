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
        "<rootDir>/test/phone/support/transformer.cjs",
        { platform },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    ],
  };
}

export default {
  projects: ["ios", "android"].map(createProject),
  // The platforms share their transforms only within one process.
  maxWorkers: 1,
  // The first render transforms most of React Native.
  testTimeout: 300_000,
};

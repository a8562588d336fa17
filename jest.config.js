// React Native's and Expo's packages, and those that ship only ES modules.
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "uuid",
];

const ANDROID_TEST_FILE = "<rootDir>/test/phone/android.test.js";

function createProject(platform, testFiles) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    ...testFiles,
    roots: ["<rootDir>/test/phone"],
    resolver: "react-native-worklets/jest/resolver.js",
    // A global is slow to read from inside Jest's sandbox.
    sandboxInjectedGlobals: ["Array", "Error", "Math", "Object"],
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
  projects: [
    createProject("ios", { testPathIgnorePatterns: [ANDROID_TEST_FILE] }),
    createProject("android", { testMatch: [ANDROID_TEST_FILE] }),
  ],
  // Other suites run beside this one.
  maxWorkers: 1,
  // The first render loads most of React Native.
  testTimeout: 300_000,
};

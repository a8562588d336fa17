import findFirebaseFiles from "./plugins/findFirebaseFiles.cjs";

const UNLINKED = { platforms: { android: null, ios: null } };

// Firebase's native modules cannot build or start without its two config files.
export default {
  dependencies: findFirebaseFiles()
    ? {}
    : {
        "@react-native-firebase/app": UNLINKED,
        "@react-native-firebase/crashlytics": UNLINKED,
      },
};

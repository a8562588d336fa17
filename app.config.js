import { firebaseFiles, hasFirebaseFiles } from "./plugins/firebaseFiles.cjs";
import { colors } from "./theme/colors.js";

const { API_URL, APP_ID = "com.drumside.app", NODE_ENV } = process.env;

function assertReleaseSettings() {
  if (!API_URL?.startsWith("https://")) {
    throw new Error(
      "A release build needs API_URL, the server's https:// address. See docs/phones.md.",
    );
  }
  if (!hasFirebaseFiles) {
    throw new Error(
      `A release build needs ${firebaseFiles.android} and ${firebaseFiles.ios}. See docs/phones.md.`,
    );
  }
}

// Expo sets NODE_ENV when it bundles for a release.
if (NODE_ENV === "production") assertReleaseSettings();

const FIREBASE_PLUGINS = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

export default {
  name: "Drumside",
  slug: "drumside",
  scheme: "drumside",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  backgroundColor: colors.page,
  primaryColor: colors.primary,
  icon: "./assets/icon.png",
  extra: { apiUrl: API_URL?.replace(/\/+$/, "") },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
    ...(hasFirebaseFiles && { googleServicesFile: firebaseFiles.ios }),
  },
  android: {
    package: APP_ID,
    // A backup would copy the roastery's records to the user's Google account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: colors.primaryDeep,
    },
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    ...(hasFirebaseFiles && { googleServicesFile: firebaseFiles.android }),
  },
  plugins: [
    [
      "expo-camera",
      {
        cameraPermission:
          "Drumside uses the camera to scan lot, order and customer labels.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Drumside adds your area, rounded to about 10 km, to anonymous usage statistics.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-secure-store",
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 112,
        backgroundColor: colors.primaryDeep,
      },
    ],
    ["./plugins/withAsyncStorageLimit.cjs", { megabytes: 256 }],
    ...(hasFirebaseFiles ? FIREBASE_PLUGINS : []),
  ],
};

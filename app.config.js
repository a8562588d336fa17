import findFirebaseFiles from "./plugins/findFirebaseFiles.cjs";
import { colors } from "./theme/colors.js";

const PLUGINS = [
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
      // Never shown. The App Store requires it, since expo-location links Core Motion.
      motionUsagePermission:
        "Drumside does not use your motion activity. Its location library includes this feature.",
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
];

const FIREBASE_PLUGINS = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

function assertReleaseSettings(apiUrl, firebaseFiles) {
  if (!apiUrl?.startsWith("https://")) {
    throw new Error(
      "A release build needs API_URL, the server's https:// address. See docs/phones.md.",
    );
  }
  if (!firebaseFiles) {
    throw new Error(
      "A release build needs Firebase's google-services.json and GoogleService-Info.plist. See docs/phones.md.",
    );
  }
}

function parseBuildNumber(text = "1") {
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new Error(
      `BUILD_NUMBER must be a whole number from 1 to 999999999, not "${text}". See docs/phones.md.`,
    );
  }
  return Number(text);
}

// Expo takes the app's version from package.json.
// A function, because Expo imports this file before it sets NODE_ENV.
export default function createAppConfig() {
  const { API_URL, APP_ID = "com.drumside.app", NODE_ENV } = process.env;
  const buildNumber = parseBuildNumber(process.env.BUILD_NUMBER);
  const firebaseFiles = findFirebaseFiles();
  if (NODE_ENV === "production") assertReleaseSettings(API_URL, firebaseFiles);

  return {
    name: "Drumside",
    slug: "drumside",
    scheme: "drumside",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "light",
    backgroundColor: colors.page,
    primaryColor: colors.primary,
    icon: "./assets/icon.png",
    extra: { apiUrl: API_URL?.replace(/\/+$/, "") },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(buildNumber),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSLocationDefaultAccuracyReduced: true },
      googleServicesFile: firebaseFiles?.ios,
    },
    android: {
      package: APP_ID,
      versionCode: buildNumber,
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
      googleServicesFile: firebaseFiles?.android,
    },
    plugins: [...PLUGINS, ...(firebaseFiles ? FIREBASE_PLUGINS : [])],
  };
}

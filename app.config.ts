import type { ExpoConfig } from "expo/config";
import colors from "./assets/colors.json";
import { version } from "./package.json";

const APP_ID = "org.hebrewlearning.app";

/** Expo's template or a library declares each of these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  "ACCESS_WIFI_STATE",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
];

const config: ExpoConfig = {
  name: "Hebrew Learning",
  slug: "hebrew-learning",
  scheme: "hebrew-learning",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: colors.primary,
    },
    // The backend restores a learner. A backup would keep their data on another server, even after they delete it.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  experiments: { typedRoutes: true },
  plugins: [
    "expo-router",
    // The app lays out Hebrew itself, so a phone set to Hebrew must not mirror it again.
    ["expo-localization", { supportsRTL: false }],
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    // Its backup rules also keep the databases and tokens out of a phone-to-phone transfer, which ignores allowBackup.
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: true }],
    // The same for iOS. Unlike its cache folder, a folder that is only left out of backups is never emptied.
    "./scripts/no-ios-backup.ts",
    // Registers the icon font with iOS at launch, so that icons are there in the first frame.
    "@react-native-vector-icons/material-design-icons",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: colors.lightPage,
        dark: { image: "./assets/splash-dark.png", backgroundColor: colors.darkPage },
      },
    ],
  ],
};

export default config;

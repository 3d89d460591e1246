import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = "org.hebrewlearning.app";

const config: ExpoConfig = {
  name: "Hebrew Learning",
  slug: "hebrew-learning",
  scheme: "hebrew-learning",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: "single" },
  experiments: { typedRoutes: true },
  plugins: [
    "expo-router",
    // The app lays out Hebrew itself, so a phone set to Hebrew must not mirror it again.
    ["expo-localization", { supportsRTL: false }],
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ["expo-secure-store", { faceIDPermission: false }],
  ],
};

export default config;

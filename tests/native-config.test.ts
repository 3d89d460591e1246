import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import sharp from "sharp";
import { excludeDocuments } from "@/scripts/no-ios-backup";

// What Expo's plugins would write into the native projects, with no project made.
const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

/** Gradle merges each library's own manifest into the app's. */
function permissionsOfLibraries() {
  return Object.keys(JSON.parse(readFileSync("package-lock.json", "utf8")).packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

test("Android is asked only for the network, audio routing and haptics", () => {
  const declared = manifest["uses-permission"].map(({ $ }) => $);
  const removed = declared.filter((use) => use["tools:node"] === "remove").map((use) => use["android:name"]);
  const merged = new Set([...declared.map((use) => use["android:name"]), ...permissionsOfLibraries()]);
  expect([...merged].filter((name) => !removed.includes(name)).sort()).toEqual(
    ["ACCESS_NETWORK_STATE", "INTERNET", "MODIFY_AUDIO_SETTINGS", "VIBRATE"].map(
      (name) => `android.permission.${name}`,
    ),
  );
  expect(manifest.application[0].service ?? []).toEqual([]);
});

test("iOS is asked for no permission, background mode or entitlement", () => {
  expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual([]);
  expect(ios.entitlements).toEqual({});
});

test("Android neither backs up nor transfers the databases and tokens", () => {
  const application = manifest.application[0].$;
  expect(application["android:allowBackup"]).toBe("false");
  const file = application["android:dataExtractionRules"].replace("@xml/", "");
  const rules = readFileSync(`node_modules/expo-secure-store/android/src/main/res/xml/${file}.xml`, "utf8");
  const [transfer] = /<device-transfer>.*<\/device-transfer>/s.exec(rules);
  expect(transfer.match(/<(include|exclude)[^>]*>/g)).toEqual([
    '<include domain="sharedpref" path="."/>',
    '<exclude domain="sharedpref" path="SecureStore"/>',
  ]);
});

test("iOS leaves the databases and media out of backups before the app starts, however often it is prebuilt", () => {
  const file = "package/ios/HelloWorld/AppDelegate.swift";
  const template = execFileSync("tar", ["-xzOf", "node_modules/expo/template.tgz", file], { encoding: "utf8" });
  const appDelegate = excludeDocuments(template);
  expect(appDelegate).toMatch(/didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*startReactNative/s);
  expect(excludeDocuments(appDelegate)).toBe(appDelegate);
  expect(config.plugins).toContain("./scripts/no-ios-backup.ts");
});

test("iOS registers the icon font", () => {
  expect(ios.infoPlist.UIAppFonts).toContain("MaterialDesignIcons.ttf");
});

test("the store icon is 1024 pixels square and opaque", async () => {
  expect(await sharp(config.icon).metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

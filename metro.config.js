const { execFileSync } = require("node:child_process");
const { getDefaultConfig } = require("expo/metro-config");

// The Licences screen imports what this writes, so it comes before every bundle, on any platform.
execFileSync(process.execPath, [require.resolve("tsx/cli"), "scripts/licences.ts"], {
  cwd: __dirname,
  stdio: "inherit",
});

const config = getDefaultConfig(__dirname);
// expo-sqlite's web build is WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;

// Builds the command and the web app into dist/, each only when its sources have changed.
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { buildSync } from "esbuild";

const WEB = "dist/web";
const WEB_CONFIG = ["app.config.ts", "babel.config.js", "metro.config.js"];

function filesIn(source: string): string[] {
  if (!existsSync(source)) return [];
  if (!statSync(source).isDirectory()) return [source];
  return readdirSync(source).flatMap((name) => filesIn(`${source}/${name}`));
}

function hashOf(files: string[]): string {
  const hash = createHash("sha256");
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest("hex").slice(0, 16);
}

function whenChanged(name: string, sources: string[], build: () => void): void {
  const stamp = `dist/.${name}`;
  const files = [...sources, "scripts", "package.json", "package-lock.json"].flatMap(filesIn);
  const hash = hashOf(files.filter((file) => !file.includes(".test.")));
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === hash) return;
  console.error(`Building the ${name}…`);
  build();
  writeFileSync(stamp, hash);
}

function buildCommand(): void {
  buildSync({
    entryPoints: { cli: "cli/main.ts", "speech-worker": "publisher/speech/speech-worker.ts" },
    outdir: "dist",
    outExtension: { ".js": ".cjs" },
    bundle: true,
    packages: "external",
    platform: "node",
    target: "node20",
  });
}

function buildWebApp(): void {
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "export", "--platform", "web", "--output-dir", WEB],
    {
      stdio: ["ignore", 2, 2],
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  const files = filesIn(WEB).filter((file) => path.basename(file) !== "metadata.json");
  buildSync({
    entryPoints: ["scripts/service-worker.js"],
    outfile: `${WEB}/sw.js`,
    define: { BUILD: JSON.stringify({ hash: hashOf(files), files: files.map((file) => file.slice(WEB.length)) }) },
  });
}

mkdirSync("dist", { recursive: true });
whenChanged("command", ["cli", "server", "publisher", "domain"], buildCommand);
whenChanged("web-app", ["app", "lib", "domain", "locales", "assets", "public", ...WEB_CONFIG], buildWebApp);

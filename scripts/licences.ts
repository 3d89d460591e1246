// Lists the licences of the app's libraries for the Licences screen. Metro runs this before it bundles.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { preProcessFile } from "typescript";
import type { Library, LibraryList } from "@/lib/components/licences/library-list";

const OUTPUT = "generated/licences.json";
const APP_FOLDERS = ["app", "lib", "domain"];
/** In the app without being imported by it. */
const IMPLIED = ["expo", "expo-system-ui", "react-native-web"];
/** Expo and React Native depend on these to build an app, and none of their code is in it. */
const BUILD_TOOLS = new RegExp(
  `^(${[
    "@babel/(?!runtime$).+",
    "@types/.+",
    "@expo/(cli|config.*|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist)",
    "@react-native/(codegen|community-cli-plugin|gradle-plugin|jest-preset|metro-config)",
    "babel-.+|commander|expo-modules-autolinking|find-up|jest|metro-source-map|plist|tinyglobby|typescript|xml2js|yargs",
  ].join("|")})$`,
);

interface Manifest {
  name: string;
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}

const manifestIn = (folder: string) => JSON.parse(readFileSync(path.join(folder, "package.json"), "utf8")) as Manifest;

/** package.json also lists the server's and the publisher's packages, so the app's are found from its imports. */
function importedPackages(): string[] {
  const specifiers = APP_FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: "utf8" })
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
      .flatMap((file) => preProcessFile(readFileSync(path.join(folder, file), "utf8")).importedFiles),
  );
  return specifiers.flatMap(({ fileName }) => /^(@[^/]+\/)?[^./@][^/]*/.exec(fileName)?.[0] ?? []);
}

function installedFolder(name: string, from: string): string | undefined {
  const folder = path.join(from, "node_modules", name);
  if (existsSync(folder)) return folder;
  return from === "." ? undefined : installedFolder(name, path.dirname(from));
}

function appPackageFolders(): Set<string> {
  const folders = new Set<string>();
  function visit(name: string, from: string) {
    const folder = BUILD_TOOLS.test(name) ? undefined : installedFolder(name, from);
    if (folder === undefined || folders.has(folder)) return;
    folders.add(folder);
    const { dependencies, peerDependencies, peerDependenciesMeta } = manifestIn(folder);
    const peers = Object.keys(peerDependencies ?? {}).filter((peer) => !peerDependenciesMeta?.[peer]?.optional);
    for (const needed of [...Object.keys(dependencies ?? {}), ...peers]) visit(needed, folder);
  }
  for (const name of [...importedPackages(), ...IMPLIED]) visit(name, ".");
  return folders;
}

async function listLibraries(): Promise<LibraryList> {
  const { ripOne } = await import("license-ripper");
  const libraries = new Map<string, Library>();
  const texts: string[] = [];
  for (const folder of appPackageFolders()) {
    const { name, version, license } = manifestIn(folder);
    // With no licence file at hand license-ripper would go online, and a build must not need the network.
    const hasText = readdirSync(folder).some((file) => /licen[cs]e|copying/i.test(file));
    const ripped = hasText ? await ripOne(folder) : undefined;
    const text = ripped?.licenses
      .filter(({ source }) => source !== "readme")
      .map((found) => found.text.replace(/\r/g, "").trim())
      .join("\n\n");
    if (text !== undefined && !texts.includes(text)) texts.push(text);
    const licence = ripped?.licenseExpression ?? license;
    if (licence === undefined) throw new Error(`${folder} names no licence, so it cannot ship in the app.`);
    const id = `${name} ${version}`;
    libraries.set(id, { name, version, licence, textIndex: text === undefined ? undefined : texts.indexOf(text) });
  }
  return { libraries: [...libraries.values()].sort((a, b) => a.name.localeCompare(b.name, "en")), texts };
}

void listLibraries().then((list) => {
  mkdirSync(path.dirname(OUTPUT), { recursive: true });
  writeFileSync(OUTPUT, JSON.stringify(list));
});

import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "tests/**/*.{ts,tsx}"];
const FOLDERS = ["app", "lib", "domain", "server", "publisher", "cli", "bench", "scripts", "tests"];
const DATABASE_DRIVERS = ["better-sqlite3", "pg", "kysely", "expo-sqlite"];

/** Imports run one way: a folder may use itself and the paths listed for it. */
function layer(folder, mayImport, forbiddenPackages = []) {
  const allowed = [folder.split("/")[0], ...mayImport].join("|");
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(?!(${allowed})(/|$))(${FOLDERS.join("|")})(/|$)`,
      message: `${folder}/ may import only ${mayImport.join(", ") || "itself"}.`,
    },
    ...forbiddenPackages.map((name) => ({ regex: `^${name}(/|$)`, message: `This does not belong in ${folder}/.` })),
  ];
  return { files: [`${folder}/**`], ignores: TESTS, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

export default defineConfig(
  { ignores: ["dist", "data", "android", "ios", ".expo", "expo-env.d.ts", "test-results"] },
  js.configs.recommended,
  { files: ["**/*.{js,mjs,cjs}"], languageOptions: { globals: { ...globals.node, ...globals.serviceworker } } },
  { files: TESTS, extends: [tseslint.configs.recommended] },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: { "@typescript-eslint/strict-boolean-expressions": ["error", { allowNullableBoolean: true }] },
  },
  { files: ["{app,lib}/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  layer("app", ["lib", "domain"], DATABASE_DRIVERS),
  layer("lib", ["domain"], [...DATABASE_DRIVERS, "node:.*"]),
  layer("lib/db", ["domain"], ["node:.*"]),
  layer("domain", [], [...DATABASE_DRIVERS, "node:.*", "react.*", "expo.*"]),
  layer("server", ["domain"], DATABASE_DRIVERS),
  layer("server/store", ["domain"]),
  layer("publisher", ["domain", "server/store"], DATABASE_DRIVERS),
  layer("cli", ["domain", "server", "publisher"], DATABASE_DRIVERS),
);

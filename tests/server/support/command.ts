import { spawn } from "node:child_process";
import { once } from "node:events";
import { rmSync } from "node:fs";
import path from "node:path";
import { buildSync } from "esbuild";
import type { StoreOptions } from "@/server/store";

const ROOT = path.join(__dirname, "../../..");

/** Bundles a program, which then starts several times faster than under tsx. The caller removes it. */
export function bundle(entry: string) {
  const file = path.join(ROOT, "node_modules/.cache/programs", `${process.pid}-${entry.replaceAll("/", "-")}.cjs`);
  buildSync({
    entryPoints: [path.join(ROOT, entry)],
    outfile: file,
    bundle: true,
    platform: "node",
    packages: "external",
    logLevel: "error",
  });

  function run(args: string[], { dataDir, databaseUrl = "" }: StoreOptions, env: Record<string, string> = {}) {
    const child = spawn(process.execPath, [file, ...args], {
      env: { ...process.env, DATA_DIR: dataDir, DATABASE_URL: databaseUrl, HOST: "127.0.0.1", PORT: "0", ...env },
    });
    let output = "";
    for (const stream of [child.stdout, child.stderr])
      stream.on("data", (chunk: Buffer) => (output += chunk.toString()));
    const ended = once(child, "close").then(([exitCode]) => ({ exitCode: exitCode as number | null, output }));
    return { child, ended, output: () => output };
  }

  /** Resolves once the server has printed its address. */
  async function serve(database: StoreOptions) {
    const { child, ended, output } = run(["serve"], database);
    const url = await new Promise<string>((resolve, reject) => {
      child.stdout.on("data", () => {
        const address = /(http:\S+)\n/.exec(output())?.[1];
        if (address !== undefined) resolve(address);
      });
      void ended.then(() => reject(new Error(`The server did not start: ${output()}`)));
    });
    const stop = (signal: NodeJS.Signals = "SIGKILL") => {
      child.kill(signal);
      return ended;
    };
    return { url, stop };
  }

  return { run, serve, remove: () => rmSync(file, { force: true }) };
}

export type Program = ReturnType<typeof bundle>;

import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const CLI = path.resolve("dist/cli.cjs");

/** Runs the built `hebrew-learning serve` on a data folder of its own, which starts as a copy of `template`. */
export async function startBackend({ template = undefined } = {}) {
  const dataDir = mkdtempSync(path.join(tmpdir(), "hebrew-learning-"));
  if (template) cpSync(template, dataDir, { recursive: true });
  const env = { ...process.env, DATA_DIR: dataDir, DATABASE_URL: undefined, HOST: "127.0.0.1", PORT: "0" };

  const server = spawn(process.execPath, [CLI, "serve"], { env });
  const exited = once(server, "exit");
  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [server.stdout, server.stderr]) {
      stream.on("data", (chunk) => {
        output += chunk;
        const address = /http:\/\/(127\.0\.0\.1|localhost):\d+/.exec(output);
        if (address) resolve(address[0]);
      });
    }
    exited.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });

  async function stop() {
    server.kill();
    await exited;
  }

  return {
    url,
    dataDir,
    stop,
    /** Runs another `hebrew-learning` command on the same data. */
    command: (...args) => promisify(execFile)(process.execPath, [CLI, ...args], { env }),
    async remove() {
      await stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

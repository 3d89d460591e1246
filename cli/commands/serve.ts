import { existsSync } from "node:fs";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { Command } from "commander";
import { packageRoot, setting, storeOptions } from "../environment";

const DEFAULT_PORT = 3000;
const DEFAULT_HOST = "127.0.0.1";

function portSetting(): number {
  const port = setting("PORT") ?? String(DEFAULT_PORT);
  if (!/^\d+$/.test(port) || Number(port) > 65_535) throw new Error(`PORT must be from 0 to 65535, not "${port}".`);
  return Number(port);
}

function explainListenError(error: NodeJS.ErrnoException, host: string, port: number): never {
  const explanations: Record<string, string> = {
    EADDRINUSE: `Port ${port} is already in use. Stop what is using it, or set PORT to another port.`,
    EACCES: `This user may not listen on port ${port}. Set PORT to one above 1023.`,
    EADDRNOTAVAIL: `HOST is ${host}, which is not an address of this machine.`,
  };
  throw new Error(explanations[error.code ?? ""] ?? `Cannot listen on ${host}: ${error.message}`, { cause: error });
}

function addressOf({ address, family, port }: AddressInfo): string {
  if (address === "0.0.0.0" || address === "::")
    return `http://localhost:${port} (and every other address of this machine)`;
  return `http://${family === "IPv6" ? `[${address}]` : address}:${port}`;
}

/** The handlers stay, because npm and a terminal both pass on the same Ctrl+C. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}

async function serve({ samples }: { samples?: boolean }): Promise<void> {
  const host = setting("HOST") ?? DEFAULT_HOST;
  const port = portSetting();
  const [{ openStore }, { buildServer, drain }] = await Promise.all([import("@/server/store"), import("@/server/app")]);
  const store = await openStore(storeOptions());
  try {
    if (samples) {
      const { loadSamples } = await import("@/publisher/samples");
      await loadSamples(store, path.join(packageRoot, "content"), new Date());
    }
    const webRoot = path.join(packageRoot, "dist", "web");
    const hasWebBuild = existsSync(path.join(webRoot, "index.html"));
    if (!hasWebBuild) console.error("There is no web build, so only the API is served. `npm start` makes one.");
    const app = await buildServer({
      store,
      webRoot: hasWebBuild ? webRoot : undefined,
      trustProxy: setting("TRUST_PROXY"),
      logTo: process.stderr,
    });
    await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => explainListenError(error, host, port));
    const stopped = stopSignal();
    console.log(`Hebrew Learning is at ${addressOf(app.server.address() as AddressInfo)}`);

    await stopped;
    await drain(app);
  } finally {
    await store.close();
  }
}

export const serveCommand = new Command("serve")
  .description("serve the API, the media and the web build")
  .option("--samples", "publish the sample articles and songs first")
  .addHelpText("after", "\nSettings: PORT (3000), HOST (127.0.0.1), DATA_DIR (./data), DATABASE_URL, TRUST_PROXY.")
  .action(serve);

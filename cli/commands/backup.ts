import { statSync } from "node:fs";
import path from "node:path";
import { Command } from "commander";
import { storeOptions } from "../environment";

function fileFor(target: string, extension: string): string {
  const isFolder = /[\\/]$/.test(target) || statSync(target, { throwIfNoEntry: false })?.isDirectory() === true;
  const time = new Date().toISOString().replace(/[-:]|\.\d+/g, "");
  return path.resolve(target, isFolder ? `hebrew-learning-${time}.${extension}` : "");
}

export const backupCommand = new Command("backup")
  .description("copy the whole database to one file, even while it is being served")
  .argument("<target>", "a new file, or a folder in which to make one named by the time")
  .action(async (target: string) => {
    const options = storeOptions();
    const file = fileFor(target, options.databaseUrl === undefined ? "db" : "dump");
    const { openStore } = await import("@/server/store");
    const store = await openStore({ ...options, mustExist: true });
    await store.backUp(file).finally(() => store.close());
    console.log(`Backed up to ${file}`);
  });

import { statSync } from "node:fs";
import path from "node:path";
import { Command } from "commander";
import { storeOptions } from "../environment";
import { withStore } from "../with-store";

function fileFor(target: string, extension: string): string {
  const isFolder = /[\\/]$/.test(target) || statSync(target, { throwIfNoEntry: false })?.isDirectory() === true;
  const time = new Date().toISOString().replace(/[-:]|\.\d+/g, "");
  return path.resolve(target, isFolder ? `hebrew-learning-${time}.${extension}` : "");
}

export const backupCommand = new Command("backup")
  .description("copy the whole database to one file, even while it is being served")
  .argument("<target>", "a new file, or a folder in which to make one named by the time")
  .action(async (target: string) => {
    const file = fileFor(target, storeOptions().databaseUrl === undefined ? "db" : "dump");
    await withStore((store) => store.backUp(file));
    console.log(`Backed up to ${file}`);
  });

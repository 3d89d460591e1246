#!/usr/bin/env node
import { Command } from "commander";
import { version } from "@/package.json";
import { analyzeCommand } from "./commands/analyze";
import { backupCommand } from "./commands/backup";
import { checkCommand } from "./commands/check";
import { conjugateCommand } from "./commands/conjugate";
import { noticeCommand } from "./commands/notice";
import { publishCommand } from "./commands/publish";
import { resetPasswordCommand } from "./commands/reset-password";
import { serveCommand } from "./commands/serve";
import { withdrawCommand } from "./commands/withdraw";

function messageOf(error: unknown): string {
  // Node reports a refused connection to a name with several addresses as an AggregateError with no message.
  if (error instanceof AggregateError && error.message === "") return messageOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

// A reader such as `head` may close the pipe early, and that is no failure.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") console.error(`error: ${error.message}`);
  process.exit(error.code === "EPIPE" ? undefined : 1);
});

const program = new Command("hebrew-learning")
  .description("Serves the Hebrew reading app, and publishes to it.")
  .version(version);
for (const command of [
  serveCommand,
  checkCommand,
  publishCommand,
  withdrawCommand,
  noticeCommand,
  analyzeCommand,
  conjugateCommand,
  resetPasswordCommand,
  backupCommand,
]) {
  program.addCommand(command);
}

program.parseAsync().catch((error: unknown) => {
  console.error(`error: ${messageOf(error)}`);
  process.exitCode = 1;
});

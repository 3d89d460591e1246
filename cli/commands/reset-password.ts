import { randomInt } from "node:crypto";
import { text } from "node:stream/consumers";
import { Command } from "commander";
import { withStore } from "../with-store";

/** None can be mistaken for another when read out or copied by hand. */
const CLEAR_CHARACTERS = "abcdefghjkmnpqrstuvwxyz23456789";

function randomPassword(): string {
  const group = () => Array.from({ length: 4 }, () => CLEAR_CHARACTERS[randomInt(CLEAR_CHARACTERS.length)]).join("");
  return [group(), group(), group()].join("-");
}

export const resetPasswordCommand = new Command("reset-password")
  .description("give a learner a new password, and sign them out everywhere")
  .argument("<email>", "the learner's email")
  .option("--stdin", "read the new password from standard input, instead of making one up")
  .action(async (email: string, { stdin }: { stdin?: boolean }) => {
    const password = stdin ? (await text(process.stdin)).replace(/[\r\n]+$/, "") : randomPassword();
    const { resetPassword } = await import("@/server/auth/reset-password");
    await withStore((store) => resetPassword(store, email, password));
    console.log(`${email} is signed out on every device.`);
    if (!stdin) console.log(`New password: ${password}`);
  });

import { randomUUID } from "node:crypto";
import { Command, InvalidArgumentError } from "commander";
import { withStore } from "../with-store";

const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 2000;

function textUpTo(maxLength: number): (typed: string) => string {
  return (typed) => {
    const text = typed.trim();
    if (text === "" || text.length > maxLength)
      throw new InvalidArgumentError(`It takes 1 to ${maxLength} characters.`);
    return text;
  };
}

export const noticeCommand = new Command("notice")
  .description("show learners a message once, when they next open the app")
  .requiredOption("--title <text>", "the heading", textUpTo(MAX_TITLE_LENGTH))
  .requiredOption("--body <text>", "the message", textUpTo(MAX_BODY_LENGTH))
  .option("--item <item>", 'the id or file of an article or song, for an "Open" button')
  .action(async ({ title, body, item }: { title: string; body: string; item?: string }) => {
    const { findItemId } = await import("@/publisher/item-id");
    await withStore(async (store) => {
      const targetItemId = item === undefined ? undefined : await findItemId(store, item);
      const id = randomUUID();
      await store.content.addNotice({ id, title, body, targetItemId, publishedAt: new Date().toISOString() });
      console.log(`${id}: published${targetItemId === undefined ? "" : `, to be shown while ${targetItemId} is out`}`);
    });
  });

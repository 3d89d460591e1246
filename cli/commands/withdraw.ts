import { Command } from "commander";
import { withStore } from "../with-store";

export const withdrawCommand = new Command("withdraw")
  .description("take an article or song off learners' phones; the words that they saved stay")
  .argument("<item>", "the id that publish printed, or the file")
  .action(async (item: string) => {
    const { findItemId } = await import("@/publisher/item-id");
    await withStore(async (store) => {
      const id = await findItemId(store, item);
      await store.content.withdraw(id);
      console.log(`${id}: withdrawn`);
    });
  });

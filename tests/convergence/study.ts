import assert from "node:assert/strict";
import { GRADES } from "@/domain/scheduler";
import { ApiError } from "@/lib/api/api";
import { recordAnswer, undoAnswer } from "@/lib/db/learner/reviews";
import { saveWord, unsaveWord } from "@/lib/db/learner/saved-words";
import { readPreferences, storePreferences } from "@/lib/db/learner/settings";
import type { Dice } from "./dice";
import { Crash, logsOn, wordsOn, type Phone } from "./phone";

/** Few words, so that the phones keep colliding. */
const LEXEMES = ["bayit", "sefer", "yeled"];

/** What the learner does on three phones, and which reviews must be there in the end. */
export class Study {
  readonly reviewed = new Set<string>();
  readonly takenBack = new Set<string>();
  crashes = 0;

  constructor(private readonly dice: Dice) {}

  async act(phone: Phone): Promise<void> {
    const held = logsOn(phone);
    const roll = this.dice.below(100);
    const action = roll < 25 ? "save" : roll < 72 ? "grade" : roll < 82 ? "undo" : roll < 92 ? "unsave" : "adjust";
    const mayRemove: string[] = [];
    await this.survive(phone, () => this[action](phone, mayRemove));

    // After a crash only the disk can tell whether the action took effect.
    const nowHeld = new Set(logsOn(phone).map(({ id }) => id));
    for (const id of nowHeld) this.reviewed.add(id);
    for (const { id } of held.filter((log) => !nowHeld.has(log.id))) {
      assert(mayRemove.includes(id), `A review was lost on a phone, by ${action}`);
      this.takenBack.add(id);
    }
  }

  async survive(phone: Phone, work: () => Promise<unknown>): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (!(error instanceof Crash || error instanceof ApiError)) throw error;
    }
    if (phone.crashed) {
      this.crashes++;
      await phone.start();
    }
  }

  private async save(phone: Phone) {
    const lexemeId = this.dice.pick(LEXEMES);
    await saveWord(phone.db, { lexemeId });
    assert(
      wordsOn(phone).some((word) => word.lexemeId === lexemeId),
      "An edit lost to the version that it edited",
    );
  }

  private async unsave(phone: Phone, mayRemove: string[]) {
    if (wordsOn(phone).length === 0) return;
    const word = this.dice.pick(wordsOn(phone));
    mayRemove.push(...logsOn(phone).flatMap((log) => (log.savedWordId === word.id ? [log.id] : [])));
    await unsaveWord(phone.db, word.lexemeId);
  }

  private async grade(phone: Phone) {
    if (wordsOn(phone).length === 0) return;
    const word = this.dice.pick(wordsOn(phone));
    const id = this.dice.uuid();
    await recordAnswer(phone.db, { id, savedWordId: word.id, grade: this.dice.pick(GRADES), promptType: "meaning" });
    this.reviewed.add(id);
  }

  private async undo(phone: Phone, mayRemove: string[]) {
    if (logsOn(phone).length === 0) return;
    const log = this.dice.pick(logsOn(phone));
    mayRemove.push(log.id);
    await undoAnswer(phone.db, log);
    this.takenBack.add(log.id);
  }

  private async adjust(phone: Phone) {
    const dailyLimit = 10 + this.dice.below(190);
    await storePreferences(phone.db, { dailyLimit });
    assert.equal(
      (await readPreferences(phone.db)).dailyLimit,
      dailyLimit,
      "An edit lost to the version that it edited",
    );
  }
}

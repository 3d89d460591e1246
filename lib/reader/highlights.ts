import type { Token } from "@/domain/wire/content";
import { expressionTokens, type Occurrence } from "./occurrence";

/** "partner" is another word of the tapped word's expression. */
export type Highlight = "tapped" | "partner";

/** Which words are lit. Only the words that change are told, so a tap costs the same however many are on the page. */
export class Highlights {
  private lit = new Map<Token, Highlight>();
  private readonly watchers = new Map<Token, () => void>();

  of(token: Token): Highlight | undefined {
    return this.lit.get(token);
  }

  watch(token: Token, onChange: () => void): () => void {
    this.watchers.set(token, onChange);
    return () => void (this.watchers.get(token) === onChange && this.watchers.delete(token));
  }

  moveTo(tapped: Occurrence | undefined): void {
    const before = this.lit;
    const tokens = tapped === undefined ? [] : expressionTokens(tapped);
    this.lit = new Map(tokens.map((token) => [token, token === tapped?.token ? "tapped" : "partner"]));
    for (const token of [...before.keys(), ...tokens]) this.watchers.get(token)?.();
  }
}

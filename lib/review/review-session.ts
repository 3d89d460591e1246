import { createStore } from "zustand/vanilla";
import { promptFor } from "@/domain/prompts";
import { isDue } from "@/domain/scheduler";
import type { Grade, PromptType } from "@/domain/wire/learner";
import type { Learner } from "@/lib/account/learner";
import { readCards } from "@/lib/db/learner/due-cards";
import { recordAnswer, undoAnswer, type Answer } from "@/lib/db/learner/reviews";
import { recordProblem } from "@/lib/problem-log";
import { dealDeck, type DeckCard } from "./deck";
import { waitAtMost } from "./wait-at-most";

const CARDS_PREPARED_AHEAD = 3;
const FIRST_MEDIA_PATIENCE_MS = 500;

/** One showing of a card. */
export interface Turn {
  /** Becomes the id of the ReviewLog. */
  id: string;
  word: DeckCard;
  promptType: PromptType;
  revealed: boolean;
}

export interface GradedCard {
  word: DeckCard;
  answer: Answer;
  /** Undefined if the word was unsaved just before the grade. */
  dueAt: string | undefined;
}

export interface SessionState {
  /** The cards still to grade, the one on screen first. */
  queue: DeckCard[];
  /** Undefined once the session is over. */
  turn: Turn | undefined;
  graded: GradedCard[];
  listening: boolean;
  failure: { action: "grade" | "undo"; error: unknown } | undefined;
}

type SessionSource = Pick<Learner, "db" | "content" | "session" | "media">;

const idOf = (word: DeckCard) => word.card.savedWordId;

/** A sitting with a fixed list of cards. It holds no review: each is in the database before the next card shows. */
export class ReviewSession {
  readonly store = createStore<SessionState>(() => ({
    queue: [],
    turn: undefined,
    graded: [],
    listening: true,
    failure: undefined,
  }));
  private writing = false;

  private constructor(
    private readonly learner: SessionSource,
    readonly notDownloaded: number,
  ) {}

  static async start(learner: SessionSource): Promise<ReviewSession> {
    const { cards, notDownloaded } = await dealDeck(learner);
    const session = new ReviewSession(learner, notDownloaded);
    const [first] = cards;
    if (first !== undefined && first.card.reps > 0) await waitAtMost(FIRST_MEDIA_PATIENCE_MS, session.prepare(first));
    session.setQueue(cards);
    return session;
  }

  get state(): SessionState {
    return this.store.getState();
  }

  get isUnderWay(): boolean {
    return this.state.graded.length > 0 && this.state.turn !== undefined;
  }

  reveal(): void {
    const { turn } = this.state;
    if (turn?.revealed === false) this.store.setState({ turn: { ...turn, revealed: true } });
  }

  /** Returns whether it stored a review. It does not before the answer shows, or while another is being stored. */
  async grade(grade: Grade): Promise<boolean> {
    const { turn } = this.state;
    if (turn?.revealed !== true) return false;
    const { id, word, promptType } = turn;
    return this.write("grade", async () => {
      const answer = { id, savedWordId: idOf(word), grade, promptType };
      const card = await recordAnswer(this.learner.db, answer);
      this.setQueue(this.queueWithout(word), { graded: [...this.state.graded, { word, answer, dueAt: card?.dueAt }] });
    });
  }

  /** Takes back the last grade, and asks that card again. */
  async undo(): Promise<void> {
    const last = this.state.graded.at(-1);
    if (last === undefined) return;
    await this.write("undo", async () => {
      const { db } = this.learner;
      const card = await undoAnswer(db, last.answer);
      const again = card !== undefined && isDue(card, db.now()) ? [{ ...last.word, card }] : [];
      this.setQueue([...again, ...this.state.queue], { graded: this.state.graded.slice(0, -1) });
    });
  }

  /** Drops audio prompts for the rest of the session. */
  stopListening(): void {
    this.store.setState({ listening: false });
    if (this.state.turn?.promptType === "audio") this.askForMeaning(this.state.turn.id);
  }

  /** For a prompt whose picture or sound turns out not to work. */
  askForMeaning(turnId: string): void {
    const { turn } = this.state;
    if (turn?.id === turnId && !turn.revealed) this.store.setState({ turn: { ...turn, promptType: "meaning" } });
  }

  /** The cards that were not reached stay due. */
  end(): void {
    this.setQueue([]);
  }

  /** Drops the cards that were reviewed or unsaved elsewhere. Returns whether the one on screen was among them. */
  async catchUp(): Promise<boolean> {
    const { db } = this.learner;
    const asked = this.state.queue.map(idOf);
    const stored = await readCards(db, asked);
    const { queue, turn } = this.state;
    const current = queue.flatMap((word) => {
      if (!asked.includes(idOf(word))) return word;
      const card = stored.get(idOf(word));
      if (card === undefined || !isDue(card, db.now())) return [];
      return card.reps === word.card.reps && card.dueAt === word.card.dueAt ? word : { ...word, card };
    });
    if (current.length !== queue.length || current.some((word) => !queue.includes(word))) this.setQueue(current);
    return this.state.turn?.id !== turn?.id;
  }

  private async write(action: "grade" | "undo", work: () => Promise<void>): Promise<boolean> {
    if (this.writing) return false;
    this.writing = true;
    this.store.setState((state) => (state.failure === undefined ? state : { failure: undefined }));
    try {
      await work();
      return true;
    } catch (error) {
      recordProblem(error);
      this.store.setState({ failure: { action, error } });
      return false;
    } finally {
      this.writing = false;
    }
  }

  private queueWithout(word: DeckCard): DeckCard[] {
    return this.state.queue.filter((other) => idOf(other) !== idOf(word));
  }

  private setQueue(queue: DeckCard[], changes?: Pick<SessionState, "graded">): void {
    const [word] = queue;
    this.store.setState({ ...changes, queue, turn: word === undefined ? undefined : this.turnFor(word) });
    for (const upcoming of queue.slice(0, CARDS_PREPARED_AHEAD)) void this.prepare(upcoming);
  }

  private turnFor(word: DeckCard): Turn {
    const { turn, listening } = this.state;
    if (turn !== undefined && idOf(turn.word) === idOf(word)) return turn.word === word ? turn : { ...turn, word };
    const { db, media } = this.learner;
    const isReady = (url: string | undefined) => url !== undefined && media.opened(url) !== undefined;
    const canShow = { image: isReady(word.entry.image?.url), audio: listening && isReady(word.entry.audioUrl) };
    return { id: db.newId(), word, promptType: promptFor(word.card, canShow), revealed: false };
  }

  /** A file that cannot be had only rules out its prompt. */
  private prepare({ entry }: DeckCard): Promise<unknown> {
    const urls = [entry.image?.url, entry.audioUrl].filter((url) => url !== undefined);
    return Promise.allSettled(urls.map((url) => this.learner.media.open(url)));
  }
}

import { t } from "i18next";
import { createContext, use } from "react";
import type { View } from "react-native";
import { createStore, useStore } from "zustand";
import type { Learner } from "@/lib/account/learner";
import { Narrator } from "@/lib/audio/narrator";
import { playClip, player } from "@/lib/audio/player";
import type { Line, Reading } from "@/lib/db/content/records";
import { markRead } from "@/lib/db/learner/marks";
import type { WordStates } from "@/lib/hooks/use-word-states";
import { showProblem, showToast } from "@/lib/toasts";
import { createClipWarmer } from "./clip-warmer";
import { Highlights } from "./highlights";
import { clipFor, lookUp, type Lookup, type Occurrence } from "./occurrence";

interface ReaderState {
  /** The word in the Word sheet, and the view that shows it. */
  tapped?: Lookup & { view: View | null };
  /** The line in the Sentence dialog. */
  held?: Line;
  translateAll: boolean;
  /** Ids of the lines whose icons were tapped. They stay translated, so that the text above a tap never moves. */
  translated: ReadonlySet<string>;
  wordStates: WordStates;
}

/** One visit to one text. Its parts subscribe to what they show, so a tap redraws only what changed. */
export function createReaderSession({ media, db }: Learner, { item, lines, entries }: Reading) {
  const store = createStore<ReaderState>(() => ({
    translateAll: item.kind === "song",
    translated: new Set(),
    wordStates: {},
  }));

  const highlights = new Highlights();
  store.subscribe(({ tapped }, before) => tapped !== before.tapped && highlights.moveTo(tapped));

  let finished = false;
  function finish() {
    if (finished) return;
    finished = true;
    markRead(db, item).catch((error: unknown) => {
      finished = false;
      showProblem(error);
    });
  }

  const urls = lines.map((line) => line.audioUrl);
  const narrator = new Narrator(player, media, urls, (end) =>
    end === "heardLastLine" ? finish() : showToast(t("audio.unavailable")),
  );

  return {
    store,
    highlights,
    narrator,
    finish,
    warm: createClipWarmer(media),
    tapWord(occurrence: Occurrence, view: View | null) {
      const lookup = lookUp(occurrence, entries);
      playClip(media, clipFor(lookup));
      store.setState({ tapped: { ...lookup, view } });
    },
    tapLine(line: Line, index: number) {
      narrator.tapLine(index);
      if (line.audioUrl === undefined) showToast(t("audio.unavailable"));
      store.setState(({ translated }) => ({ tapped: undefined, translated: new Set(translated).add(line.id) }));
    },
    holdLine(line: Line) {
      narrator.pause();
      store.setState({ held: line });
    },
    playFrom(line: Line) {
      store.setState({ held: undefined, tapped: undefined });
      narrator.playFrom(lines.indexOf(line));
    },
    toggleTranslations: () =>
      store.setState(({ translateAll }) => ({ translateAll: !translateAll, translated: new Set() })),
    closeSheet: () => store.setState({ tapped: undefined }),
    closeDialog: () => store.setState({ held: undefined }),
  };
}

export type ReaderSession = ReturnType<typeof createReaderSession>;

export const ReaderContext = createContext<ReaderSession | undefined>(undefined);

export function useReaderSession(): ReaderSession {
  const session = use(ReaderContext);
  if (session === undefined) throw new Error("This belongs inside the Reader");
  return session;
}

export function useReaderState<Slice>(select: (state: ReaderState) => Slice): Slice {
  return useStore(useReaderSession().store, select);
}

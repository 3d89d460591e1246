import { useEffect, useEffectEvent } from "react";
import type { ClipSource } from "@/lib/audio/clip-player";
import { playClip, stopAudio } from "@/lib/audio/player";
import { useLearner } from "@/lib/hooks/use-learner";
import type { ReviewSession, Turn } from "./review-session";

/** Lets the card be drawn first, and keeps its word apart from the last answer's. */
const PAUSE_BEFORE_PROMPT_MS = 150;

export function playPrompt(media: ClipSource, session: ReviewSession, turn: Turn): void {
  playClip(media, turn.word.entry.audioUrl, {
    onEnd(end) {
      if (end === "failed") session.askForMeaning(turn.id);
    },
  });
}

/** Plays an audio prompt and each answer by itself, and lets no sound run on into the next card. */
export function useTurnSound(session: ReviewSession, turn: Turn): void {
  const { media } = useLearner();
  const play = useEffectEvent(() => session.state.listening && playPrompt(media, session, turn));
  useEffect(() => {
    stopAudio();
    if (turn.revealed) return void play();
    if (turn.promptType !== "audio") return;
    const timer = setTimeout(() => play(), PAUSE_BEFORE_PROMPT_MS);
    return () => clearTimeout(timer);
  }, [turn.id, turn.promptType, turn.revealed]);
}

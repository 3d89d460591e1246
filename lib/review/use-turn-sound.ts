import { useEffect, useEffectEvent } from "react";
import type { ClipSource } from "@/lib/audio/clip-player";
import { playClip, stopAudio } from "@/lib/audio/player";
import { useLearner } from "@/lib/hooks/use-learner";
import type { ReviewSession, Turn } from "./review-session";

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
  const play = useEffectEvent(() => {
    if (session.state.listening && (turn.revealed || turn.promptType === "audio")) playPrompt(media, session, turn);
    else stopAudio();
  });
  useEffect(() => play(), [turn.id, turn.promptType, turn.revealed]);
}
